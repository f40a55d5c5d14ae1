import { parseEntryId } from "../../../domain/entryId";
import { clampLevel, type Level, MAX_LEVEL } from "../../../domain/level";
import { createRandom } from "../../../domain/random";
import type { WordClass } from "../../french/grammar";
import { createChoices } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import type { FrenchWordLookup } from "../frenchWords";
import type { QuizVocabulary, QuizWord } from "./quizWord";
import { resemblesText, sharesPrefix, sharesRoot } from "./resemblance";

type Question = {
  prompt: string;
  rightChoice: string;
  minLevel: Level;
  /** Returns undefined when `candidate` supplies no valid distractor. */
  findDistractor: (candidate: QuizWord) => string | undefined;
};

/** Descendants are listed from the most familiar. Those past this array are not asked. */
const MIN_LEVEL_BY_DESCENDANT_INDEX = [1, 3, 5];
/**
 * A root with fewer than `minDescendantCount` descendants usually gives only technical terms.
 * `levelOffset` and `lowestLevel` account for learned borrowings, harder than their etymons.
 */
const LATIN_LEVEL_RULE = { minDescendantCount: 2, levelOffset: 0, lowestLevel: 1 };
const GREEK_LEVEL_RULE = { minDescendantCount: 3, levelOffset: 2, lowestLevel: 3 };
const MIN_LEVEL_OF_TECHNICAL_TERMS = 5;
const REVEALING_PREFIX_LENGTH = 2;
const QUIZ_WORD_CLASSES = new Set<WordClass>(["noun", "verb", "adjective"]);

/** A gloss may itself be a short descendant: « nu » gives away « nudité ». */
function isRevealedByGloss(descendant: string, gloss: string): boolean {
  return (
    resemblesText(descendant, gloss) ||
    gloss.split(/\P{L}+/u).some((word) => sharesPrefix(word, descendant, REVEALING_PREFIX_LENGTH))
  );
}

function getLevelRule({ entry }: QuizWord): typeof LATIN_LEVEL_RULE {
  return parseEntryId(entry.id).dictId === "greek" ? GREEK_LEVEL_RULE : LATIN_LEVEL_RULE;
}

function getDescendantLevel(word: QuizWord, descendantIndex: number): Level {
  const { entry, descendants } = word;
  const { minDescendantCount, levelOffset } = getLevelRule(word);
  return clampLevel(
    Math.max(
      entry.minLevel + levelOffset,
      MIN_LEVEL_BY_DESCENDANT_INDEX[descendantIndex] ?? MAX_LEVEL,
      descendants.length >= minDescendantCount ? 1 : MIN_LEVEL_OF_TECHNICAL_TERMS
    )
  );
}

/** `createQuestion` returns undefined when no prompt is valid for `descendant`. */
function createDescendantItems(
  vocabulary: QuizVocabulary,
  type: "derivative" | "etymon",
  createQuestion: (word: QuizWord, descendant: string, index: number) => Question | undefined
): QuizItemDraft[] {
  return vocabulary.words.flatMap((word) =>
    word.descendants.slice(0, MIN_LEVEL_BY_DESCENDANT_INDEX.length).flatMap((descendant, index) => {
      const question = createQuestion(word, descendant, index);
      if (!question) {
        return [];
      }
      const random = createRandom(word.entry.id + type + descendant);
      const isAllowed = (candidate: QuizWord): boolean =>
        candidate.descendants.length > 0 &&
        question.findDistractor(candidate) !== undefined &&
        [candidate.spelling, ...candidate.descendants].every(
          (other) => !sharesRoot(other, descendant) && !sharesRoot(other, word.spelling)
        );
      const distractors = vocabulary
        .pickUnrelatedWords(word, random, isAllowed)
        ?.flatMap((candidate) => question.findDistractor(candidate) ?? []);
      if (!distractors) {
        return [];
      }
      return {
        type,
        entryId: word.entry.id,
        variant: descendant,
        minLevel: question.minLevel,
        prompt: question.prompt,
        ...createChoices(question.rightChoice, distractors, random),
        explanation: `« ${descendant} » remonte à « ${word.headword} », qui signifie « ${word.gloss} ».`,
      };
    })
  );
}

export function createDerivativeItems(
  vocabulary: QuizVocabulary,
  languageName: string,
  findFrenchWord: FrenchWordLookup
): QuizItemDraft[] {
  function createQuestion(word: QuizWord, descendant: string): Question | undefined {
    const { entry, headword, spelling, gloss } = word;
    const answer = findFrenchWord(descendant);
    const isTransparent = sharesPrefix(spelling, descendant, 1) || sharesRoot(spelling, descendant);
    const isRevealed = isTransparent && isRevealedByGloss(descendant, gloss);
    if (!answer || !QUIZ_WORD_CLASSES.has(answer.wordClass) || isRevealed) {
      return undefined;
    }
    const minLevel = clampLevel(
      Math.max(entry.minLevel, answer.minLevel, getLevelRule(word).lowestLevel)
    );
    return {
      prompt: isTransparent
        ? `Quel mot vient du mot ${languageName} qui signifie « ${gloss} » ?`
        : `Quel mot français vient du ${languageName} « ${headword} » ?`,
      rightChoice: descendant,
      minLevel,
      findDistractor: ({ descendants }) =>
        descendants.find((other) => {
          const distractor = findFrenchWord(other);
          return distractor?.wordClass === answer.wordClass && distractor.minLevel <= minLevel;
        }),
    };
  }
  return createDescendantItems(vocabulary, "derivative", createQuestion);
}

export function createEtymonItems(
  vocabulary: QuizVocabulary,
  languageName: string
): QuizItemDraft[] {
  function createQuestion(word: QuizWord, descendant: string, index: number): Question | undefined {
    const { headword, spelling } = word;
    if (
      sharesRoot(spelling, descendant) ||
      sharesPrefix(spelling, descendant, REVEALING_PREFIX_LENGTH)
    ) {
      return undefined;
    }
    const hasSameInitial = sharesPrefix(spelling, descendant, 1);
    const minLevel = getDescendantLevel(word, index);
    return {
      prompt: `De quel mot ${languageName} vient « ${descendant} » ?`,
      rightChoice: headword,
      minLevel,
      findDistractor: (candidate) =>
        getDescendantLevel(candidate, 0) <= minLevel &&
        (!hasSameInitial || sharesPrefix(candidate.spelling, descendant, 1))
          ? candidate.headword
          : undefined,
    };
  }
  return createDescendantItems(vocabulary, "etymon", createQuestion);
}
