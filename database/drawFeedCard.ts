import { drawFeedEntryId, isEntryEligible } from "../domain/feed";
import type { Level } from "../domain/level";
import { getLocalDate } from "../domain/localDate";
import { createRandom } from "../domain/random";
import { findEntry } from "./pack/entries";
import { listFeedEntryIds } from "./pack/feed";
import type { Pack } from "./pack/pack";
import { findDailyWordId, listFeedCandidates, listTooHardLevels } from "./user/feedHistory";
import type { ProfileScope } from "./user/profileScope";

/** A change of level or of pack version can make today's stored word unsuitable. */
async function findEligibleDailyWordId(
  scope: ProfileScope,
  pack: Pack,
  level: Level
): Promise<string | undefined> {
  const entryId = await findDailyWordId(scope, pack.metadata.dictId);
  const entry = entryId && (await findEntry(pack, entryId, level));
  return entry && isEntryEligible(entry, level) ? entry.id : undefined;
}

/**
 * Returns the entry id of the card that follows `drawnEntryIds`, or null when today's feed is
 * exhausted. The first card is the word of the day.
 */
export async function drawFeedCard(
  scope: ProfileScope,
  pack: Pack,
  level: Level,
  drawnEntryIds: string[]
): Promise<string | null> {
  const dailyWordId =
    drawnEntryIds.length === 0 && (await findEligibleDailyWordId(scope, pack, level));
  if (dailyWordId) {
    return dailyWordId;
  }
  const { dictId, feedPools } = pack.metadata;
  const excludedIds = new Set(drawnEntryIds);
  return drawFeedEntryId({
    pools: feedPools,
    level,
    tooHardLevels: await listTooHardLevels(scope, dictId),
    random: createRandom(
      [scope.profileId, dictId, getLocalDate(scope.now), drawnEntryIds.length].join()
    ),
    readCandidates: async (positions) => {
      const entryIds = await listFeedEntryIds(pack, positions);
      return listFeedCandidates(
        scope,
        entryIds.filter((entryId) => !excludedIds.has(entryId))
      );
    },
  });
}
