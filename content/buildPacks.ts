import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";

import type { DictId } from "../domain/dictionary";
import { parseEntryId } from "../domain/entryId";
import type { PackDescriptor } from "../domain/packMetadata";
import { DICTIONARY_BUILDERS } from "./dictionaryBuilders";
import { verifyPack } from "./pack/verifyPack";
import { type PackInput, writePack } from "./pack/writePack";
import { getDescriptorFile, getPackFile } from "./paths";
import type { BuildContext, PackContent } from "./types";

export type BuildOptions = BuildContext & { outputDirectory: string; version: number };

type ContentLoader = {
  takeContent: (dictId: DictId) => PackContent;
  hasEntry: (entryId: string) => boolean;
};

/** Loads each dictionary once. After its content is taken, only its entry ids stay in memory. */
function createContentLoader(context: BuildContext): ContentLoader {
  const contents = new Map<DictId, PackContent>();
  const entryIds = new Map<DictId, Set<string>>();

  function loadContent(dictId: DictId): PackContent {
    context.reportProgress(`${dictId}: reading the ${context.dataset} dataset`);
    const content = DICTIONARY_BUILDERS[dictId].loadContent(context);
    entryIds.set(dictId, new Set(content.entries.map(({ id }) => id)));
    return content;
  }

  return {
    takeContent: (dictId) => {
      const content = contents.get(dictId) ?? loadContent(dictId);
      contents.delete(dictId);
      return content;
    },
    hasEntry: (entryId) => {
      const { dictId } = parseEntryId(entryId);
      if (!entryIds.has(dictId)) {
        contents.set(dictId, loadContent(dictId));
      }
      return entryIds.get(dictId)?.has(entryId) ?? false;
    },
  };
}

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

export async function buildPacks(dictIds: readonly DictId[], options: BuildOptions): Promise<void> {
  const { dataset, version, outputDirectory, reportProgress } = options;
  const loader = createContentLoader(options);
  for (const dictId of dictIds) {
    const content = loader.takeContent(dictId);
    reportProgress(`${dictId}: writing ${content.entries.length} entries`);
    const input = { dictId, version, dataset, content, hasExternalEntry: loader.hasEntry };
    const { sizeBytes } = await buildPack(input, outputDirectory);
    reportProgress(`${dictId}: version ${version} verified, ${(sizeBytes / 1e6).toFixed(1)} MB`);
  }
}
