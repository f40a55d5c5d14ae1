import { createRandom } from "../../../domain/random";
import { foldText } from "../../../domain/search/foldText";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { applyFrenchTypography, capitalizeText } from "../../typography";
import { type AuthoredTerm, getTermId } from "../termCollection";

/** Readers below Collège are not expected to know English. */
const MIN_ENGLISH_LEVEL = 3;
const PREFIX_LENGTH = 3;
const NGRAM_LENGTH = 4;
const SHARED_SUFFIX_PATTERN = /(?<=.{3})(?:ation|ment|ence|ance)s?$/;
const ACRONYM_PATTERN = /^\S*\p{Lu}\S*\p{Lu}\S*$/u;

const DIRECTIONS = [
  { variant: "to-english", source: "headword", target: "english", language: "anglais" },
  { variant: "to-french", source: "english", target: "headword", language: "français" },
] as const;

type Direction = (typeof DIRECTIONS)[number];

/** Returns the prefix and the character n-grams of each word, by which cognates are detected. */
function listFragments(name: string): string[] {
  const words = foldText(name.replace(/\bAI\b/, "IA")).split(" ");
  return words
    .map((word) => word.replace(SHARED_SUFFIX_PATTERN, ""))
    .flatMap((stem) => [
      stem.slice(0, PREFIX_LENGTH),
      ...Array.from({ length: stem.length - NGRAM_LENGTH + 1 }, (_, index) =>
        stem.slice(index, index + NGRAM_LENGTH)
      ),
    ]);
}

function hasFrenchName({ headword, english }: AuthoredTerm): boolean {
  return foldText(headword) !== foldText(english) && !ACRONYM_PATTERN.test(headword);
}

function areRelated(left: AuthoredTerm, right: AuthoredTerm): boolean {
  return left.related.includes(right.headword) || right.related.includes(left.headword);
}

/** A cognate would give the answer away: « matrice » and "matrix". */
function hasCognateNames({ headword, english }: AuthoredTerm): boolean {
  const englishFragments = listFragments(english);
  return listFragments(headword).some((fragment) => englishFragments.includes(fragment));
}

function createItem(
  term: AuthoredTerm,
  { variant, source, target, language }: Direction,
  candidates: AuthoredTerm[]
): QuizItemDraft | undefined {
  const entryId = getTermId(term);
  const minLevel = term.minLevel > MIN_ENGLISH_LEVEL ? term.minLevel : MIN_ENGLISH_LEVEL;
  const random = createRandom(`${entryId}englishEquivalent${variant}`);
  const distractors = pickDistractors(
    candidates,
    (candidate) =>
      candidate !== term &&
      candidate.domain === term.domain &&
      candidate.minLevel <= minLevel &&
      !areRelated(term, candidate),
    random
  )?.map((distractor) => distractor[target]);
  return (
    distractors && {
      type: "englishEquivalent",
      entryId,
      variant,
      minLevel,
      prompt: applyFrenchTypography(`En IA, comment dit-on « ${term[source]} » en ${language} ?`),
      ...createChoices(term[target], distractors, random),
      explanation: applyFrenchTypography(
        `« ${capitalizeText(term.headword)} » se dit « ${term.english} » en anglais.`
      ),
    }
  );
}

export function createEnglishEquivalentItems(terms: AuthoredTerm[]): QuizItemDraft[] {
  const translatedTerms = terms.filter(hasFrenchName);
  return translatedTerms
    .filter((term) => !hasCognateNames(term))
    .flatMap((term) =>
      DIRECTIONS.flatMap((direction) => createItem(term, direction, translatedTerms) ?? [])
    );
}
