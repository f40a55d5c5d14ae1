import { DICT_IDS, type DictId } from "../../domain/dictionary";
import { addLocalDays, getLocalDate, type LocalDate } from "../../domain/localDate";
import type { SqlValue } from "../sqlConnection";
import type { ProfileScope } from "./profileScope";
import { readLongColumn } from "./readLongColumn";

export const WORD_LISTS = ["favourites", "learning", "due"] as const;

export type WordList = (typeof WORD_LISTS)[number];

export type WordFilter = { list: WordList; dictId?: DictId };

export type SavedWord = {
  entryId: string;
  dictId: DictId;
  headword: string;
  due: LocalDate | null;
};

export type WordCount = { dictId: DictId; count: number };

export type DueCount = { date: LocalDate; count: number };

const REVIEW_CARD_SOURCE = { table: "review_cards", dueColumn: "due", order: "due" };

const LIST_SOURCES: Record<WordList, typeof REVIEW_CARD_SOURCE> = {
  favourites: { table: "favourites", dueColumn: "NULL", order: "added_at DESC" },
  learning: REVIEW_CARD_SOURCE,
  due: REVIEW_CARD_SOURCE,
};

const FORECAST_DAY_COUNT = 7;

/** Returns the FROM and WHERE clauses that select the words of `filter`. */
function buildSelection(
  scope: ProfileScope,
  { list, dictId }: WordFilter
): { clauses: string; parameters: SqlValue[] } {
  const conditions = new Map([["profile_id = ?", scope.profileId]]);
  if (dictId) {
    conditions.set("dict_id = ?", dictId);
  }
  if (list === "due") {
    conditions.set("due <= ?", getLocalDate(scope.now));
  }
  return {
    clauses: `FROM ${LIST_SOURCES[list].table} WHERE ${[...conditions.keys()].join(" AND ")}`,
    parameters: [...conditions.values()],
  };
}

export function listWords(
  scope: ProfileScope,
  filter: WordFilter,
  limit: number
): Promise<SavedWord[]> {
  const { dueColumn, order } = LIST_SOURCES[filter.list];
  const { clauses, parameters } = buildSelection(scope, filter);
  return scope.connection.getAllAsync(
    `SELECT entry_id AS entryId, dict_id AS dictId, headword, ${dueColumn} AS due ${clauses}
     ORDER BY ${order}, dict_id, entry_id LIMIT ?`,
    [...parameters, limit]
  );
}

export function listWordIds(
  scope: ProfileScope,
  filter: WordFilter,
  { offset, limit }: { offset: number; limit: number }
): Promise<string[]> {
  const { clauses, parameters } = buildSelection(scope, filter);
  return readLongColumn(scope.connection, `SELECT entry_id AS value ${clauses} LIMIT ? OFFSET ?`, [
    ...parameters,
    limit,
    offset,
  ]);
}

/** Leaves out the dictionaries that have no word. */
export async function countWordsByDictionary(
  scope: ProfileScope,
  { list, dictId }: WordFilter
): Promise<WordCount[]> {
  const { clauses, parameters } = buildSelection(scope, { list });
  // The due words change with the date, so they have no stored total.
  const [countSql, countParameters] =
    list === "due"
      ? [`SELECT count(*) ${clauses}`, parameters]
      : [
          "SELECT word_count FROM word_totals WHERE profile_id = ? AND list = ?",
          [scope.profileId, list],
        ];
  const counts = await scope.connection.getAllAsync<WordCount>(
    `SELECT value AS dictId, ifnull((${countSql} AND dict_id = value), 0) AS count FROM json_each(?)`,
    [...countParameters, JSON.stringify(dictId ? [dictId] : DICT_IDS)]
  );
  return counts.filter(({ count }) => count > 0);
}

/** Counts the cards due on each of the next seven days. Overdue cards count toward today. */
export async function readDueForecast({
  connection,
  profileId,
  now,
}: ProfileScope): Promise<DueCount[]> {
  const today = getLocalDate(now);
  const dates = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) =>
    addLocalDays(today, index)
  );
  return connection.getAllAsync(
    `SELECT value AS date, (
       SELECT count(*) FROM review_cards
       WHERE profile_id = ? AND due BETWEEN iif(key = 0, '', value) AND value
     ) AS count
     FROM json_each(?)`,
    [profileId, JSON.stringify(dates)]
  );
}
