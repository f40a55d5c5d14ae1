import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useProfileSelection } from "../contexts/profile";
import { useServices } from "../contexts/services";
import { useStorage } from "../contexts/storage";
import { useShowToast } from "../contexts/toast";
import { readBackup, restoreBackup } from "../database/user/backup";
import { type Backup, checkBackupSize, parseBackup } from "../domain/backup";
import { getLocalDate } from "../domain/localDate";
import { useRestorePendingPacks } from "./dictionaries";
import type { Mutation } from "./profileData";
import { useWriteProfiles } from "./profiles";

export function useExportBackup(): Mutation {
  const { userDatabase } = useStorage();
  const { fileSharing, getNow } = useServices();
  return useMutation({
    mutationFn: async () => {
      const now = getNow();
      const text = JSON.stringify(
        await userDatabase.read((connection) => readBackup(connection, now))
      );
      // A file that the import would refuse is no backup.
      checkBackupSize(new TextEncoder().encode(text).length);
      await fileSharing.shareJsonFile(`palier-${getLocalDate(now)}.json`, text);
    },
  });
}

function useConfirmReplacement(): (backup: Backup) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const { profiles } = useProfileSelection();
  return async (backup) => {
    const replaced = profiles.filter(({ id }) =>
      backup.profiles.some((profile) => profile.id === id)
    );
    if (replaced.length === 0) {
      return true;
    }
    return requestConfirmation({
      title: t("backup.replaceTitle", { count: replaced.length }),
      message: t("backup.replaceMessage", { names: replaced.map(({ name }) => name).join(", ") }),
      confirmLabel: t("backup.replace"),
      cancelLabel: t("common.cancel"),
    });
  };
}

/** The result tells whether a backup was imported. */
export function useImportBackup(): Mutation<void, boolean> {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const confirmReplacement = useConfirmReplacement();
  const writeProfiles = useWriteProfiles();
  const restorePacks = useRestorePendingPacks();
  return useMutation({
    mutationFn: async () => {
      const file = await fileSharing.pickFile();
      if (!file) {
        return false;
      }
      checkBackupSize(file.sizeBytes);
      const backup = parseBackup(await file.readText());
      if (!(await confirmReplacement(backup))) {
        return false;
      }
      await writeProfiles((connection) => restoreBackup(connection, backup));
      void queryClient.invalidateQueries({ queryKey: ["profile"] });
      restorePacks.mutate();
      showToast({
        icon: "checkCircle",
        message: t("backup.imported", { count: backup.profiles.length }),
      });
      return true;
    },
  });
}
