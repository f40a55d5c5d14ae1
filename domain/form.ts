export const MORPH_CATEGORIES = {
  mood: [
    "indicative",
    "subjunctive",
    "conditional",
    "optative",
    "imperative",
    "infinitive",
    "participle",
    "gerund",
    "gerundive",
    "supine",
  ],
  tense: [
    "present",
    "imperfect",
    "simplePast",
    "future",
    "aorist",
    "past",
    "perfect",
    "pluperfect",
    "futurePerfect",
  ],
  voice: ["active", "middle", "mediopassive", "passive"],
  degree: ["comparative", "superlative"],
  // The order in which French schools recite the cases.
  case: ["nominative", "vocative", "accusative", "genitive", "dative", "ablative", "locative"],
  person: ["first", "second", "third"],
  gender: ["masculine", "feminine", "neuter"],
  number: ["singular", "plural", "dual"],
} as const;

export type MorphCategory = keyof typeof MORPH_CATEGORIES;

export type MorphTag<Category extends MorphCategory = MorphCategory> =
  (typeof MORPH_CATEGORIES)[Category][number];

/** One analysis of one inflected form. `morph` is the output of `formatMorph`. */
export type Inflection = { form: string; morph: string };

export type Form = Inflection & { entryId: string };

const MORPH_TAGS: readonly MorphTag[] = Object.values(MORPH_CATEGORIES).flat();

/** Joins `tags` in a canonical order, so that equal analyses are equal strings. */
export function formatMorph(tags: readonly MorphTag[]): string {
  return MORPH_TAGS.filter((tag) => tags.includes(tag)).join(" ");
}

export function parseMorph(morph: string): MorphTag[] {
  const words = morph.split(" ");
  return MORPH_TAGS.filter((tag) => words.includes(tag));
}

/** The six persons, in conjugation order. */
export const PERSON_TAGS = [
  ["first", "singular"],
  ["second", "singular"],
  ["third", "singular"],
  ["first", "plural"],
  ["second", "plural"],
  ["third", "plural"],
] as const;
