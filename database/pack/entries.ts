import { createEntry } from "../../domain/createEntry";
import type { Entry, EntryBody } from "../../domain/entry";
import { canReadRestrictedContent, type Level, MAX_LEVEL } from "../../domain/level";
import { removeRestrictedContent } from "../../domain/restrictedContent";
import { getIdParameters, getVisibilityParameters, IS_VISIBLE, RANK_OF_ID } from "./entryRows";
import { inflateBody, type Pack } from "./pack";

type EntryRow = { id: string; is_restricted: number; body: Uint8Array };

function decodeEntry(pack: Pack, row: EntryRow, profileLevel: Level): Entry {
  const body = inflateBody<EntryBody>(row.body, pack.entryDictionary);
  const visibleBody = canReadRestrictedContent(profileLevel) ? body : removeRestrictedContent(body);
  return createEntry(row.id, visibleBody, row.is_restricted === 1);
}

/** Returns the entry as a profile of `profileLevel` may read it, or null. */
export async function findEntry(
  pack: Pack,
  entryId: string,
  profileLevel: Level
): Promise<Entry | null> {
  const row = await pack.connection.getFirstAsync<EntryRow>(
    `SELECT id, is_restricted, body FROM entries WHERE rank = ${RANK_OF_ID} AND ${IS_VISIBLE}`,
    { ...getIdParameters(entryId), ...getVisibilityParameters(profileLevel) }
  );
  return row && decodeEntry(pack, row, profileLevel);
}

/** Lists whole entries in frequency order, restricted content included. */
export async function listEntries(pack: Pack, offset: number, limit: number): Promise<Entry[]> {
  const rows = await pack.connection.getAllAsync<EntryRow>(
    "SELECT id, is_restricted, body FROM entries WHERE rank > ? ORDER BY rank LIMIT ?",
    [offset, limit]
  );
  return rows.map((row) => decodeEntry(pack, row, MAX_LEVEL));
}
