import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";

import type { PackDescriptor } from "../../domain/packMetadata";
import { getDescriptorFile, getPackFile } from "../paths";
import { verifyPack } from "./verifyPack";
import { type PackInput, writePack } from "./writePack";

/** Replaces the previous pack only once the new one is written and verified. */
export async function buildPack(
  input: PackInput,
  outputDirectory: string
): Promise<PackDescriptor> {
  const { dictId, version, content } = input;
  const packFile = getPackFile(outputDirectory, dictId);
  const temporaryFile = `${packFile}.${process.pid}.tmp`;
  mkdirSync(outputDirectory, { recursive: true });
  try {
    await writePack(temporaryFile, input);
    await verifyPack(temporaryFile, dictId, content.entries);
    const bytes = readFileSync(temporaryFile);
    const sha256 = createHash("sha256").update(bytes).digest("hex");
    const descriptor = { dictId, version, sizeBytes: bytes.length, sha256 };
    renameSync(temporaryFile, packFile);
    writeFileSync(getDescriptorFile(outputDirectory, dictId), `${JSON.stringify(descriptor)}\n`);
    return descriptor;
  } finally {
    rmSync(temporaryFile, { force: true });
  }
}
