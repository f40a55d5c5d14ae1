import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SPACING } from "../../constants/layout";
import { selectEntryView } from "../../domain/selectEntryView";
import { usePreviewEntry } from "../../hooks/entries";
import { AppText } from "../ui/AppText";
import { GradientCard } from "../ui/Card";
import { type LevelControlProps, LevelSelector } from "../ui/LevelSelector";
import { Section } from "../ui/Section";

/** Shows one real entry at `level`. The steps come first, so that they stay in place under a drag. */
export function LevelPreview({ level, onChange }: LevelControlProps): ReactNode {
  const { t } = useTranslation();
  const entry = usePreviewEntry().data;
  return (
    <GradientCard style={styles.card}>
      <Section title={t("profiles.preview")}>
        <AppText variant="title">{entry?.headword}</AppText>
      </Section>
      <LevelSelector level={level} onChange={onChange} />
      <Animated.View key={level} entering={FadeIn}>
        <AppText aria-live="polite">
          {entry && selectEntryView(level, entry).senses[0]?.text}
        </AppText>
      </Animated.View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg } });
