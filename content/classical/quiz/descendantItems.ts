import { clampLevel } from "../../../domain/level";
import { createRandom } from "../../../domain/random";
import { foldText } from "../../../domain/search/foldText";
import { createChoices } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { type QuizVocabulary, type QuizWord, sharesRoot } from "./quizWord";

const MAX_ITEMS_PER_WORD = 3;
/** Descendants are listed from the most familiar, so only the first suits primary school. */
const MIN_LEVEL_OF_LATER_DESCENDANTS = 3;

function createDescendantItems(
  vocabulary: QuizVocabulary,
  type: "derivative" | "etymon",
  formatPrompt: (word: QuizWord, descendant: string) => string,
  formatChoice: (word: QuizWord, descendantIndex: number) => string
): QuizItemDraft[] {
  return vocabulary.words.flatMap((word) =>
    word.descendants.slice(0, MAX_ITEMS_PER_WORD).flatMap((descendant, index) => {
      const random = createRandom(word.entry.id + type + descendant);
      const isAllowed = ({ spelling, descendants }: QuizWord): boolean =>
        descendants.length > 0 &&
        [spelling, ...descendants].every(
          (other) => !sharesRoot(other, descendant) && !sharesRoot(other, word.spelling)
        );
      const isLoanword = foldText(descendant) === foldText(word.headword);
      const distractors = !isLoanword && vocabulary.pickUnrelatedWords(word, random, isAllowed);
      if (!distractors) {
        return [];
      }
      const lowestLevel = index === 0 ? 1 : MIN_LEVEL_OF_LATER_DESCENDANTS;
      const wrongChoices = distractors.map((distractor) => formatChoice(distractor, 0));
      return {
        type,
        entryId: word.entry.id,
        variant: descendant,
        minLevel: clampLevel(Math.max(word.entry.minLevel, lowestLevel)),
        prompt: formatPrompt(word, descendant),
        ...createChoices(formatChoice(word, index), wrongChoices, random),
        explanation: `« ${descendant} » remonte à « ${word.headword} », qui signifie « ${word.gloss} ».`,
      };
    })
  );
}

export function createDerivativeItems(
  vocabulary: QuizVocabulary,
  languageName: string
): QuizItemDraft[] {
  return createDescendantItems(
    vocabulary,
    "derivative",
    ({ headword }) => `Quel mot français vient du ${languageName} « ${headword} » ?`,
    ({ descendants }, descendantIndex) => descendants[descendantIndex] ?? ""
  );
}

export function createEtymonItems(
  vocabulary: QuizVocabulary,
  languageName: string
): QuizItemDraft[] {
  return createDescendantItems(
    vocabulary,
    "etymon",
    (_, descendant) => `De quel mot ${languageName} vient « ${descendant} » ?`,
    ({ headword }) => headword
  );
}
