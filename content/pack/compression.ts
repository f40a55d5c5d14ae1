import { deflateRawSync } from "node:zlib";

/** The size of the DEFLATE window. */
const DICTIONARY_BYTES = 32 * 1024;
const MAX_SAMPLE_COUNT = 6000;
const MAX_SAMPLE_LENGTH = 600;
const SEGMENT_LENGTH = 160;
/** The length of the substrings by which a segment is scored: a typical match. */
const GRAM_LENGTH = 8;

function listGrams(text: string): string[] {
  return Array.from({ length: text.length - GRAM_LENGTH + 1 }, (_, index) =>
    text.slice(index, index + GRAM_LENGTH)
  );
}

/** Slides a window over `text`, and returns the one whose grams have the highest total count. */
function findBestSegment(
  text: string,
  counts: Map<string, number>
): { text: string; score: number } {
  const windowSize = SEGMENT_LENGTH - GRAM_LENGTH + 1;
  const gramCounts = listGrams(text).map((gram) => counts.get(gram) ?? 0);
  let best = { text: "", score: 0 };
  let score = 0;
  gramCounts.forEach((count, index) => {
    score += count - (gramCounts[index - windowSize] ?? 0);
    if (score > best.score) {
      best = { text: text.slice(Math.max(0, index - windowSize + 1), index + GRAM_LENGTH), score };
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
  const sample = bodies
    .filter((_, index) => index % stride === 0)
    .map((body) => JSON.stringify(body).slice(0, MAX_SAMPLE_LENGTH))
    .join("");
  const counts = new Map<string, number>();
  for (const gram of listGrams(sample)) {
    counts.set(gram, (counts.get(gram) ?? 0) + 1);
  }

  const partLength = Math.max(
    SEGMENT_LENGTH,
    Math.ceil((sample.length * SEGMENT_LENGTH) / DICTIONARY_BYTES)
  );
  const segments = [];
  for (let start = 0; start < sample.length; start += partLength) {
    const segment = findBestSegment(sample.slice(start, start + partLength), counts);
    segments.push(segment);
    for (const gram of listGrams(segment.text)) {
      counts.delete(gram);
    }
  }
  // Near matches encode in fewer bits, so the best segments go last.
  segments.sort((left, right) => left.score - right.score);
  return Buffer.from(segments.map(({ text }) => text).join("")).subarray(-DICTIONARY_BYTES);
}

export function deflateBody(body: unknown, dictionary: Buffer): Buffer {
  return deflateRawSync(JSON.stringify(body), { dictionary, level: 9, chunkSize: 1024 });
}
