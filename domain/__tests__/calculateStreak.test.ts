import fc from "fast-check";

import { calculateBestStreak, calculateStreak } from "../calculateStreak";
import { addLocalDays } from "../localDate";

const THREE_DAYS = ["2027-03-01", "2027-03-02", "2027-03-03"];

it("acceptance check 12: three consecutive days give 3, and an action after a gap gives 1", () => {
  expect(calculateStreak(THREE_DAYS, "2027-03-03")).toBe(3);
  expect(calculateStreak([...THREE_DAYS, "2027-03-05"], "2027-03-05")).toBe(1);
});

it.each([
  ["is 0 without activity", [], "2027-03-03", 0],
  ["counts from yesterday when today has no action yet", THREE_DAYS, "2027-03-04", 3],
  ["is 0 after a whole day without action", THREE_DAYS, "2027-03-05", 0],
  ["ignores dates after today", THREE_DAYS, "2027-03-02", 2],
  ["counts a repeated date once", [...THREE_DAYS, ...THREE_DAYS], "2027-03-03", 3],
  ["continues into a new year", ["2026-12-31", "2027-01-01"], "2027-01-01", 2],
  ["ends at a missed leap day", ["2028-02-28", "2028-03-01"], "2028-03-01", 1],
])("the streak %s", (_, dates, today, expected) => {
  expect(calculateStreak(dates, today)).toBe(expected);
});

it("matches the runs of any activity history", () => {
  const today = "2027-04-10";
  // Character N is "x" when there was activity N days ago.
  const histories = fc.string({
    unit: fc.constantFrom("x", "x", "x", "-"),
    maxLength: 60,
    size: "max",
  });
  fc.assert(
    fc.property(histories, (history) => {
      const dates = [...history.matchAll(/x/g)].map(({ index }) => addLocalDays(today, -index));
      const runLengths = history
        .replace(/^-/, "")
        .split("-")
        .map((run) => run.length);
      expect(calculateStreak(dates, today)).toBe(runLengths[0]);
      expect(calculateBestStreak(dates)).toBe(Math.max(...runLengths));
    }),
    { seed: 1, numRuns: 300 }
  );
});
