import { countHashes, hashWindows } from "../hashWindows";

/** The size of the DEFLATE window. */
const DICTIONARY_BYTES = 32 * 1024;
const MAX_SAMPLE_COUNT = 1500;
const MAX_SAMPLE_LENGTH = 600;
const SEGMENT_BYTES = 160;
/** The length of the substrings by which a segment is scored: a typical match. */
const GRAM_BYTES = 8;
const GRAMS_PER_SEGMENT = SEGMENT_BYTES - GRAM_BYTES + 1;

type Segment = { offset: number; score: number };

/** Slides a window over `gramHashes`, and returns the one with the highest total count. */
function findBestSegment(gramHashes: number[], counts: Uint32Array): Segment {
  const gramCounts = gramHashes.map((hash) => counts[hash] ?? 0);
  let best = { offset: 0, score: 0 };
  let score = 0;
  gramCounts.forEach((count, index) => {
    const offset = Math.max(0, index - GRAMS_PER_SEGMENT + 1);
    score += count - (offset > 0 ? (gramCounts[offset - 1] ?? 0) : 0);
    if (score > best.score) {
      best = { offset, score };
    }
  });
  return best;
}

/**
 * Builds a preset dictionary with the COVER method: each part of a sample of `bodies` gives the
 * segment that holds the most frequent substrings that no earlier segment holds.
 */
export function createPresetDictionary(bodies: readonly unknown[]): Buffer {
  const stride = Math.ceil(bodies.length / MAX_SAMPLE_COUNT);
  const sample = Buffer.from(
    bodies
      .filter((_, index) => index % stride === 0)
      .map((body) => JSON.stringify(body).slice(0, MAX_SAMPLE_LENGTH))
      .join("\n")
  );
  const gramHashes = hashWindows(sample, GRAM_BYTES);
  const counts = countHashes([gramHashes]);

  const partLength = Math.ceil(SEGMENT_BYTES * Math.max(1, sample.length / DICTIONARY_BYTES));
  const segments: Segment[] = [];
  for (let start = 0; start < gramHashes.length; start += partLength) {
    const partHashes = gramHashes.slice(start, start + partLength);
    const { offset, score } = findBestSegment(partHashes, counts);
    segments.push({ offset: start + offset, score });
    for (const hash of partHashes.slice(offset, offset + GRAMS_PER_SEGMENT)) {
      counts[hash] = 0;
    }
  }
  // Near matches encode in fewer bits, so the best segments go last.
  segments.sort((left, right) => left.score - right.score);
  return Buffer.concat(
    segments.map(({ offset }) => sample.subarray(offset, offset + SEGMENT_BYTES))
  ).subarray(-DICTIONARY_BYTES);
}
