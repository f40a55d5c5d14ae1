import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../contexts/services";
import { useStorage } from "../contexts/storage";
import { useShowToast } from "../contexts/toast";
import type { DictInstall } from "../domain/dictInstall";
import type { DictId } from "../domain/dictionary";
import type { Refusal } from "../services/packs/downloadPack";
import type { ManifestOutcome } from "../services/packs/manifest";
import { useFormatters } from "./formatters";
import type { Mutation } from "./profileData";

export function useDictInstall(dictId: DictId): DictInstall {
  const { store } = useStorage().installer;
  return useSyncExternalStore(store.subscribe, () => store.getInstall(dictId));
}

function useShowRefusal(): (refusal: Refusal | undefined) => void {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const showToast = useShowToast();
  return (refusal) => {
    if (refusal) {
      const size = formatSize(refusal.sizeBytes ?? 0);
      showToast({ kind: "error", message: t(`dictionaries.refusals.${refusal.reason}`, { size }) });
    }
  };
}

export function useDownloadPack(): Mutation<DictId, Refusal | undefined> {
  return useMutation({
    mutationFn: useStorage().installer.downloadPack,
    onSuccess: useShowRefusal(),
  });
}

export function useReinstallPack(): Mutation<DictId, Refusal | undefined> {
  return useMutation({
    mutationFn: useStorage().installer.reinstallPack,
    onSuccess: useShowRefusal(),
  });
}

/** Asks for confirmation first. */
export function useDeletePack(): Mutation<DictId> {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const { installer } = useStorage();
  return useMutation({
    mutationFn: async (dictId) => {
      const isConfirmed = await requestConfirmation({
        title: t("dictionaries.deleteTitle", { name: t(`dictionaries.names.${dictId}`) }),
        message: t("dictionaries.deleteNote"),
        confirmLabel: t("common.delete"),
        cancelLabel: t("common.cancel"),
      });
      if (isConfirmed) {
        await installer.deletePack(dictId);
      }
    },
  });
}

export function useCheckForUpdates(): Mutation<void, ManifestOutcome> {
  return useMutation({ mutationFn: useStorage().installer.checkForUpdates });
}

export function useInstallBundledPack(): Mutation {
  return useMutation({ mutationFn: useStorage().installer.installBundledPack });
}

export function useRestorePendingPacks(): Mutation {
  return useMutation({ mutationFn: useStorage().installer.restorePendingPacks });
}
