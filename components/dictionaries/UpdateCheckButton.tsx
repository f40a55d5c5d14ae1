import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useStorage } from "../../contexts/storage";
import { useShowToast } from "../../contexts/toast";
import { hasUpdate } from "../../domain/dictInstall";
import { DICT_IDS } from "../../domain/dictionary";
import { useCheckForUpdates } from "../../hooks/dictionaries";
import type { ManifestOutcome } from "../../services/packs/manifest";
import { Button } from "../ui/Button";

/** Also checks silently when it appears, so that the rows show current sizes. */
export function UpdateCheckButton(): ReactNode {
  const { t } = useTranslation();
  const { store } = useStorage().installer;
  const showToast = useShowToast();
  const { mutate: checkForUpdates, isPending } = useCheckForUpdates();

  useEffect(() => checkForUpdates(), [checkForUpdates]);

  function reportOutcome(outcome: ManifestOutcome): void {
    if (outcome !== "received") {
      const message = t(
        outcome === "offline" ? "dictionaries.refusals.offline" : "dictionaries.failures.server"
      );
      showToast({ kind: "error", message });
      return;
    }
    const count = DICT_IDS.filter((dictId) => hasUpdate(store.getInstall(dictId))).length;
    showToast({ message: t("dictionaries.updateCount", { count }) });
  }

  return (
    <Button
      variant="secondary"
      icon="retry"
      label={t("dictionaries.checkForUpdates")}
      isBusy={isPending}
      onPress={() => checkForUpdates(undefined, { onSuccess: reportOutcome })}
    />
  );
}
