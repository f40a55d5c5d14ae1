import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { ProgressBar } from "../ui/ProgressBar";

type Props = { onClose: () => void; step?: { number: number; count: number } };

/** The header of a quiz or of a review. */
export function SessionHeader({ onClose, step }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t("common.close")} color="text" onPress={onClose} />
      {step && (
        <>
          <ProgressBar
            label={t("common.progress")}
            progress={step.number / step.count}
            style={styles.bar}
          />
          <AppText variant="detail" color="textMuted">{`${step.number} / ${step.count}`}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  bar: { flex: 1 },
});
