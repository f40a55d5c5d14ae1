import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateAccuracy, type QuizTotal } from "../../domain/quizTotals";
import { AppText } from "../ui/AppText";
import { ScoreRing } from "../ui/ScoreRing";

export function AccuracyRing({
  totals,
  isLarge,
}: {
  totals: QuizTotal[];
  isLarge?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const accuracy = calculateAccuracy(totals);
  return (
    <View
      accessible
      role="img"
      aria-label={
        accuracy === undefined ? t("quiz.notPlayed") : t("quiz.accuracy", { value: accuracy })
      }
    >
      <ScoreRing progress={accuracy ?? 0} size={isLarge ? 62 : 44}>
        <AppText variant={isLarge ? "body" : "caption"} font="semibold" maxScale={1}>
          {accuracy === undefined ? "–" : Math.round(accuracy * 100)}
        </AppText>
      </ScoreRing>
    </View>
  );
}
