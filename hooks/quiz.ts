import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useProfile } from "../contexts/profile";
import { drawQuiz } from "../database/drawQuiz";
import type { Pack } from "../database/pack/pack";
import { listQuizTotals, type QuizAttempt, saveQuizAttempt } from "../database/user/quizAttempts";
import type { DictId } from "../domain/dictionary";
import type { QuizItem } from "../domain/quizItem";
import type { QuizFilter } from "../domain/quizSelection";
import type { QuizTotal } from "../domain/quizTotals";
import { createRandom } from "../domain/random";
import { pushRoute } from "./navigation";
import {
  type Mutation,
  useProfileDatabase,
  useProfileMutation,
  useProfileQuery,
} from "./profileData";

export function startQuiz(dictId: DictId, filter: QuizFilter): void {
  pushRoute({ pathname: "/quiz-session", params: { dictId, ...filter } });
}

/** Draws one quiz per `seed`: answering a question does not change it. */
export function useQuizItems(
  pack: Pack,
  filter: QuizFilter,
  seed: string
): UseQueryResult<QuizItem[]> {
  const database = useProfileDatabase();
  const { level } = useProfile();
  return useQuery({
    queryKey: ["quizItems", seed],
    queryFn: () =>
      database.read((scope) =>
        drawQuiz(scope, pack, { ...filter, level, random: createRandom(seed) })
      ),
    gcTime: 0,
  });
}

export function useQuizTotals(): UseQueryResult<QuizTotal[]> {
  return useProfileQuery(["quizTotals"], listQuizTotals);
}

export function useSaveQuizAttempt(): Mutation<QuizAttempt> {
  return useProfileMutation({ write: saveQuizAttempt, isAction: true });
}
