import { memoize } from "../memoize";

export const PART_OF_SPEECH_NAMES = {
  noun: "nom",
  verb: "verbe",
  adjective: "adjectif",
  adverb: "adverbe",
  pronoun: "pronom",
  preposition: "préposition",
  conjunction: "conjonction",
  determiner: "déterminant",
  interjection: "interjection",
  phrase: "locution",
} as const;

export const PRONOMINAL_VERB_GRAMMAR = "verbe pronominal";

const GENDER_NAMES = { masculine: "masculin", feminine: "féminin", both: "masculin ou féminin" };

export const REGISTER_LABELS = { familiar: "familier", formal: "soutenu" };

export type PartOfSpeech = keyof typeof PART_OF_SPEECH_NAMES;

export type Gender = keyof typeof GENDER_NAMES;

export function formatGrammar(partOfSpeech: PartOfSpeech, gender?: Gender): string {
  const name = PART_OF_SPEECH_NAMES[partOfSpeech];
  return partOfSpeech === "noun" && gender ? `${name} ${GENDER_NAMES[gender]}` : name;
}

const WORD_CLASS_PATTERNS = [
  ["name", /^(?:nom propre|nom de famille|prénom|patronyme)/],
  ["noun", /^(?:locution )?nom/],
  ["pronominalVerb", /^verbe pronominal/],
  ["verb", /^(?:locution )?verb/],
  ["adjective", /^(?:locution )?adjecti/],
  ["adverb", /^(?:locution )?adverb/],
] as const;

/** A part of speech coarse enough for all sources to agree on. */
export type WordClass = (typeof WORD_CLASS_PATTERNS)[number][0] | "other";

/** The full dataset asks millions of times about a hundred distinct strings. */
export const getWordClass = memoize(
  (grammar: string): WordClass =>
    WORD_CLASS_PATTERNS.find(([, pattern]) => pattern.test(grammar))?.[0] ?? "other"
);
