import { groupBy, sumBy } from "../../domain/collections";
import { isAuthored } from "../../domain/entry";
import { LEVELS } from "../../domain/level";
import type { PackDetails, Pool } from "../../domain/packMetadata";
import type { EntryDraft } from "../types";

const ENTRY_PREDICATES: Record<string, (entry: EntryDraft) => unknown> = {
  entries: () => true,
  "entries.authored": isAuthored,
  "entries.withSevenLevels": ({ senses }) => LEVELS.every((level) => senses[0]?.textByLevel[level]),
  "entries.restricted": (entry) => entry.isRestricted,
  "entries.withPronunciation": (entry) => entry.pronunciation,
  "entries.withEtymology": (entry) => entry.etymology,
  "entries.withSynonyms": ({ links }) => links?.synonyms?.length,
  "entries.withFamily": ({ links }) => links?.family?.length,
  "entries.withDescendants": ({ links }) => links?.descendants?.length,
  "entries.withRelatedTerms": ({ links }) => links?.related?.length,
  "entries.withQuotations": ({ senses }) => senses.some((sense) => sense.quotations?.length),
  verbs: ({ extras }) => extras?.verb,
};

function countPools<Item extends Pool>(
  name: string,
  pools: Item[],
  getGroupName: (pool: Item) => string
): [string, number][] {
  const groupCounts = Array.from(
    groupBy(pools, getGroupName),
    ([groupName, group]): [string, number] => [
      `${name}.${groupName}`,
      sumBy(group, ({ count }) => count),
    ]
  );
  groupCounts.sort(([left], [right]) => left.localeCompare(right, "en"));
  return [[name, sumBy(pools, ({ count }) => count)], ...groupCounts];
}

/** Returns the figures that `content stats` prints. Those that are zero are left out. */
export function countContent(
  entries: EntryDraft[],
  { feedPools, quizPools, lists }: Pick<PackDetails, "feedPools" | "quizPools" | "lists">
): Record<string, number> {
  const counts: [string, number][] = [
    ...Object.entries(ENTRY_PREDICATES).map(([name, predicate]): [string, number] => [
      name,
      entries.filter(predicate).length,
    ]),
    ["senses", sumBy(entries, ({ senses }) => senses.length)],
    ...lists.map(({ id, count }): [string, number] => [`lists.${id}`, count]),
    ...countPools("feedCards", feedPools, ({ minLevel }) => `minLevel${minLevel}`),
    ...countPools("quizzes", quizPools, ({ type }) => type),
  ];
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}
