import { subMinutes } from "date-fns/subMinutes";

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from "../../domain/backup";
import { parseEntryId } from "../../domain/entryId";
import { addLocalDays, getLocalDate } from "../../domain/localDate";
import type { Profile } from "../../domain/profile";

type ProfileRecords = Backup["profiles"][number]["records"];

export type SampleSize = {
  /** Each one is a favourite, a review card and a viewed entry, and has ten quiz attempts. */
  entryIds: string[];
  /** The days before `SAMPLE_NOW`. One in 50 has no activity, so a streak badge stays locked. */
  dayCount: number;
};

/** Noon on 2027-03-10, in any time zone. */
export const SAMPLE_NOW = new Date(2027, 2, 10, 12);

export const SAMPLE_PROFILE: Profile = {
  id: "00000000-0000-4000-8000-000000000001",
  name: "Léa",
  level: 4,
  textScale: 1,
  activeDictId: "french",
  createdAt: "2017-01-01T00:00:00.000Z",
};

const SMALL_SAMPLE: SampleSize = {
  entryIds: ["french:alpha", "french:été", "latin:rosa"],
  dayCount: 2,
};
const ATTEMPTS_PER_ENTRY = 10;
const ENTRIES_PER_VERDICT = 10;

function createRecords({ entryIds, dayCount }: SampleSize): ProfileRecords {
  const today = getLocalDate(SAMPLE_NOW);
  const dates = Array.from({ length: dayCount }, (_, index) => addLocalDays(today, -1 - index));
  const words = entryIds.map((entryId, index) => ({
    entryId,
    ...parseEntryId(entryId),
    addedAt: subMinutes(
      SAMPLE_NOW,
      ((index + 1) * dayCount * 1440) / entryIds.length
    ).toISOString(),
  }));
  const events = words.map(({ entryId, dictId, addedAt }) => ({ entryId, dictId, at: addedAt }));
  return {
    favourites: words,
    // Half of the cards are due.
    reviewCards: words.map((word, index) => ({
      ...word,
      reps: 3,
      interval: 15,
      ease: 2.5,
      due: addLocalDays(today, (index % 30) - 14),
      lastGrade: 4,
    })),
    cardFeedback: events
      .filter((_, index) => index % ENTRIES_PER_VERDICT === 0)
      .map((event, index) => ({
        ...event,
        verdict: index % 2 ? "tooEasy" : "tooHard",
        minLevel: 4,
      })),
    quizAttempts: events.flatMap(({ entryId, dictId, at }) =>
      Array.from({ length: ATTEMPTS_PER_ENTRY }, (_, index) => ({
        quizItemId: `${entryId}/synonyms/${index || ""}`,
        dictId,
        type: "synonyms",
        correct: index % 2 ? 1 : 0,
        at,
      }))
    ),
    activity: dates.filter((_, index) => index % 50 !== 49).map((date) => ({ date, actions: 5 })),
    badges: [{ badgeId: "quizAnswers10", earnedAt: SAMPLE_PROFILE.createdAt }],
    dailyWords: dates.map((date) => ({ dictId: "french", date, entryId: "french:alpha" })),
    entryViews: entryIds.map((entryId) => ({ entryId, lastViewedDate: addLocalDays(today, -1) })),
    recentSearches: events.slice(0, 10),
  };
}

/** One profile with records in every table. */
export function createSampleBackup(size = SMALL_SAMPLE): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: SAMPLE_NOW.toISOString(),
    usedDictIds: ["french", "latin"],
    profiles: [{ ...SAMPLE_PROFILE, records: createRecords(size) }],
  };
}
