import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "../contexts/services";
import { type Language, LANGUAGES, selectLanguage } from "../locales/createI18n";
import type { Mutation } from "./profileData";

export type LanguageSetting = Language | "device";

const LANGUAGE_STORAGE_KEY = "language";
const LANGUAGE_QUERY_KEY = ["language"];

/** Reads the setting and applies it. */
export function useLanguageSetting(): UseQueryResult<LanguageSetting> {
  const { i18n } = useTranslation();
  const { keyValueStorage, listDeviceLanguages } = useServices();
  return useQuery({
    queryKey: LANGUAGE_QUERY_KEY,
    queryFn: async (): Promise<LanguageSetting> => {
      const storedValue = await keyValueStorage.getItem(LANGUAGE_STORAGE_KEY);
      const language = LANGUAGES.find((candidate) => candidate === storedValue);
      await i18n.changeLanguage(language ?? selectLanguage(listDeviceLanguages()));
      return language ?? "device";
    },
  });
}

export function useSaveLanguageSetting(): Mutation<LanguageSetting> {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (setting) => keyValueStorage.setItem(LANGUAGE_STORAGE_KEY, setting),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LANGUAGE_QUERY_KEY }),
  });
}
