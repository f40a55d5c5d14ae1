import type { Database } from "better-sqlite3";

import { type EntryBody, type EntryLink, mapLinks } from "../../domain/entry";
import { summarizeEntry } from "../../domain/entrySummary";
import type { EntryDraft } from "../types";
import { compressBodies } from "./compression";

export type LinkResolver = (link: EntryLink) => EntryLink;

function omitWhenEmpty<Value extends object>(value: Value | undefined): Value | undefined {
  return value && Object.values(value).some((field) => field !== undefined) ? value : undefined;
}

/** Lists the fields in one order for every dictionary, which lengthens the repeated fragments. */
function createBody(entry: EntryDraft, resolveLink: LinkResolver): EntryBody {
  return {
    domain: entry.domain,
    minLevel: entry.minLevel,
    sourceIds: entry.sourceIds,
    grammar: entry.grammar,
    senses: entry.senses,
    etymology: entry.etymology,
    isEtymologyRestricted: entry.isEtymologyRestricted,
    plainEtymology: entry.plainEtymology,
    pronunciation: entry.pronunciation,
    links: omitWhenEmpty(entry.links && mapLinks(entry.links, (links) => links.map(resolveLink))),
    extras: omitWhenEmpty(entry.extras),
  };
}

/** Inserts `entries` with ranks from 1, and returns the preset dictionary of their bodies. */
export function writeEntries(
  database: Database,
  entries: EntryDraft[],
  resolveLink: LinkResolver
): Buffer {
  const rows = entries.map((entry) => ({ entry, body: createBody(entry, resolveLink) }));
  const { dictionary, blocks } = compressBodies(rows.map(({ body }) => body));
  const insertEntry = database.prepare("INSERT INTO entries VALUES (?, ?, ?, ?, ?, ?)");
  rows.forEach(({ entry, body }, index) => {
    insertEntry.run(
      index + 1,
      entry.id,
      entry.isRare ? 1 : 0,
      entry.isRestricted ? 1 : 0,
      entry.isRare ? null : JSON.stringify(summarizeEntry(body)),
      blocks.get(index) ?? null
    );
  });
  return dictionary;
}
