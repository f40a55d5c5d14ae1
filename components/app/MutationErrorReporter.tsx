import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "../../contexts/toast";
import { BackupError } from "../../domain/backup";

/** Shows every failed write, so that no mutation has to. */
export function MutationErrorReporter(): null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === "updated" && event.action.type === "error") {
          const { error } = event.action;
          const message =
            error instanceof BackupError
              ? t(`backup.failures.${error.failure}`)
              : t("common.saveFailed");
          showToast({ kind: "error", message });
        }
      }),
    [queryClient, showToast, t]
  );
  return null;
}
