import { canReadRestrictedContent, clampLevel, LEVELS, selectLevelText } from "../level";

it("opens restricted content from Lycée", () => {
  expect(LEVELS.filter(canReadRestrictedContent)).toEqual([4, 5, 6, 7]);
});

it("clamps a number to a level", () => {
  expect([-1, 1, 4, 7, 8].map(clampLevel)).toEqual([1, 1, 4, 7, 7]);
});

it("selects the nearest text at or below the level, otherwise the lowest", () => {
  const levels = LEVELS.map((level) => selectLevelText({ 3: "a", 6: "b" }, level).level);
  expect(levels).toEqual([3, 3, 3, 3, 3, 6, 6]);
});

it("rejects a sense without any text", () => {
  expect(() => selectLevelText({}, 4)).toThrow("no text at any level");
});
