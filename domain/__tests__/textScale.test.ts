import { snapTextScale } from "../textScale";

it.each([
  [0, 0.8],
  [1.02, 1],
  [1.03, 1.05],
  [1.1 + 0.05, 1.15],
  [2.4, 2],
  [Infinity, 2],
])("snaps scale %d to %d", (scale, expected) => {
  expect(snapTextScale(scale)).toBe(expected);
});
