import type { SenseBody } from "../entry";
import { summarizeEntry } from "../entrySummary";

function summarizeSenses(...senses: SenseBody[]) {
  return summarizeEntry({ domain: "general", minLevel: 1, sourceIds: [], grammar: "nom", senses });
}

it("keeps every level of the first sense", () => {
  const textByLevel = { 1: "Simple.", 4: "Précis." };
  expect(summarizeSenses({ textByLevel }, { textByLevel: { 1: "Autre." } })).toEqual({
    grammar: "nom",
    textByLevel,
  });
});

it("takes the grammar and the text of the first unrestricted sense", () => {
  const sense = { grammar: "verbe", textByLevel: { 4: "Neutre." } };
  expect(summarizeSenses({ textByLevel: { 4: "Cru." }, isRestricted: true }, sense)).toEqual(sense);
});

it("cuts a text of over 100 characters between two words", () => {
  const { textByLevel } = summarizeSenses({ textByLevel: { 1: "maisons, ".repeat(20) } });
  expect(textByLevel[1]).toBe(`${"maisons, ".repeat(10)}maisons…`);
});
