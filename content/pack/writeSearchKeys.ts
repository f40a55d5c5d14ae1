import type { Database } from "better-sqlite3";

import { MAX_SEARCH_RESULTS } from "../../database/pack/schema";
import { groupBy } from "../../domain/collections";
import { parseEntryId } from "../../domain/entryId";
import type { SearchRules } from "../../domain/search/types";
import type { EntryDraft } from "../types";

type KeyRow = { key: string; rank: number; entry: EntryDraft };

/** The widest key range that a search scans. A wider prefix has its best ranks precomputed. */
const MAX_SCANNED_KEYS = 100;

/** `rows` share their first `prefixLength - 1` characters, and are in rank order. */
function* listPrefixRows(rows: KeyRow[], prefixLength: number): Generator<[string, number]> {
  const longerRows = rows.filter(({ key }) => key.length > prefixLength);
  for (const [prefix, range] of groupBy(longerRows, ({ key }) => key.slice(0, prefixLength))) {
    if (range.length <= MAX_SCANNED_KEYS) {
      continue;
    }
    // A child must also get a full page, so restricted entries do not count toward it.
    const lastRow = range.filter(({ entry }) => !entry.isRestricted)[MAX_SEARCH_RESULTS - 1];
    for (const { rank } of range.filter((row) => row.rank <= (lastRow?.rank ?? Infinity))) {
      yield [prefix, rank];
    }
    yield* listPrefixRows(range, prefixLength + 1);
  }
}

export function writeSearchKeys(
  database: Database,
  entries: EntryDraft[],
  rules: SearchRules
): void {
  const insertKey = database.prepare("INSERT INTO search_keys VALUES (?, ?)");
  const insertPrefix = database.prepare("INSERT INTO prefixes VALUES (?, ?)");
  const insertPhoneticKey = database.prepare("INSERT INTO phonetic_keys VALUES (?, ?)");
  const insertAlias = database.prepare("INSERT OR IGNORE INTO aliases VALUES (?, ?, ?, ?)");

  const rows = entries.map((entry, index) => ({
    key: rules.normalize(parseEntryId(entry.id).headword),
    rank: index + 1,
    entry,
  }));
  for (const { key, rank, entry } of rows) {
    insertKey.run(key, rank);
    if (!entry.isRare) {
      insertPhoneticKey.run(rules.createPhoneticKey(key), rank);
    }
    for (const { kind, text } of entry.aliases ?? []) {
      insertAlias.run(rules.normalize(text), rank, kind, text);
    }
  }
  for (const prefixRow of listPrefixRows(rows, 1)) {
    insertPrefix.run(prefixRow);
  }
}
