import { type BadgeMetric, MASTERED_INTERVAL } from "../../domain/badges";
import { calculateBestStreak } from "../../domain/calculateStreak";
import { DICT_IDS } from "../../domain/dictionary";
import { listActivityDates } from "./activity";
import type { ProfileScope } from "./profileScope";

export type Metrics = Record<BadgeMetric, number>;

// An entry id starts with "<dictId>:", and ";" is the character after ":".
const COUNTS_SQL = `
  SELECT
    (SELECT count(*) FROM entry_views WHERE profile_id = $profileId) AS wordsSeen,
    (SELECT count(*) FROM favourites WHERE profile_id = $profileId) AS favourites,
    (SELECT total(answer_count) FROM quiz_totals WHERE profile_id = $profileId) AS quizAnswers,
    (
      SELECT total(correct_count) FROM quiz_totals WHERE profile_id = $profileId AND type = 'flags'
    ) AS correctFlagAnswers,
    (
      SELECT count(*) FROM json_each($dictIds) WHERE EXISTS (
        SELECT 1 FROM entry_views
        WHERE profile_id = $profileId AND entry_id BETWEEN value || ':' AND value || ';'
      )
    ) AS dictionariesRead,
    count(last_grade) AS reviewedWords,
    count(*) FILTER (WHERE interval >= ${MASTERED_INTERVAL}) AS masteredWords
  FROM review_cards WHERE profile_id = $profileId`;

export async function readMetrics(scope: ProfileScope): Promise<Metrics> {
  const counts = await scope.connection.getFirstAsync<Omit<Metrics, "bestStreak">>(COUNTS_SQL, {
    $profileId: scope.profileId,
    $dictIds: JSON.stringify(DICT_IDS),
  });
  if (!counts) {
    throw new Error(`The aggregate query returned no row for profileId=${scope.profileId}`);
  }
  return { ...counts, bestStreak: calculateBestStreak(await listActivityDates(scope)) };
}
