import { sumBy } from "../domain/collections";
import type { DictId } from "../domain/dictionary";
import { createRandom, shuffleItems } from "../domain/random";
import type { ProfileScope } from "./user/profileScope";
import { countWordsByDictionary, listWordIds, type WordFilter } from "./user/wordLists";

export type ReviewQueue = {
  entryIds: string[];
  /** The number of words left out because their dictionary is not installed. */
  skippedCount: number;
};

export async function drawReviewQueue(
  scope: ProfileScope,
  filter: WordFilter,
  installedDictIds: DictId[]
): Promise<ReviewQueue> {
  const counts = await countWordsByDictionary(scope, filter);
  const entryIdLists = await Promise.all(
    counts
      .filter(({ dictId }) => installedDictIds.includes(dictId))
      .map(({ dictId }) => listWordIds(scope, { list: filter.list, dictId }))
  );
  const entryIds = shuffleItems(entryIdLists.flat(), createRandom(scope.now.toISOString()));
  return { entryIds, skippedCount: sumBy(counts, ({ count }) => count) - entryIds.length };
}
