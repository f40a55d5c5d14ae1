import type { QuizPool } from "../packMetadata";
import { findOpeningLevel, type QuizFilter, sampleQuizPositions } from "../quizSelection";
import { createRandom } from "../random";

function createPool(firstPosition: number, count: number, overrides?: Partial<QuizPool>): QuizPool {
  return {
    firstPosition,
    count,
    entryCount: count,
    mixedEntryCount: count,
    minLevel: 1,
    type: "meaning",
    domain: "civil",
    ...overrides,
  };
}

function measureFirstPoolShare(pools: [QuizPool, QuizPool]) {
  const positions = sampleQuizPositions(pools, 2000, createRandom("seed"));
  return positions.filter((position) => position < pools[0].count).length / positions.length;
}

const SMALL_POOLS = [
  createPool(0, 9),
  createPool(9, 1, { minLevel: 3, type: "term", domain: "penal" }),
  createPool(10, 1, { minLevel: 5 }),
];

it.each<[QuizFilter, number | undefined]>([
  [{}, 3],
  [{ type: "meaning" }, 5],
  [{ domain: "civil" }, 5],
  [{ type: "term" }, undefined],
])("opens filter %j at the first level with ten entries", (filter, expectedLevel) => {
  expect(findOpeningLevel(SMALL_POOLS, filter)).toBe(expectedLevel);
});

it("samples every position once when the pools are smaller than the sample", () => {
  const positions = sampleQuizPositions(SMALL_POOLS, 120, createRandom("seed"));
  expect(positions.sort((left, right) => left - right)).toEqual([...Array(11).keys()]);
});

it("samples types equally often, whatever their size", () => {
  expect(
    measureFirstPoolShare([createPool(0, 2000), createPool(2000, 90_000, { type: "term" })])
  ).toBeCloseTo(1 / 2, 1);
});

it("samples a level twice as often as the one below", () => {
  expect(
    measureFirstPoolShare([createPool(0, 5000), createPool(5000, 5000, { minLevel: 2 })])
  ).toBeCloseTo(1 / 3, 1);
});
