import { parseEntryId } from "../../domain/entryId";
import type { ProfileScope } from "./profileScope";

export type Favourite = { entryId: string; addedAt: string };

export function findFavourite(
  { connection, profileId }: ProfileScope,
  entryId: string
): Promise<Favourite | null> {
  return connection.getFirstAsync(
    "SELECT entry_id AS entryId, added_at AS addedAt FROM favourites WHERE profile_id = ? AND entry_id = ?",
    [profileId, entryId]
  );
}

export async function insertFavourite(
  { connection, profileId }: ProfileScope,
  { entryId, addedAt }: Favourite
): Promise<void> {
  const { dictId, headword } = parseEntryId(entryId);
  await connection.runAsync(
    `INSERT INTO favourites (profile_id, entry_id, dict_id, headword, added_at)
     VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [profileId, entryId, dictId, headword, addedAt]
  );
}

export function addFavourite(scope: ProfileScope, entryId: string): Promise<void> {
  return insertFavourite(scope, { entryId, addedAt: scope.now.toISOString() });
}

export async function deleteFavourite(
  { connection, profileId }: ProfileScope,
  entryId: string
): Promise<void> {
  await connection.runAsync("DELETE FROM favourites WHERE profile_id = ? AND entry_id = ?", [
    profileId,
    entryId,
  ]);
}
