import { cpSync, mkdtempSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { interceptCalls } from "../../../dev/node/interceptCalls";
import { createSampleBackup, SAMPLE_PROFILE } from "../../../dev/node/sampleBackup";
import { createTemporaryDirectory } from "../../../dev/node/temporaryDirectory";
import { ACTION_WRITES, type ActionWrite } from "../../../dev/node/userOperations";
import { restoreBackup } from "../backup";
import { addFavourite, findFavourite } from "../favourites";
import { saveDailyWord } from "../feedHistory";
import { insertProfile, listProfiles } from "../profiles";
import { saveRecentSearch } from "../recentSearches";
import { recordAction } from "../recordAction";
import { createUserDatabase } from "../userDatabase";
import { createTestProfile, dumpRows, openTestDatabase } from "./testDatabase";

const testDirectory = createTemporaryDirectory();

const WRITES: Record<string, ActionWrite> = {
  ...ACTION_WRITES,
  "Save a search": saveRecentSearch,
  "Save the daily word": (scope, entryId) => saveDailyWord(scope, "french", entryId),
  "Create a profile": ({ connection }, id) => insertProfile(connection, { ...SAMPLE_PROFILE, id }),
  "Import a backup": ({ connection }, entryId) =>
    restoreBackup(connection, createSampleBackup({ entryIds: [entryId], dayCount: 5 })),
};

function openDirectory(directory: string) {
  const database = new Database(path.join(directory, "user.db"));
  // Without a cache, uncommitted pages reach the disk, and the next open must discard them.
  database.exec("PRAGMA synchronous = OFF; PRAGMA cache_size = 0");
  return openTestDatabase(database);
}

describe.each(Object.entries(WRITES))("%s", (_, write) => {
  /** The action is the profile's first of its third day, so it also earns a badge. */
  async function prepareAction() {
    const directory = mkdtempSync(path.join(testDirectory, "data-"));
    const context = await openDirectory(directory);
    await restoreBackup(context.connection, createSampleBackup());

    async function runAction(connection = context.connection) {
      const scope = { ...context.scope, connection };
      const userDatabase = await createUserDatabase(connection);
      await userDatabase.write(async () => {
        await write(scope, "french:alpha");
        await recordAction(scope);
      });
    }
    return { ...context, directory, runAction, initialRows: dumpRows(context.database) };
  }

  it("leaves no partial action after a kill before any statement", async () => {
    const { connection, database, directory, runAction, initialRows } = await prepareAction();
    const snapshots: string[] = [];
    await runAction(
      interceptCalls(connection, ({ invoke }) => {
        const snapshot = `${directory}-${snapshots.length}`;
        cpSync(directory, snapshot, { recursive: true });
        snapshots.push(snapshot);
        return invoke();
      })
    );
    expect(dumpRows(database)).not.toEqual(initialRows);
    for (const snapshot of snapshots) {
      expect(dumpRows((await openDirectory(snapshot)).database)).toEqual(initialRows);
    }
  });

  it("leaves no partial action when the database is full, and succeeds once it is not", async () => {
    const { database, runAction, initialRows } = await prepareAction();
    // The badge, which is the last record of the action, needs pages that the file cannot have.
    database.exec(`
      CREATE TRIGGER pad_badge AFTER INSERT ON badges WHEN new.badge_id = 'streak3' BEGIN
        UPDATE badges SET earned_at = hex(zeroblob(50000));
      END;
      PRAGMA max_page_count = 1`);
    await expect(runAction()).rejects.toMatchObject({ code: "SQLITE_FULL" });
    expect(dumpRows(database)).toEqual(initialRows);
    database.pragma("max_page_count = 1000");
    await runAction();
    expect(dumpRows(database)).not.toEqual(initialRows);
  });
});

it("rolls back a failed write, unseen by a concurrent read", async () => {
  const { userDatabase, scope } = await createTestProfile();
  const write = userDatabase.write(async () => {
    await addFavourite(scope, "french:alpha");
    throw new Error("Injected failure");
  });
  const read = userDatabase.read(async (connection) => {
    await listProfiles(connection);
    return findFavourite(scope, "french:alpha");
  });
  await expect(write).rejects.toThrow("Injected failure");
  expect(await read).toBeNull();
});

it("commits every one of several concurrent writes", async () => {
  const { userDatabase, database, scope } = await createTestProfile();
  await Promise.all([1, 2, 3].map(() => userDatabase.write(() => recordAction(scope))));
  expect(database.prepare("SELECT actions FROM activity").pluck().get()).toBe(3);
});
