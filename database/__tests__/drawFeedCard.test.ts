import { addDays } from "date-fns/addDays";

import { openPackFile } from "../../content/pack/openPackFile";
import type { EntryDraft } from "../../content/types";
import { buildTinyPack, createEntryDraft } from "../../dev/node/buildTinyPack";
import { createTemporaryDirectory } from "../../dev/node/temporaryDirectory";
import { createEntry } from "../../domain/createEntry";
import type { Level } from "../../domain/level";
import { drawFeedCard } from "../drawFeedCard";
import type { Pack } from "../pack/pack";
import { createTestProfile, OTHER_PROFILE_ID } from "../user/__tests__/testDatabase";
import {
  deleteCardFeedback,
  saveCardFeedback,
  saveDailyWord,
  saveEntryView,
} from "../user/feedHistory";
import type { ProfileScope } from "../user/profileScope";

const testDirectory = createTemporaryDirectory();

const EASY = createEntryDraft("french:chat");
const HARD = createEntryDraft("french:félin", { minLevel: 2 });
const IMPORTED = createEntryDraft("french:matou", { sourceIds: ["wiktionnaire"] });
const MANY_ENTRIES = Array.from({ length: 20 }, (_, index) =>
  createEntryDraft(`french:mot ${index}`)
);

async function createFeed(entries: EntryDraft[]) {
  const { file } = await buildTinyPack(testDirectory, { dictId: "french", entries });
  const { scope } = await createTestProfile();
  return { scope, pack: await openPackFile(file, "french") };
}

async function drawAllCards(
  scope: ProfileScope,
  pack: Pack,
  level: Level = 4,
  drawnIds: string[] = []
): Promise<string[]> {
  const entryId = await drawFeedCard(scope, pack, level, drawnIds);
  return entryId ? drawAllCards(scope, pack, level, [...drawnIds, entryId]) : drawnIds;
}

function shiftDays(scope: ProfileScope, dayCount: number) {
  return { ...scope, now: addDays(scope.now, dayCount) };
}

it.each<[Level, EntryDraft[]]>([
  [1, [EASY]],
  [2, [EASY, HARD]],
  [3, [EASY, HARD, IMPORTED]],
  [7, [EASY, HARD, IMPORTED]],
])("offers each entry eligible at level %d once", async (level, expected) => {
  const { scope, pack } = await createFeed([
    EASY,
    HARD,
    IMPORTED,
    createEntryDraft("french:juron", { isRestricted: true }),
    createEntryDraft("french:ébauche", { hasCompleteCard: false }),
  ]);
  expect((await drawAllCards(scope, pack, level)).sort()).toEqual(expected.map(({ id }) => id));
});

it("seeds the order by profile and date", async () => {
  const { scope, pack } = await createFeed(MANY_ENTRIES);
  const entryIds = await drawAllCards(scope, pack);
  expect(await drawAllCards(scope, pack)).toEqual(entryIds);
  expect(await drawAllCards(shiftDays(scope, 1), pack)).not.toEqual(entryIds);
  expect(await drawAllCards({ ...scope, profileId: OTHER_PROFILE_ID }, pack)).not.toEqual(entryIds);
});

it("offers unseen authored, then unseen imported, then seen entries", async () => {
  const { scope, pack } = await createFeed([createEntryDraft("french:vu"), IMPORTED, EASY]);
  await saveEntryView(shiftDays(scope, -1), "french:vu");
  expect(await drawAllCards(scope, pack)).toEqual([EASY.id, IMPORTED.id, "french:vu"]);
});

it("does not repeat an entry viewed earlier today", async () => {
  const { scope, pack } = await createFeed([EASY, HARD]);
  await saveEntryView(scope, EASY.id);
  expect(await drawAllCards(scope, pack)).toEqual([HARD.id]);
});

describe("word of the day", () => {
  it("stays first after it is viewed", async () => {
    const { scope, pack } = await createFeed(MANY_ENTRIES);
    await saveDailyWord(scope, "french", "french:mot 7");
    await saveEntryView(scope, "french:mot 7");
    expect(await drawFeedCard(scope, pack, 4, [])).toBe("french:mot 7");
  });

  it.each([
    ["above the profile's level", HARD.id],
    ["no longer in the pack", "french:disparu"],
  ])("is replaced when it is %s", async (_, entryId) => {
    const { scope, pack } = await createFeed([EASY, HARD]);
    await saveDailyWord(scope, "french", entryId);
    expect(await drawFeedCard(scope, pack, 1, [])).toBe(EASY.id);
  });
});

describe("too easy", () => {
  const feedback = { entry: createEntry(EASY.id, EASY), verdict: "tooEasy" } as const;

  it.each([0, 365])("excludes even the word of the day, %d days later", async (dayCount) => {
    const { scope, pack } = await createFeed([EASY, HARD]);
    await saveDailyWord(scope, "french", EASY.id);
    await saveCardFeedback(scope, feedback);
    expect(await drawAllCards(shiftDays(scope, dayCount), pack)).toEqual([HARD.id]);
  });

  it("can be undone", async () => {
    const { scope, pack } = await createFeed([EASY]);
    await saveCardFeedback(scope, feedback);
    await deleteCardFeedback(scope, feedback);
    expect(await drawAllCards(scope, pack)).toEqual([EASY.id]);
  });

  it("does not affect another profile", async () => {
    const { scope, pack } = await createFeed([EASY]);
    await saveCardFeedback(scope, feedback);
    expect(await drawAllCards({ ...scope, profileId: OTHER_PROFILE_ID }, pack)).toEqual([EASY.id]);
  });
});

it.each([
  ["halves the weight above the minLevel of the card's sense", 29, 1 / 2],
  ["expires after 30 days", 31, 2 / 3],
])("too hard %s", async (_, ageInDays, expectedShare) => {
  const { scope, pack } = await createFeed([EASY, HARD]);
  await saveCardFeedback(shiftDays(scope, -ageInDays), {
    entry: createEntry(EASY.id, EASY),
    verdict: "tooHard",
  });
  // The number of cards already drawn is part of the seed.
  const entryIds = await Promise.all(
    Array.from({ length: 600 }, (_, drawnCount) =>
      drawFeedCard(scope, pack, 2, Array(drawnCount).fill("french:autre"))
    )
  );
  expect(entryIds.filter((id) => id === HARD.id).length / entryIds.length).toBeCloseTo(
    expectedShare,
    1
  );
});
