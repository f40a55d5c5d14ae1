import { type BadgeMetric, MASTERED_INTERVAL } from "../../domain/badges";
import { calculateBestStreak } from "../../domain/calculateStreak";
import { DICT_IDS } from "../../domain/dictionary";
import { readColumn } from "../sqlConnection";
import { listActivityDates } from "./activity";
import type { ProfileScope } from "./profileScope";

export type Metrics = Record<BadgeMetric, number>;

type MetricReader = (scope: ProfileScope) => Promise<number>;

function createAggregateReader(aggregate: string, table: string, condition = "TRUE"): MetricReader {
  const sql = `SELECT ${aggregate} AS value FROM ${table} WHERE profile_id = ? AND ${condition}`;
  return async ({ connection, profileId }) => {
    const [value] = await readColumn<number | null>(connection, sql, [profileId]);
    return value ?? 0;
  };
}

async function countDictionariesRead({ connection, profileId }: ProfileScope): Promise<number> {
  // An entry id starts with "<dictId>:", and ";" is the character after ":".
  const dictIds = await readColumn(
    connection,
    `SELECT value FROM json_each(?) WHERE EXISTS (
       SELECT 1 FROM entry_views
       WHERE profile_id = ? AND entry_id BETWEEN value || ':' AND value || ';'
     )`,
    [JSON.stringify(DICT_IDS), profileId]
  );
  return dictIds.length;
}

export const METRIC_READERS: Record<BadgeMetric, MetricReader> = {
  bestStreak: async (scope) => calculateBestStreak(await listActivityDates(scope)),
  wordsSeen: createAggregateReader("count(*)", "entry_views"),
  favourites: createAggregateReader("sum(word_count)", "word_totals", "list = 'favourites'"),
  quizAnswers: createAggregateReader("sum(answer_count)", "quiz_totals"),
  correctFlagAnswers: createAggregateReader("sum(correct_count)", "quiz_totals", "type = 'flags'"),
  // Only a card that was never graded has an interval of 0.
  reviewedWords: createAggregateReader("count(*)", "review_cards", "interval > 0"),
  masteredWords: createAggregateReader(
    "count(*)",
    "review_cards",
    `interval >= ${MASTERED_INTERVAL}`
  ),
  dictionariesRead: countDictionariesRead,
};

export async function readMetrics(scope: ProfileScope): Promise<Metrics> {
  return {
    bestStreak: await METRIC_READERS.bestStreak(scope),
    wordsSeen: await METRIC_READERS.wordsSeen(scope),
    favourites: await METRIC_READERS.favourites(scope),
    quizAnswers: await METRIC_READERS.quizAnswers(scope),
    correctFlagAnswers: await METRIC_READERS.correctFlagAnswers(scope),
    reviewedWords: await METRIC_READERS.reviewedWords(scope),
    masteredWords: await METRIC_READERS.masteredWords(scope),
    dictionariesRead: await METRIC_READERS.dictionariesRead(scope),
  };
}
