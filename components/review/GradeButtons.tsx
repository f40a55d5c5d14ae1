import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { useServices } from "../../contexts/services";
import { createStyleHook } from "../../contexts/theme";
import { useToday } from "../../contexts/today";
import type { ReviewCard } from "../../database/user/reviewCards";
import { type Grade, GRADES, isPassingGrade, scheduleReview } from "../../domain/scheduleReview";
import { useFormatters } from "../../hooks/formatters";
import { useGradeReviewCard } from "../../hooks/review";
import { useSingleSubmission } from "../../hooks/singleSubmission";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

type Props = { card: ReviewCard; onGraded: (card: ReviewCard | null) => void };

/** The largest scale at which three buttons fit one line. */
const MAX_TEXT_SCALE = 1.15;

export function GradeButtons({ card, onGraded }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { playHaptic } = useServices();
  const { formatInterval } = useFormatters();
  const submitGrade = useSingleSubmission(useGradeReviewCard(card.entryId));

  function selectGrade(grade: Grade): void {
    playHaptic("selection");
    submitGrade(grade, onGraded);
  }

  return (
    <View style={styles.grid}>
      {GRADES.map((grade) => (
        <Touchable key={grade} onPress={() => selectGrade(grade)} style={styles.button}>
          <AppText
            variant="chip"
            font="semibold"
            color={isPassingGrade(grade) ? "success" : "error"}
            align="center"
            maxScale={MAX_TEXT_SCALE}
          >
            {`${grade} · ${t(`review.grades.${grade}`)}`}
          </AppText>
          <AppText variant="detail" color="textMuted" align="center" maxScale={MAX_TEXT_SCALE}>
            {formatInterval(scheduleReview(card, grade, today).interval)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: {
    flexGrow: 1,
    flexBasis: "30%",
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
