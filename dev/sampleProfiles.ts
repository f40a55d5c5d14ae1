import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from "../domain/backup";
import { parseEntryId } from "../domain/entryId";
import { addLocalDays, getLocalDate } from "../domain/localDate";
import { createReviewSchedule } from "../domain/scheduleReview";

type Records = Backup["profiles"][number]["records"];

const SAVED_ENTRY_IDS = [
  "french:éphémère",
  "law:usufruit",
  "greek:λόγος",
  "french:pérenne",
  "geography:Danube",
  "latin:rosa",
  "french:fugace",
];
const QUIZ_TYPES = ["synonyms", "etymology", "oddOneOut"] as const;
const STREAK_DAY_COUNT = 12;

const NO_RECORDS: Records = {
  favourites: [],
  reviewCards: [],
  cardFeedback: [],
  quizAttempts: [],
  activity: [],
  badges: [],
  dailyWords: [],
  entryViews: [],
  recentSearches: [],
};

function createRecords(now: Date): Records {
  const today = getLocalDate(now);
  const at = now.toISOString();
  const words = SAVED_ENTRY_IDS.map((entryId) => ({
    entryId,
    ...parseEntryId(entryId),
    addedAt: at,
  }));
  return {
    ...NO_RECORDS,
    favourites: words,
    reviewCards: words.map((word, index) => ({
      ...word,
      ...createReviewSchedule(addLocalDays(today, Math.max(0, index - 1))),
      reps: 1,
      interval: 1,
      lastGrade: 4,
    })),
    quizAttempts: QUIZ_TYPES.flatMap((type, typeIndex) =>
      Array.from({ length: 40 }, (_, index) => ({
        quizItemId: `${type}-${index}`,
        dictId: "french",
        type,
        correct: index % (typeIndex + 3) === 0 ? 0 : 1,
        at,
      }))
    ),
    activity: Array.from({ length: STREAK_DAY_COUNT }, (_, index) => ({
      date: addLocalDays(today, -index),
      actions: 3 + ((index * 11) % 30),
    })),
    badges: [
      "streak3",
      "streak7",
      "quizAnswers10",
      "quizAnswers100",
      "dictionaries3",
      "dictionaries6",
    ].map((badgeId) => ({ badgeId, earnedAt: at })),
    entryViews: words.map(({ entryId }) => ({ entryId, lastViewedDate: today })),
  };
}

/** Camille, at Lycée, has used every dictionary for twelve days. Léo, at CP-CE2, is new. */
export function createSampleProfilesBackup(now: Date, textScale: number): Backup {
  const common = { textScale, activeDictId: "french", createdAt: now.toISOString() } as const;
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    usedDictIds: ["latin", "greek", "law", "geography", "ai"],
    profiles: [
      {
        ...common,
        id: "0b9e6a52-6a0e-4c53-9d5e-2f6f3b1c7a01",
        name: "Camille",
        level: 4,
        records: createRecords(now),
      },
      {
        ...common,
        id: "0b9e6a52-6a0e-4c53-9d5e-2f6f3b1c7a02",
        name: "Léo",
        level: 1,
        records: NO_RECORDS,
      },
    ],
  };
}
