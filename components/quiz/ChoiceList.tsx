import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";
import { getChoiceState, type QuizQuestion } from "../../domain/quizQuestion";
import { Flag } from "../geography/Flag";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

type Props = {
  question: QuizQuestion;
  selectedIndexes: number[];
  isAnswered: boolean;
  onSelect: (index: number) => void;
};

function Choice({
  question: { item },
  index,
  selectedIndexes,
  isAnswered,
  onSelect,
}: Props & { index: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = getChoiceState(item, index, selectedIndexes, isAnswered);
  const image = item.choiceImages?.[index];
  const text = image && !isAnswered ? undefined : item.choices[index];
  // Once answered, an ordering question shows the right position of each choice.
  const position = Array.isArray(item.answer)
    ? (isAnswered ? item.answer : selectedIndexes).indexOf(index) + 1
    : undefined;
  const labelParts = [
    text ?? image?.description,
    position && t("quiz.position", { position }),
    (state === "correct" || state === "incorrect") && t(`quiz.${state}`),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      disabled={isAnswered}
      onPress={() => onSelect(index)}
      style={[styles.choice, styles[state], image && styles.imageChoice]}
    >
      {image && <Flag {...image} width="100%" />}
      {text !== undefined && (
        <View style={styles.line}>
          {position !== undefined && (
            <View style={[styles.position, position > 0 && styles.filledPosition]}>
              <AppText variant="chip" font="semibold" color="onAccent" maxScale={1}>
                {position || ""}
              </AppText>
            </View>
          )}
          <AppText
            variant={image ? "detail" : "body"}
            font={state === "correct" ? "semibold" : "regular"}
            color={state === "unused" ? "textMuted" : "text"}
            style={styles.text}
          >
            {text}
          </AppText>
          {state === "correct" && <Icon name="checkCircle" color="success" />}
          {state === "incorrect" && <Icon name="closeCircle" color="error" />}
        </View>
      )}
    </Touchable>
  );
}

export function ChoiceList(props: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t("quiz.choices")} style={styles.list}>
      {props.question.choiceOrder.map((index) => (
        <Choice key={index} index={index} {...props} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm + 2 },
  choice: {
    flexGrow: 1,
    flexBasis: "100%",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    backgroundColor: colors.surface,
  },
  imageChoice: { flexBasis: "45%", justifyContent: "flex-start", paddingHorizontal: SPACING.md },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  position: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  filledPosition: { backgroundColor: colors.accent },
  available: { borderColor: colors.surface },
  selected: { borderColor: colors.accent },
  unused: { borderColor: colors.surface },
  correct: { borderColor: colors.success, backgroundColor: colors.successSoft },
  incorrect: { borderColor: colors.error },
}));
