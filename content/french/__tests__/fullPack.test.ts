import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { findEntry } from "../../../database/pack/entries";
import type { Pack } from "../../../database/pack/pack";
import { searchEntries } from "../../../database/pack/search";
import type { Level } from "../../../domain/level";
import { buildTestPack } from "./buildTestPack";
import { writeTestSources } from "./writeTestSources";

const sourcesDirectory = mkdtempSync(path.join(tmpdir(), "french-full-"));
let pack: Pack;

beforeAll(async () => {
  writeTestSources(sourcesDirectory);
  const dataDirectory = path.join(sourcesDirectory, "data");
  pack = await buildTestPack({ dataset: "full", dataDirectory, sourcesDirectory });
});

afterAll(async () => {
  await pack.connection.closeAsync();
  rmSync(sourcesDirectory, { recursive: true });
});

function findWord(headword: string, level: Level = 7) {
  return findEntry(pack, `french:${headword}`, level);
}

describe("imported entries", () => {
  it("gives a sense its simplified text, its example and a quotation from before 1900", async () => {
    expect((await findWord("queue"))?.senses[0]).toMatchObject({
      labels: ["zoologie"],
      textByLevel: {
        2: "Bout du corps de certains animaux.",
        4: "Prolongement du dos de nombreux animaux.",
      },
      exampleByLevel: { 4: "Le chien remue la queue." },
      quotations: [{ author: "Paul Roux", passage: "Bêtes, 1864", text: "Une queue ancienne." }],
    });
  });

  it("keeps neither a placeholder nor the senses that a second source repeats", async () => {
    expect((await findWord("queue"))?.senses).toHaveLength(3);
  });

  it("names the simplified texts as a source of their own", async () => {
    const entry = await findWord("queue");
    expect(entry?.sourceIds).toEqual(["wiktionnaire-core", "wiktionnaire-simplified"]);
  });

  it("links the etymon, and only the related words that have an entry", async () => {
    expect(await findWord("queue")).toMatchObject({
      etymology: "Du latin coda.",
      synonyms: ["appendice", "traîne", "zob"],
      familyIds: ["french:équeuter"],
      links: { etymons: [{ entryId: "latin:coda" }] },
    });
  });

  it("offers in the feed only complete cards, at the level of their frequency", () => {
    const pools = pack.metadata.feedPools.filter(({ isAuthored }) => !isAuthored);
    expect(pools).toMatchObject([{ count: 1, minLevel: 3 }]);
  });

  it.each([
    ["Aix-en-Provence", "nom propre"],
    ["Aixois", "nom masculin"],
    ["aixois", "adjectif"],
    ["zébulonner", "verbe pronominal"],
    ["bisaut", "nom masculin"],
  ])("has the entry %s, %s", async (headword, expectedGrammar) => {
    expect((await findWord(headword))?.grammar).toBe(expectedGrammar);
  });

  it("labels an untagged definition from the tagged source", async () => {
    expect((await findWord("équeuter"))?.senses).toMatchObject([{ labels: ["rare"] }]);
  });

  it("has no entry for an inflected form", async () => {
    expect(await findWord("lampes")).toBeNull();
  });

  it("adds its senses to an authored entry as supplementary", async () => {
    expect(await findWord("lampe")).toMatchObject({
      pronunciation: "lɑ̃p",
      senses: [{ minLevel: 1 }, { minLevel: 4, isSupplementary: true }],
    });
  });
});

describe("a child's profile", () => {
  it("does not find a blocklisted word through its harmless sense", async () => {
    expect(await searchEntries(pack, "zob", 3)).toEqual({ results: [], suggestions: [] });
  });

  it("sees neither labelled nor unlabelled crude senses", async () => {
    expect((await findWord("queue", 3))?.senses).toHaveLength(1);
  });

  it("sees no crude synonym", async () => {
    expect((await findWord("queue", 3))?.synonyms).toEqual(["appendice"]);
  });

  it("sees no crude etymology", async () => {
    expect(await findWord("traîne", 3)).toMatchObject({ etymology: undefined });
  });

  it("still reads neutral anatomy", async () => {
    expect((await findWord("vagin", 3))?.senses).toHaveLength(1);
  });
});

it("hides from a child the ordinary words that nickname an intimate organ", async () => {
  expect((await findEntry(pack, "french:vagin", 3))?.synonyms).toEqual([]);
  expect((await findEntry(pack, "french:vagin", 4))?.synonyms).toEqual(["lampe"]);
});
