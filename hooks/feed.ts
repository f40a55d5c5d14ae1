import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { useProfile } from "../contexts/profile";
import { useToday } from "../contexts/today";
import { drawFeedCard } from "../database/drawFeedCard";
import type { Pack } from "../database/pack/pack";
import {
  type CardFeedback,
  deleteCardFeedback,
  saveCardFeedback,
  saveDailyWord,
  saveEntryView,
} from "../database/user/feedHistory";
import { type Mutation, useProfileDatabase, useProfileMutation } from "./profileData";

/** Returns the entry ids of today's cards. Each page is one card, drawn after the previous ones. */
export function useFeed(pack: Pack): UseInfiniteQueryResult<string[]> {
  const database = useProfileDatabase();
  const { id, level } = useProfile();
  const noEntryIds: string[] = [];
  return useInfiniteQuery({
    queryKey: ["feed", id, level, pack.metadata.dictId, pack.metadata.version, useToday()],
    queryFn: ({ pageParam }) =>
      database.read((scope) => drawFeedCard(scope, pack, level, pageParam)),
    initialPageParam: noEntryIds,
    getNextPageParam: (entryId, _pages, drawnEntryIds) =>
      entryId === null ? undefined : [...drawnEntryIds, entryId],
    select: ({ pages }) => pages.filter((entryId) => entryId !== null),
    // A feed that is opened again must leave out the cards viewed in the meantime.
    gcTime: 0,
  });
}

/** Seeing the word of the day is not an action: the streak needs more than opening the app. */
export function useSaveDailyWord(pack: Pack): Mutation<string> {
  return useProfileMutation({
    write: async (scope, entryId) => {
      await saveDailyWord(scope, pack.metadata.dictId, entryId);
      await saveEntryView(scope, entryId);
    },
  });
}

export function useSaveCardFeedback(): Mutation<CardFeedback> {
  return useProfileMutation({ write: saveCardFeedback, isAction: true });
}

export function useDeleteCardFeedback(): Mutation<CardFeedback> {
  return useProfileMutation({ write: deleteCardFeedback });
}
