import { createRandom } from "../../../domain/random";
import { createChoices } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import type { QuizVocabulary, QuizWord } from "./quizWord";
import { resemblesText } from "./resemblance";

function createTranslationItems(
  vocabulary: QuizVocabulary,
  type: "meaning" | "word",
  formatPrompt: (word: QuizWord) => string,
  formatChoice: (word: QuizWord) => string
): QuizItemDraft[] {
  return vocabulary.words.flatMap((word) => {
    const random = createRandom(word.entry.id + type);
    const distractors =
      !resemblesText(word.spelling, word.gloss) &&
      vocabulary.pickUnrelatedWords(word, random, ({ gloss, spelling }) => gloss !== spelling);
    if (!distractors) {
      return [];
    }
    return {
      type,
      entryId: word.entry.id,
      minLevel: word.entry.minLevel,
      prompt: formatPrompt(word),
      ...createChoices(formatChoice(word), distractors.map(formatChoice), random),
      explanation: `« ${word.headword} » signifie « ${word.gloss} ».`,
    };
  });
}

export function createMeaningItems(vocabulary: QuizVocabulary): QuizItemDraft[] {
  return createTranslationItems(
    vocabulary,
    "meaning",
    ({ headword }) => `Que signifie « ${headword} » ?`,
    ({ gloss }) => gloss
  );
}

export function createWordItems(vocabulary: QuizVocabulary, languageName: string): QuizItemDraft[] {
  return createTranslationItems(
    vocabulary,
    "word",
    ({ gloss }) => `Quel mot ${languageName} signifie « ${gloss} » ?`,
    ({ headword }) => headword
  );
}
