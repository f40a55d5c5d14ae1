import { subDays } from "date-fns/subDays";

import type { DictId } from "../../domain/dictionary";
import type { Entry } from "../../domain/entry";
import { type FeedCandidate, TOO_HARD_DURATION_DAYS, type Verdict } from "../../domain/feed";
import type { Level } from "../../domain/level";
import { getLocalDate } from "../../domain/localDate";
import { readColumn } from "../sqlConnection";
import type { ProfileScope } from "./profileScope";

export type CardFeedback = {
  entry: Pick<Entry, "id" | "dictId" | "minLevel" | "senses">;
  verdict: Verdict;
};

export async function saveEntryView(
  { connection, profileId, now }: ProfileScope,
  entryId: string
): Promise<void> {
  await connection.runAsync(
    "INSERT OR REPLACE INTO entry_views (profile_id, entry_id, last_viewed_date) VALUES (?, ?, ?)",
    [profileId, entryId, getLocalDate(now)]
  );
}

export async function saveCardFeedback(
  { connection, profileId, now }: ProfileScope,
  { entry, verdict }: CardFeedback
): Promise<void> {
  // A card shows the first sense, which the feed does not offer below the entry's own minLevel.
  const minLevel = Math.max(entry.minLevel, entry.senses[0]?.minLevel ?? 1);
  await connection.runAsync(
    `INSERT OR REPLACE INTO card_feedback (profile_id, verdict, entry_id, dict_id, min_level, at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [profileId, verdict, entry.id, entry.dictId, minLevel, now.toISOString()]
  );
}

export async function deleteCardFeedback(
  { connection, profileId }: ProfileScope,
  { entry, verdict }: CardFeedback
): Promise<void> {
  await connection.runAsync(
    "DELETE FROM card_feedback WHERE profile_id = ? AND verdict = ? AND entry_id = ?",
    [profileId, verdict, entry.id]
  );
}

export function listTooHardLevels(
  { connection, profileId, now }: ProfileScope,
  dictId: DictId
): Promise<Level[]> {
  return readColumn(
    connection,
    `SELECT min_level AS value FROM card_feedback
     WHERE profile_id = ? AND verdict = 'tooHard' AND dict_id = ? AND at >= ?`,
    [profileId, dictId, subDays(now, TOO_HARD_DURATION_DAYS).toISOString()]
  );
}

/** Keeps the entries that are neither marked too easy nor already viewed today. */
export async function listFeedCandidates(
  { connection, profileId, now }: ProfileScope,
  entryIds: string[]
): Promise<FeedCandidate[]> {
  const rows = await connection.getAllAsync<{ entryId: string; viewedDate: string | null }>(
    `SELECT value AS entryId, last_viewed_date AS viewedDate
     FROM json_each($entryIds)
     LEFT JOIN entry_views ON profile_id = $profileId AND entry_id = value
     WHERE last_viewed_date IS NOT $today AND NOT EXISTS (
       SELECT 1 FROM card_feedback AS feedback
       WHERE feedback.profile_id = $profileId AND verdict = 'tooEasy' AND feedback.entry_id = value
     )
     ORDER BY key`,
    { $entryIds: JSON.stringify(entryIds), $profileId: profileId, $today: getLocalDate(now) }
  );
  return rows.map(({ entryId, viewedDate }) => ({ entryId, isSeen: viewedDate !== null }));
}

/** Returns today's word, unless it has since been marked too easy. */
export async function findDailyWordId(
  { connection, profileId, now }: ProfileScope,
  dictId: DictId
): Promise<string | undefined> {
  const [entryId] = await readColumn<string>(
    connection,
    `SELECT entry_id AS value FROM daily_words
     WHERE profile_id = ? AND dict_id = ? AND date = ? AND NOT EXISTS (
       SELECT 1 FROM card_feedback
       WHERE (profile_id, verdict, entry_id) = (daily_words.profile_id, 'tooEasy', daily_words.entry_id)
     )`,
    [profileId, dictId, getLocalDate(now)]
  );
  return entryId;
}

export async function saveDailyWord(
  { connection, profileId, now }: ProfileScope,
  dictId: DictId,
  entryId: string
): Promise<void> {
  await connection.runAsync(
    "INSERT OR REPLACE INTO daily_words (profile_id, dict_id, date, entry_id) VALUES (?, ?, ?, ?)",
    [profileId, dictId, getLocalDate(now), entryId]
  );
}
