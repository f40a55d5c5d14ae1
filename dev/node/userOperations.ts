import { drawReviewQueue } from "../../database/drawReviewQueue";
import { listActivity, listActivityDates } from "../../database/user/activity";
import { listEarnedBadgeIds } from "../../database/user/badges";
import { addFavourite, findFavourite } from "../../database/user/favourites";
import { saveCardFeedback, saveEntryView } from "../../database/user/feedHistory";
import { readMetrics } from "../../database/user/metrics";
import type { ProfileScope } from "../../database/user/profileScope";
import { listQuizTotals, saveQuizAttempt } from "../../database/user/quizAttempts";
import { listRecentSearches } from "../../database/user/recentSearches";
import { addReviewCards, findReviewCard, gradeReviewCard } from "../../database/user/reviewCards";
import {
  countWordsByDictionary,
  listWords,
  readDueForecast,
  WORD_LISTS,
  type WordFilter,
} from "../../database/user/wordLists";
import { calculateStreak } from "../../domain/calculateStreak";
import { createCalendarMonth } from "../../domain/calendar";
import { DICT_IDS } from "../../domain/dictionary";
import { getLocalDate } from "../../domain/localDate";

export type ScreenQuery = (scope: ProfileScope) => Promise<unknown>;

/** `entryId` is a French entry. The caller adds `recordAction`, as `useProfileMutation` does. */
export type ActionWrite = (scope: ProfileScope, entryId: string) => Promise<unknown>;

function createWordListQuery(filter: WordFilter): ScreenQuery {
  return (scope) =>
    Promise.all([
      listWords(scope, filter, 100),
      ...WORD_LISTS.map((list) => countWordsByDictionary(scope, { ...filter, list })),
    ]);
}

/** The user database queries of each screen, shared by the tests and the benchmark. */
export const SCREEN_QUERIES: Record<string, ScreenQuery> = {
  Streak: async (scope) => calculateStreak(await listActivityDates(scope), getLocalDate(scope.now)),
  "Recent searches": (scope) => listRecentSearches(scope, "french"),
  "Entry buttons": (scope) =>
    Promise.all([findFavourite(scope, "french:alpha"), findReviewCard(scope, "french:alpha")]),
  Favourites: createWordListQuery({ list: "favourites" }),
  "Favourites of one dictionary": createWordListQuery({ list: "favourites", dictId: "french" }),
  Learning: createWordListQuery({ list: "learning" }),
  "Due now": createWordListQuery({ list: "due" }),
  "Due now in one dictionary": createWordListQuery({ list: "due", dictId: "french" }),
  "Review queue": (scope) => drawReviewQueue(scope, { list: "due" }, [...DICT_IDS]),
  "Practice queue": (scope) => drawReviewQueue(scope, { list: "favourites" }, [...DICT_IDS]),
  "Quiz statistics": listQuizTotals,
  Progress: (scope) =>
    Promise.all([readMetrics(scope), listEarnedBadgeIds(scope), readDueForecast(scope)]),
  "Activity calendar": (scope) => {
    const { firstDate, lastDate } = createCalendarMonth(getLocalDate(scope.now), 0);
    return listActivity(scope, firstDate, lastDate);
  },
};

export const ACTION_WRITES: Record<string, ActionWrite> = {
  "View an entry": saveEntryView,
  "Mark a card": (scope, id) =>
    saveCardFeedback(scope, {
      entry: { id, dictId: "french", minLevel: 1, senses: [] },
      verdict: "tooEasy",
    }),
  "Add a favourite": addFavourite,
  "Add to review": (scope, entryId) => addReviewCards(scope, [entryId]),
  "Grade a review": (scope, entryId) => gradeReviewCard(scope, entryId, 4),
  "Answer a question": (scope, entryId) =>
    saveQuizAttempt(scope, {
      item: { id: `${entryId}/synonyms/`, dictId: "french", type: "synonyms" },
      isCorrect: true,
    }),
};
