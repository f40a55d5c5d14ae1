import { inflateSync, strFromU8 } from "fflate";

import { BODY_SEPARATOR } from "./schema";

/** The compressed block that holds a row's body, and the index of that body in the block. */
export type CompressedBody = { block: Uint8Array; body_index: number };

/** A block is stored on its first row. The following rows of the block have a NULL `body`. */
export function createBlockSql(table: string, key: string): { columns: string; join: string } {
  return {
    columns: `first_row.body AS block, ${table}.${key} - first_row.${key} AS body_index`,
    join: `CROSS JOIN ${table} AS first_row ON first_row.${key} = (
      SELECT previous.${key} FROM ${table} AS previous
      WHERE previous.${key} <= ${table}.${key} AND previous.body IS NOT NULL
      ORDER BY previous.${key} DESC LIMIT 1
    )`,
  };
}

/** A pack is verified by checksum before it is opened, so its JSON is not validated again. */
export function inflateBody<Body>(body: CompressedBody, dictionary: Uint8Array): Body {
  const texts = strFromU8(inflateSync(body.block, { dictionary })).split(BODY_SEPARATOR);
  return JSON.parse(texts[body.body_index] ?? "");
}
