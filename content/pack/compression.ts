import { deflateRawSync } from "node:zlib";

/** The size of the DEFLATE window. */
const DICTIONARY_BYTES = 32 * 1024;
const MAX_SAMPLE_COUNT = 8000;
const MAX_SAMPLE_LENGTH = 600;
const MAX_FRAGMENT_TOKENS = 6;
/** The approximate cost of a back-reference. A shorter fragment saves nothing. */
const REFERENCE_BYTES = 3;

function countFragments(samples: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const sample of samples) {
    const tokens = sample.slice(0, MAX_SAMPLE_LENGTH).match(/\P{L}*\p{L}*/gu) ?? [];
    tokens.forEach((_, start) => {
      let fragment = "";
      for (const token of tokens.slice(start, start + MAX_FRAGMENT_TOKENS)) {
        fragment += token;
        counts.set(fragment, (counts.get(fragment) ?? 0) + 1);
      }
    });
  }
  return counts;
}

/** Builds a preset dictionary from the word sequences that save the most bytes across `bodies`. */
export function createPresetDictionary(bodies: readonly unknown[]): Buffer {
  const stride = Math.ceil(bodies.length / MAX_SAMPLE_COUNT);
  const samples = bodies
    .filter((_, index) => index % stride === 0)
    .map((body) => JSON.stringify(body));
  const fragments = [...countFragments(samples)]
    .map(([fragment, count]) => ({
      fragment,
      savedBytes: (count - 1) * (fragment.length - REFERENCE_BYTES),
    }))
    .filter(({ savedBytes }) => savedBytes > 0)
    .sort((left, right) => right.savedBytes - left.savedBytes);

  // Near matches encode in fewer bits, so the best fragments go last.
  let dictionary = "";
  for (const { fragment } of fragments) {
    if (dictionary.length >= DICTIONARY_BYTES) {
      break;
    }
    if (!dictionary.includes(fragment)) {
      dictionary = fragment + dictionary;
    }
  }
  return Buffer.from(dictionary).subarray(-DICTIONARY_BYTES);
}

export function deflateBody(body: unknown, dictionary: Buffer): Buffer {
  return deflateRawSync(JSON.stringify(body), { dictionary, level: 9, chunkSize: 1024 });
}
