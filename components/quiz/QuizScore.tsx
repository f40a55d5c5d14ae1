import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAddReviewCards } from "../../hooks/review";
import { SessionSummary } from "../navigation/SessionSummary";
import { MissedWords } from "../review/MissedWords";
import { Button } from "../ui/Button";

type Props = {
  questionCount: number;
  missedEntryIds: string[];
  onRetry: () => void;
  onReplayMissed: () => void;
};

const MIN_GOOD_ACCURACY = 0.6;

function getRating(accuracy: number): "perfect" | "good" | "low" {
  if (accuracy === 1) {
    return "perfect";
  }
  return accuracy >= MIN_GOOD_ACCURACY ? "good" : "low";
}

export function QuizScore({
  questionCount,
  missedEntryIds,
  onRetry,
  onReplayMissed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const addCards = useAddReviewCards();
  const correctCount = questionCount - missedEntryIds.length;
  return (
    <SessionSummary
      correctCount={correctCount}
      totalCount={questionCount}
      title={t(`quiz.ratings.${getRating(correctCount / questionCount)}`)}
      subtitle={t("quiz.correctCount", { count: correctCount })}
      primaryButton={<Button label={t("quiz.retry")} onPress={onRetry} />}
    >
      {missedEntryIds.length > 0 && (
        <>
          <Button
            variant="secondary"
            icon="retry"
            label={t("quiz.replayMissed")}
            onPress={onReplayMissed}
          />
          <Button
            variant="secondary"
            icon="addToReview"
            label={t("quiz.reviewMissed")}
            onPress={() => addCards.mutate(missedEntryIds)}
          />
        </>
      )}
      <MissedWords entryIds={missedEntryIds} />
    </SessionSummary>
  );
}
