import fc from "fast-check";

import { createSampleBackup } from "../../../dev/node/sampleBackup";
import type { Backup } from "../../../domain/backup";
import { DICT_IDS } from "../../../domain/dictionary";
import { VERDICTS } from "../../../domain/feed";
import { LEVELS } from "../../../domain/level";
import { ALL_QUIZ_TYPES } from "../../../domain/quizItem";
import { GRADES } from "../../../domain/scheduleReview";

const text = fc.string({
  unit: fc.constantFrom(..."aé'\"\\%_$?;ἀ🦊01[{"),
  minLength: 1,
  maxLength: 8,
});
const instant = fc
  .date({ min: new Date(0), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((value) => value.toISOString());
const date = instant.map((value) => value.slice(0, 10));
const level = fc.constantFrom(...LEVELS);
const dictId = fc.constantFrom(...DICT_IDS);
const entry = {
  entryId: text.map((headword) => `greek:${headword}`),
  dictId: fc.constant("greek"),
};
const savedWord = { ...entry, headword: text, addedAt: instant };

function createRows<Row>(
  key: NoInfer<keyof Row>,
  fields: { [Field in keyof Row]: fc.Arbitrary<Row[Field]> }
) {
  return fc.uniqueArray(fc.record<Row>(fields), { selector: (row) => row[key], maxLength: 4 });
}

const records = fc.record({
  favourites: createRows("entryId", savedWord),
  reviewCards: createRows("entryId", {
    ...savedWord,
    reps: fc.nat(),
    interval: fc.nat(),
    ease: fc.integer({ min: 130, max: 500 }).map((hundredths) => hundredths / 100),
    due: date,
    lastGrade: fc.constantFrom(null, ...GRADES),
  }),
  cardFeedback: createRows("entryId", {
    ...entry,
    verdict: fc.constantFrom(...VERDICTS),
    minLevel: level,
    at: instant,
  }),
  quizAttempts: createRows("at", {
    quizItemId: text,
    dictId,
    type: fc.constantFrom(...ALL_QUIZ_TYPES),
    correct: fc.constantFrom(0, 1),
    at: instant,
  }),
  activity: createRows("date", { date, actions: fc.integer({ min: 1 }) }),
  badges: createRows("badgeId", { badgeId: text, earnedAt: instant }),
  dailyWords: createRows("date", { ...entry, date }),
  entryViews: createRows("entryId", { entryId: entry.entryId, lastViewedDate: date }),
  recentSearches: createRows("entryId", { ...entry, at: instant }),
});

export const backupArbitrary: fc.Arbitrary<Backup> = createRows("id", {
  id: fc.uuid({ version: 4 }),
  name: text,
  level,
  textScale: fc.integer({ min: 16, max: 40 }).map((stepCount) => stepCount / 20),
  activeDictId: dictId,
  createdAt: instant,
  records,
})
  .filter((profiles) => profiles.length > 0)
  .map((profiles) => ({ ...createSampleBackup(), profiles }));
