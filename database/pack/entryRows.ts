import { parseEntryId } from "../../domain/entryId";
import { canReadRestrictedContent, type Level } from "../../domain/level";
import { SEARCH_RULES } from "../../domain/search/searchRules";
import type { EntryReference } from "../../domain/search/types";

export type ReferenceRow = { rank: number; id: string; is_rare: number; summary: string | null };

export const REFERENCE_COLUMNS = "entries.rank, entries.id, entries.is_rare, entries.summary";

/** Binds to the output of `getVisibilityParameters`. */
export const IS_VISIBLE = "entries.is_restricted <= $canReadRestricted";

/** Selects an entry's rank through its search key. Binds to the output of `getIdParameters`. */
export const RANK_OF_ID = `(
  SELECT rank FROM search_keys CROSS JOIN entries USING (rank) WHERE key = $key AND id = $id
)`;

export function getVisibilityParameters(profileLevel: Level): { $canReadRestricted: number } {
  return { $canReadRestricted: Number(canReadRestrictedContent(profileLevel)) };
}

export function getIdParameters(entryId: string): { $key: string; $id: string } {
  const { dictId, headword } = parseEntryId(entryId);
  return { $key: SEARCH_RULES[dictId].normalize(headword), $id: entryId };
}

export function createEntryReference(row: ReferenceRow): EntryReference {
  return {
    entryId: row.id,
    headword: parseEntryId(row.id).headword,
    summary: row.summary === null ? undefined : JSON.parse(row.summary),
  };
}
