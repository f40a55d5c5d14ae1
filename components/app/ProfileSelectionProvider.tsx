import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { ProfileSelectionContext } from "../../contexts/profile";
import { TextScaleContext } from "../../contexts/textScale";
import { DEFAULT_TEXT_SCALE } from "../../domain/textScale";
import { useSaveProfileIds, useStoredProfiles } from "../../hooks/profiles";
import type { StoredProfiles } from "../../services/profileStorage";
import { StartupStatus } from "./StartupStatus";

function LoadedProvider({
  profiles,
  lastActiveProfileId,
  children,
}: PropsWithChildren<StoredProfiles>): ReactNode {
  const [selectedId, selectProfile] = useState<string>();
  // An only profile is entered at once. On a shared device, each launch starts at the grid.
  if (selectedId === undefined && profiles.length === 1) {
    selectProfile(profiles[0]?.id);
  }
  const activeProfile = profiles.find(({ id }) => id === selectedId);
  const latestId = activeProfile?.id ?? lastActiveProfileId;
  const saveProfileIds = useSaveProfileIds().mutate;

  useEffect(() => {
    saveProfileIds({ profiles, lastActiveProfileId: latestId });
  }, [saveProfileIds, profiles, latestId]);

  return (
    <ProfileSelectionContext
      value={{ profiles, lastActiveProfileId: latestId, activeProfile, selectProfile }}
    >
      <TextScaleContext value={activeProfile?.textScale ?? DEFAULT_TEXT_SCALE}>
        {children}
      </TextScaleContext>
    </ProfileSelectionContext>
  );
}

export function ProfileSelectionProvider({ children }: PropsWithChildren): ReactNode {
  const profilesQuery = useStoredProfiles();
  if (!profilesQuery.data) {
    return <StartupStatus query={profilesQuery} />;
  }
  return <LoadedProvider {...profilesQuery.data}>{children}</LoadedProvider>;
}
