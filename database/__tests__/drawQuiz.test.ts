import { openPackFile } from "../../content/pack/openPackFile";
import { buildTinyPack, createEntryDraft, createQuizItemDraft } from "../../dev/node/buildTinyPack";
import { createTemporaryDirectory } from "../../dev/node/temporaryDirectory";
import { findOpeningLevel } from "../../domain/quizSelection";
import { createRandom } from "../../domain/random";
import { drawQuiz, type QuizDraw } from "../drawQuiz";
import type { Pack } from "../pack/pack";
import { createTestProfile } from "../user/__tests__/testDatabase";
import type { ProfileScope } from "../user/profileScope";
import { saveQuizAttempt } from "../user/quizAttempts";

const testDirectory = createTemporaryDirectory();

let pack: Pack;
let scope: ProfileScope;

beforeAll(async () => {
  const entries = ["civil", "penal"].flatMap((domain) =>
    Array.from({ length: 10 }, (_, index) => createEntryDraft(`law:${domain} ${index}`, { domain }))
  );
  const quizItems = entries.flatMap(({ id }) => [
    createQuizItemDraft(id, { type: "meaning", minLevel: 2 }),
    createQuizItemDraft(id, { type: "term", minLevel: 3 }),
    createQuizItemDraft(id, { type: "term", minLevel: 4, variant: "advanced" }),
  ]);
  const { file } = await buildTinyPack(testDirectory, { dictId: "law", entries, quizItems });
  pack = await openPackFile(file, "law");
});

beforeEach(async () => {
  ({ scope } = await createTestProfile());
});

function drawItems(draw: Partial<QuizDraw> = {}) {
  return drawQuiz(scope, pack, { level: 4, random: createRandom("seed"), ...draw });
}

async function answerQuiz(draw: Partial<QuizDraw>) {
  const items = await drawItems(draw);
  for (const item of items) {
    await saveQuizAttempt(scope, { item, isCorrect: true });
  }
  return items.map(({ id }) => id);
}

it("draws ten questions on ten different entries", async () => {
  const entryIds = (await drawItems({ domain: "civil" })).map(({ entryId }) => entryId);
  expect(entryIds.sort()).toEqual(Array.from({ length: 10 }, (_, index) => `law:civil ${index}`));
});

it("draws nothing above the profile's level", async () => {
  expect(new Set((await drawItems({ level: 3 })).map(({ minLevel }) => minLevel))).toEqual(
    new Set([2, 3])
  );
});

it("draws only the requested type", async () => {
  expect(new Set((await drawItems({ type: "term" })).map(({ type }) => type))).toEqual(
    new Set(["term"])
  );
});

it("draws no question below the opening level", async () => {
  expect(await drawItems({ level: 1 })).toEqual([]);
});

it("draws unanswered items first", async () => {
  const itemIds = [
    ...(await answerQuiz({ type: "meaning" })),
    ...(await answerQuiz({ type: "meaning" })),
  ];
  expect(new Set(itemIds).size).toBe(20);
});

it("repeats answered items once none is unanswered", async () => {
  await answerQuiz({ type: "meaning", domain: "civil" });
  expect(await drawItems({ type: "meaning", domain: "civil" })).toHaveLength(10);
});

it.each([undefined, "meaning"] as const)(
  "opens type=%s at ten entries, not ten items",
  async (type) => {
    const entries = Array.from({ length: 10 }, (_, index) =>
      createEntryDraft(`law:terme ${index}`)
    );
    const quizItems = entries.flatMap(({ id }, index) => [
      createQuizItemDraft(id, { type: "meaning", minLevel: index === 0 ? 5 : 1 }),
      createQuizItemDraft(id, {
        type: "meaning",
        minLevel: index === 0 ? 6 : 2,
        variant: "advanced",
      }),
      createQuizItemDraft(id, { type: "term", minLevel: index === 0 ? 6 : 1 }),
    ]);
    const { file } = await buildTinyPack(testDirectory, { dictId: "law", entries, quizItems });
    const { metadata } = await openPackFile(file, "law");
    expect(findOpeningLevel(metadata.quizPools, { type })).toBe(5);
  }
);
