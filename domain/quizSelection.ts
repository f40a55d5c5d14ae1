import { groupBy, sumBy } from "./collections";
import { calculateLevelWeight } from "./feed";
import { type Level, LEVELS } from "./level";
import type { QuizPool } from "./packMetadata";
import type { QuizType } from "./quizItem";
import { iterateShuffledIndexes, pickItem, pickWeightedItem, type Random } from "./random";

export const QUESTION_COUNT = 10;

/** Without a `type`, the quiz is mixed. */
export type QuizFilter = { type?: QuizType; domain?: string };

/** A pool with fewer items than this loses weight, so that its items do not recur in every quiz. */
const FULL_WEIGHT_ITEM_COUNT = 100;

export function filterQuizPools(
  pools: QuizPool[],
  { type, domain }: QuizFilter,
  level: Level
): QuizPool[] {
  return pools.filter(
    (pool) =>
      pool.minLevel <= level && (!type || pool.type === type) && (!domain || pool.domain === domain)
  );
}

/** Tells whether there are enough entries for a whole quiz, which asks about each only once. */
export function isQuizPlayable(pools: QuizPool[], filter: QuizFilter, level: Level): boolean {
  const entryCount = sumBy(filterQuizPools(pools, filter, level), (pool) =>
    filter.type ? pool.entryCount : pool.mixedEntryCount
  );
  return entryCount >= QUESTION_COUNT;
}

export function findOpeningLevel(pools: QuizPool[], filter: QuizFilter): Level | undefined {
  return LEVELS.find((level) => isQuizPlayable(pools, filter, level));
}

/** Draws up to `sampleSize` distinct positions: types equally often, higher levels more often. */
export function sampleQuizPositions(
  pools: QuizPool[],
  sampleSize: number,
  random: Random
): number[] {
  const samplers = pools.map((pool) => ({
    ...pool,
    weight: calculateLevelWeight(pool.minLevel) * Math.min(pool.count, FULL_WEIGHT_ITEM_COUNT),
    indexes: iterateShuffledIndexes(pool.count, random),
  }));
  const positions: number[] = [];
  while (positions.length < sampleSize) {
    const samplersOfType =
      pickItem([...groupBy(samplers, ({ type }) => type).values()], random) ?? [];
    const sampler = pickWeightedItem(samplersOfType, ({ weight }) => weight, random);
    if (!sampler) {
      break;
    }
    const index = sampler.indexes.next().value;
    if (index === undefined) {
      samplers.splice(samplers.indexOf(sampler), 1);
    } else {
      positions.push(sampler.firstPosition + index);
    }
  }
  return positions;
}
