import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PackGate } from "../../components/dictionaries/PackGate";
import { NotFoundScreen } from "../../components/navigation/NotFoundScreen";
import { PinchToScale } from "../../components/profiles/PinchToScale";
import { QuizSession } from "../../components/quiz/QuizSession";
import { Screen } from "../../components/ui/Screen";
import { isDictId } from "../../domain/dictionary";
import { ALL_QUIZ_TYPES } from "../../domain/quizItem";

export default function QuizSessionScreen(): ReactNode {
  const { dictId, type, domain } = useLocalSearchParams();
  if (!isDictId(dictId)) {
    return <NotFoundScreen />;
  }
  const filter = {
    type: ALL_QUIZ_TYPES.find((candidate) => candidate === type),
    domain: domain?.toString(),
  };
  return (
    <Screen edges={["top", "bottom"]}>
      <PinchToScale>
        <PackGate dictId={dictId}>{(pack) => <QuizSession pack={pack} filter={filter} />}</PackGate>
      </PinchToScale>
    </Screen>
  );
}
