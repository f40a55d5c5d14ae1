import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useColors } from "../../contexts/theme";
import { useHasElapsed } from "../../hooks/elapsed";

/** Most reads finish sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 250;

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isVisible = useHasElapsed(SPINNER_DELAY_MS);
  return (
    <View style={styles.container}>
      {isVisible && (
        <ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", padding: SPACING.xxl },
});
