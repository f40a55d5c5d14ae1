import { createEntry } from "../../domain/createEntry";
import type { Entry, EntryBody } from "../../domain/entry";
import { canReadRestrictedContent, type Level, MAX_LEVEL } from "../../domain/level";
import { removeRestrictedContent } from "../../domain/restrictedContent";
import { type CompressedBody, createBlockSql, inflateBody } from "./bodies";
import { getIdParameters, getVisibilityParameters, IS_VISIBLE, RANK_OF_ID } from "./entryRows";
import type { Pack } from "./pack";

type EntryRow = CompressedBody & { id: string; is_restricted: number };

const BLOCK_SQL = createBlockSql("entries", "rank");

const SELECT_ENTRIES = `
  SELECT entries.id, entries.is_restricted, ${BLOCK_SQL.columns} FROM entries ${BLOCK_SQL.join}`;

function decodeEntry(pack: Pack, row: EntryRow, profileLevel: Level): Entry {
  const body = inflateBody<EntryBody>(row, pack.entryDictionary);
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
    `${SELECT_ENTRIES} WHERE entries.rank = ${RANK_OF_ID} AND ${IS_VISIBLE}`,
    { ...getIdParameters(entryId), ...getVisibilityParameters(profileLevel) }
  );
  return row && decodeEntry(pack, row, profileLevel);
}

/** Lists whole entries in frequency order, restricted content included. */
export async function listEntries(pack: Pack, offset: number, limit: number): Promise<Entry[]> {
  const rows = await pack.connection.getAllAsync<EntryRow>(
    `${SELECT_ENTRIES} WHERE entries.rank > ? ORDER BY entries.rank LIMIT ?`,
    [offset, limit]
  );
  return rows.map((row) => decodeEntry(pack, row, MAX_LEVEL));
}
