import { countDaysBetween, type LocalDate } from "./localDate";

type Streak = { lastDate: LocalDate; dayCount: number };

/** Splits the dates into runs of consecutive days, the oldest first. */
function listStreaks(activityDates: readonly LocalDate[]): Streak[] {
  const streaks: Streak[] = [];
  for (const date of [...new Set(activityDates)].sort()) {
    const streak = streaks.at(-1);
    if (streak && countDaysBetween(streak.lastDate, date) === 1) {
      streak.lastDate = date;
      streak.dayCount += 1;
    } else {
      streaks.push({ lastDate: date, dayCount: 1 });
    }
  }
  return streaks;
}

/** Counts back from `today`, or from yesterday when `today` has no activity yet. */
export function calculateStreak(activityDates: readonly LocalDate[], today: LocalDate): number {
  // A date can be later than `today` after a move to an earlier time zone.
  const streak = listStreaks(activityDates.filter((date) => date <= today)).at(-1);
  return streak && countDaysBetween(streak.lastDate, today) <= 1 ? streak.dayCount : 0;
}

export function calculateBestStreak(activityDates: readonly LocalDate[]): number {
  return Math.max(0, ...listStreaks(activityDates).map(({ dayCount }) => dayCount));
}
