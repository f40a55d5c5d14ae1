import type { QuizItem } from "./quizItem";
import { type Random, shuffleItems } from "./random";

export type QuizQuestion = {
  item: QuizItem;
  /** The indexes of `item.choices`, in display order. */
  choiceOrder: number[];
};

export type ChoiceState = "available" | "selected" | "correct" | "incorrect" | "unused";

export function isAnswerCorrect(item: QuizItem, selectedIndexes: number[]): boolean {
  return [item.answer].flat().join() === selectedIndexes.join();
}

/** Shuffles the choices. An ordering question never starts out solved. */
export function createQuestion(item: QuizItem, random: Random): QuizQuestion {
  const choiceOrder = shuffleItems([...item.choices.keys()], random);
  return {
    item,
    choiceOrder: isAnswerCorrect(item, choiceOrder) ? choiceOrder.reverse() : choiceOrder,
  };
}

export function getChoiceState(
  item: QuizItem,
  index: number,
  selectedIndexes: number[],
  isAnswered: boolean
): ChoiceState {
  const isSelected = selectedIndexes.includes(index);
  if (!isAnswered) {
    return isSelected ? "selected" : "available";
  }
  const isRight = Array.isArray(item.answer)
    ? item.answer.indexOf(index) === selectedIndexes.indexOf(index)
    : item.answer === index;
  if (isRight) {
    return "correct";
  }
  return isSelected ? "incorrect" : "unused";
}
