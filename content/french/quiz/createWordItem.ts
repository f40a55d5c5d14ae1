import { clampLevel, type Level } from "../../../domain/level";
import { createRandom, type Random } from "../../../domain/random";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { capitalizeText } from "../../typography";
import type { Definition } from "./definition";
import { areRelated, type VocabularyWord } from "./vocabulary";

type ItemKey = Pick<QuizItemDraft, "entryId" | "type" | "variant">;

type WordQuestion = Omit<QuizItemDraft, "choices" | "answer"> & {
  answerWord: VocabularyWord;
  candidates: VocabularyWord[];
  isDistractor: (candidate: VocabularyWord) => boolean;
  /** Defaults to the headword. A candidate for which it returns undefined is skipped. */
  getChoice?: (word: VocabularyWord) => string | undefined;
};

export function createItemRandom({ entryId, type, variant = "" }: ItemKey): Random {
  return createRandom(entryId + type + variant);
}

/** Returns the level of an item: that of the hardest word or text that it shows. */
export function getHighestLevel(...parts: { level: Level }[]): Level {
  return clampLevel(Math.max(...parts.map(({ level }) => level)));
}

export function quoteText(text: string): string {
  return `«\u00A0${text}\u00A0»`;
}

export function formatDefinition(word: VocabularyWord, definition: Definition): string {
  return `${capitalizeText(word.headword)} — ${definition.text}`;
}

/** Creates a multiple-choice item whose distractors are unrelated to `answerWord`. */
export function createWordItem({
  answerWord,
  candidates,
  isDistractor,
  getChoice = (word) => word.headword,
  ...question
}: WordQuestion): QuizItemDraft | undefined {
  const random = createItemRandom(question);
  const distractors = pickDistractors(
    candidates,
    (candidate, picked) =>
      isDistractor(candidate) &&
      !areRelated(answerWord, candidate) &&
      getChoice(candidate) !== undefined &&
      [answerWord, ...picked].every((other) => getChoice(other) !== getChoice(candidate)),
    random
  );
  const rightChoice = getChoice(answerWord);
  if (!distractors || !rightChoice) {
    return undefined;
  }
  const wrongChoices = distractors.flatMap((distractor) => getChoice(distractor) ?? []);
  return { ...question, ...createChoices(rightChoice, wrongChoices, random) };
}
