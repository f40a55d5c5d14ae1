import { createContext } from "react";

import type { Profile } from "../domain/profile";
import type { StoredProfiles } from "../services/profileStorage";
import { useRequiredContext } from "./useRequiredContext";

export type ProfileSelection = StoredProfiles & {
  /** Undefined until one of several profiles is chosen. */
  activeProfile: Profile | undefined;
  selectProfile: (profileId: string) => void;
};

export const ProfileSelectionContext = createContext<ProfileSelection | null>(null);

export const ProfileContext = createContext<Profile | null>(null);

export function useProfileSelection(): ProfileSelection {
  return useRequiredContext(ProfileSelectionContext, "ProfileSelectionContext");
}

/** Returns the active profile. Every screen of the `(main)` group has one. */
export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, "ProfileContext");
}
