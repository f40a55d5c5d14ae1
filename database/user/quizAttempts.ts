import type { QuizItem } from "../../domain/quizItem";
import type { QuizTotal } from "../../domain/quizTotals";
import { readColumn } from "../sqlConnection";
import type { ProfileScope } from "./profileScope";

export type QuizAttempt = { item: Pick<QuizItem, "id" | "dictId" | "type">; isCorrect: boolean };

export async function saveQuizAttempt(
  { connection, profileId, now }: ProfileScope,
  { item, isCorrect }: QuizAttempt
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO quiz_attempts (profile_id, quiz_item_id, dict_id, type, correct, at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [profileId, item.id, item.dictId, item.type, Number(isCorrect), now.toISOString()]
  );
}

/** Returns those of `itemIds` that the profile has answered before. */
export function listAnsweredItemIds(
  { connection, profileId }: ProfileScope,
  itemIds: string[]
): Promise<string[]> {
  return readColumn(
    connection,
    `SELECT value FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM quiz_attempts WHERE profile_id = ? AND quiz_item_id = value)`,
    [JSON.stringify(itemIds), profileId]
  );
}

export function listQuizTotals({ connection, profileId }: ProfileScope): Promise<QuizTotal[]> {
  return connection.getAllAsync(
    `SELECT dict_id AS dictId, type, answer_count AS answerCount, correct_count AS correctCount
     FROM quiz_totals WHERE profile_id = ?`,
    [profileId]
  );
}
