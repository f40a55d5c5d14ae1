import type { DictId } from "../../domain/dictionary";
import { parseEntryId } from "../../domain/entryId";
import { readColumn } from "../sqlConnection";
import type { ProfileScope } from "./profileScope";

const MAX_RECENT_SEARCHES = 10;

const RECENT_SEARCHES_SQL = `
  SELECT entry_id AS value FROM recent_searches WHERE profile_id = $profileId AND dict_id = $dictId
  ORDER BY at DESC LIMIT ${MAX_RECENT_SEARCHES}`;

/** Lists the ids of the entries last opened from Search, the newest first. */
export function listRecentSearches(
  { connection, profileId }: ProfileScope,
  dictId: DictId
): Promise<string[]> {
  return readColumn(connection, RECENT_SEARCHES_SQL, { $profileId: profileId, $dictId: dictId });
}

export async function saveRecentSearch(
  { connection, profileId, now }: ProfileScope,
  entryId: string
): Promise<void> {
  const { dictId } = parseEntryId(entryId);
  await connection.runAsync(
    "INSERT OR REPLACE INTO recent_searches (profile_id, dict_id, entry_id, at) VALUES (?, ?, ?, ?)",
    [profileId, dictId, entryId, now.toISOString()]
  );
  await connection.runAsync(
    `DELETE FROM recent_searches
     WHERE profile_id = $profileId AND dict_id = $dictId AND entry_id NOT IN (${RECENT_SEARCHES_SQL})`,
    { $profileId: profileId, $dictId: dictId }
  );
}

export async function clearRecentSearches(
  { connection, profileId }: ProfileScope,
  dictId: DictId
): Promise<void> {
  await connection.runAsync("DELETE FROM recent_searches WHERE profile_id = ? AND dict_id = ?", [
    profileId,
    dictId,
  ]);
}
