import { deduplicateBy, groupBy, splitIntoChunks, sumBy } from "../collections";

const WORDS = ["mer", "or", "lac", "an", "pic"];
const getLength = (word: string) => word.length;

it("groups items in input order", () => {
  expect([...groupBy(WORDS, getLength)]).toEqual([
    [3, ["mer", "lac", "pic"]],
    [2, ["or", "an"]],
  ]);
});

it("keeps the first item of each key", () => {
  expect(deduplicateBy(WORDS, getLength)).toEqual(["mer", "or"]);
});

it("sums one value per item", () => {
  expect(sumBy(WORDS, getLength)).toBe(13);
});

it("puts the remainder in a shorter last chunk", () => {
  expect(splitIntoChunks(WORDS, 2)).toEqual([["mer", "or"], ["lac", "an"], ["pic"]]);
});
