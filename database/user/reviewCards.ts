import { parseEntryId } from "../../domain/entryId";
import { getLocalDate } from "../../domain/localDate";
import {
  createReviewSchedule,
  type Grade,
  type ReviewSchedule,
  scheduleReview,
} from "../../domain/scheduleReview";
import type { ProfileScope } from "./profileScope";

export type ReviewCard = ReviewSchedule & { entryId: string; addedAt: string };

export function findReviewCard(
  { connection, profileId }: ProfileScope,
  entryId: string
): Promise<ReviewCard | null> {
  return connection.getFirstAsync(
    `SELECT entry_id AS entryId, added_at AS addedAt, reps, interval, ease, due,
       last_grade AS lastGrade
     FROM review_cards WHERE profile_id = ? AND entry_id = ?`,
    [profileId, entryId]
  );
}

/** Inserts one card per entry, all in the same state. An existing card keeps its schedule. */
export async function insertReviewCards(
  { connection, profileId }: ProfileScope,
  entryIds: string[],
  { addedAt, reps, interval, ease, due, lastGrade }: Omit<ReviewCard, "entryId">
): Promise<number> {
  const words = entryIds.map((entryId) => ({ entryId, ...parseEntryId(entryId) }));
  const { changes } = await connection.runAsync(
    `INSERT OR IGNORE INTO review_cards
       (entry_id, dict_id, headword, profile_id, added_at, reps, interval, ease, due, last_grade)
     SELECT value ->> 'entryId', value ->> 'dictId', value ->> 'headword', ?, ?, ?, ?, ?, ?, ?
     FROM json_each(?)`,
    [profileId, addedAt, reps, interval, ease, due, lastGrade, JSON.stringify(words)]
  );
  return changes;
}

/** Adds cards that are due today, and returns how many were new. */
export function addReviewCards(scope: ProfileScope, entryIds: string[]): Promise<number> {
  const schedule = createReviewSchedule(getLocalDate(scope.now));
  return insertReviewCards(scope, entryIds, { ...schedule, addedAt: scope.now.toISOString() });
}

export async function deleteReviewCard(
  { connection, profileId }: ProfileScope,
  entryId: string
): Promise<void> {
  await connection.runAsync("DELETE FROM review_cards WHERE profile_id = ? AND entry_id = ?", [
    profileId,
    entryId,
  ]);
}

/** A graded card is no longer due, so a repeated call on the same day changes nothing. */
export async function gradeReviewCard(
  scope: ProfileScope,
  entryId: string,
  grade: Grade
): Promise<ReviewCard | null> {
  const today = getLocalDate(scope.now);
  const card = await findReviewCard(scope, entryId);
  if (!card || card.due > today) {
    return card;
  }
  const nextCard = scheduleReview(card, grade, today);
  const { reps, interval, ease, due } = nextCard;
  await scope.connection.runAsync(
    `UPDATE review_cards SET reps = ?, interval = ?, ease = ?, due = ?, last_grade = ?
     WHERE profile_id = ? AND entry_id = ?`,
    [reps, interval, ease, due, grade, scope.profileId, entryId]
  );
  return nextCard;
}
