import type { Database } from "better-sqlite3";

import type { ListMetadata } from "../../domain/packMetadata";
import type { ListDraft } from "../types";
import type { EntryIndex } from "./entryIndex";

export function writeLists(
  database: Database,
  lists: ListDraft[],
  index: EntryIndex
): ListMetadata[] {
  const insertItem = database.prepare("INSERT INTO list_entries VALUES (?, ?, ?, ?)");
  return lists
    .filter(({ items }) => items.length > 0)
    .map(({ id, title, items }) => {
      items.forEach(({ entryId, attributes }, position) => {
        insertItem.run(
          id,
          position,
          index.getRank(entryId),
          attributes ? JSON.stringify(attributes) : null
        );
      });
      return { id, title, count: items.length };
    });
}
