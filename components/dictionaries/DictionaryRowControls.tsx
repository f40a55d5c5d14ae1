import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useStorage } from "../../contexts/storage";
import { useColors } from "../../contexts/theme";
import type { DictInstall } from "../../domain/dictInstall";
import { BUNDLED_DICT_ID } from "../../domain/dictionary";
import { useDeletePack, useDownloadPack } from "../../hooks/dictionaries";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";

type Props = { install: DictInstall };

/** Download, Update or Retry, depending on the state. */
export function DownloadButton({ install: { dictId, state } }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const downloadPack = useDownloadPack();
  if (state === "installed" || state === "downloading") {
    return null;
  }
  const label = t(`dictionaries.actions.${state}`);
  return (
    <View style={styles.download}>
      {downloadPack.isPending ? (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
      ) : (
        <Chip
          variant="soft"
          label={label}
          aria-label={`${label}, ${t(`dictionaries.names.${dictId}`)}`}
          onPress={() => downloadPack.mutate(dictId)}
        />
      )}
    </View>
  );
}

/** Cancels a download, or deletes an installed pack. */
export function PackControl({ install: { dictId, state } }: Props): ReactNode {
  const { t } = useTranslation();
  const { installer } = useStorage();
  const deletePack = useDeletePack();
  const name = t(`dictionaries.names.${dictId}`);
  if (state === "downloading") {
    return (
      <IconButton
        icon="closeCircle"
        label={`${t("common.cancel")}, ${name}`}
        onPress={() => installer.cancelDownload(dictId)}
      />
    );
  }
  if (dictId === BUNDLED_DICT_ID) {
    return (
      <View style={styles.bundledMark}>
        <Icon name="checkCircle" color="success" />
      </View>
    );
  }
  return (
    <IconButton
      icon="trash"
      label={`${t("common.delete")}, ${name}`}
      onPress={() => deletePack.mutate(dictId)}
    />
  );
}

const styles = StyleSheet.create({
  download: { flexDirection: "row" },
  bundledMark: { padding: 10 },
});
