import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { QuizItem } from "../../domain/quizItem";
import { createQuestion } from "../../domain/quizQuestion";
import { createRandom } from "../../domain/random";
import { SessionHeader } from "../navigation/SessionHeader";
import { StateMessage } from "../ui/StateMessage";
import { Question } from "./Question";
import { QuizScore } from "./QuizScore";

type Props = { items: QuizItem[]; seed: string; onRetry: () => void };

/** Plays `items`, then the missed ones again for as long as the reader asks. */
export function QuizRounds({ items, seed, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const [round, setRound] = useState({ number: 1, items });
  const [outcomes, setOutcomes] = useState<boolean[]>([]);
  const item = round.items[outcomes.length];
  const missedItems = round.items.filter((_, index) => !outcomes[index]);

  function replayMissedItems(): void {
    setRound({ number: round.number + 1, items: missedItems });
    setOutcomes([]);
  }

  if (items.length === 0) {
    return (
      <StateMessage
        icon="quiz"
        message={t("quiz.empty")}
        action={{ label: t("common.back"), onPress: router.back }}
      />
    );
  }
  if (!item) {
    return (
      <QuizScore
        questionCount={round.items.length}
        missedEntryIds={missedItems.map(({ entryId }) => entryId)}
        onRetry={onRetry}
        onReplayMissed={replayMissedItems}
      />
    );
  }
  return (
    <>
      <SessionHeader
        step={{ number: outcomes.length + 1, count: round.items.length }}
        onClose={router.back}
      />
      <Question
        key={item.id}
        question={createQuestion(item, createRandom([seed, round.number, item.id].join()))}
        onContinue={(isCorrect) => setOutcomes([...outcomes, isCorrect])}
      />
    </>
  );
}
