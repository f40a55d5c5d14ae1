import { sumBy } from "./collections";
import type { DictId } from "./dictionary";
import type { QuizType } from "./quizItem";

export type QuizTotal = {
  dictId: DictId;
  type: QuizType;
  answerCount: number;
  correctCount: number;
};

/** Returns the share of right answers, from 0 to 1, or undefined when there is no answer. */
export function calculateAccuracy(totals: QuizTotal[]): number | undefined {
  const answerCount = sumBy(totals, (total) => total.answerCount);
  return answerCount === 0 ? undefined : sumBy(totals, (total) => total.correctCount) / answerCount;
}
