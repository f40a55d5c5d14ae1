import type { Pack } from "./pack";

export async function listFeedEntryIds(pack: Pack, positions: number[]): Promise<string[]> {
  const rows = await pack.connection.getAllAsync<{ id: string }>(
    `SELECT entries.id FROM json_each(?) AS requested
     CROSS JOIN feed_entries ON position = requested.value
     CROSS JOIN entries USING (rank)
     ORDER BY requested.key`,
    [JSON.stringify(positions)]
  );
  return rows.map((row) => row.id);
}
