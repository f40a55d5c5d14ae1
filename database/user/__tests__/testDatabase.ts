import Database from "better-sqlite3";

import { createNodeConnection } from "../../../content/pack/nodeConnection";
import { SAMPLE_NOW, SAMPLE_PROFILE } from "../../../dev/node/sampleBackup";
import { insertProfile } from "../profiles";
import { createUserDatabase } from "../userDatabase";

export const OTHER_PROFILE_ID = "00000000-0000-4000-8000-000000000002";

export async function openTestDatabase(database = new Database(":memory:")) {
  const connection = createNodeConnection(database);
  const userDatabase = await createUserDatabase(connection);
  return {
    database,
    connection,
    userDatabase,
    scope: { connection, profileId: SAMPLE_PROFILE.id, now: SAMPLE_NOW },
  };
}

/** Opens a database with one profile that has no record. */
export async function createTestProfile() {
  const context = await openTestDatabase();
  await insertProfile(context.connection, SAMPLE_PROFILE);
  return context;
}

export function listTableNames(database: Database.Database) {
  return database
    .prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
}

/** Returns every row of every table as sorted text. */
export function dumpRows(database: Database.Database) {
  return listTableNames(database)
    .flatMap((table) =>
      database
        .prepare(`SELECT * FROM ${table}`)
        .all()
        .map((row) => `${table} ${JSON.stringify(row)}`)
    )
    .sort();
}
