import { deflateRawSync } from "node:zlib";

import { BODY_SEPARATOR } from "../../database/pack/schema";
import { createPresetDictionary } from "./createPresetDictionary";

export type CompressedBodies = {
  dictionary: Buffer;
  /** Keyed by the index of the first body of each block. */
  blocks: Map<number, Buffer>;
};

/**
 * zlib indexes the whole dictionary on each call, so short bodies share a call. The app inflates a
 * whole block to read one body, so a block stays the size of a long entry.
 */
const MAX_BLOCK_LENGTH = 3000;

function* listBlocks(bodies: readonly unknown[]): Generator<{ firstIndex: number; text: string }> {
  let block;
  for (const [index, body] of bodies.entries()) {
    const text = JSON.stringify(body);
    if (block && block.text.length + text.length < MAX_BLOCK_LENGTH) {
      block.text += BODY_SEPARATOR + text;
      continue;
    }
    if (block) {
      yield block;
    }
    block = { firstIndex: index, text };
  }
  if (block) {
    yield block;
  }
}

/** Compresses the JSON of consecutive `bodies` in blocks. A longer body is alone in its block. */
export function compressBodies(bodies: readonly unknown[]): CompressedBodies {
  const dictionary = createPresetDictionary(bodies);
  const blocks = new Map<number, Buffer>();
  for (const { firstIndex, text } of listBlocks(bodies)) {
    blocks.set(firstIndex, deflateRawSync(text, { dictionary, chunkSize: 1024 }));
  }
  return { dictionary, blocks };
}
