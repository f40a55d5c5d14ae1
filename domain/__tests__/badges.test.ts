import { BADGES, listBadgeProgress } from "../badges";

const METRICS = {
  bestStreak: 2,
  wordsSeen: 20,
  favourites: 0,
  quizAnswers: 0,
  correctFlagAnswers: 0,
  reviewedWords: 0,
  masteredWords: 0,
  dictionariesRead: 0,
};

it("has at least 15 badges, each with its own id", () => {
  expect(BADGES.length).toBeGreaterThanOrEqual(15);
  expect(new Set(BADGES.map(({ id }) => id)).size).toBe(BADGES.length);
});

it("lists earned badges first, then the closest locked ones", () => {
  expect(listBadgeProgress(METRICS, ["favourites10"]).slice(0, 3)).toMatchObject([
    { id: "favourites10", isEarned: true, value: 10 },
    { id: "wordsSeen25", isEarned: false, value: 20 },
    { id: "streak3", isEarned: false, value: 2 },
  ]);
});
