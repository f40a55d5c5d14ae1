import fc from "fast-check";

import { createSampleBackup, SAMPLE_NOW, SAMPLE_PROFILE } from "../../../dev/node/sampleBackup";
import {
  type BackupFailure,
  checkBackupSize,
  parseBackup,
  profileRecordsSchema,
} from "../../../domain/backup";
import { profileSchema } from "../../../domain/profile";
import { readBackup, restoreBackup } from "../backup";
import { addFavourite } from "../favourites";
import { listProfiles } from "../profiles";
import { listQuizTotals } from "../quizAttempts";
import type { UserDatabase } from "../userDatabase";
import { backupArbitrary } from "./backupArbitrary";
import {
  createTestProfile,
  dumpRows,
  listTableNames,
  openTestDatabase,
  OTHER_PROFILE_ID,
} from "./testDatabase";

const BACKUP = createSampleBackup();
const BACKUP_TEXT = JSON.stringify(BACKUP);

async function importBackup(userDatabase: UserDatabase, text: string) {
  const backup = parseBackup(text);
  await userDatabase.write((connection) => restoreBackup(connection, backup));
}

/** The order of records is not part of a backup's meaning. */
function convertArraysToSets(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value), (_, field) =>
    Array.isArray(field) ? new Set(field) : field
  );
}

it("reproduces every row after an export and an import", async () => {
  await fc.assert(
    fc.asyncProperty(backupArbitrary, async (backup) => {
      const [source, target] = [await openTestDatabase(), await openTestDatabase()];
      await restoreBackup(source.connection, backup);
      const exported = await readBackup(source.connection, SAMPLE_NOW);
      await importBackup(target.userDatabase, JSON.stringify(exported));
      expect(dumpRows(target.database)).toEqual(dumpRows(source.database));
      expect(convertArraysToSets(exported)).toEqual(convertArraysToSets(backup));
    }),
    { seed: 1, numRuns: 40 }
  );
});

it("covers every table and column of a profile", async () => {
  const { database } = await openTestDatabase();
  const foldName = (name: string) => name.replaceAll("_", "").toLowerCase();
  const listColumns = database
    .prepare<[string], string>("SELECT name FROM pragma_table_info(?) WHERE name <> 'profile_id'")
    .pluck();
  // Triggers derive the totals, and dict_installs is saved as usedDictIds.
  const databaseFields = listTableNames(database)
    .filter((table) => !table.endsWith("_totals") && table !== "dict_installs")
    .flatMap((table) => listColumns.all(table).map((column) => `${table}.${column}`));
  const backupFields = Object.entries({
    profiles: profileSchema.array(),
    ...profileRecordsSchema.shape,
  }).flatMap(([table, { element }]) =>
    Object.keys(element.shape).map((field) => `${table}.${field}`)
  );
  expect(backupFields.map(foldName).sort()).toEqual(databaseFields.map(foldName).sort());
});

it("rebuilds the quiz statistics", async () => {
  const { userDatabase, scope } = await openTestDatabase();
  await importBackup(userDatabase, BACKUP_TEXT);
  expect(await listQuizTotals(scope)).toEqual([
    { dictId: "french", type: "synonyms", answerCount: 20, correctCount: 10 },
    { dictId: "latin", type: "synonyms", answerCount: 10, correctCount: 5 },
  ]);
});

it("adds a new profile beside the existing ones", async () => {
  const { userDatabase, connection } = await createTestProfile();
  await importBackup(userDatabase, BACKUP_TEXT.replace(SAMPLE_PROFILE.id, OTHER_PROFILE_ID));
  expect(await listProfiles(connection)).toMatchObject([
    { id: SAMPLE_PROFILE.id },
    { id: OTHER_PROFILE_ID },
  ]);
});

it("replaces, and does not merge, a profile with the same id", async () => {
  const { userDatabase, database, scope } = await openTestDatabase();
  await importBackup(userDatabase, BACKUP_TEXT);
  const expectedRows = dumpRows(database);
  await addFavourite(scope, "french:récent");
  await importBackup(userDatabase, BACKUP_TEXT);
  expect(dumpRows(database)).toEqual(expectedRows);
});

it("reads a file saved with a BOM and CRLF", () => {
  expect(parseBackup(`\uFEFF${JSON.stringify(BACKUP, null, 2).replaceAll("\n", "\r\n")}`)).toEqual(
    BACKUP
  );
});

it("refuses a file over 50 MB by its size alone", () => {
  expect(() => checkBackupSize(50_000_000)).not.toThrow();
  expect(() => checkBackupSize(50_000_001)).toThrow("failure=tooLarge");
});

it.each<[string, BackupFailure, string]>([
  ["an empty file", "foreign", ""],
  ["plain text", "foreign", "mot;définition"],
  ["the JSON of another app", "foreign", '{"version":1,"profiles":[]}'],
  ["a later version", "newer", '{"format":"palier-backup","version":2}'],
  ["a missing last byte", "truncated", BACKUP_TEXT.slice(0, -1)],
  ["no profile", "invalid", JSON.stringify({ ...BACKUP, profiles: [] })],
  [
    "a repeated profile",
    "invalid",
    JSON.stringify({ ...BACKUP, profiles: [...BACKUP.profiles, ...BACKUP.profiles] }),
  ],
  [
    "a repeated record",
    "invalid",
    BACKUP_TEXT.replace('"date":"2027-03-08"', '"date":"2027-03-09"'),
  ],
  [
    "an impossible date",
    "invalid",
    BACKUP_TEXT.replace('"date":"2027-03-08"', '"date":"2027-02-30"'),
  ],
  ["level 8", "invalid", BACKUP_TEXT.replace('"level":4', '"level":8')],
  ["an ease below 1.3", "invalid", BACKUP_TEXT.replace('"ease":2.5', '"ease":1')],
  ["a malformed entryId", "invalid", BACKUP_TEXT.replace("french:alpha", "alpha")],
  ["an entryId of another dictId", "invalid", BACKUP_TEXT.replace("french:alpha", "law:alpha")],
])("refuses %s as %s, with nothing changed", async (_, failure, text) => {
  const { userDatabase, database, scope } = await createTestProfile();
  await addFavourite(scope, "french:gardé");
  const expectedRows = dumpRows(database);
  await expect(importBackup(userDatabase, text)).rejects.toMatchObject({ failure });
  expect(dumpRows(database)).toEqual(expectedRows);
});
