import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useProfile } from "../contexts/profile";
import { useShowToast } from "../contexts/toast";
import { drawReviewQueue, type ReviewQueue } from "../database/drawReviewQueue";
import {
  addReviewCards,
  deleteReviewCards,
  findReviewCard,
  gradeReviewCard,
  insertReviewCards,
  type ReviewCard,
} from "../database/user/reviewCards";
import type { WordFilter } from "../database/user/wordLists";
import { DICT_IDS } from "../domain/dictionary";
import type { Grade } from "../domain/scheduleReview";
import { useInstalledPacks } from "./packData";
import {
  type Mutation,
  useProfileDatabase,
  useProfileMutation,
  useProfileQuery,
} from "./profileData";
import { useUndoableRemoval } from "./undoableRemoval";

export function useReviewCard(entryId: string): UseQueryResult<ReviewCard | null> {
  return useProfileQuery(["reviewCard", entryId], (scope) => findReviewCard(scope, entryId));
}

/** The queue is drawn once per session: grading a card does not change it. */
export function useReviewQueue(filter: WordFilter): UseQueryResult<ReviewQueue> {
  const database = useProfileDatabase();
  const packs = useInstalledPacks();
  const installedDictIds = DICT_IDS.filter((dictId) => packs[dictId]);
  return useQuery({
    queryKey: ["reviewQueue", useProfile().id, filter],
    queryFn: () => database.read((scope) => drawReviewQueue(scope, filter, installedDictIds)),
    gcTime: 0,
  });
}

export function useAddReviewCards(): Mutation<string[], string[]> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deleteCards = useProfileMutation({ write: deleteReviewCards });
  return useProfileMutation({
    write: addReviewCards,
    isAction: true,
    onSuccess: (addedIds) =>
      showToast({
        message: t("words.addedToReview", { count: addedIds.length }),
        onUndo: addedIds.length > 0 ? () => deleteCards.mutate(addedIds) : undefined,
      }),
  });
}

export function useRemoveReviewCard(): Mutation<string, ReviewCard | null> {
  return useUndoableRemoval({
    messageKey: "words.removedFromReview",
    findRecord: findReviewCard,
    deleteRecord: (scope, entryId) => deleteReviewCards(scope, [entryId]),
    insertRecord: (scope, card) => insertReviewCards(scope, [card.entryId], card),
  });
}

export function useGradeReviewCard(entryId: string): Mutation<Grade, ReviewCard | null> {
  return useProfileMutation({
    write: (scope, grade) => gradeReviewCard(scope, entryId, grade),
    isAction: true,
  });
}
