import { getDayNumber, type LocalDate } from "./localDate";

function countConsecutiveDays(activeDays: Set<number>, lastDay: number): number {
  let dayCount = 0;
  while (activeDays.has(lastDay - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}

/** Counts back from `today`, or from yesterday when `today` has no activity yet. */
export function calculateStreak(activityDates: readonly LocalDate[], today: LocalDate): number {
  const activeDays = new Set(activityDates.map(getDayNumber));
  const currentDay = getDayNumber(today);
  return countConsecutiveDays(activeDays, activeDays.has(currentDay) ? currentDay : currentDay - 1);
}

export function calculateBestStreak(activityDates: readonly LocalDate[]): number {
  const activeDays = new Set(activityDates.map(getDayNumber));
  const lastDays = [...activeDays].filter((day) => !activeDays.has(day + 1));
  return Math.max(0, ...lastDays.map((lastDay) => countConsecutiveDays(activeDays, lastDay)));
}
