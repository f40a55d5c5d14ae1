import { ContentError } from "../contentError";
import type { EntryDraft } from "../types";

export type EntryIndex = {
  /** Common entries first, each group in frequency order. The rank of an entry is its index + 1. */
  entries: EntryDraft[];
  findEntry: (entryId: string) => EntryDraft | undefined;
  getRank: (entryId: string) => number;
};

export function createEntryIndex(drafts: EntryDraft[]): EntryIndex {
  const entries = [
    ...drafts.filter(({ isRare }) => !isRare),
    ...drafts.filter(({ isRare }) => isRare),
  ];
  const indexById = new Map<string, number>();
  entries.forEach(({ id, senses, isRestricted }, index) => {
    if (indexById.has(id)) {
      throw new ContentError(`Duplicate entry id=${id}`);
    }
    if (!senses.some((sense) => isRestricted || !sense.isRestricted)) {
      throw new ContentError(`Entry id=${id} has no sense that its readers may see`);
    }
    indexById.set(id, index);
  });

  return {
    entries,
    findEntry: (entryId) => entries[indexById.get(entryId) ?? -1],
    getRank: (entryId) => {
      const index = indexById.get(entryId);
      if (index === undefined) {
        throw new ContentError(`Unknown entry id=${entryId}`);
      }
      return index + 1;
    },
  };
}
