import { readFile, stat } from "node:fs/promises";
import { join, parse } from "node:path";

import { z } from "zod";

import { describeError } from "../common/errors.js";
import { parseInput } from "../common/parse-input.js";
import { dictIdSchema, formatReleaseKey, type PackMetadata } from "../releases/release.js";

/** The app hashes a pack in memory and refuses a larger one. */
export const MAX_PACK_SIZE_BYTES = 192_000_000;

const packMetadataSchema = z.object({
  dictId: dictIdSchema,
  version: z.int().positive(),
  sizeBytes: z
    .int()
    .positive()
    .max(MAX_PACK_SIZE_BYTES, `The app refuses packs over ${MAX_PACK_SIZE_BYTES} bytes`),
  sha256: z.string().regex(/^[0-9a-f]{64}$/, "Expected 64 lowercase hexadecimal digits"),
});

async function readMetadataFile(metadataPath: string): Promise<unknown> {
  try {
    return JSON.parse(await readFile(metadataPath, "utf8"));
  } catch (error) {
    throw new Error(`Cannot read pack metadata ${metadataPath}: ${describeError(error)}`, {
      cause: error,
    });
  }
}

/** Reads the `<dictId>.json` beside `packPath` and checks the pack's name and size against it. */
export async function readPackMetadata(packPath: string): Promise<PackMetadata> {
  const { dir: directory, name, ext: extension } = parse(packPath);
  const packStats = await stat(packPath);
  if (extension !== ".db" || !packStats.isFile()) {
    throw new Error(`Expected a file named <dictId>.db, received ${packPath}`);
  }

  const metadataPath = join(directory, `${name}.json`);
  const json = await readMetadataFile(metadataPath);
  const metadata = parseInput(packMetadataSchema, json, `pack metadata ${metadataPath}`);
  if (metadata.dictId !== name) {
    throw new Error(
      `dictId mismatch in ${metadataPath}: expected ${name}, received ${metadata.dictId}`
    );
  }
  if (packStats.size !== metadata.sizeBytes) {
    throw new Error(
      `Size mismatch for ${formatReleaseKey(metadata)}: ` +
        `expected ${metadata.sizeBytes} bytes, received ${packStats.size}`
    );
  }
  return metadata;
}
