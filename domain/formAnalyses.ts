import { groupBy } from "./collections";
import { type Inflection, MORPH_CATEGORIES, type MorphTag, parseMorph } from "./form";
import type { SearchRules } from "./search/types";

/** The analyses of a form that share their person, gender and number. */
export type AnalysisGroup = { agreementTags: MorphTag[]; alternatives: MorphTag[][] };

const AGREEMENT_TAGS: MorphTag[] = [
  ...MORPH_CATEGORIES.person,
  ...MORPH_CATEGORIES.gender,
  ...MORPH_CATEGORIES.number,
];

/** Removes macrons and breves, which Latin texts do not write. */
export function removeLengthMarks(text: string): string {
  return text
    .normalize("NFD")
    .replace(/\u0304|\u0306/g, "")
    .normalize("NFC");
}

/** Selects the inflections that `text` spells most closely: « mange » is not « mangé ». */
export function selectInflections(
  text: string,
  inflections: Inflection[],
  { normalize }: SearchRules
): Inflection[] {
  const foldings = [(form: string) => removeLengthMarks(form.toLowerCase()), normalize];
  const hasLengthMarks = removeLengthMarks(text) !== text;
  const candidateLists = [
    inflections.filter(({ form }) => hasLengthMarks && form === text),
    ...foldings.map((foldForm) =>
      inflections.filter(({ form }) => foldForm(form) === foldForm(text))
    ),
  ];
  return candidateLists.find((candidates) => candidates.length > 0) ?? [];
}

export function listMorphs(inflections: Inflection[]): string[] {
  return [...new Set(inflections.map(({ morph }) => morph))].filter((morph) => morph !== "");
}

export function groupAnalyses(morphs: string[]): AnalysisGroup[] {
  const analyses = morphs.map(parseMorph).map((tags) => ({
    agreementTags: tags.filter((tag) => AGREEMENT_TAGS.includes(tag)),
    // A tense named alone is understood to be in the indicative.
    otherTags: tags.filter((tag) => !AGREEMENT_TAGS.includes(tag) && tag !== "indicative"),
  }));
  return Array.from(
    groupBy(analyses, ({ agreementTags }) => agreementTags.join()).values(),
    (group) => ({
      agreementTags: group[0].agreementTags,
      alternatives: group.map(({ otherTags }) => otherTags).filter((tags) => tags.length > 0),
    })
  );
}

export function isVerbMorph(morph: string): boolean {
  return MORPH_CATEGORIES.mood.some((mood) => morph.startsWith(mood));
}
