import type { Level } from "../../domain/level";
import { cleanQuery, trimPunctuation } from "../../domain/search/cleanQuery";
import { rankMatches, rankVerbFormsFirst } from "../../domain/search/rankMatches";
import { SEARCH_RULES } from "../../domain/search/searchRules";
import type { SearchMatch, SearchResponse, SearchResult } from "../../domain/search/types";
import { listMatches } from "./matches";
import type { Pack } from "./pack";
import { MAX_SEARCH_RESULTS } from "./schema";
import { listSuggestions } from "./suggestions";

/** Nearly every shorter string is a word of some dictionary. */
const MIN_EXACT_MATCH_LENGTH = 3;

/** Tries the whole query first, and its reductions only when it is not a common word. */
async function listRankedMatches(
  pack: Pack,
  query: string,
  profileLevel: Level
): Promise<SearchMatch[]> {
  const matches = await listMatches(pack, query, profileLevel);
  if (matches.some((match) => !match.isPrefixMatch && !match.isRare)) {
    return rankMatches(matches);
  }
  const bareQuery = trimPunctuation(query);
  const reducedQueries = [
    bareQuery,
    ...SEARCH_RULES[pack.metadata.dictId].listReducedQueries(bareQuery),
  ].filter((reducedQuery) => reducedQuery !== query);
  const reducedMatches = await Promise.all(
    reducedQueries.map((reducedQuery) => listMatches(pack, reducedQuery, profileLevel))
  );
  const allMatches = [...matches, ...reducedMatches.flat()];
  const isVerbPhrase = SEARCH_RULES[pack.metadata.dictId].isVerbPhrase?.(bareQuery);
  return isVerbPhrase ? rankVerbFormsFirst(allMatches) : rankMatches(allMatches);
}

export async function searchEntries(
  pack: Pack,
  input: string,
  profileLevel: Level
): Promise<SearchResponse> {
  const query = cleanQuery(input);
  const matches = await listRankedMatches(pack, query, profileLevel);
  const results = matches.slice(0, MAX_SEARCH_RESULTS);
  if (results.some((result) => !result.isRare)) {
    return { results, suggestions: [] };
  }
  const resultIds = new Set(results.map((result) => result.entryId));
  const suggestions = await listSuggestions(pack, trimPunctuation(query), profileLevel);
  return { results, suggestions: suggestions.filter(({ entryId }) => !resultIds.has(entryId)) };
}

/** Returns the best entry of which `word` is the headword, a form or an alias. */
export async function lookUpWord(
  pack: Pack,
  word: string,
  profileLevel: Level
): Promise<SearchResult | null> {
  const [bestMatch] = await listRankedMatches(pack, cleanQuery(word), profileLevel);
  return bestMatch && !bestMatch.isPrefixMatch ? bestMatch : null;
}

/** Returns the best entry that `input` spells in full. A translation of the entry does not count. */
export async function findExactMatch(
  pack: Pack,
  input: string,
  profileLevel: Level
): Promise<SearchResult | null> {
  const query = cleanQuery(input);
  if (query.length < MIN_EXACT_MATCH_LENGTH) {
    return null;
  }
  const matches = await listMatches(pack, query, profileLevel);
  const exactMatches = matches.filter(
    (match) => !match.isPrefixMatch && match.alias?.kind !== "meaning"
  );
  return rankMatches(exactMatches)[0] ?? null;
}
