import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useProfileSelection } from "../contexts/profile";
import { useServices } from "../contexts/services";
import { useStorage } from "../contexts/storage";
import type { SqlConnection } from "../database/sqlConnection";
import { deleteProfile, insertProfile, updateProfile } from "../database/user/profiles";
import { BUNDLED_DICT_ID } from "../domain/dictionary";
import type { Profile, ProfileChanges, ProfileInput } from "../domain/profile";
import { DEFAULT_TEXT_SCALE } from "../domain/textScale";
import { readProfiles, saveProfileIds, type StoredProfiles } from "../services/profileStorage";
import type { Mutation } from "./profileData";

const PROFILES_QUERY_KEY = ["profiles"];

export function useStoredProfiles(): UseQueryResult<StoredProfiles> {
  const { userDatabase } = useStorage();
  const { keyValueStorage } = useServices();
  return useQuery({
    queryKey: PROFILES_QUERY_KEY,
    queryFn: () => readProfiles(userDatabase, keyValueStorage),
  });
}

export function useSaveProfileIds(): Mutation<StoredProfiles> {
  const { keyValueStorage } = useServices();
  return useMutation({
    mutationFn: (storedProfiles) => saveProfileIds(keyValueStorage, storedProfiles),
  });
}

/** Returns a function that runs a transaction, then reloads the profiles. */
export function useWriteProfiles(): (
  write: (connection: SqlConnection) => Promise<void>
) => Promise<void> {
  const { userDatabase } = useStorage();
  const queryClient = useQueryClient();
  return async (write) => {
    await userDatabase.write(write);
    await queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
  };
}

/** Returns a function that activates a profile and shows its Discover tab. */
export function useEnterProfile(): (profileId: string) => void {
  const { activeProfile, selectProfile } = useProfileSelection();
  const [enteredId, setEnteredId] = useState<string>();
  const isEntered = enteredId !== undefined && enteredId === activeProfile?.id;

  // The tabs are a protected route, which exists only once the profile is active.
  useEffect(() => {
    if (isEntered) {
      router.dismissTo("/");
    }
  }, [isEntered]);

  return (profileId) => {
    selectProfile(profileId);
    setEnteredId(profileId);
  };
}

export function useCreateProfile(): Mutation<ProfileInput, Profile> {
  const { createUuid, getNow } = useServices();
  const writeProfiles = useWriteProfiles();
  return useMutation({
    mutationFn: async (input) => {
      const profile: Profile = {
        ...input,
        id: createUuid(),
        textScale: DEFAULT_TEXT_SCALE,
        activeDictId: BUNDLED_DICT_ID,
        createdAt: getNow().toISOString(),
      };
      await writeProfiles((connection) => insertProfile(connection, profile));
      return profile;
    },
  });
}

export function useUpdateProfile(profileId: string): Mutation<ProfileChanges> {
  const writeProfiles = useWriteProfiles();
  return useMutation({
    mutationFn: (changes) =>
      writeProfiles((connection) => updateProfile(connection, profileId, changes)),
  });
}

/** Asks for confirmation first. */
export function useDeleteProfile(): Mutation<Profile> {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const writeProfiles = useWriteProfiles();
  return useMutation({
    mutationFn: async ({ id, name }) => {
      const isConfirmed = await requestConfirmation({
        title: t("profiles.deleteTitle", { name }),
        message: t("profiles.deleteMessage"),
        confirmLabel: t("common.delete"),
        cancelLabel: t("common.cancel"),
      });
      if (isConfirmed) {
        await writeProfiles((connection) => deleteProfile(connection, id));
      }
    },
  });
}
