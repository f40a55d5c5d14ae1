import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useColors } from "../../contexts/theme";
import { AppText } from "../ui/AppText";
import { Logo } from "../ui/Logo";

export function InstallationProgress(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <Logo />
      <AppText role="heading" variant="title" align="center">
        {t("startup.installing")}
      </AppText>
      <AppText color="textMuted" align="center">
        {t("startup.installingNote")}
      </AppText>
      <ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
});
