import fc from "fast-check";

import { listWords, splitWords } from "../words";

it("keeps inner hyphens, apostrophes and combining marks in a word", () => {
  expect(listWords("L’arc-en-ciel - « e\u0301te\u0301 », λόγος.")).toEqual([
    "L’arc-en-ciel",
    "e\u0301te\u0301",
    "λόγος",
  ]);
});

it("gives each word its offset", () => {
  expect(splitWords("🙂 un mot.").filter(({ isWord }) => isWord)).toMatchObject([
    { offset: 3, value: "un" },
    { offset: 6, value: "mot" },
  ]);
});

it("splits any text without loss", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(
        splitWords(text)
          .map(({ value }) => value)
          .join("")
      ).toBe(text);
    }),
    { seed: 1 }
  );
});
