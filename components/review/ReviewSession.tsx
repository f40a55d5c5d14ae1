import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ReviewQueue } from "../../database/drawReviewQueue";
import type { ReviewCard } from "../../database/user/reviewCards";
import { useReviewCard } from "../../hooks/review";
import { SessionHeader } from "../navigation/SessionHeader";
import { Button } from "../ui/Button";
import { Flashcard } from "./Flashcard";
import { GradeButtons } from "./GradeButtons";
import { ReviewSummary } from "./ReviewSummary";

type StepProps = { entryId: string; onFinish: (card: ReviewCard | null) => void };

/** The card can have been removed since the session started, from its entry. */
function ReviewStep({ entryId, onFinish }: StepProps): ReactNode {
  const { t } = useTranslation();
  const card = useReviewCard(entryId).data;
  const skipCard = (): void => onFinish(null);
  return (
    <Flashcard entryId={entryId} onSkip={skipCard}>
      {card ? (
        <GradeButtons card={card} onGraded={onFinish} />
      ) : (
        <Button label={t("review.skip")} onPress={skipCard} />
      )}
    </Flashcard>
  );
}

export function ReviewSession({ queue }: { queue: ReviewQueue }): ReactNode {
  // One element per finished step: the graded card, or null for a skipped one.
  const [outcomes, setOutcomes] = useState<(ReviewCard | null)[]>([]);
  const [isStopped, setIsStopped] = useState(false);
  const gradedCards = outcomes.filter((card) => card !== null);
  const entryId = queue.entryIds[outcomes.length];

  if (entryId === undefined || isStopped) {
    return <ReviewSummary cards={gradedCards} skippedCount={queue.skippedCount} />;
  }
  return (
    <>
      <SessionHeader
        step={{ number: outcomes.length + 1, count: queue.entryIds.length }}
        onClose={gradedCards.length > 0 ? () => setIsStopped(true) : router.back}
      />
      <ReviewStep
        key={entryId}
        entryId={entryId}
        onFinish={(card) => setOutcomes([...outcomes, card])}
      />
    </>
  );
}
