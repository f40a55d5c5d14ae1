import type { EntryDraft, ListDraft } from "./types";

/** Creates one alphabetical list per domain, in the order of `titleByDomain`. */
export function createDomainLists(
  entries: EntryDraft[],
  titleByDomain: Record<string, ListDraft["title"]>
): ListDraft[] {
  const collator = new Intl.Collator("fr");
  return Object.entries(titleByDomain).map(([id, title]) => ({
    id,
    title,
    items: entries
      .filter(({ domain }) => domain === id)
      .map((entry) => ({ entryId: entry.id }))
      .sort((left, right) => collator.compare(left.entryId, right.entryId)),
  }));
}
