import { openBasePack } from "../../../database/pack/__tests__/testPacks";
import type { Pack } from "../../../database/pack/pack";
import { searchEntries } from "../../../database/pack/search";
import { QUIZ_TYPES } from "../../../domain/quizItem";
import { isQuizPlayable } from "../../../domain/quizSelection";

let pack: Pack;

beforeAll(async () => {
  pack = await openBasePack("latin");
});

it.each([
  ["rosam", "rosa"],
  ["rosārum", "rosa"],
  ["uita", "vita"],
  ["itaque", "itaque"],
  ["populusque", "populus"],
  ["tuli", "fero"],
  ["iussit", "jubeo"],
  ["quibuscum", "qui"],
  ["adcepitque", "accipio"],
  ["optumus", "bonus"],
  ["faciundum", "facio"],
])("finds %s under %s first", async (query, expectedHeadword) => {
  const { results } = await searchEntries(pack, query, 4);
  expect(results[0]?.headword).toBe(expectedHeadword);
});

it.each([
  ["guerre", "bellum"],
  ["Neptunus", "Neptune"],
  ["cueille le jour", "carpe diem"],
])("lists, for the alias %s, the entry %s", async (query, expectedHeadword) => {
  const { results } = await searchEntries(pack, query, 4);
  expect(results.map(({ headword }) => headword)).toContain(expectedHeadword);
});

it.each(QUIZ_TYPES.latin)("has a playable %s quiz at Collège", (type) => {
  expect(isQuizPlayable(pack.metadata.quizPools, { type }, 3)).toBe(true);
});

it.each(["meaning", "word", "culture", "phrases"] as const)(
  "has a playable %s quiz at CP-CE2",
  (type) => {
    expect(isQuizPlayable(pack.metadata.quizPools, { type }, 1)).toBe(true);
  }
);
