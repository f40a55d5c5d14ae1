import { advancePractice } from "../practice";

it.each([
  ["removes a recalled word", "abc", true, "bc"],
  ["repeats a missed word after five others", "abcdefgh", false, "bcdefagh"],
  ["repeats a missed word last when few remain", "abc", false, "bca"],
  ["repeats the only word until it is recalled", "a", false, "a"],
])("practice %s", (_, ids, isRecalled, expectedIds) => {
  const { pendingIds } = advancePractice({ pendingIds: ids.split(""), missedIds: [] }, isRecalled);
  expect(pendingIds.join("")).toBe(expectedIds);
});

it("lists a word missed twice once, even after it is recalled", () => {
  const practice = [false, false, true].reduce(advancePractice, {
    pendingIds: ["a"],
    missedIds: [],
  });
  expect(practice).toEqual({ pendingIds: [], missedIds: ["a"] });
});
