import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Pack } from "../../../database/pack/pack";
import { searchEntries } from "../../../database/pack/search";
import { QUIZ_TYPES } from "../../../domain/quizItem";
import { openPackFile } from "../../pack/openPackFile";
import { writePack } from "../../pack/writePack";
import { DATA_DIRECTORY } from "../../paths";
import { LATIN_BUILDER } from "../builder";

const directory = mkdtempSync(path.join(tmpdir(), "latin-base-"));
const content = LATIN_BUILDER.loadContent({
  dataset: "base",
  dataDirectory: DATA_DIRECTORY,
  sourcesDirectory: directory,
  reportProgress: () => undefined,
});
const quizItems = content.createQuizItems();
let pack: Pack;

beforeAll(async () => {
  const file = path.join(directory, "latin.db");
  await writePack(file, {
    dictId: "latin",
    version: 1,
    dataset: "base",
    content: { ...content, createQuizItems: () => quizItems },
    hasExternalEntry: () => true,
  });
  pack = await openPackFile(file, "latin");
}, 60_000);

afterAll(async () => {
  await pack.connection.closeAsync();
  rmSync(directory, { recursive: true });
});

function countQuizEntries(type: string, level: number) {
  const items = quizItems.filter((item) => item.type === type && item.minLevel <= level);
  return new Set(items.map(({ entryId }) => entryId)).size;
}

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
  expect(countQuizEntries(type, 3)).toBeGreaterThanOrEqual(10);
});

it.each(["meaning", "word", "culture", "phrases"])("has a playable %s quiz at CP-CE2", (type) => {
  expect(countQuizEntries(type, 1)).toBeGreaterThanOrEqual(10);
});
