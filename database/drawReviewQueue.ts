import type { DictId } from "../domain/dictionary";
import { createRandom, pickIndex, shuffleItems } from "../domain/random";
import type { ProfileScope } from "./user/profileScope";
import { countWordsByDictionary, listWordIds, type WordFilter } from "./user/wordLists";

export type ReviewQueue = {
  entryIds: string[];
  /** The number of words left out because their dictionary is not installed. */
  skippedCount: number;
};

/** A longer list gives each session a random part of this size, which is hours of work. */
const MAX_WORDS_PER_DICTIONARY = 2000;

export async function drawReviewQueue(
  scope: ProfileScope,
  filter: WordFilter,
  installedDictIds: DictId[]
): Promise<ReviewQueue> {
  const random = createRandom(scope.now.toISOString());
  const entryIds: string[] = [];
  let skippedCount = 0;
  for (const { dictId, count } of await countWordsByDictionary(scope, filter)) {
    if (installedDictIds.includes(dictId)) {
      const limit = MAX_WORDS_PER_DICTIONARY;
      const offset = pickIndex(Math.max(0, count - limit) + 1, random);
      entryIds.push(...(await listWordIds(scope, { ...filter, dictId }, { offset, limit })));
    } else {
      skippedCount += count;
    }
  }
  return { entryIds: shuffleItems(entryIds, random), skippedCount };
}
