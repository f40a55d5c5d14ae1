import { PERSON_TAGS } from "../../../domain/form";
import { type ExtendedRecord, readExtendedRecords } from "../sources/wiktionnaireExtended";
import type { VerbUsage } from "./verbGrammar";
import { createVerbTable, isParticiple, type StoredTense, type VerbTable } from "./verbTable";

/** `parseTable` is absent when the source has no conjugation. */
export type ImportedVerb = { usage: VerbUsage; parseTable?: () => VerbTable };

const LABEL_BY_TENSE: Record<StoredTense, string> = {
  indicativePresent: "indicatif, présent",
  indicativeImperfect: "indicatif, imparfait",
  indicativeSimplePast: "indicatif, passé",
  indicativeFuture: "indicatif, futur",
  subjunctivePresent: "subjonctif, présent",
  subjunctiveImperfect: "subjonctif, imparfait",
  conditionalPresent: "conditionnel, présent",
  imperativePresent: "impératif, présent",
  participlePresent: "participe, présent",
  participlePast: "participe, passé",
};

const STORED_LABELS = new Set(Object.values(LABEL_BY_TENSE));
const SUBJECTS = [/^j[e’]/, /^tu /, /^il[/ ]/, /^nous /, /^vous /, /^ils[/ ]/];
const CONJUNCTION = /^(?:que |qu’)/;
const PRONOUNS =
  /^(?:j’|(?:je|tu|il\S*|nous|vous) )?(?:[mts]’|(?:[mts]e|nous|vous) )?|-(?:toi|nous|vous)$/g;

/** The source sorts the persons alphabetically, so the subject or the ending identifies each. */
function findPersonIndex(phrase: string, tense: StoredTense): number {
  if (isParticiple(tense)) {
    return 0;
  }
  if (tense !== "imperativePresent") {
    return SUBJECTS.findIndex((subject) => subject.test(phrase));
  }
  if (/ons(?:-nous)?$/.test(phrase)) {
    return 3;
  }
  return /(?:ez|[iî]tes)(?:-vous)?$/.test(phrase) ? 4 : 1;
}

function parseCells(text: string, tense: StoredTense): string[][] {
  const cells = (isParticiple(tense) ? [[]] : PERSON_TAGS).map(() => new Set<string>());
  for (const item of text.split(", ")) {
    const phrase = item.replace(CONJUNCTION, "");
    const forms = phrase.split(" ou ").map((variant) => variant.replace(PRONOUNS, ""));
    for (const form of forms.filter((candidate) => /^\p{L}[\p{L}’-]*$/u.test(candidate))) {
      cells[findPersonIndex(phrase, tense)]?.add(form);
    }
  }
  return cells.map((forms) => [...forms]);
}

function findText(records: ExtendedRecord[], label: string): string {
  return records.find((record) => record.label === label)?.text ?? "";
}

/** A function of its own, so that the closure holds `records` and not the compound tenses. */
function createTableParser(records: ExtendedRecord[]): () => VerbTable {
  return () =>
    createVerbTable((tense) => parseCells(findText(records, LABEL_BY_TENSE[tense]), tense));
}

export function parseImportedVerb(records: ExtendedRecord[]): ImportedVerb {
  const pastInfinitives = findText(records, "infinitif, passé").split(", ");
  const present = findText(records, LABEL_BY_TENSE.indicativePresent);
  const hasAuxiliary = (auxiliary: string): boolean =>
    pastInfinitives.some((phrase) => phrase.startsWith(auxiliary));
  const hasPronominalUse = findText(records, "pronominal") !== "" || hasAuxiliary("s’être");
  if (present === "") {
    return { usage: { hasPronominalUse } };
  }
  return {
    usage: {
      auxiliaries: (["avoir", "être"] as const).filter(hasAuxiliary),
      hasPronominalUse,
      hasAspiratedH: /\b[jm]e h/.test(present),
      isImpersonal: present.split(", ").every((phrase) => phrase.startsWith("il ")),
    },
    parseTable: createTableParser(records.filter(({ label }) => STORED_LABELS.has(label))),
  };
}

export function readImportedVerbs(sourcesDirectory: string): Map<string, ImportedVerb> {
  return new Map(
    Array.from(readExtendedRecords(sourcesDirectory, "conjugaisons"), ([infinitive, records]) => [
      infinitive.replaceAll("'", "’"),
      parseImportedVerb(records),
    ])
  );
}
