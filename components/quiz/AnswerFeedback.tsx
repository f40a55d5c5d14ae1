import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SPACING } from "../../constants/layout";
import type { QuizItem } from "../../domain/quizItem";
import { openEntry } from "../../hooks/entries";
import { AppText } from "../ui/AppText";
import { TextButton } from "../ui/TextButton";

export function AnswerFeedback({
  item,
  isCorrect,
}: {
  item: QuizItem;
  isCorrect: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn} style={styles.feedback}>
      <AppText font="semibold" color={isCorrect ? "success" : "error"}>
        {t(isCorrect ? "quiz.correct" : "quiz.incorrect")}
      </AppText>
      <AppText variant="chip">{item.explanation}</AppText>
      <TextButton
        label={t("entry.open")}
        onPress={() => openEntry(item.entryId)}
        style={styles.link}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  feedback: { paddingHorizontal: SPACING.sm },
  link: { alignSelf: "flex-start" },
});
