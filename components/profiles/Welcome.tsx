import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { SECONDARY_MAX_TEXT_SCALE } from "../../constants/typography";
import { AppText } from "../ui/AppText";
import { Logo } from "../ui/Logo";

export function Welcome(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.welcome}>
      <View style={styles.brand}>
        <Logo />
        <AppText role="heading" variant="headword" maxScale={SECONDARY_MAX_TEXT_SCALE}>
          Palier
        </AppText>
      </View>
      <AppText color="textMuted">{t("about.tagline")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: SPACING.md, marginTop: SPACING.xxl, marginHorizontal: SPACING.xs },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
});
