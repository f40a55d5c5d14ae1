/** A card whose interval has reached this many days counts as mastered. */
export const MASTERED_INTERVAL = 21;

export const BADGES = [
  { id: "streak3", metric: "bestStreak", threshold: 3 },
  { id: "streak7", metric: "bestStreak", threshold: 7 },
  { id: "streak30", metric: "bestStreak", threshold: 30 },
  { id: "streak100", metric: "bestStreak", threshold: 100 },
  { id: "wordsSeen25", metric: "wordsSeen", threshold: 25 },
  { id: "wordsSeen250", metric: "wordsSeen", threshold: 250 },
  { id: "wordsSeen1000", metric: "wordsSeen", threshold: 1000 },
  { id: "favourites10", metric: "favourites", threshold: 10 },
  { id: "quizAnswers10", metric: "quizAnswers", threshold: 10 },
  { id: "quizAnswers100", metric: "quizAnswers", threshold: 100 },
  { id: "quizAnswers1000", metric: "quizAnswers", threshold: 1000 },
  { id: "flags50", metric: "correctFlagAnswers", threshold: 50 },
  { id: "reviewedWords10", metric: "reviewedWords", threshold: 10 },
  { id: "reviewedWords50", metric: "reviewedWords", threshold: 50 },
  { id: "reviewedWords500", metric: "reviewedWords", threshold: 500 },
  { id: "masteredWords20", metric: "masteredWords", threshold: 20 },
  { id: "dictionaries3", metric: "dictionariesRead", threshold: 3 },
  { id: "dictionaries6", metric: "dictionariesRead", threshold: 6 },
] as const;

export type Badge = (typeof BADGES)[number];

export type BadgeMetric = Badge["metric"];

export type BadgeProgress = Badge & { isEarned: boolean; value: number };

/** Lists the earned badges first, then the others from the closest to the furthest. */
export function listBadgeProgress(
  metrics: Record<BadgeMetric, number>,
  earnedBadgeIds: string[]
): BadgeProgress[] {
  return BADGES.map((badge) => {
    const isEarned = earnedBadgeIds.includes(badge.id);
    const value = isEarned ? badge.threshold : Math.min(metrics[badge.metric], badge.threshold);
    return { ...badge, isEarned, value };
  }).sort((left, right) => right.value / right.threshold - left.value / left.threshold);
}
