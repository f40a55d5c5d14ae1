import { mkdtempSync } from "node:fs";
import path from "node:path";

import { openPackFile } from "../../../content/pack/openPackFile";
import { type PackInput, writePack } from "../../../content/pack/writePack";
import { getPackFile } from "../../../content/paths";
import type { PackContent } from "../../../content/types";
import { createTemporaryDirectory } from "../../../dev/node/temporaryDirectory";
import { TEST_PACK_DIRECTORY } from "../../../dev/paths";
import type { DictId } from "../../../domain/dictionary";
import type { Level } from "../../../domain/level";
import type { Pack } from "../pack";
import { searchEntries } from "../search";

const testDirectory = createTemporaryDirectory();

export function openBasePack(dictId: DictId) {
  return openPackFile(getPackFile(TEST_PACK_DIRECTORY, dictId), dictId);
}

/** Writes and opens a pack, of the French dictionary unless `input` says otherwise. */
export async function createTestPack(
  content: Partial<PackContent>,
  input: Partial<PackInput> = {}
) {
  const { dictId = "french" } = input;
  const file = getPackFile(mkdtempSync(path.join(testDirectory, "pack-")), dictId);
  await writePack(file, {
    dictId,
    version: 1,
    dataset: "base",
    content: { entries: [], sources: [], createQuizItems: () => [], ...content },
    hasExternalEntry: () => true,
    ...input,
  });
  return openPackFile(file, dictId);
}

export async function searchHeadwords(pack: Pack, query: string, profileLevel: Level = 7) {
  const { results } = await searchEntries(pack, query, profileLevel);
  return results.map(({ headword }) => headword);
}

export async function suggestHeadwords(pack: Pack, query: string, profileLevel: Level = 7) {
  const { suggestions } = await searchEntries(pack, query, profileLevel);
  return suggestions.map(({ headword }) => headword);
}
