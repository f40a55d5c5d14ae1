import { createRandom } from "../../../domain/random";
import { foldText } from "../../../domain/search/foldText";
import { createChoices } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { type QuizVocabulary, type QuizWord, sharesRoot } from "./quizWord";

/** A translation that looks like the word (« fortuna », « fortune ») gives the answer away. */
function isTransparent({ spelling, gloss }: QuizWord): boolean {
  const glossWords = foldText(gloss).match(/\p{L}{4,}/gu) ?? [];
  return glossWords.some((glossWord) => sharesRoot(spelling, glossWord));
}

function createTranslationItems(
  vocabulary: QuizVocabulary,
  type: "meaning" | "word",
  formatPrompt: (word: QuizWord) => string,
  formatChoice: (word: QuizWord) => string
): QuizItemDraft[] {
  return vocabulary.words.flatMap((word) => {
    const random = createRandom(word.entry.id + type);
    const distractors = !isTransparent(word) && vocabulary.pickUnrelatedWords(word, random);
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
