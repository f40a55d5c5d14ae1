import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useProfile } from "../../contexts/profile";
import {
  DEFAULT_TEXT_SCALE,
  MAX_TEXT_SCALE,
  MIN_TEXT_SCALE,
  snapTextScale,
  TEXT_SCALE_STEP,
} from "../../domain/textScale";
import { useAnnouncement } from "../../hooks/announcement";
import { useUpdateProfile } from "../../hooks/profiles";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { IconButton } from "../ui/IconButton";
import { ScreenSection } from "../ui/Section";
import { TextButton } from "../ui/TextButton";

export function TextSizeSetting(): ReactNode {
  const { t } = useTranslation();
  const { id, textScale } = useProfile();
  const updateProfile = useUpdateProfile(id);
  const saveScale = (scale: number): void =>
    updateProfile.mutate({ textScale: snapTextScale(scale) });
  const isDefault = textScale === DEFAULT_TEXT_SCALE;
  const percentage = t("common.percentage", { value: textScale });
  useAnnouncement(updateProfile.isSuccess ? percentage : undefined);

  return (
    <ScreenSection title={t("settings.textSize")}>
      {/* These controls keep their size, so that they stay under the finger while it changes. */}
      <Card style={styles.card}>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            color="accent"
            label={t("settings.smaller")}
            disabled={textScale <= MIN_TEXT_SCALE}
            onPress={() => saveScale(textScale - TEXT_SCALE_STEP)}
          />
          <AppText font="semibold" align="center" maxScale={1} style={styles.value}>
            {percentage}
          </AppText>
          <IconButton
            icon="add"
            color="accent"
            label={t("settings.larger")}
            disabled={textScale >= MAX_TEXT_SCALE}
            onPress={() => saveScale(textScale + TEXT_SCALE_STEP)}
          />
        </View>
        <TextButton
          label={t("settings.reset")}
          color={isDefault ? "textMuted" : "accent"}
          disabled={isDefault}
          maxTextScale={1}
          onPress={() => saveScale(DEFAULT_TEXT_SCALE)}
        />
      </Card>
      <Footnote>{t("settings.pinchHint")}</Footnote>
    </ScreenSection>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingVertical: 6,
    paddingLeft: SPACING.sm,
  },
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { width: 72 },
});
