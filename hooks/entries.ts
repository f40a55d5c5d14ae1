import { skipToken, useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useProfile } from "../contexts/profile";
import { useShowToast } from "../contexts/toast";
import { findEntry } from "../database/pack/entries";
import { listForms } from "../database/pack/forms";
import { findImageUri } from "../database/pack/images";
import { lookUpWord } from "../database/pack/search";
import { saveEntryView } from "../database/user/feedHistory";
import type { DictId } from "../domain/dictionary";
import type { Entry } from "../domain/entry";
import { parseEntryId } from "../domain/entryId";
import { type EntrySummary, summarizeEntry } from "../domain/entrySummary";
import type { Form } from "../domain/form";
import { pushRoute } from "./navigation";
import { useInstalledPacks, usePackQuery } from "./packData";
import { type Mutation, useProfileMutation } from "./profileData";

const PREVIEW_ENTRY_ID = "french:éphémère";

/** `form` is an inflected form whose analysis the entry then shows. */
export function openEntry(entryId: string, form?: string): void {
  pushRoute({ pathname: "/entry", params: { entryId, form } });
}

export function useEntry(entryId: string): UseQueryResult<Entry | null> {
  return usePackQuery(parseEntryId(entryId).dictId, ["entry", entryId], (pack, level) =>
    findEntry(pack, entryId, level)
  );
}

/** Reads the entry that the level preview shows. It needs no active profile. */
export function usePreviewEntry(): UseQueryResult<Entry | null> {
  const { french: pack } = useInstalledPacks();
  return useQuery({
    queryKey: ["previewEntry", pack?.metadata.version],
    queryFn: pack ? () => findEntry(pack, PREVIEW_ENTRY_ID, 1) : skipToken,
  });
}

/** Returns `storedSummary`, or computes the summary from the entry when there is none. */
export function useEntrySummary(
  entryId: string,
  storedSummary?: EntrySummary
): EntrySummary | undefined {
  const { data } = usePackQuery(
    parseEntryId(entryId).dictId,
    ["summary", entryId],
    async (pack, level) => {
      const entry = await findEntry(pack, entryId, level);
      return entry && summarizeEntry(entry);
    },
    { enabled: !storedSummary }
  );
  return storedSummary ?? data ?? undefined;
}

export function useForms(entry: Entry): UseQueryResult<Form[]> {
  return usePackQuery(entry.dictId, ["forms", entry.id], (pack) => listForms(pack, entry.id));
}

export function useImageUri(dictId: DictId, name: string): UseQueryResult<string | null> {
  return usePackQuery(dictId, ["image", name], (pack) => findImageUri(pack, name));
}

export function useRecordEntryView(): Mutation<string> {
  return useProfileMutation({ write: saveEntryView, isAction: true });
}

/** Opens the French entry of a word of a definition. */
export function useLookUpWord(): Mutation<string> {
  const { t } = useTranslation();
  const { french: pack } = useInstalledPacks();
  const { level } = useProfile();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: async (word) => {
      const result = pack && (await lookUpWord(pack, word, level));
      if (result) {
        openEntry(result.entryId, result.formOf?.form);
      } else {
        showToast({ message: t("entry.noEntryFor", { word }) });
      }
    },
  });
}
