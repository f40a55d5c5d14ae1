import { parseEntryId } from "../../../domain/entryId";
import { clampLevel, type Level, MAX_LEVEL } from "../../../domain/level";
import { createRandom } from "../../../domain/random";
import { createChoices } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import type { QuizVocabulary, QuizWord } from "./quizWord";
import { resemblesText, sharesPrefix, sharesRoot } from "./resemblance";

type Question = {
  prompt: string;
  rightChoice: string;
  isAllowedChoice: (candidate: QuizWord) => boolean;
};

/** Descendants are listed from the most familiar. Those past this array are not asked. */
const MIN_LEVEL_BY_DESCENDANT_INDEX = [1, 3, 5];
/**
 * A root with fewer than `minDescendantCount` descendants usually gives only technical terms.
 * `levelOffset` accounts for learned borrowings, which are harder than their etymons.
 */
const LATIN_LEVEL_RULE = { minDescendantCount: 2, levelOffset: 0 };
const GREEK_LEVEL_RULE = { minDescendantCount: 3, levelOffset: 2 };
const MIN_LEVEL_OF_TECHNICAL_TERMS = 5;
const REVEALING_PREFIX_LENGTH = 2;
const INFINITIVE_ENDING = /(?:(?<!i)er|fier|(?<!o)ir)$/;
/** Verbs share these endings with nouns, so the part of speech of the etymon decides. */
const AMBIGUOUS_ENDING =
  /(?:ier|oir|(?<![âs])[dptv]re|(?<![ao])ire|(?:b|cr)oire|(?:f|pl|tr|^t)aire|cl[ou]re)$/;

function isInfinitive(descendant: string, etymon: QuizWord): boolean {
  return (
    INFINITIVE_ENDING.test(descendant) ||
    (etymon.partOfSpeech === "verbe" && AMBIGUOUS_ENDING.test(descendant))
  );
}

/** A gloss may itself be a short descendant: « nu » gives away « nudité ». */
function isRevealedByGloss(descendant: string, gloss: string): boolean {
  return (
    resemblesText(descendant, gloss) ||
    gloss.split(/\P{L}+/u).some((word) => sharesPrefix(word, descendant, REVEALING_PREFIX_LENGTH))
  );
}

function getFirstDescendant({ descendants }: QuizWord): string {
  return descendants[0] ?? "";
}

function getDescendantLevel({ entry, descendants }: QuizWord, descendantIndex: number): Level {
  const { minDescendantCount, levelOffset } =
    parseEntryId(entry.id).dictId === "greek" ? GREEK_LEVEL_RULE : LATIN_LEVEL_RULE;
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
  createQuestion: (word: QuizWord, descendant: string) => Question | undefined,
  formatDistractor: (word: QuizWord) => string
): QuizItemDraft[] {
  return vocabulary.words.flatMap((word) =>
    word.descendants.slice(0, MIN_LEVEL_BY_DESCENDANT_INDEX.length).flatMap((descendant, index) => {
      const question = createQuestion(word, descendant);
      if (!question) {
        return [];
      }
      const random = createRandom(word.entry.id + type + descendant);
      const minLevel = getDescendantLevel(word, index);
      const isAllowed = (candidate: QuizWord): boolean =>
        candidate.descendants.length > 0 &&
        question.isAllowedChoice(candidate) &&
        getDescendantLevel(candidate, 0) <= minLevel &&
        [candidate.spelling, ...candidate.descendants].every(
          (other) => !sharesRoot(other, descendant) && !sharesRoot(other, word.spelling)
        );
      const distractors = vocabulary.pickUnrelatedWords(word, random, isAllowed);
      if (!distractors) {
        return [];
      }
      return {
        type,
        entryId: word.entry.id,
        variant: descendant,
        minLevel,
        prompt: question.prompt,
        ...createChoices(question.rightChoice, distractors.map(formatDistractor), random),
        explanation: `« ${descendant} » remonte à « ${word.headword} », qui signifie « ${word.gloss} ».`,
      };
    })
  );
}

export function createDerivativeItems(
  vocabulary: QuizVocabulary,
  languageName: string
): QuizItemDraft[] {
  function createQuestion(word: QuizWord, descendant: string): Question | undefined {
    const { headword, spelling, gloss, partOfSpeech } = word;
    const isTransparent = sharesPrefix(spelling, descendant, 1) || sharesRoot(spelling, descendant);
    // The descendants of adverbs have no common part of speech.
    if (partOfSpeech === "adverbe" || (isTransparent && isRevealedByGloss(descendant, gloss))) {
      return undefined;
    }
    return {
      prompt: isTransparent
        ? `Quel mot vient du mot ${languageName} qui signifie « ${gloss} » ?`
        : `Quel mot français vient du ${languageName} « ${headword} » ?`,
      rightChoice: descendant,
      isAllowedChoice: (candidate) =>
        isInfinitive(getFirstDescendant(candidate), candidate) === isInfinitive(descendant, word),
    };
  }
  return createDescendantItems(vocabulary, "derivative", createQuestion, getFirstDescendant);
}

export function createEtymonItems(
  vocabulary: QuizVocabulary,
  languageName: string
): QuizItemDraft[] {
  function createQuestion(
    { headword, spelling }: QuizWord,
    descendant: string
  ): Question | undefined {
    if (
      sharesRoot(spelling, descendant) ||
      sharesPrefix(spelling, descendant, REVEALING_PREFIX_LENGTH)
    ) {
      return undefined;
    }
    const hasSameInitial = sharesPrefix(spelling, descendant, 1);
    return {
      prompt: `De quel mot ${languageName} vient « ${descendant} » ?`,
      rightChoice: headword,
      isAllowedChoice: (candidate) =>
        !hasSameInitial || sharesPrefix(candidate.spelling, descendant, 1),
    };
  }
  return createDescendantItems(vocabulary, "etymon", createQuestion, ({ headword }) => headword);
}
