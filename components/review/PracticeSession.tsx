import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/services";
import type { ReviewQueue } from "../../database/drawReviewQueue";
import { advancePractice, type Practice } from "../../domain/practice";
import { useRecordEntryView } from "../../hooks/entries";
import { SessionHeader } from "../navigation/SessionHeader";
import { SessionSummary } from "../navigation/SessionSummary";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { EmptySession, SkippedNote } from "./EmptySession";
import { Flashcard } from "./Flashcard";
import { MissedWords } from "./MissedWords";

/** Runs through a list until every word is recalled, without touching the review schedule. */
export function PracticeSession({
  queue: { entryIds, skippedCount },
}: {
  queue: ReviewQueue;
}): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const recordView = useRecordEntryView();
  const [practice, setPractice] = useState<Practice>({ pendingIds: entryIds, missedIds: [] });
  const [answerCount, setAnswerCount] = useState(0);
  const [wordCount, setWordCount] = useState(entryIds.length);
  const [entryId] = practice.pendingIds;

  function submitAnswer(answeredId: string, isRecalled: boolean): void {
    playHaptic("selection");
    recordView.mutate(answeredId);
    setPractice(advancePractice(practice, isRecalled));
    setAnswerCount(answerCount + 1);
  }

  /** Drops a word that the pack does not have. */
  function skipWord(): void {
    setPractice({ ...practice, pendingIds: practice.pendingIds.slice(1) });
    setWordCount(wordCount - 1);
  }

  if (wordCount === 0) {
    return <EmptySession skippedCount={skippedCount} />;
  }
  if (entryId === undefined) {
    const count = wordCount - practice.missedIds.length;
    return (
      <SessionSummary
        correctCount={count}
        totalCount={wordCount}
        title={t("review.practiceFinished")}
        subtitle={t("review.recalledAtOnce", { count })}
      >
        <SkippedNote skippedCount={skippedCount} />
        <MissedWords entryIds={practice.missedIds} />
      </SessionSummary>
    );
  }
  return (
    <>
      <SessionHeader
        step={{ number: wordCount - practice.pendingIds.length + 1, count: wordCount }}
        onClose={router.back}
      />
      <Flashcard key={answerCount} entryId={entryId} onSkip={skipWord}>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("review.missed")}
            onPress={() => submitAnswer(entryId, false)}
          />
          <Button label={t("review.recalled")} onPress={() => submitAnswer(entryId, true)} />
        </ButtonRow>
      </Flashcard>
    </>
  );
}
