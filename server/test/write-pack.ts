import { hash, randomBytes } from "node:crypto";
import { mkdtemp, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { DictId, PackMetadata } from "../src/releases/release.js";

export interface PackOptions {
  dictId?: DictId;
  version?: number;
  content?: Buffer;
}

export interface TestPack {
  path: string;
  metadataPath: string;
  metadata: PackMetadata;
  content: Buffer;
}

/** Writes the builder's two files. The content is random: the server never parses a pack. */
export async function writePack(
  parentDirectory: string,
  { dictId = "latin", version = 1, content = randomBytes(1000) }: PackOptions = {}
): Promise<TestPack> {
  const directory = await mkdtemp(join(parentDirectory, "build-"));
  const path = join(directory, `${dictId}.db`);
  const metadataPath = join(directory, `${dictId}.json`);
  const metadata = { dictId, version, sizeBytes: content.length, sha256: hash("sha256", content) };
  await writeFile(path, content);
  await writeFile(metadataPath, JSON.stringify(metadata));
  return { path, metadataPath, metadata, content };
}
