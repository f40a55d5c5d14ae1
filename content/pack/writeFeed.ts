import type { Database } from "better-sqlite3";

import { groupBy } from "../../domain/collections";
import { isAuthored } from "../../domain/entry";
import type { FeedPool } from "../../domain/packMetadata";
import { createRandom, shuffleItems } from "../../domain/random";
import type { EntryIndex } from "./entryIndex";

/** Stores the feed candidates. Each pool is shuffled, so any run of positions is a fair sample. */
export function writeFeed(database: Database, index: EntryIndex): FeedPool[] {
  const insertCandidate = database.prepare("INSERT INTO feed_entries VALUES (?, ?)");
  const candidates = index.entries.filter((entry) => entry.hasCompleteCard && !entry.isRestricted);
  const groups = groupBy(candidates, (entry) => `${entry.minLevel} ${isAuthored(entry)}`);

  let position = 0;
  return Array.from(groups, ([poolName, entries]) => {
    const firstPosition = position;
    for (const entry of shuffleItems(entries, createRandom(poolName))) {
      insertCandidate.run(position++, index.getRank(entry.id));
    }
    const [firstEntry] = entries;
    return {
      firstPosition,
      count: entries.length,
      minLevel: firstEntry.minLevel,
      isAuthored: isAuthored(firstEntry),
    };
  });
}
