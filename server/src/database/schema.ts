import { sql } from "drizzle-orm";
import { bigint, check, integer, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";

import type { DictId } from "../releases/release.js";

/** Rows are never deleted: a withdrawn version stays reserved, so its URL never changes content. */
export const releases = pgTable(
  "releases",
  {
    dictId: text("dict_id").$type<DictId>().notNull(),
    version: bigint("version", { mode: "number" }).notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    sha256: text("sha256").notNull(),
    publishedAt: timestamp("published_at", { withTimezone: true }).notNull().defaultNow(),
    withdrawnAt: timestamp("withdrawn_at", { withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.dictId, table.version] }),
    check("releases_version_positive", sql`${table.version} > 0`),
    check("releases_size_bytes_positive", sql`${table.sizeBytes} > 0`),
    check("releases_sha256_hex", sql`${table.sha256} ~ '^[0-9a-f]{64}$'`),
  ]
);
