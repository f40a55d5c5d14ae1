import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";

import { findExactMatch, searchEntries } from "../database/pack/search";
import {
  clearRecentSearches,
  listRecentSearches,
  saveRecentSearch,
} from "../database/user/recentSearches";
import { DICT_IDS, type DictId } from "../domain/dictionary";
import type { SearchResponse, SearchResult } from "../domain/search/types";
import { openEntry } from "./entries";
import { useInstalledPacks, usePackQuery } from "./packData";
import { type Mutation, useProfileMutation, useProfileQuery } from "./profileData";

type SearchOutcome = SearchResponse & { otherMatches: SearchResult[] };

/** Also looks for the exact word in the other packs. Previous results stay while the next load. */
export function useSearch(dictId: DictId, query: string): UseQueryResult<SearchOutcome> {
  const packs = useInstalledPacks();
  const otherPacks = DICT_IDS.filter((id) => id !== dictId).flatMap((id) => packs[id] ?? []);
  return usePackQuery(
    dictId,
    ["search", query, otherPacks.map(({ metadata }) => [metadata.dictId, metadata.version])],
    async (pack, level) => {
      const [response, ...matches] = await Promise.all([
        searchEntries(pack, query, level),
        // A damaged pack is reported where it is the active one, and must not fail this search.
        ...otherPacks.map((otherPack) => findExactMatch(otherPack, query, level).catch(() => null)),
      ]);
      return { ...response, otherMatches: matches.filter((match) => match !== null) };
    },
    { placeholderData: keepPreviousData }
  );
}

export function useRecentSearches(dictId: DictId): UseQueryResult<string[]> {
  return useProfileQuery(["recentSearches", dictId], (scope) => listRecentSearches(scope, dictId));
}

export function useClearRecentSearches(): Mutation<DictId> {
  return useProfileMutation({ write: clearRecentSearches });
}

/** Returns a function that opens a result and adds it to the recent searches. */
export function useOpenSearchResult(): (result: Pick<SearchResult, "entryId" | "formOf">) => void {
  const saveSearch = useProfileMutation({ write: saveRecentSearch });
  return ({ entryId, formOf }) => {
    openEntry(entryId, formOf?.form);
    saveSearch.mutate(entryId);
  };
}
