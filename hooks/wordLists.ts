import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";

import {
  countWordsByDictionary,
  listWords,
  type SavedWord,
  type WordCount,
  type WordFilter,
} from "../database/user/wordLists";
import { sumBy } from "../domain/collections";
import { useProfileQuery } from "./profileData";

export function useWords(filter: WordFilter, limit: number): UseQueryResult<SavedWord[]> {
  return useProfileQuery(["words", filter, limit], (scope) => listWords(scope, filter, limit), {
    placeholderData: keepPreviousData,
  });
}

export function useWordCounts(filter: WordFilter): WordCount[] {
  return (
    useProfileQuery(["wordCounts", filter], (scope) => countWordsByDictionary(scope, filter))
      .data ?? []
  );
}

export function useWordCount(filter: WordFilter): number {
  return sumBy(useWordCounts(filter), ({ count }) => count);
}
