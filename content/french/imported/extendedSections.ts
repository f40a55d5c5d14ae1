import { groupBy } from "../../../domain/collections";
import { getWordClass } from "../grammar";
import type { ExtendedRecord } from "../sources/wiktionnaireExtended";
import type { LearnerRecord } from "../sources/wiktionnaireLearner";
import type { Section } from "./importedWord";
import { inferGrammar } from "./inferGrammar";
import { translateTags } from "./labels";
import { capitalizeName } from "./properNames";

/** What the sources hold for all the spellings that share the lower case `key`. */
export type ExtendedWord = {
  key: string;
  definitions: ExtendedRecord[];
  etymologies: ExtendedRecord[];
  pronunciations: ExtendedRecord[];
  /** These have the capitals and the tags that wiktionnaire-extended lacks. */
  taggedRecords: LearnerRecord[];
  irregularSpelling?: string;
};

type Definition = ExtendedRecord & { headword: string; tags: string[] };

/** Spellings such as « oeil ». The source files inflected forms under this label too. */
const TYPOGRAPHIC_VARIANT_LABEL = "Variante par contrainte typographique";
const INFLECTION_ENDING = /(?:[^i]s|nt|ez|ai?t?|ée?)$/;
const MATCHED_PREFIX_LENGTH = 50;

function getPartOfSpeech(label: string): string {
  return label.toLowerCase().replace(/ commun| \d+$/g, "");
}

function listEtymologies({ etymologies }: ExtendedWord, label: string): string[] {
  return etymologies.filter((record) => record.label === label).map(({ text }) => text);
}

/** Finds the spelling and the tags of each definition of one section. */
function resolveDefinitions(
  word: ExtendedWord,
  label: string,
  records: ExtendedRecord[]
): Definition[] {
  const wordClass = getWordClass(getPartOfSpeech(label));
  if (wordClass === "name") {
    const headword =
      word.irregularSpelling ?? capitalizeName(word.key, listEtymologies(word, label)[0]);
    return records.map(({ text }) => ({ label, text, headword, tags: [] }));
  }
  const taggedSenses = word.taggedRecords
    .filter(({ grammar }) => getWordClass(grammar) === wordClass)
    .flatMap(({ headword, senses }) => senses.map(({ text, tags }) => ({ headword, text, tags })));
  // The tagged source has five senses at most, so a later one keeps the previous spelling.
  let headword = taggedSenses[0]?.headword ?? word.key;
  return records.map(({ text }) => {
    const prefix = text.slice(0, MATCHED_PREFIX_LENGTH);
    const match = taggedSenses.find((sense) => sense.text.startsWith(prefix));
    const isDemonym = /^Habitante? d(?:e |u |es |’|')\p{Lu}/u.test(text);
    const taggedHeadword = match?.headword ?? headword;
    headword =
      isDemonym && !/^\p{Lu}/u.test(taggedHeadword) ? capitalizeName(word.key) : taggedHeadword;
    return { label, text, headword, tags: match?.tags ?? [] };
  });
}

function createSection(word: ExtendedWord, definitions: [Definition, ...Definition[]]): Section {
  const [{ label, headword, text: firstText }] = definitions;
  return {
    sourceId: "wiktionnaire-extended",
    grammar: inferGrammar(getPartOfSpeech(label), headword, firstText),
    senses: definitions.map(({ text, tags }) => ({ text, labels: translateTags(tags) })),
    rawPronunciation: word.pronunciations[0]?.text,
    rawEtymology: listEtymologies(word, label),
  };
}

/** Splits `word` into sections, each with its case-sensitive headword. */
export function createExtendedSections(word: ExtendedWord): [string, Section][] {
  return [...groupBy(word.definitions, ({ label }) => label)]
    .filter(
      ([label]) => !label.startsWith(TYPOGRAPHIC_VARIANT_LABEL) || !INFLECTION_ENDING.test(word.key)
    )
    .flatMap(([label, records]) =>
      Array.from(
        groupBy(resolveDefinitions(word, label, records), ({ headword }) => headword),
        ([headword, definitions]): [string, Section] => [headword, createSection(word, definitions)]
      )
    );
}
