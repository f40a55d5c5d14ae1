import { deduplicateBy } from "../domain/collections";
import type { Level } from "../domain/level";
import type { QuizItem } from "../domain/quizItem";
import {
  filterQuizPools,
  QUESTION_COUNT,
  type QuizFilter,
  sampleQuizPositions,
} from "../domain/quizSelection";
import type { Random } from "../domain/random";
import type { Pack } from "./pack/pack";
import { decodeQuizItem, listStoredQuizItems } from "./pack/quizItems";
import type { ProfileScope } from "./user/profileScope";
import { listAnsweredItemIds } from "./user/quizAttempts";

export type QuizDraw = QuizFilter & { level: Level; random: Random };

const CANDIDATE_COUNT = 120;

/** Draws the items of one quiz: unanswered ones first, and never two on one entry. */
export async function drawQuiz(
  scope: ProfileScope,
  pack: Pack,
  { level, random, ...filter }: QuizDraw
): Promise<QuizItem[]> {
  const pools = filterQuizPools(pack.metadata.quizPools, filter, level);
  const candidates = await listStoredQuizItems(
    pack,
    sampleQuizPositions(pools, CANDIDATE_COUNT, random)
  );
  const answeredIds = new Set(
    await listAnsweredItemIds(
      scope,
      candidates.map(({ id }) => id)
    )
  );
  candidates.sort(
    (left, right) => Number(answeredIds.has(left.id)) - Number(answeredIds.has(right.id))
  );
  return deduplicateBy(candidates, ({ entryId }) => entryId)
    .slice(0, QUESTION_COUNT)
    .map((candidate) => decodeQuizItem(pack, candidate));
}
