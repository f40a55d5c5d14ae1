import { isAuthored } from "../../../domain/entry";
import { createEntryId } from "../../../domain/entryId";
import { type Level, MIN_IMPORTED_CONTENT_LEVEL } from "../../../domain/level";
import type { EntryDraft } from "../../types";

/** Returns the entry of the first of `headwords` to which an item of `level` may link. */
export type EntryLookup = (headwords: string[], level: Level) => EntryDraft | undefined;

const REFLEXIVE_PRONOUN = /^s(?:e |’)/;

export function createEntryLookup(entries: EntryDraft[]): EntryLookup {
  const entryById = new Map(
    entries
      .filter((entry) => !entry.isRare && !entry.isRestricted)
      .map((entry) => [entry.id, entry])
  );
  return (headwords, level) => {
    const candidates = headwords.flatMap(
      (headword) =>
        entryById.get(createEntryId("french", headword.replace(REFLEXIVE_PRONOUN, ""))) ?? []
    );
    // The pack raises an item on an imported entry to MIN_IMPORTED_CONTENT_LEVEL.
    return (
      candidates.find((entry) => level >= MIN_IMPORTED_CONTENT_LEVEL || isAuthored(entry)) ??
      candidates[0]
    );
  };
}
