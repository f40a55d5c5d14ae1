import { calculateLevelWeight, drawFeedEntryId, type FeedDraw } from "../feed";
import type { Level } from "../level";
import type { FeedPool } from "../packMetadata";
import { createRandom } from "../random";

const AUTHORED_POOL: FeedPool = { firstPosition: 0, count: 1000, minLevel: 1, isAuthored: true };
const IMPORTED_POOL: FeedPool = {
  firstPosition: 1000,
  count: 5000,
  minLevel: 1,
  isAuthored: false,
};

function createDraw(readCandidates: FeedDraw["readCandidates"]): FeedDraw {
  const pools = [IMPORTED_POOL, AUTHORED_POOL];
  return { pools, level: 4, tooHardLevels: [], random: createRandom("seed"), readCandidates };
}

it.each<{ tooHardLevels: Level[]; weights: number[] }>([
  { tooHardLevels: [], weights: [2, 4, 8, 16] },
  { tooHardLevels: [2], weights: [2, 4, 4, 8] },
  { tooHardLevels: [2, 3], weights: [2, 4, 4, 4] },
])(
  "weighs levels 1 to 4 as $weights after too hard at $tooHardLevels",
  ({ tooHardLevels, weights }) => {
    expect(
      ([1, 2, 3, 4] as const).map((level) => calculateLevelWeight(level, tooHardLevels))
    ).toEqual(weights);
  }
);

it("finds the last unseen authored entry before any unseen imported one", async () => {
  const draw = createDraw(async (positions) =>
    positions.map((position) => ({
      entryId: String(position),
      isSeen: position > 0 && position < 1000,
    }))
  );
  expect(await drawFeedEntryId(draw)).toBe("0");
});

it("finds the only entry that is not excluded", async () => {
  const draw = createDraw(async (positions) =>
    positions.includes(5999) ? [{ entryId: "5999", isSeen: true }] : []
  );
  expect(await drawFeedEntryId(draw)).toBe("5999");
});

it("does not scan a whole imported pool when every entry is seen", async () => {
  let positionCount = 0;
  await drawFeedEntryId(
    createDraw(async (positions) => {
      positionCount += positions.length;
      return positions.map((position) => ({ entryId: String(position), isSeen: true }));
    })
  );
  expect(positionCount).toBeLessThan(2000);
});
