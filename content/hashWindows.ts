const HASH_BITS = 22;
/** The golden ratio in 32 bits, which spreads every input over the high bits of the product. */
const HASH_MULTIPLIER = 0x9e3779b1;

/** Hashes each run of `windowSize` consecutive `values`. Item `i` is the run that starts at `i`. */
export function hashWindows(values: ArrayLike<number>, windowSize: number): number[] {
  const hashes: number[] = [];
  for (let end = windowSize; end <= values.length; end++) {
    let hash = 0;
    for (let index = end - windowSize; index < end; index++) {
      hash = Math.imul(hash + (values[index] ?? 0), HASH_MULTIPLIER);
    }
    hashes.push(hash >>> (32 - HASH_BITS));
  }
  return hashes;
}

/** Returns the counts indexed by hash. A collision can only make a count too high. */
export function countHashes(hashLists: number[][]): Uint32Array {
  const counts = new Uint32Array(2 ** HASH_BITS);
  for (const hashes of hashLists) {
    for (const hash of hashes) {
      counts[hash] = (counts[hash] ?? 0) + 1;
    }
  }
  return counts;
}
