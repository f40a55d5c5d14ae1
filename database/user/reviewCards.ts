import { parseEntryId } from "../../domain/entryId";
import { getLocalDate } from "../../domain/localDate";
import {
  createReviewSchedule,
  type Grade,
  type ReviewSchedule,
  scheduleReview,
} from "../../domain/scheduleReview";
import { readColumn } from "../sqlConnection";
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

/** Inserts one card per entry, and returns the ids of the new ones. An existing card is kept. */
export async function insertReviewCards(
  { connection, profileId }: ProfileScope,
  entryIds: string[],
  { addedAt, reps, interval, ease, due, lastGrade }: Omit<ReviewCard, "entryId">
): Promise<string[]> {
  const words = entryIds.map((entryId) => ({ entryId, ...parseEntryId(entryId) }));
  return readColumn(
    connection,
    `INSERT OR IGNORE INTO review_cards
       (entry_id, dict_id, headword, profile_id, added_at, reps, interval, ease, due, last_grade)
     SELECT value ->> 'entryId', value ->> 'dictId', value ->> 'headword', ?, ?, ?, ?, ?, ?, ?
     FROM json_each(?) RETURNING entry_id AS value`,
    [profileId, addedAt, reps, interval, ease, due, lastGrade, JSON.stringify(words)]
  );
}

/** Adds cards that are due today, and returns the entry ids of the new ones. */
export function addReviewCards(scope: ProfileScope, entryIds: string[]): Promise<string[]> {
  const schedule = createReviewSchedule(getLocalDate(scope.now));
  return insertReviewCards(scope, entryIds, { ...schedule, addedAt: scope.now.toISOString() });
}

export async function deleteReviewCards(
  { connection, profileId }: ProfileScope,
  entryIds: string[]
): Promise<void> {
  await connection.runAsync(
    "DELETE FROM review_cards WHERE profile_id = ? AND entry_id IN (SELECT value FROM json_each(?))",
    [profileId, JSON.stringify(entryIds)]
  );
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
