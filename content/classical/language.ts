import type { EntryLink } from "../../domain/entry";
import { createEntryId } from "../../domain/entryId";

export type ClassicalDictId = "latin" | "greek";

export const LANGUAGE_NAMES: Record<ClassicalDictId, string> = { latin: "latin", greek: "grec" };

/** `reference` is a headword or `headword#homograph`. Its alphabet selects the dictionary. */
export function createWordLink(reference: string): EntryLink {
  const dictId = /\p{Script=Greek}/u.test(reference) ? "greek" : "latin";
  const [headword = reference, homograph] = reference.split("#");
  return { entryId: createEntryId(dictId, headword, homograph) };
}
