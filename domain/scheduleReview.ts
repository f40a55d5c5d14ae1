import { addLocalDays, countDaysBetween, type LocalDate } from "./localDate";

export const GRADES = [0, 1, 2, 3, 4, 5] as const;

export type Grade = (typeof GRADES)[number];

export type ReviewSchedule = {
  reps: number;
  /** In days. */
  interval: number;
  ease: number;
  due: LocalDate;
  lastGrade: Grade | null;
};

export const MIN_EASE = 1.3;
const INITIAL_EASE = 2.5;
const MIN_PASSING_GRADE = 3;
const FIRST_INTERVALS = [1, 6];

/** A later date has a five-digit year, which would sort before today. */
const MAX_DUE_DATE = "9999-12-31";

export function isPassingGrade(grade: Grade): boolean {
  return grade >= MIN_PASSING_GRADE;
}

export function createReviewSchedule(today: LocalDate): ReviewSchedule {
  return { reps: 0, interval: 0, ease: INITIAL_EASE, due: today, lastGrade: null };
}

/** Exact values are multiples of 0.01, but 25 * 2.3 evaluates to 57.49999999999999. */
function removeFloatingPointError(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

function calculateEase(ease: number, grade: Grade): number {
  const nextEase = ease + 0.1 - (5 - grade) * (0.08 + (5 - grade) * 0.02);
  return Math.max(MIN_EASE, removeFloatingPointError(nextEase));
}

/** SM-2. The interval uses the ease from before this grade. */
export function scheduleReview<Card extends ReviewSchedule>(
  card: Card,
  grade: Grade,
  today: LocalDate
): Card {
  const isPassing = isPassingGrade(grade);
  const passingInterval =
    FIRST_INTERVALS[card.reps] ?? Math.round(removeFloatingPointError(card.interval * card.ease));
  const interval = isPassing ? passingInterval : 1;
  return {
    ...card,
    reps: isPassing ? card.reps + 1 : 0,
    interval,
    ease: calculateEase(card.ease, grade),
    due: addLocalDays(today, Math.min(interval, countDaysBetween(today, MAX_DUE_DATE))),
    lastGrade: grade,
  };
}
