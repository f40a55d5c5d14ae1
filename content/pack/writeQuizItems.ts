import type { Database } from "better-sqlite3";

import { deduplicateBy, groupBy } from "../../domain/collections";
import { isAuthored } from "../../domain/entry";
import { clampLevel, MIN_IMPORTED_CONTENT_LEVEL } from "../../domain/level";
import type { QuizPool } from "../../domain/packMetadata";
import type { QuizItemBody } from "../../domain/quizItem";
import { ContentError } from "../contentError";
import type { QuizItemDraft } from "../types";
import { compressBodies } from "./compression";
import type { EntryIndex } from "./entryIndex";

type QuizRow = Pick<QuizPool, "type" | "domain" | "minLevel"> & {
  rank: number;
  variant: string;
  body: QuizItemBody;
};

function findItemFault({ choices, choiceImages, answer }: QuizItemDraft): string | undefined {
  if (choices.length < 2 || new Set(choices).size < choices.length) {
    return `expected at least 2 distinct choices, received ${JSON.stringify(choices)}`;
  }
  if (choiceImages && choiceImages.length !== choices.length) {
    return `expected ${choices.length} choiceImages, received ${choiceImages.length}`;
  }
  const isAnswerValid = Array.isArray(answer)
    ? answer.length === choices.length && choices.every((_, index) => answer.includes(index))
    : answer in choices;
  return isAnswerValid
    ? undefined
    : `answer=${String(answer)} does not index ${choices.length} choices`;
}

function checkItems(items: QuizItemDraft[]): void {
  const itemsById = groupBy(
    items,
    ({ entryId, type, variant = "" }) => `${entryId}/${type}/${variant}`
  );
  for (const [id, [item, ...duplicates]] of itemsById) {
    const fault = duplicates.length > 0 ? "duplicate id" : findItemFault(item);
    if (fault) {
      throw new ContentError(`Invalid quiz item id=${id}: ${fault}`);
    }
  }
}

function createRows(items: QuizItemDraft[], index: EntryIndex): QuizRow[] {
  return items.flatMap(({ type, minLevel, entryId, variant = "", ...body }) => {
    const rank = index.getRank(entryId);
    const entry = index.findEntry(entryId);
    if (!entry || entry.isRestricted) {
      return [];
    }
    const lowestLevel = isAuthored(entry) ? 1 : MIN_IMPORTED_CONTENT_LEVEL;
    return [
      {
        type,
        domain: entry.domain,
        minLevel: clampLevel(Math.max(minLevel, lowestLevel)),
        rank,
        variant,
        body,
      },
    ];
  });
}

export function writeQuizItems(
  database: Database,
  items: QuizItemDraft[],
  index: EntryIndex
): { pools: QuizPool[]; dictionary: Buffer } {
  checkItems(items);
  const rows = createRows(items, index);
  const insertItem = database.prepare("INSERT INTO quiz_items VALUES (?, ?, ?, ?)");
  const groups = groupBy(rows, ({ type, domain, minLevel }) => `${type} ${domain} ${minLevel}`);
  const { dictionary, blocks } = compressBodies(
    [...groups.values()].flat().map(({ body }) => body)
  );

  const rowsByLevel = [...rows].sort((left, right) => left.minLevel - right.minLevel);
  const firstOfType = new Set(deduplicateBy(rowsByLevel, ({ rank, type }) => `${rank} ${type}`));
  const firstOfEntry = new Set(deduplicateBy(rowsByLevel, ({ rank }) => rank));

  let position = 0;
  const pools = Array.from(groups.values(), (poolRows) => {
    const firstPosition = position;
    for (const { rank, variant } of poolRows) {
      insertItem.run(position, rank, variant, blocks.get(position) ?? null);
      position += 1;
    }
    const [{ type, domain, minLevel }] = poolRows;
    return {
      firstPosition,
      count: poolRows.length,
      type,
      domain,
      minLevel,
      entryCount: poolRows.filter((row) => firstOfType.has(row)).length,
      mixedEntryCount: poolRows.filter((row) => firstOfEntry.has(row)).length,
    };
  });
  return { pools, dictionary };
}
