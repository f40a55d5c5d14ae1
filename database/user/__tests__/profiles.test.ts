import { createSampleBackup, SAMPLE_PROFILE } from "../../../dev/node/sampleBackup";
import { ACTION_WRITES, SCREEN_QUERIES } from "../../../dev/node/userOperations";
import { restoreBackup } from "../backup";
import { deleteFavourite } from "../favourites";
import { deleteProfile, insertProfile, listProfiles, updateProfile } from "../profiles";
import { clearRecentSearches } from "../recentSearches";
import { recordAction } from "../recordAction";
import { deleteReviewCards } from "../reviewCards";
import { createTestProfile, dumpRows, openTestDatabase, OTHER_PROFILE_ID } from "./testDatabase";

const BACKUP = createSampleBackup();
const OTHER_BACKUP = {
  ...BACKUP,
  profiles: BACKUP.profiles.map((profile) => ({ ...profile, id: OTHER_PROFILE_ID })),
};

it("updates only the given fields of the given profile", async () => {
  const { connection } = await createTestProfile();
  const otherProfile = { ...SAMPLE_PROFILE, id: OTHER_PROFILE_ID };
  const changes = { name: "O'Neil; --", textScale: 1.15 };
  await insertProfile(connection, otherProfile);
  await updateProfile(connection, SAMPLE_PROFILE.id, changes);
  expect(await listProfiles(connection)).toEqual([{ ...SAMPLE_PROFILE, ...changes }, otherProfile]);
});

it("deletes every record of a profile, and none of another", async () => {
  const { connection, database } = await openTestDatabase();
  await restoreBackup(connection, OTHER_BACKUP);
  const expectedRows = dumpRows(database);
  await restoreBackup(connection, BACKUP);
  await deleteProfile(connection, SAMPLE_PROFILE.id);
  expect(dumpRows(database)).toEqual(expectedRows);
});

it.each(Object.entries(SCREEN_QUERIES))(
  "%s shows nothing of another profile",
  async (_, runQuery) => {
    const { connection, scope } = await createTestProfile();
    const expected = await runQuery(scope);
    await restoreBackup(connection, OTHER_BACKUP);
    expect(await runQuery(scope)).toEqual(expected);
    expect(await runQuery({ ...scope, profileId: OTHER_PROFILE_ID })).not.toEqual(expected);
  }
);

it("leaves another profile unchanged by writes on the same entry", async () => {
  const { connection, database, scope } = await openTestDatabase();
  await restoreBackup(connection, BACKUP);
  await restoreBackup(connection, OTHER_BACKUP);
  const listOtherRows = () => dumpRows(database).filter((row) => row.includes(OTHER_PROFILE_ID));
  const expectedRows = listOtherRows();
  for (const write of [...Object.values(ACTION_WRITES), recordAction, deleteFavourite]) {
    await write(scope, "french:alpha");
  }
  await deleteReviewCards(scope, ["french:alpha"]);
  await clearRecentSearches(scope, "french");
  expect(listOtherRows()).toEqual(expectedRows);
});
