import { readColumn } from "../sqlConnection";
import type { Pack } from "./pack";

export function listFeedEntryIds(pack: Pack, positions: number[]): Promise<string[]> {
  return readColumn(
    pack.connection,
    `SELECT entries.id AS value FROM json_each(?) AS requested
     CROSS JOIN feed_entries ON position = requested.value
     CROSS JOIN entries USING (rank)
     ORDER BY requested.key`,
    [JSON.stringify(positions)]
  );
}
