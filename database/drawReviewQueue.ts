import { sumBy } from "../domain/collections";
import { DICT_IDS, type DictId } from "../domain/dictionary";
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
  let entryIds: string[] = [];
  let skippedCount = 0;
  for (const dictId of filter.dictId ? [filter.dictId] : DICT_IDS) {
    if (installedDictIds.includes(dictId)) {
      entryIds = entryIds.concat(await listWordIds(scope, { ...filter, dictId }));
    } else {
      const counts = await countWordsByDictionary(scope, { ...filter, dictId });
      skippedCount += sumBy(counts, ({ count }) => count);
    }
  }
  return { entryIds: shuffleItems(entryIds, createRandom(scope.now.toISOString())), skippedCount };
}
