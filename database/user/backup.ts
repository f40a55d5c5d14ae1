import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  backupSchema,
  profileRecordsSchema,
} from "../../domain/backup";
import type { SqlConnection } from "../sqlConnection";
import { listUsedDictionaries, saveInstallStatus } from "./dictInstalls";
import { deleteProfile, insertProfile, listProfiles } from "./profiles";

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

// Table and column names come from the schema, never from the file.
const RECORD_TABLES = profileRecordsSchema.keyof().options.map((name) => ({
  name,
  table: convertToSnakeCase(name),
  fields: Object.keys(profileRecordsSchema.shape[name].element.shape),
}));

async function readRecords(
  connection: SqlConnection,
  profileId: string
): Promise<Record<string, unknown[]>> {
  const records: Record<string, unknown[]> = {};
  for (const { name, table, fields } of RECORD_TABLES) {
    const columns = fields.map((field) => `${convertToSnakeCase(field)} AS ${field}`);
    records[name] = await connection.getAllAsync(
      `SELECT ${columns.join()} FROM ${table} WHERE profile_id = ?`,
      [profileId]
    );
  }
  return records;
}

async function insertRecords(
  connection: SqlConnection,
  { id, records }: Backup["profiles"][number]
): Promise<void> {
  for (const { name, table, fields } of RECORD_TABLES) {
    const { changes } = await connection.runAsync(
      `INSERT OR IGNORE INTO ${table} (profile_id, ${fields.map(convertToSnakeCase).join()})
       SELECT ?, ${fields.map((field) => `value ->> '${field}'`).join()} FROM json_each(?)`,
      [id, JSON.stringify(records[name])]
    );
    if (changes !== records[name].length) {
      throw new BackupError("invalid", `duplicate ${name} records in profile id=${id}`);
    }
  }
}

export async function readBackup(connection: SqlConnection, now: Date): Promise<Backup> {
  const usedDictionaries = await listUsedDictionaries(connection);
  const profiles = [];
  for (const profile of await listProfiles(connection)) {
    profiles.push({ ...profile, records: await readRecords(connection, profile.id) });
  }
  return backupSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    usedDictIds: usedDictionaries.map(({ dictId }) => dictId),
    profiles,
  });
}

/** Adds the profiles of `backup`, replacing those with the same id. Run it in a transaction. */
export async function restoreBackup(connection: SqlConnection, backup: Backup): Promise<void> {
  for (const profile of backup.profiles) {
    await deleteProfile(connection, profile.id);
    await insertProfile(connection, profile);
    await insertRecords(connection, profile);
  }
  for (const dictId of backup.usedDictIds) {
    await saveInstallStatus(connection, dictId, "restorePending");
  }
}
