import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/services";
import { BUNDLED_DICT_ID } from "../../domain/dictionary";
import {
  useDictInstall,
  useInstallBundledPack,
  useRestorePendingPacks,
} from "../../hooks/dictionaries";
import { useFormatters } from "../../hooks/formatters";
import { Screen } from "../ui/Screen";
import { StateMessage } from "../ui/StateMessage";
import { InstallationProgress } from "./InstallationProgress";

/** Installs the French pack before showing the app, and restores the other packs behind it. */
export function BundledPackGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { network, packStorage } = useServices();
  const { version, failure } = useDictInstall(BUNDLED_DICT_ID);
  const installBundledPack = useInstallBundledPack().mutate;
  const restorePendingPacks = useRestorePendingPacks().mutate;

  useEffect(() => {
    installBundledPack(undefined, { onSettled: () => restorePendingPacks() });
    return network.addOnlineListener(() => restorePendingPacks());
  }, [installBundledPack, restorePendingPacks, network]);

  // After an app update, the older pack serves while the new one is copied.
  if (version > 0) {
    return children;
  }
  return (
    <Screen edges={["top", "bottom"]}>
      {failure === "storage" ? (
        <StateMessage
          icon="warning"
          message={t("startup.installFailed", {
            size: formatSize(packStorage.bundledPack.sizeBytes),
          })}
          action={{ label: t("common.retry"), onPress: installBundledPack }}
        />
      ) : (
        <InstallationProgress />
      )}
    </Screen>
  );
}
