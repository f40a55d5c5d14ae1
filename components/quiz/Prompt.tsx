import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import type { QuizItem } from "../../domain/quizItem";
import { Flag } from "../geography/Flag";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";

/** A longer prompt is a sentence to read, not a heading. */
const MAX_EMPHASIZED_LENGTH = 70;

export function Prompt({ item, hint }: { item: QuizItem; hint?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="textMuted" align="center">
        {t(`quiz.types.${item.type}.name`)}
      </AppText>
      {item.promptImage && <Flag {...item.promptImage} width={168} />}
      {item.instruction !== undefined && (
        <AppText variant="chip" color="textMuted" align="center">
          {item.instruction}
        </AppText>
      )}
      <AppText
        role="heading"
        variant="definition"
        font={item.prompt.length > MAX_EMPHASIZED_LENGTH ? "regular" : "semibold"}
        align="center"
        style={styles.prompt}
      >
        {item.prompt}
      </AppText>
      {hint !== undefined && <Footnote>{hint}</Footnote>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 160,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xl,
    borderRadius: RADIUS.largeCard,
  },
  prompt: { alignSelf: "stretch" },
});
