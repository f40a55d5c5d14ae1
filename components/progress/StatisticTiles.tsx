import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useTextScale } from "../../contexts/textScale";
import type { Metrics } from "../../database/user/metrics";
import { useStreak } from "../../hooks/progress";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";

const MAX_THREE_COLUMN_SCALE = 1.2;

export function StatisticTiles({ metrics }: { metrics: Metrics }): ReactNode {
  const { t } = useTranslation();
  const tileWidth = useTextScale() > MAX_THREE_COLUMN_SCALE ? "45%" : "30%";
  const counts = { ...metrics, streak: useStreak() };
  return (
    <View style={styles.tiles}>
      {(
        [
          "streak",
          "wordsSeen",
          "quizAnswers",
          "bestStreak",
          "reviewedWords",
          "masteredWords",
        ] as const
      ).map((name) => (
        <Card key={name} accessible style={[styles.tile, { flexBasis: tileWidth }]}>
          <AppText variant="title" color="accent">
            {t("common.number", { value: counts[name] })}
          </AppText>
          <AppText variant="detail" color="textMuted" align="center">
            {t(`progress.statistics.${name}`, { count: counts[name] })}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
