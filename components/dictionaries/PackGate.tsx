import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Pack } from "../../database/pack/pack";
import type { DictId } from "../../domain/dictionary";
import { useInstalledPacks } from "../../hooks/packData";
import { AccentProvider } from "../ui/AccentProvider";
import { StateMessage } from "../ui/StateMessage";

type Props = { dictId: DictId; message?: string; children: (pack: Pack) => ReactNode };

/** Renders `children` in the dictionary's accent, or the download prompt when it is not installed. */
export function PackGate({ dictId, message, children }: Props): ReactNode {
  const { t } = useTranslation();
  const pack = useInstalledPacks()[dictId];
  return (
    // The key discards the state of `children` when the dictionary changes.
    <AccentProvider key={dictId} dictId={dictId}>
      {pack ? (
        children(pack)
      ) : (
        <StateMessage
          icon="download"
          title={t(`dictionaries.descriptions.${dictId}`)}
          message={message ?? t("dictionaries.downloadPrompt")}
          action={{
            label: t("dictionaries.openSettings"),
            onPress: () => router.push("/settings/dictionaries"),
          }}
        />
      )}
    </AccentProvider>
  );
}
