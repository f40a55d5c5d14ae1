import { createEntry } from "../createEntry";
import { LEVELS } from "../level";
import { findNextAddition, findSimplerLevel, selectEntryView } from "../selectEntryView";

const ENTRY = createEntry("french:lampe", {
  domain: "general",
  minLevel: 1,
  sourceIds: [],
  pronunciation: "lɑ̃p",
  senses: [
    { textByLevel: { 2: "Simple.", 4: "Précis." }, exampleByLevel: { 1: "Enfant.", 3: "Adulte." } },
    { textByLevel: { 5: "Technique." } },
    { textByLevel: { 4: "Importé." }, isSupplementary: true },
  ],
  etymology: "Du latin lampas.",
  plainEtymology: "Vient du latin.",
  links: {
    synonyms: [{ entryId: "french:luminaire" }],
    childSynonyms: [{ entryId: "french:lumière" }],
  },
});

it("shows each sense from its lowest level, and the first one always", () => {
  expect(LEVELS.map((level) => selectEntryView(level, ENTRY).senses.length)).toEqual([
    1, 1, 1, 2, 3, 3, 3,
  ]);
});

it("gives a primary pupil the plain wording and no phonetics", () => {
  expect(selectEntryView(2, ENTRY)).toEqual({
    senses: [expect.objectContaining({ text: "Simple.", example: "Enfant." })],
    etymology: "Vient du latin.",
    links: { synonyms: [{ entryId: "french:lumière" }] },
  });
});

it("gives the full wording from Collège", () => {
  expect(selectEntryView(3, ENTRY)).toEqual({
    senses: [expect.objectContaining({ text: "Simple.", textLevel: 2, example: "Adulte." })],
    pronunciation: "lɑ̃p",
    etymology: "Du latin lampas.",
    links: { synonyms: [{ entryId: "french:luminaire" }] },
  });
});

it("finds the next level that adds a main sense", () => {
  expect(findNextAddition(2, ENTRY)).toEqual({ level: 5, senseCount: 1, sections: [] });
});

it("finds no addition once everything is shown", () => {
  expect(findNextAddition(5, ENTRY)).toBeUndefined();
});

it.each([
  [7, 2],
  [3, undefined],
] as const)("finds below level %i the simpler level %s", (level, expectedLevel) => {
  expect(findSimplerLevel(level, ENTRY)).toBe(expectedLevel);
});
