export const PART_OF_SPEECH_NAMES = {
  noun: "nom",
  properNoun: "nom propre",
  verb: "verbe",
  adjective: "adjectif",
  adverb: "adverbe",
  pronoun: "pronom",
  article: "article",
  numeral: "numéral",
  preposition: "préposition",
  conjunction: "conjonction",
  particle: "particule",
  interjection: "interjection",
} as const;

export const GENDER_NAMES = {
  masculine: "masculin",
  feminine: "féminin",
  neuter: "neutre",
  common: "masculin ou féminin",
} as const;

export type PartOfSpeech = keyof typeof PART_OF_SPEECH_NAMES;

export type Gender = keyof typeof GENDER_NAMES;

/** Returns the line under the headword: « nom féminin, 1re déclinaison ». */
export function formatGrammar(
  partOfSpeech: PartOfSpeech,
  gender?: Gender,
  inflectionClass?: string
): string {
  const name = PART_OF_SPEECH_NAMES[partOfSpeech];
  const category = gender ? `${name} ${GENDER_NAMES[gender]}` : name;
  return inflectionClass ? `${category}, ${inflectionClass}` : category;
}
