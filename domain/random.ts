/** Returns the next number of a sequence, in [0, 1). */
export type Random = () => number;

/** 32-bit FNV-1a. */
function hashSeed(seed: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** Creates a SplitMix32 generator. Equal seeds give equal sequences on every platform. */
export function createRandom(seed: string): Random {
  let state = hashSeed(seed);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer in [0, count). */
export function pickIndex(count: number, random: Random): number {
  return Math.floor(random() * count);
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item | undefined {
  return items[pickIndex(items.length, random)];
}

export function pickWeightedItem<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: Random
): Item | undefined {
  let remainingWeight = random() * items.reduce((sum, item) => sum + getWeight(item), 0);
  for (const item of items) {
    remainingWeight -= getWeight(item);
    if (remainingWeight < 0) {
      return item;
    }
  }
  return items.at(-1);
}

/** A Fisher-Yates shuffle of [0, count) that swaps on demand, so its cost follows the values taken. */
export function* iterateShuffledIndexes(
  count: number,
  random: Random
): Generator<number, undefined> {
  const swappedIndexes = new Map<number, number>();
  for (let lastIndex = count - 1; lastIndex >= 0; lastIndex--) {
    const index = pickIndex(lastIndex + 1, random);
    yield swappedIndexes.get(index) ?? index;
    swappedIndexes.set(index, swappedIndexes.get(lastIndex) ?? lastIndex);
  }
}

/** An inside-out Fisher-Yates shuffle. */
export function shuffleItems<Item extends NonNullable<unknown>>(
  items: readonly Item[],
  random: Random
): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    const index = pickIndex(shuffledItems.length + 1, random);
    shuffledItems.push(shuffledItems[index] ?? item);
    shuffledItems[index] = item;
  }
  return shuffledItems;
}
