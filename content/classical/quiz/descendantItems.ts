import { clampLevel } from "../../../domain/level";
import { createRandom } from "../../../domain/random";
import { foldText } from "../../../domain/search/foldText";
import { createChoices } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { COGNATE_PREFIX_LENGTH } from "./quizEntry";
import { type QuizVocabulary, type QuizWord, resemblesGloss, sharesRoot } from "./quizWord";

const MAX_ITEMS_PER_WORD = 3;
/** Descendants are listed from the most familiar, so only the first suits primary school. */
const MIN_LEVEL_OF_LATER_DESCENDANTS = 3;

/** « zona » gives away « zone », and « praedator » gives away « prédateur ». */
function looksAlike(headword: string, descendant: string): boolean {
  const prefix = foldText(headword).replace(/[ao]e/, "e").slice(0, COGNATE_PREFIX_LENGTH);
  return foldText(descendant).startsWith(prefix) || sharesRoot(headword, descendant);
}

/** `formatPrompt` returns undefined when the prompt would give the answer away. */
function createDescendantItems(
  vocabulary: QuizVocabulary,
  type: "derivative" | "etymon",
  formatPrompt: (word: QuizWord, descendant: string) => string | undefined,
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
      const prompt = formatPrompt(word, descendant);
      const distractors = prompt && vocabulary.pickUnrelatedWords(word, random, isAllowed);
      if (!prompt || !distractors) {
        return [];
      }
      const lowestLevel = index === 0 ? 1 : MIN_LEVEL_OF_LATER_DESCENDANTS;
      const wrongChoices = distractors.map((distractor) => formatChoice(distractor, 0));
      return {
        type,
        entryId: word.entry.id,
        variant: descendant,
        minLevel: clampLevel(Math.max(word.entry.minLevel, lowestLevel)),
        prompt,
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
    ({ headword, gloss }, descendant) => {
      if (!looksAlike(headword, descendant)) {
        return `Quel mot français vient du ${languageName} « ${headword} » ?`;
      }
      const prefix = foldText(descendant).slice(0, COGNATE_PREFIX_LENGTH);
      return ` ${foldText(gloss)}`.includes(` ${prefix}`) || resemblesGloss(descendant, gloss)
        ? undefined
        : `Quel mot vient du mot ${languageName} qui signifie « ${gloss} » ?`;
    },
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
    ({ headword }, descendant) =>
      looksAlike(headword, descendant)
        ? undefined
        : `De quel mot ${languageName} vient « ${descendant} » ?`,
    ({ headword }) => headword
  );
}
