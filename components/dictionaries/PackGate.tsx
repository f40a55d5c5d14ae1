import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Pack } from "../../database/pack/pack";
import type { DictId } from "../../domain/dictionary";
import { useDictInstall } from "../../hooks/dictionaries";
import { pushRoute } from "../../hooks/navigation";
import { useInstalledPacks } from "../../hooks/packData";
import { AccentProvider } from "../ui/AccentProvider";
import { StateMessage } from "../ui/StateMessage";

type Props = { dictId: DictId; message?: string; children: (pack: Pack) => ReactNode };

function MissingPack({ dictId, message }: Omit<Props, "children">): ReactNode {
  const { t } = useTranslation();
  const { state, progress } = useDictInstall(dictId);
  const progressMessage = `${t("dictionaries.downloading", { name: t(`dictionaries.names.${dictId}`) })} · ${t("common.percentage", { value: progress })}`;
  return (
    <StateMessage
      icon="download"
      title={t(`dictionaries.descriptions.${dictId}`)}
      message={
        state === "downloading" ? progressMessage : (message ?? t("dictionaries.downloadPrompt"))
      }
      action={{
        label: t("dictionaries.openSettings"),
        onPress: () => pushRoute("/settings/dictionaries"),
      }}
    />
  );
}

/** Renders `children` in the dictionary's accent, or the download prompt when it is not installed. */
export function PackGate({ dictId, message, children }: Props): ReactNode {
  const pack = useInstalledPacks()[dictId];
  return (
    // The key discards the state of `children` when the dictionary changes.
    <AccentProvider key={dictId} dictId={dictId}>
      {pack ? children(pack) : <MissingPack dictId={dictId} message={message} />}
    </AccentProvider>
  );
}
