import { readFileSync } from "node:fs";

import { openPackFile } from "../../content/pack/openPackFile";
import { getDescriptorFile, getPackFile } from "../../content/paths";
import { findEntry } from "../../database/pack/entries";
import type { Pack } from "../../database/pack/pack";
import type { DictId } from "../../domain/dictionary";
import type { Entry } from "../../domain/entry";
import { parseEntryId } from "../../domain/entryId";
import { type Level, MAX_LEVEL, selectLevelText } from "../../domain/level";
import type { BuiltPack } from "../node/buildTinyPack";
import { TEST_PACK_DIRECTORY } from "../paths";

/** `npm run pretest` builds the base packs. */
export function getBasePack(dictId: DictId): BuiltPack {
  return {
    ...JSON.parse(readFileSync(getDescriptorFile(TEST_PACK_DIRECTORY, dictId), "utf8")),
    file: getPackFile(TEST_PACK_DIRECTORY, dictId),
  };
}

export async function readBasePack<Result>(
  dictId: DictId,
  read: (pack: Pack) => Promise<Result>
): Promise<Result> {
  const pack = await openPackFile(getBasePack(dictId).file, dictId);
  return read(pack).finally(pack.connection.closeAsync);
}

export async function readEntry(entryId: string): Promise<Entry> {
  const entry = await readBasePack(parseEntryId(entryId).dictId, (pack) =>
    findEntry(pack, entryId, MAX_LEVEL)
  );
  if (!entry) {
    throw new Error(`The base packs have no entry with entryId=${entryId}`);
  }
  return entry;
}

/** Returns the text of the entry's first sense at `level`. */
export async function readDefinition(entryId: string, level: Level): Promise<string> {
  const { senses } = await readEntry(entryId);
  return selectLevelText(requireValue(senses[0]).textByLevel, level).text;
}

/** Fails the test when a value that it relies on is missing. */
export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new Error(`Expected a value, received ${value}`);
  }
  return value;
}
