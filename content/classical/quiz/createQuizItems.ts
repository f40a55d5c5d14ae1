import type { Inflection } from "../../../domain/form";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { applyFrenchTypography } from "../../typography";
import type { FrenchWordLookup } from "../frenchWords";
import { type ClassicalDictId, LANGUAGE_NAMES } from "../language";
import { createCultureItems } from "./cultureItems";
import { createDerivativeItems, createEtymonItems } from "./descendantItems";
import { createFormAnalysisItems } from "./formAnalysisItems";
import { createPhraseItems } from "./phraseItems";
import { createQuizVocabulary } from "./quizWord";
import { createMeaningItems, createWordItems } from "./translationItems";

/** Forms are drilled on known words. Rarer ones would only repeat the same endings. */
const MAX_FORM_ANALYSIS_LEVEL = 6;

/** Returns the items of the seven quiz types that Latin and Greek share. */
export function createClassicalQuizItems(
  dictId: ClassicalDictId,
  entries: EntryDraft[],
  listFormGroups: (entry: EntryDraft) => Inflection[][],
  findFrenchWord: FrenchWordLookup
): QuizItemDraft[] {
  const languageName = LANGUAGE_NAMES[dictId];
  const vocabulary = createQuizVocabulary(entries);
  const items = [
    ...createMeaningItems(vocabulary),
    ...createWordItems(vocabulary, languageName),
    ...createDerivativeItems(vocabulary, languageName, findFrenchWord),
    ...createEtymonItems(vocabulary, languageName),
    ...vocabulary.words
      .filter(({ entry }) => entry.minLevel <= MAX_FORM_ANALYSIS_LEVEL)
      .flatMap((word) => createFormAnalysisItems(word, listFormGroups(word.entry).flat())),
    ...createCultureItems(entries, languageName),
    ...createPhraseItems(entries),
  ];
  return items.map((item) => ({
    ...item,
    instruction: item.instruction && applyFrenchTypography(item.instruction),
    prompt: applyFrenchTypography(item.prompt),
    explanation: applyFrenchTypography(item.explanation),
  }));
}
