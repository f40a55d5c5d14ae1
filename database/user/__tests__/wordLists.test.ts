import { addDays } from "date-fns/addDays";

import { drawReviewQueue } from "../../drawReviewQueue";
import { addFavourite, deleteFavourite } from "../favourites";
import { addReviewCards, deleteReviewCards } from "../reviewCards";
import { countWordsByDictionary, listWords, readDueForecast, type WordFilter } from "../wordLists";
import { createTestProfile } from "./testDatabase";

/** The day, relative to today, on which each word is starred and due. */
const DAY_OFFSETS = { "french:hier": -1, "latin:rosa": 0, "french:demain": 1, "french:tard": 7 };

async function createWords() {
  const { scope } = await createTestProfile();
  for (const [entryId, dayOffset] of Object.entries(DAY_OFFSETS)) {
    const dayScope = { ...scope, now: addDays(scope.now, dayOffset) };
    await addFavourite(dayScope, entryId);
    await addReviewCards(dayScope, [entryId]);
  }
  return scope;
}

it.each<[WordFilter, string[]]>([
  [{ list: "favourites" }, ["tard", "demain", "rosa", "hier"]],
  [{ list: "learning" }, ["hier", "rosa", "demain", "tard"]],
  [{ list: "due" }, ["hier", "rosa"]],
  [{ list: "due", dictId: "latin" }, ["rosa"]],
])("lists %j in order", async (filter, expected) => {
  const words = await listWords(await createWords(), filter, 10);
  expect(words.map(({ headword }) => headword)).toEqual(expected);
});

it("stores one favourite after a double tap, without its homograph suffix", async () => {
  const { scope } = await createTestProfile();
  await addFavourite(scope, "french:aujourd'hui#2");
  await addFavourite(scope, "french:aujourd'hui#2");
  expect(await listWords(scope, { list: "favourites" }, 10)).toMatchObject([
    { headword: "aujourd'hui" },
  ]);
});

it("keeps the review card of a removed favourite", async () => {
  const scope = await createWords();
  await deleteFavourite(scope, "latin:rosa");
  expect(await listWords(scope, { list: "favourites" }, 10)).toHaveLength(3);
  expect(await listWords(scope, { list: "learning" }, 10)).toHaveLength(4);
});

it("forecasts seven days, with overdue cards counted today", async () => {
  const forecast = await readDueForecast(await createWords());
  expect(forecast.map(({ count }) => count)).toEqual([2, 1, 0, 0, 0, 0, 0]);
});

describe("stored totals", () => {
  it.each(["favourites", "learning"] as const)(
    "counts a word added twice to %s once",
    async (list) => {
      const scope = await createWords();
      await addFavourite(scope, "latin:rosa");
      await addReviewCards(scope, ["latin:rosa"]);
      expect(await countWordsByDictionary(scope, { list })).toEqual([
        { dictId: "french", count: 3 },
        { dictId: "latin", count: 1 },
      ]);
    }
  );

  it("subtracts a removed favourite", async () => {
    const scope = await createWords();
    await deleteFavourite(scope, "latin:rosa");
    expect(await countWordsByDictionary(scope, { list: "favourites" })).toEqual([
      { dictId: "french", count: 3 },
    ]);
  });

  it("subtracts removed review cards", async () => {
    const scope = await createWords();
    await deleteReviewCards(scope, ["latin:rosa", "french:hier"]);
    expect(await countWordsByDictionary(scope, { list: "learning" })).toEqual([
      { dictId: "french", count: 2 },
    ]);
  });
});

describe("review queue", () => {
  it("takes 2,000 distinct words of a longer list", async () => {
    const { scope } = await createTestProfile();
    await addReviewCards(
      scope,
      Array.from({ length: 2500 }, (_, index) => `french:mot ${index}`)
    );
    const { entryIds } = await drawReviewQueue(scope, { list: "due" }, ["french"]);
    expect(new Set(entryIds).size).toBe(2000);
  });

  it("skips and counts the cards of a missing dictionary", async () => {
    expect(await drawReviewQueue(await createWords(), { list: "due" }, ["french"])).toEqual({
      entryIds: ["french:hier"],
      skippedCount: 1,
    });
  });

  it("follows the dictionary filter", async () => {
    expect(
      await drawReviewQueue(await createWords(), { list: "due", dictId: "latin" }, ["latin"])
    ).toEqual({ entryIds: ["latin:rosa"], skippedCount: 0 });
  });
});
