import { groupBy } from "./collections";
import { type Entry, isAuthored } from "./entry";
import { type Level, MIN_IMPORTED_CONTENT_LEVEL } from "./level";
import type { FeedPool } from "./packMetadata";
import { pickIndex, pickWeightedItem, type Random } from "./random";

export const VERDICTS = ["tooEasy", "tooHard"] as const;

export type Verdict = (typeof VERDICTS)[number];

/** How long a "too hard" verdict weighs on the feed. */
export const TOO_HARD_DURATION_DAYS = 30;

export type FeedCandidate = { entryId: string; isSeen: boolean };

export type FeedDraw = {
  pools: FeedPool[];
  level: Level;
  /** The `minLevel` of the sense of each card recently marked too hard. */
  tooHardLevels: Level[];
  random: Random;
  /** Returns the entries at `positions`, without those that the feed must not show today. */
  readCandidates: (positions: number[]) => Promise<FeedCandidate[]>;
};

const BATCH_SIZE = 200;

function isPoolEligible(pool: Pick<FeedPool, "minLevel" | "isAuthored">, level: Level): boolean {
  return pool.minLevel <= level && (pool.isAuthored || level >= MIN_IMPORTED_CONTENT_LEVEL);
}

export function isEntryEligible(entry: Entry, level: Level): boolean {
  return isPoolEligible({ minLevel: entry.minLevel, isAuthored: isAuthored(entry) }, level);
}

/** Each level weighs twice the one below. Each "too hard" verdict halves the levels above its card. */
export function calculateLevelWeight(minLevel: Level, tooHardLevels: Level[] = []): number {
  return 2 ** (minLevel - tooHardLevels.filter((cardLevel) => cardLevel < minLevel).length);
}

/**
 * Scans `pools` in order, each from a random offset, for an unseen entry, else for a seen one.
 * Imported pools are large, so their scan stops at the first batch that has a candidate.
 */
async function findCandidate(
  pools: FeedPool[],
  draw: FeedDraw
): Promise<FeedCandidate | undefined> {
  let seenCandidate: FeedCandidate | undefined;
  for (const { firstPosition, count, isAuthored: isAuthoredPool } of pools) {
    const offset = pickIndex(count, draw.random);
    for (let start = 0; start < count; start += BATCH_SIZE) {
      const positions = Array.from(
        { length: Math.min(BATCH_SIZE, count - start) },
        (_, index) => firstPosition + ((offset + start + index) % count)
      );
      const candidates = await draw.readCandidates(positions);
      const unseenCandidate = candidates.find(({ isSeen }) => !isSeen);
      if (unseenCandidate) {
        return unseenCandidate;
      }
      seenCandidate ??= candidates[0];
      if (!isAuthoredPool && candidates.length > 0) {
        break;
      }
    }
  }
  return seenCandidate;
}

/** Picks a level by weight, then an entry of that level. Returns null when none is left today. */
export async function drawFeedEntryId(draw: FeedDraw): Promise<string | null> {
  const eligiblePools = draw.pools
    .filter((pool) => isPoolEligible(pool, draw.level))
    .sort((left, right) => Number(right.isAuthored) - Number(left.isAuthored));
  const levelPools = pickWeightedItem(
    [...groupBy(eligiblePools, ({ minLevel }) => minLevel).values()],
    ([{ minLevel }]) => calculateLevelWeight(minLevel, draw.tooHardLevels),
    draw.random
  );
  if (!levelPools) {
    return null;
  }
  const candidate = await findCandidate(levelPools, draw);
  const otherPools = eligiblePools.filter((pool) => !levelPools.includes(pool));
  return candidate?.entryId ?? drawFeedEntryId({ ...draw, pools: otherPools });
}
