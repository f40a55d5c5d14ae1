import { formatMorph, type Inflection, type MorphTag, PERSON_TAGS } from "../../../domain/form";

const TAGS_BY_TENSE = {
  indicativePresent: ["indicative", "present"],
  indicativeImperfect: ["indicative", "imperfect"],
  indicativeSimplePast: ["indicative", "simplePast"],
  indicativeFuture: ["indicative", "future"],
  subjunctivePresent: ["subjunctive", "present"],
  subjunctiveImperfect: ["subjunctive", "imperfect"],
  conditionalPresent: ["conditional", "present"],
  imperativePresent: ["imperative", "present"],
  participlePresent: ["participle", "present"],
  participlePast: ["participle", "past", "masculine", "singular"],
} satisfies Record<string, MorphTag[]>;

export type StoredTense = keyof typeof TAGS_BY_TENSE;

/**
 * The simple forms of a verb: for each tense, one list of variants per item of PERSON_TAGS, the
 * usual variant first. A participle has a single list.
 */
export type VerbTable = Partial<Record<StoredTense, string[][]>>;

export const STORED_TENSES = Object.keys(TAGS_BY_TENSE).filter(
  (key): key is StoredTense => key in TAGS_BY_TENSE
);

const CELLS = STORED_TENSES.flatMap((tense) =>
  (isParticiple(tense) ? [[]] : PERSON_TAGS).map((personTags, personIndex) => ({
    tense,
    personIndex,
    morph: formatMorph([...TAGS_BY_TENSE[tense], ...personTags]),
  }))
);

const FEMININE_PARTICIPLE = formatMorph(["participle", "past", "feminine", "singular"]);
const MASCULINE_PLURAL_PARTICIPLE = formatMorph(["participle", "past", "masculine", "plural"]);
const FEMININE_PLURAL_PARTICIPLE = formatMorph(["participle", "past", "feminine", "plural"]);

export function isParticiple(tense: StoredTense): boolean {
  return tense === "participlePresent" || tense === "participlePast";
}

export function createVerbTable(listCells: (tense: StoredTense) => string[][]): VerbTable {
  return Object.fromEntries(STORED_TENSES.map((tense) => [tense, listCells(tense)]));
}

export function mapVerbTable(
  table: VerbTable,
  transform: (variants: string[], tense: StoredTense, personIndex: number) => string[]
): VerbTable {
  return createVerbTable((tense) =>
    (table[tense] ?? []).map((variants, personIndex) => transform(variants, tense, personIndex))
  );
}

function listAgreedParticiples(participle: string): Inflection[] {
  // Only the masculine singular of dû, mû and crû has a circumflex.
  const stem = participle.replace(/û$/, "u");
  const feminine = `${stem.replace(/sous$/, "sout")}e`;
  return [
    { form: feminine, morph: FEMININE_PARTICIPLE },
    { form: stem.replace(/s?$/, "s"), morph: MASCULINE_PLURAL_PARTICIPLE },
    { form: `${feminine}s`, morph: FEMININE_PLURAL_PARTICIPLE },
  ];
}

export function listVerbInflections(
  table: VerbTable,
  hasInvariableParticiple: boolean
): Inflection[] {
  const participles = hasInvariableParticiple ? [] : (table.participlePast?.[0] ?? []);
  return [
    ...CELLS.flatMap(({ tense, personIndex, morph }) =>
      (table[tense]?.[personIndex] ?? []).map((form) => ({ form, morph }))
    ),
    ...participles.flatMap(listAgreedParticiples),
  ];
}
