import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PracticeSession } from "../../components/review/PracticeSession";
import { QueryView } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { WORD_LISTS } from "../../database/user/wordLists";
import { DICT_IDS } from "../../domain/dictionary";
import { useReviewQueue } from "../../hooks/review";

export default function PracticeScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const queueQuery = useReviewQueue({
    list: WORD_LISTS.find((list) => list === parameters.list) ?? "learning",
    dictId: DICT_IDS.find((dictId) => dictId === parameters.dictId),
  });
  return (
    <Screen edges={["top", "bottom"]}>
      <QueryView query={queueQuery}>{(queue) => <PracticeSession queue={queue} />}</QueryView>
    </Screen>
  );
}
