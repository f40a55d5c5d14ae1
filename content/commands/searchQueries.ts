import type { Pack } from "../../database/pack/pack";
import { searchEntries } from "../../database/pack/search";
import { MAX_LEVEL } from "../../domain/level";
import type { SearchResponse } from "../../domain/search/types";

export type TimedSearch = SearchResponse & { query: string; durationMs: number };

export async function* searchQueries(
  pack: Pack,
  queries: AsyncIterable<string>
): AsyncGenerator<TimedSearch> {
  for await (const query of queries) {
    const startTime = performance.now();
    const { results, suggestions } = await searchEntries(pack, query, MAX_LEVEL);
    const durationMs = Number((performance.now() - startTime).toFixed(3));
    yield {
      query,
      results: results.map(({ entryId, headword, formOf, alias }) => ({
        entryId,
        headword,
        formOf,
        alias,
      })),
      suggestions: suggestions.map(({ entryId, headword }) => ({ entryId, headword })),
      durationMs,
    };
  }
}
