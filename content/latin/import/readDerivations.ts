import { z } from "zod";

import { foldText } from "../../../domain/search/foldText";
import { readTsvFile } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";
import type { EntryDraft } from "../../types";

export type Derivation = { baseId: string; derivedId: string; affix: string };

const rowSchema = z.object({ base: z.string(), derived: z.string(), affix: z.string() });

/** Returns the derivations whose two words each name exactly one entry. */
export function readDerivations(
  sourcesDirectory: string,
  listEntries: (citationForm: string) => EntryDraft[]
): Derivation[] {
  const file = getSourcePath(sourcesDirectory, "unimorph-latin", "lat.derivations");
  const findId = (word: string): string | undefined => {
    const entries = listEntries(word);
    return entries.length === 1 ? entries[0]?.id : undefined;
  };
  return readTsvFile(file, rowSchema, ["base", "derived", "categories", "affix"]).flatMap((row) => {
    const [baseId, derivedId] = [findId(row.base), findId(row.derived)];
    return baseId && derivedId && baseId !== derivedId
      ? { baseId, derivedId, affix: row.affix.replace(/\p{L}+/gu, foldText) }
      : [];
  });
}
