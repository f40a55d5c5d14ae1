import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useServices } from "../../contexts/services";
import type { Pack } from "../../database/pack/pack";
import type { QuizFilter } from "../../domain/quizSelection";
import { useQuizItems } from "../../hooks/quiz";
import { PackQueryView } from "../dictionaries/PackQueryView";
import { SessionHeader } from "../navigation/SessionHeader";
import { QuizRounds } from "./QuizRounds";

export function QuizSession({ pack, filter }: { pack: Pack; filter: QuizFilter }): ReactNode {
  const { createUuid } = useServices();
  const [seed, setSeed] = useState(() => createUuid());
  const itemsQuery = useQuizItems(pack, filter, seed);
  return (
    <>
      {itemsQuery.isError && <SessionHeader onClose={router.back} />}
      <PackQueryView dictId={pack.metadata.dictId} query={itemsQuery}>
        {(items) => (
          <QuizRounds key={seed} items={items} seed={seed} onRetry={() => setSeed(createUuid())} />
        )}
      </PackQueryView>
    </>
  );
}
