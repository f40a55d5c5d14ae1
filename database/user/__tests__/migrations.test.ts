import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { createTemporaryDirectory } from "../../../dev/node/temporaryDirectory";
import { parseBackup } from "../../../domain/backup";
import { readUserVersion } from "../../sqlConnection";
import { readBackup, restoreBackup } from "../backup";
import { readMetrics } from "../metrics";
import { MIGRATIONS } from "../migrations";
import { migrateDatabase, NewerDatabaseError } from "../userDatabase";
import { createTestProfile, listTableNames, openTestDatabase } from "./testDatabase";

const testDirectory = createTemporaryDirectory();

// Released formats: these files never change, and every later version must open them.
function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, "fixtures", fileName), "utf8");
}

function loadVersion1Database() {
  return new Database(":memory:").exec(readFixture("user-v1.sql"));
}

describe("version 1 fixtures", () => {
  it("opens the database with all its records", async () => {
    const { connection } = await openTestDatabase(loadVersion1Database());
    const backup = parseBackup(readFixture("backup-v1.json"));
    expect(await readBackup(connection, new Date(backup.exportedAt))).toEqual(backup);
  });

  it("migrates the database to the schema of a new installation", async () => {
    const readSchema = async (database: Database.Database) => {
      await openTestDatabase(database);
      return database.prepare("SELECT name, sql FROM sqlite_schema ORDER BY name").all();
    };
    expect(await readSchema(loadVersion1Database())).toEqual(
      await readSchema(new Database(":memory:"))
    );
  });

  it("imports the backup", async () => {
    const { connection, scope } = await openTestDatabase();
    await restoreBackup(connection, parseBackup(readFixture("backup-v1.json")));
    expect(await readMetrics(scope)).toMatchObject({
      bestStreak: 2,
      favourites: 2,
      reviewedWords: 2,
      quizAnswers: 2,
      wordsSeen: 2,
    });
  });
});

it("rolls back a failed migration and keeps the earlier ones", async () => {
  const { connection, database } = await createTestProfile();
  const migrations = [
    ...MIGRATIONS,
    "CREATE TABLE notes (text)",
    "DROP TABLE profiles; SELECT * FROM missing",
  ];
  await expect(migrateDatabase(connection, migrations)).rejects.toMatchObject({
    code: "SQLITE_ERROR",
  });
  expect(await readUserVersion(connection)).toBe(MIGRATIONS.length + 1);
  expect(listTableNames(database)).toEqual(expect.arrayContaining(["notes", "profiles"]));
});

it.each<[string, (database: Database.Database) => Buffer, unknown]>([
  [
    "newer",
    (database) => database.exec("PRAGMA user_version = 1000").serialize(),
    expect.any(NewerDatabaseError),
  ],
  [
    "overwritten",
    (database) => database.serialize().fill("x", 0, 100),
    expect.objectContaining({ code: "SQLITE_NOTADB" }),
  ],
  [
    "truncated",
    (database) => database.serialize().subarray(0, 8192),
    expect.objectContaining({ code: "SQLITE_CORRUPT" }),
  ],
])(
  "refuses a database that is %s, and leaves its bytes unchanged",
  async (name, createBytes, expectedError) => {
    const file = path.join(testDirectory, `${name}.db`);
    const bytes = createBytes(loadVersion1Database());
    writeFileSync(file, bytes);
    await expect(openTestDatabase(new Database(file))).rejects.toEqual(expectedError);
    expect(readFileSync(file).equals(bytes)).toBe(true);
  }
);
