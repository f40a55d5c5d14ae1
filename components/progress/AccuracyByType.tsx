import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { DICT_IDS } from "../../domain/dictionary";
import type { QuizTotal } from "../../domain/quizTotals";
import { useQuizTotals } from "../../hooks/quiz";
import { AccentProvider } from "../ui/AccentProvider";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { SectionCard } from "../ui/Section";

function AccuracyRow({
  total: { dictId, type, correctCount, answerCount },
}: {
  total: QuizTotal;
}): ReactNode {
  const { t } = useTranslation();
  const name = `${t(`dictionaries.shortNames.${dictId}`)} · ${t(`quiz.types.${type}.name`)}`;
  const accuracy = correctCount / answerCount;
  return (
    <AccentProvider dictId={dictId}>
      <View style={styles.labels}>
        <AppText variant="chip" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {t("progress.accuracyOutOf", { value: accuracy, count: answerCount })}
        </AppText>
      </View>
      <ProgressBar label={name} progress={accuracy} />
    </AccentProvider>
  );
}

export function AccuracyByType(): ReactNode {
  const { t } = useTranslation();
  const totals = useQuizTotals().data ?? [];
  return (
    <SectionCard title={t("progress.accuracyByType")}>
      {totals.length === 0 && (
        <AppText variant="chip" color="textMuted">
          {t("progress.noAnswers")}
        </AppText>
      )}
      {DICT_IDS.flatMap((dictId) => totals.filter((total) => total.dictId === dictId)).map(
        (total) => (
          <AccuracyRow key={total.dictId + total.type} total={total} />
        )
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
