import { addDays } from "date-fns/addDays";

import { restoreTimeZone, setTimeZone } from "../../../dev/node/timeZone";
import { calculateStreak } from "../../../domain/calculateStreak";
import { DICT_IDS } from "../../../domain/dictionary";
import { getLocalDate } from "../../../domain/localDate";
import { listActivity, listActivityDates } from "../activity";
import { addFavourite } from "../favourites";
import { saveEntryView } from "../feedHistory";
import type { ProfileScope } from "../profileScope";
import { saveQuizAttempt } from "../quizAttempts";
import { recordAction } from "../recordAction";
import { addReviewCards, gradeReviewCard } from "../reviewCards";
import { createTestProfile } from "./testDatabase";

afterEach(restoreTimeZone);

describe("activity", () => {
  async function recordActions(scope: ProfileScope, timeZone: string, instants: string[]) {
    setTimeZone(timeZone);
    for (const instant of instants) {
      await recordAction({ ...scope, now: new Date(instant) });
    }
  }

  it("counts an action at 01:00 toward the local day", async () => {
    const { scope } = await createTestProfile();
    await recordActions(scope, "Europe/Paris", [
      "2027-07-01T01:00+02:00",
      "2027-07-01T23:59+02:00",
    ]);
    expect(await listActivity(scope, "2027-06-01", "2027-07-31")).toEqual([
      { date: "2027-07-01", actions: 2 },
    ]);
  });

  it.each([
    ["spring", ["2027-03-27T23:59+01:00", "2027-03-28T12:00+02:00"], "2027-03-29T00:01+02:00"],
    ["autumn", ["2027-10-30T00:01+02:00", "2027-10-31T00:01+02:00"], "2027-11-01T23:59+01:00"],
  ])("keeps a streak across the %s daylight-saving change", async (_, instants, lastInstant) => {
    const { scope } = await createTestProfile();
    await recordActions(scope, "Europe/Paris", [...instants, lastInstant]);
    expect(
      calculateStreak(await listActivityDates(scope), getLocalDate(new Date(lastInstant)))
    ).toBe(3);
  });

  it("keeps the dates of past actions after a time-zone change", async () => {
    const { scope } = await createTestProfile();
    await recordActions(scope, "Europe/Paris", ["2027-07-02T01:00+02:00"]);
    await recordActions(scope, "America/Martinique", ["2027-07-01T23:30-04:00"]);
    expect(await listActivityDates(scope)).toEqual(["2027-07-01", "2027-07-02"]);
  });
});

describe("badges", () => {
  function answerFlagQuestion(scope: ProfileScope, index: number) {
    const item = { id: "geography:Mali/flags/", dictId: "geography", type: "flags" } as const;
    return saveQuizAttempt(scope, { item, isCorrect: index % 2 === 1 });
  }

  async function reviewWord(scope: ProfileScope, index: number, dayOffsets: number[]) {
    await addReviewCards(scope, [`french:${index}`]);
    for (const dayOffset of dayOffsets) {
      await gradeReviewCard({ ...scope, now: addDays(scope.now, dayOffset) }, `french:${index}`, 4);
    }
  }

  it.each<[string, number, (scope: ProfileScope, index: number) => Promise<void>]>([
    ["streak7", 7, async () => {}],
    ["quizAnswers100", 100, answerFlagQuestion],
    ["flags50", 100, answerFlagQuestion],
    ["reviewedWords50", 50, (scope, index) => reviewWord(scope, index, [0])],
    ["masteredWords20", 20, (scope, index) => reviewWord(scope, index, [0, 1, 7, 22])],
    ["favourites10", 10, (scope, index) => addFavourite(scope, `french:${index}`)],
    ["wordsSeen25", 25, (scope, index) => saveEntryView(scope, `french:${index}`)],
    ["dictionaries3", 3, (scope, index) => saveEntryView(scope, `${DICT_IDS[index]}:alpha`)],
  ])("awards %s once, at daily action number %d", async (badgeId, actionCount, writeRecord) => {
    const { scope } = await createTestProfile();
    const awardCounts = [];
    for (let index = 0; index < actionCount + 2; index++) {
      await writeRecord(scope, index);
      const badges = await recordAction({ ...scope, now: addDays(scope.now, index) });
      if (badges.some(({ id }) => id === badgeId)) {
        awardCounts.push(index + 1);
      }
    }
    expect(awardCounts).toEqual([actionCount]);
  });
});
