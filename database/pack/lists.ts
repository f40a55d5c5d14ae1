import type { Level } from "../../domain/level";
import type { EntryReference } from "../../domain/search/types";
import { readColumn } from "../sqlConnection";
import {
  createEntryReference,
  getVisibilityParameters,
  IS_VISIBLE,
  REFERENCE_COLUMNS,
  type ReferenceRow,
} from "./entryRows";
import type { Pack } from "./pack";

export type ListEntry = EntryReference & {
  position: number;
  /** Values to show or filter by without reading the entry, such as the date of a ruling. */
  attributes: Record<string, string>;
};

export type ListPage = { listId: string; firstPosition: number; limit: number };

type ListEntryRow = ReferenceRow & { position: number; attributes: string | null };

export async function readListPage(
  pack: Pack,
  { listId, firstPosition, limit }: ListPage,
  profileLevel: Level
): Promise<ListEntry[]> {
  const rows = await pack.connection.getAllAsync<ListEntryRow>(
    `SELECT ${REFERENCE_COLUMNS}, position, attributes
     FROM list_entries CROSS JOIN entries USING (rank)
     WHERE list_id = $listId AND position >= $firstPosition AND ${IS_VISIBLE}
     ORDER BY position LIMIT $limit`,
    {
      $listId: listId,
      $firstPosition: firstPosition,
      $limit: limit,
      ...getVisibilityParameters(profileLevel),
    }
  );
  return rows.map((row) => ({
    ...createEntryReference(row),
    position: row.position,
    attributes: JSON.parse(row.attributes ?? "{}"),
  }));
}

export function listEntryIdsOfList(
  pack: Pack,
  listId: string,
  profileLevel: Level
): Promise<string[]> {
  return readColumn(
    pack.connection,
    `SELECT id AS value FROM list_entries CROSS JOIN entries USING (rank)
     WHERE list_id = $listId AND ${IS_VISIBLE} ORDER BY position`,
    { $listId: listId, ...getVisibilityParameters(profileLevel) }
  );
}
