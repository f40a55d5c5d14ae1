import type { DictId } from "../domain/dictionary";
import { parseEntryId } from "../domain/entryId";
import { DICTIONARY_BUILDERS } from "./dictionaryBuilders";
import { memoize } from "./memoize";
import { buildPack } from "./pack/buildPack";
import type { PackInput } from "./pack/writePack";
import type { BuildContext, PackContent } from "./types";

export type BuildOptions = BuildContext & { outputDirectory: string; version: number };

type EntryIds = { all: Set<string>; restricted: Set<string> };

export type EntryIdIndex = Map<DictId, EntryIds>;

function loadContent(dictId: DictId, context: BuildContext): PackContent {
  context.reportProgress(`${dictId}: reading the ${context.dataset} dataset`);
  return DICTIONARY_BUILDERS[dictId].loadContent(context);
}

function listEntryIds({ entries }: PackContent): EntryIds {
  return {
    all: new Set(entries.map(({ id }) => id)),
    restricted: new Set(entries.filter(({ isRestricted }) => isRestricted).map(({ id }) => id)),
  };
}

/** sharp renders on other threads, so the images progress while earlier packs are written. */
function startRendering(content: PackContent): PackContent {
  const images = content.renderImages?.() ?? Promise.resolve([]);
  // The pack that awaits `images` reports the failure.
  images.catch(() => undefined);
  return { ...content, renderImages: () => images };
}

/**
 * Reads every dictionary before it writes any, so that a malformed input replaces no pack.
 * `exchangeEntryIds` returns the ids of the dictionaries that another thread has read.
 */
export async function buildPacks(
  dictIds: readonly DictId[],
  options: BuildOptions,
  exchangeEntryIds?: (entryIds: EntryIdIndex) => Promise<EntryIdIndex>
): Promise<void> {
  const { dataset, version, outputDirectory, reportProgress } = options;
  const contents = new Map(
    Array.from(new Set(dictIds), (dictId) => [dictId, startRendering(loadContent(dictId, options))])
  );
  const ownIds = new Map(
    Array.from(contents, ([dictId, content]) => [dictId, listEntryIds(content)])
  );
  const otherIds = await exchangeEntryIds?.(ownIds);
  const getDictionaryIds = memoize(
    (dictId: DictId): EntryIds =>
      ownIds.get(dictId) ?? otherIds?.get(dictId) ?? listEntryIds(loadContent(dictId, options))
  );
  const getEntryIds = (entryId: string): EntryIds => getDictionaryIds(parseEntryId(entryId).dictId);

  for (const [dictId, content] of contents) {
    reportProgress(`${dictId}: writing ${content.entries.length} entries`);
    const input: PackInput = {
      dictId,
      version,
      dataset,
      content,
      hasExternalEntry: (entryId) => getEntryIds(entryId).all.has(entryId),
      isExternalEntryRestricted: (entryId) => getEntryIds(entryId).restricted.has(entryId),
    };
    const { sizeBytes } = await buildPack(input, outputDirectory);
    contents.delete(dictId);
    reportProgress(`${dictId}: version ${version} verified, ${(sizeBytes / 1e6).toFixed(1)} MB`);
  }
}
