import { createTestProfile, OTHER_PROFILE_ID } from "../../database/user/__tests__/testDatabase";
import { createMemoryKeyValueStorage } from "../../dev/node/memoryKeyValueStorage";
import { SAMPLE_PROFILE } from "../../dev/node/sampleBackup";
import { readProfiles, saveProfileIds } from "../profileStorage";

it.each([
  ["remembers the active profile", SAMPLE_PROFILE.id, SAMPLE_PROFILE.id],
  ["follows the user database when the stored ids disagree", OTHER_PROFILE_ID, undefined],
])("%s", async (_, storedId, expectedId) => {
  const { userDatabase } = await createTestProfile();
  const storage = createMemoryKeyValueStorage();
  await saveProfileIds(storage, {
    profiles: [{ ...SAMPLE_PROFILE, id: storedId }],
    lastActiveProfileId: storedId,
  });
  expect(await readProfiles(userDatabase, storage)).toEqual({
    profiles: [SAMPLE_PROFILE],
    lastActiveProfileId: expectedId,
  });
});
