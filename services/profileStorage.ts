import { listProfiles } from "../database/user/profiles";
import type { UserDatabase } from "../database/user/userDatabase";
import type { Profile } from "../domain/profile";
import type { KeyValueStorage } from "./appServices";

const PROFILE_IDS_KEY = "profileIds";
const ACTIVE_PROFILE_ID_KEY = "activeProfileId";

export type StoredProfiles = { profiles: Profile[]; lastActiveProfileId: string | undefined };

/** The user database is the source of truth: a stored id that it does not have is ignored. */
export async function readProfiles(
  userDatabase: UserDatabase,
  storage: KeyValueStorage
): Promise<StoredProfiles> {
  const profiles = await userDatabase.read(listProfiles);
  const storedId = await storage.getItem(ACTIVE_PROFILE_ID_KEY);
  return { profiles, lastActiveProfileId: profiles.find(({ id }) => id === storedId)?.id };
}

export async function saveProfileIds(
  storage: KeyValueStorage,
  { profiles, lastActiveProfileId = "" }: StoredProfiles
): Promise<void> {
  await storage.setItem(PROFILE_IDS_KEY, JSON.stringify(profiles.map(({ id }) => id)));
  await storage.setItem(ACTIVE_PROFILE_ID_KEY, lastActiveProfileId);
}
