import { deduplicateBy } from "../../../domain/collections";
import { type Inflection, type MorphTag, parseMorph } from "../../../domain/form";
import { clampLevel } from "../../../domain/level";
import { createRandom, shuffleItems } from "../../../domain/random";
import { foldText } from "../../../domain/search/foldText";
import { memoize } from "../../memoize";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import type { QuizWord } from "./quizWord";

type Analysis = { label: string; level: number };

const MAX_ITEMS_PER_WORD = 3;

/** The tags that are quizzed, with the level at which French schools teach each. */
const TAG_ANALYSES: Partial<Record<MorphTag, Analysis>> = {
  indicative: { label: "indicatif", level: 3 },
  imperative: { label: "impératif", level: 3 },
  subjunctive: { label: "subjonctif", level: 4 },
  optative: { label: "optatif", level: 5 },
  present: { label: "présent", level: 3 },
  imperfect: { label: "imparfait", level: 3 },
  future: { label: "futur", level: 3 },
  aorist: { label: "aoriste", level: 3 },
  perfect: { label: "parfait", level: 3 },
  pluperfect: { label: "plus-que-parfait", level: 4 },
  futurePerfect: { label: "futur antérieur", level: 4 },
  active: { label: "actif", level: 3 },
  middle: { label: "moyen", level: 4 },
  mediopassive: { label: "médio-passif", level: 4 },
  passive: { label: "passif", level: 4 },
  nominative: { label: "nominatif", level: 3 },
  accusative: { label: "accusatif", level: 3 },
  genitive: { label: "génitif", level: 3 },
  dative: { label: "datif", level: 3 },
  ablative: { label: "ablatif", level: 3 },
  first: { label: "1re personne du", level: 3 },
  second: { label: "2e personne du", level: 3 },
  third: { label: "3e personne du", level: 3 },
  masculine: { label: "masculin", level: 3 },
  feminine: { label: "féminin", level: 3 },
  neuter: { label: "neutre", level: 3 },
  singular: { label: "singulier", level: 3 },
  plural: { label: "pluriel", level: 3 },
};

/** A million forms share a few hundred morphs. */
const describeMorph = memoize((morph: string): Analysis | null => {
  const tags = parseMorph(morph);
  const parts = tags.flatMap((tag) => TAG_ANALYSES[tag] ?? []);
  if (tags.length < 2 || parts.length < tags.length) {
    return null;
  }
  const label = parts
    .map((part) => part.label)
    .join(" ")
    .replace(/ (?=\d)/, ", ");
  return { label, level: Math.max(...parts.map((part) => part.level)) };
});

export function createFormAnalysisItems(word: QuizWord, forms: Inflection[]): QuizItemDraft[] {
  const { entry, headword } = word;
  const cells = deduplicateBy(forms, ({ morph }) => morph).flatMap(({ form, morph }) => {
    const analysis = describeMorph(morph);
    return analysis ? [{ form, morph, ...analysis }] : [];
  });
  const askedCells = shuffleItems(cells, createRandom(`${entry.id}formAnalysis`))
    .slice(0, MAX_ITEMS_PER_WORD)
    .filter(({ form }) => foldText(form) !== foldText(headword));
  const foldedForms = forms.map(({ form, morph }) => ({ key: foldText(form), morph }));

  return deduplicateBy(askedCells, ({ form }) => form).flatMap((cell) => {
    // Length marks and accents are ignored: an analysis that differs only by them is defensible.
    const formKey = foldText(cell.form);
    const validMorphs = foldedForms.filter(({ key }) => key === formKey).map(({ morph }) => morph);
    const minLevel = clampLevel(Math.max(entry.minLevel, cell.level));
    const random = createRandom(`${entry.id}formAnalysis${cell.form}`);
    const distractors = pickDistractors(
      cells,
      ({ morph, level }) => level <= minLevel && !validMorphs.includes(morph),
      random
    );
    // A variant spelling has no analysis, so any distractor could be a valid reading of it.
    if (!distractors || validMorphs.includes("")) {
      return [];
    }
    return {
      type: "formAnalysis",
      entryId: entry.id,
      variant: cell.form,
      minLevel,
      prompt: `Quelle analyse convient à « ${cell.form} », forme de « ${headword} » ?`,
      ...createChoices(
        cell.label,
        distractors.map(({ label }) => label),
        random
      ),
      explanation: `« ${cell.form} » : ${cell.label} de « ${headword} » (${word.gloss}).`,
    };
  });
}
