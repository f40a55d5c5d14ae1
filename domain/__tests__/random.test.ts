import fc from "fast-check";

import { groupBy } from "../collections";
import {
  createRandom,
  iterateShuffledIndexes,
  pickIndex,
  pickItem,
  pickWeightedItem,
  type Random,
  shuffleItems,
} from "../random";

function drawValues<Value>(count: number, draw: (random: Random) => Value) {
  const random = createRandom("palier");
  return Array.from({ length: count }, () => draw(random));
}

function calculateShares(values: unknown[]) {
  return Array.from(groupBy(values, String).values(), (group) => group.length / values.length);
}

it("keeps the sequence of a seed, on which the bytes of every pack depend", () => {
  expect(drawValues(5, (random) => pickIndex(1000, random)).join()).toBe("716,607,335,20,7");
});

it("spreads the first values of consecutive seeds evenly", () => {
  const deciles = Array.from({ length: 50_000 }, (_, index) =>
    pickIndex(10, createRandom(`day ${index}`))
  );
  expect(calculateShares(deciles)).toEqual(Array(10).fill(expect.closeTo(1 / 10, 2)));
});

it("picks items in proportion to their weight", () => {
  const weights = drawValues(4000, (random) =>
    pickWeightedItem([1, 3, 0], (weight) => weight, random)
  );
  expect(weights).not.toContain(0);
  expect(weights.filter((weight) => weight === 3).length / weights.length).toBeCloseTo(0.75, 1);
});

it("picks nothing from an empty list", () => {
  expect(pickItem([], createRandom(""))).toBeUndefined();
  expect(pickWeightedItem([], () => 1, createRandom(""))).toBeUndefined();
});

describe.each<[string, (count: number, random: Random) => number[]]>([
  ["shuffleItems", (count, random) => shuffleItems([...Array(count).keys()], random)],
  ["iterateShuffledIndexes", (count, random) => [...iterateShuffledIndexes(count, random)]],
])("%s", (_, shuffleIndexes) => {
  it("returns a permutation", () => {
    fc.assert(
      fc.property(fc.nat(50), fc.string(), (count, seed) => {
        const indexes = shuffleIndexes(count, createRandom(seed));
        expect(indexes.sort((left, right) => left - right)).toEqual([...Array(count).keys()]);
      }),
      { seed: 1 }
    );
  });

  it("returns each permutation equally often", () => {
    const permutations = drawValues(60_000, (random) => shuffleIndexes(3, random));
    expect(calculateShares(permutations)).toEqual(Array(6).fill(expect.closeTo(1 / 6, 2)));
  });
});
