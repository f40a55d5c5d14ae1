import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { SECONDARY_MAX_TEXT_SCALE } from "../../constants/typography";
import { useTextScale } from "../../contexts/textScale";
import type { DictInstall } from "../../domain/dictInstall";
import { BUNDLED_DICT_ID, type DictId } from "../../domain/dictionary";
import { useDictInstall } from "../../hooks/dictionaries";
import { useFormatters } from "../../hooks/formatters";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { Row } from "../ui/Row";
import { DictionaryIcon } from "./DictionaryIcon";
import { DownloadButton, PackControl } from "./DictionaryRowControls";

/** Above this scale, the download button moves below the text. */
const MAX_INLINE_BUTTON_SCALE = 1.1;

function useStatusText({
  dictId,
  state,
  sizeBytes,
  progress,
  release,
  failure,
}: DictInstall): string {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const releaseBytes = release?.sizeBytes ?? 0;
  const size = formatSize(releaseBytes);
  switch (state) {
    case "notInstalled":
      return release ? size : t("dictionaries.notInstalled");
    case "downloading":
      return t("dictionaries.downloadProgress", {
        received: formatSize(releaseBytes * progress),
        size,
      });
    case "installed":
      return `${t(dictId === BUNDLED_DICT_ID ? "dictionaries.bundled" : "dictionaries.installed")} · ${formatSize(sizeBytes)}`;
    case "updateAvailable":
      return `${t("dictionaries.updateAvailable")} · ${size}`;
    case "failed":
      return t(`dictionaries.failures.${failure ?? "interrupted"}`);
  }
}

export function DictionaryRow({ dictId }: { dictId: DictId }): ReactNode {
  const { t } = useTranslation();
  const install = useDictInstall(dictId);
  const statusText = useStatusText(install);
  const name = t(`dictionaries.names.${dictId}`);
  const isDownloading = install.state === "downloading";
  const hasPackControl = isDownloading || install.version > 0;
  const isButtonInline = useTextScale() <= MAX_INLINE_BUTTON_SCALE && !hasPackControl;
  const downloadButton = <DownloadButton install={install} />;

  return (
    <Row
      title={name}
      leading={<DictionaryIcon dictId={dictId} />}
      trailing={
        isButtonInline ? downloadButton : hasPackControl && <PackControl install={install} />
      }
    >
      <AppText
        maxScale={SECONDARY_MAX_TEXT_SCALE}
        variant="detail"
        color={install.state === "failed" ? "error" : "textMuted"}
      >
        {statusText}
      </AppText>
      {isDownloading && (
        <ProgressBar
          label={t("dictionaries.downloading", { name })}
          progress={install.progress}
          style={styles.progress}
        />
      )}
      {!isButtonInline && downloadButton}
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.xs } });
