import { formatMorph, type MorphTag, PERSON_TAGS } from "../../../domain/form";
import { FIRST_CLASS_ROWS, PRESENT_PARTICIPLE_ROWS } from "./adjectiveModels";
import { attachEndings, type EndingTable, parseCell, parseGenders, parseRow } from "./endingTable";

/** The active endings of the tenses built on the present stem. */
export type PresentSystem = {
  present: string;
  imperfect: string;
  future: string;
  subjunctive: string;
  infinitive: string;
  imperative?: string;
  /** A verb without it has no passive. */
  passiveInfinitive?: string;
  participle?: [nominative: string, stem: string];
  gerundStem?: string;
};

const IMPERATIVE_CELLS = [
  ["second", "singular"],
  ["second", "plural"],
] as const;
const GERUND_CELLS = [["accusative"], ["genitive"], ["dative"], ["ablative"]] as const;

/** Returns the six persons of a tense whose sign is `prefix` followed by ā, ē or ī. */
export function createPersonRow(prefix: string, vowel: "a" | "e" | "i"): string {
  const short = prefix + vowel;
  const long = `${short}\u0304`.normalize("NFC");
  return `${short}m ${long}s ${short}t ${long}mus ${long}tis ${short}nt`;
}

/** The plural keeps the vowel length that the active singular loses, so it gives the base. */
function createPassiveRow(activeRow: string): string {
  const [firstSingular = "", , , firstPlural = "", secondPlural = "", thirdPlural] =
    activeRow.split(" ");
  const base = secondPlural.replace(/tis$/, "");
  const baseBeforeR = base.replace(/i$/, "e");
  return [
    firstSingular.replace(/ō$/, "or").replace(/m$/, "r"),
    `${baseBeforeR}ris~${baseBeforeR}re`,
    `${base}tur`,
    firstPlural.replace(/mus$/, "mur"),
    firstPlural.replace(/mus$/, "minī"),
    `${thirdPlural}ur`,
  ].join(" ");
}

function listTenseRows(system: PresentSystem): [row: string, tags: MorphTag[]][] {
  return [
    [system.present, ["indicative", "present"]],
    [system.imperfect, ["indicative", "imperfect"]],
    [system.future, ["indicative", "future"]],
    [system.subjunctive, ["subjunctive", "present"]],
    [createPersonRow(system.infinitive.slice(0, -1), "e"), ["subjunctive", "imperfect"]],
  ];
}

function createImperativeEndings({ imperative, present }: PresentSystem): EndingTable {
  if (!imperative) {
    return [];
  }
  const futureImperative = imperative.replace(/^.* (.*)e$/, "$1ō");
  return [
    ...parseRow(imperative, IMPERATIVE_CELLS, ["imperative", "present", "active"]),
    ...parseCell(`${futureImperative}/${futureImperative}te/${present.split(" ").at(-1)}ō`, ""),
  ];
}

function createActiveEndings(system: PresentSystem): EndingTable {
  const { participle, gerundStem } = system;
  const participleEndings = parseGenders(PRESENT_PARTICIPLE_ROWS, [
    "participle",
    "present",
    "active",
  ]);
  const gerundEndings = parseRow("um ī ō ō", GERUND_CELLS, ["gerund"]);
  return [
    ...listTenseRows(system).flatMap(([row, tags]) =>
      parseRow(row, PERSON_TAGS, [...tags, "active"])
    ),
    ...createImperativeEndings(system),
    ...parseCell(system.infinitive, formatMorph(["infinitive", "present", "active"])),
    ...(participle ? attachEndings(participle[1], participleEndings, participle[0]) : []),
    ...(gerundStem ? attachEndings(gerundStem, gerundEndings) : []),
  ];
}

function createPassiveEndings(system: PresentSystem): EndingTable {
  const { passiveInfinitive, gerundStem } = system;
  if (!passiveInfinitive || !gerundStem) {
    return [];
  }
  const imperativeRow = `${system.infinitive} ${createPassiveRow(system.present).split(" ").at(-2)}`;
  return [
    ...listTenseRows(system).flatMap(([row, tags]) =>
      parseRow(createPassiveRow(row), PERSON_TAGS, [...tags, "passive"])
    ),
    ...parseRow(imperativeRow, IMPERATIVE_CELLS, ["imperative", "present", "passive"]),
    ...parseCell(passiveInfinitive, formatMorph(["infinitive", "present", "passive"])),
    ...attachEndings(gerundStem, parseGenders(FIRST_CLASS_ROWS, ["gerundive"])),
  ];
}

export function createPresentEndings(system: PresentSystem): EndingTable {
  return [...createActiveEndings(system), ...createPassiveEndings(system)];
}
