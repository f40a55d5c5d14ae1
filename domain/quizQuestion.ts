import type { QuizItem } from "./quizItem";
import { type Random, shuffleItems } from "./random";

export type QuizQuestion = {
  item: QuizItem;
  /** The indexes of `item.choices`, in display order. */
  choiceOrder: number[];
};

/** The choice indexes that a right answer selects, in order. */
export function listExpectedIndexes(item: QuizItem): number[] {
  return [item.answer].flat();
}

export function isAnswerCorrect(item: QuizItem, selectedIndexes: number[]): boolean {
  return listExpectedIndexes(item).join() === selectedIndexes.join();
}

/** Shuffles the choices. An ordering question never starts out solved. */
export function createQuestion(item: QuizItem, random: Random): QuizQuestion {
  const choiceOrder = shuffleItems([...item.choices.keys()], random);
  return {
    item,
    choiceOrder: isAnswerCorrect(item, choiceOrder) ? choiceOrder.reverse() : choiceOrder,
  };
}
