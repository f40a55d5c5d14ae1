import { openBasePack } from "../../../database/pack/__tests__/testPacks";
import { listEntries } from "../../../database/pack/entries";
import type { Pack } from "../../../database/pack/pack";
import { searchEntries } from "../../../database/pack/search";

let pack: Pack;

beforeAll(async () => {
  pack = await openBasePack("french");
});

describe("base French pack", () => {
  it.each([
    ["oeil", "œil"],
    ["ÉCOLE", "école"],
    ["  maison ", "maison"],
    ["ephemere", "éphémère"],
    ["côté", "côté"],
    ["côte", "côte"],
    ["aujourd'hui", "aujourd’hui"],
    ["l’arbre", "arbre"],
    ["jusqu’aujourd’hui", "aujourd’hui"],
    ["arc en ciel", "arc-en-ciel"],
    ["chevaux", "cheval"],
    ["allions", "aller"],
    ["venait", "venir"],
    ["suis", "être"],
    ["nous avons pris", "prendre"],
    ["elles n’ont pas été mangées", "manger"],
    ["je m’en vais", "aller"],
  ])("ranks first for « %s » the entry %s", async (query, expectedHeadword) => {
    const { results } = await searchEntries(pack, query, 7);
    expect(results[0]?.headword).toBe(expectedHeadword);
  });

  it.each([
    ["se souvenir", "souvenir"],
    ["allions", "allier"],
    ["suis", "suivre"],
    ["ognon", "oignon"],
  ])("lists for « %s » the entry %s", async (query, expectedHeadword) => {
    const { results } = await searchEntries(pack, query, 7);
    expect(results.map(({ headword }) => headword)).toContain(expectedHeadword);
  });

  it.each([
    ["dictionaire", "dictionnaire"],
    ["ortografe", "orthographe"],
  ])("suggests for « %s » the entry %s", async (query, expectedHeadword) => {
    const { suggestions } = await searchEntries(pack, query, 7);
    expect(suggestions.map(({ headword }) => headword)).toContain(expectedHeadword);
  });

  it("conjugates every authored verb", async () => {
    const entries = await listEntries(pack, 0, pack.metadata.counts.entries ?? 0);
    const verbs = entries.filter(
      ({ grammar, headword }) => grammar?.startsWith("verbe") && !headword.includes(" ")
    );
    expect(verbs.length).toBeGreaterThan(100);
    expect(verbs.filter(({ extras }) => !extras.verb).map(({ headword }) => headword)).toEqual([]);
  });
});
