import type { Level } from "../../domain/level";
import { getVisibilityParameters, IS_VISIBLE } from "./entryRows";
import type { Pack } from "./pack";

export type ListEntry = {
  entryId: string;
  /** Values to filter by without reading the entry, such as the court of a ruling. */
  attributes?: Record<string, string>;
};

/** Reads ids only. A row loads its summary when it comes into view. */
export async function readList(
  pack: Pack,
  listId: string,
  profileLevel: Level
): Promise<ListEntry[]> {
  const rows = await pack.connection.getAllAsync<{ id: string; attributes: string | null }>(
    `SELECT id, attributes FROM list_entries CROSS JOIN entries USING (rank)
     WHERE list_id = $listId AND ${IS_VISIBLE} ORDER BY position`,
    { $listId: listId, ...getVisibilityParameters(profileLevel) }
  );
  return rows.map(({ id, attributes }) => ({
    entryId: id,
    attributes: attributes === null ? undefined : JSON.parse(attributes),
  }));
}
