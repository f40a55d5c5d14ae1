import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReviewSession } from "../../components/review/ReviewSession";
import { QueryView } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { DICT_IDS } from "../../domain/dictionary";
import { useReviewQueue } from "../../hooks/review";

export default function ReviewScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const queueQuery = useReviewQueue({
    list: "due",
    dictId: DICT_IDS.find((dictId) => dictId === parameters.dictId),
  });
  return (
    <Screen edges={["top", "bottom"]}>
      <QueryView query={queueQuery}>{(queue) => <ReviewSession queue={queue} />}</QueryView>
    </Screen>
  );
}
