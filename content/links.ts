import type { DictId } from "../domain/dictionary";
import type { EntryLink } from "../domain/entry";
import { createEntryId } from "../domain/entryId";

/** The pack writer marks the links that do not resolve, so `headwords` need not have entries. */
export function createLinks(dictId: DictId, headwords: readonly string[] = []): EntryLink[] {
  return [...new Set(headwords)].map((headword) => ({ entryId: createEntryId(dictId, headword) }));
}
