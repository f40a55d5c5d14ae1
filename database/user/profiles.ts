import type { Profile, ProfileChanges } from "../../domain/profile";
import type { SqlConnection } from "../sqlConnection";

export function listProfiles(connection: SqlConnection): Promise<Profile[]> {
  return connection.getAllAsync(
    `SELECT id, name, level, text_scale AS textScale, active_dict_id AS activeDictId,
       created_at AS createdAt
     FROM profiles ORDER BY created_at, rowid`,
    []
  );
}

export async function insertProfile(connection: SqlConnection, profile: Profile): Promise<void> {
  const { id, name, level, textScale, activeDictId, createdAt } = profile;
  await connection.runAsync(
    `INSERT INTO profiles (id, name, level, text_scale, active_dict_id, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, name, level, textScale, activeDictId, createdAt]
  );
}

export async function updateProfile(
  connection: SqlConnection,
  profileId: string,
  changes: ProfileChanges
): Promise<void> {
  const { name = null, level = null, textScale = null, activeDictId = null } = changes;
  await connection.runAsync(
    `UPDATE profiles
     SET name = coalesce(?, name), level = coalesce(?, level), text_scale = coalesce(?, text_scale),
       active_dict_id = coalesce(?, active_dict_id)
     WHERE id = ?`,
    [name, level, textScale, activeDictId, profileId]
  );
}

/** Foreign keys cascade the deletion to every record of the profile. */
export async function deleteProfile(connection: SqlConnection, profileId: string): Promise<void> {
  await connection.runAsync("DELETE FROM profiles WHERE id = ?", [profileId]);
}
