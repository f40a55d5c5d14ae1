import { DATA_DIRECTORY } from "../../paths";
import { GEOGRAPHY_BUILDER } from "../builder";

const content = GEOGRAPHY_BUILDER.loadContent({
  dataset: "base",
  dataDirectory: DATA_DIRECTORY,
  sourcesDirectory: "",
  reportProgress: jest.fn(),
});
const items = content.createQuizItems();

function findEntry(headword: string) {
  return content.entries.find(({ id }) => id === `geography:${headword}`);
}

function listItems(type: string, headword?: string) {
  return items.filter(
    (item) => item.type === type && (!headword || item.entryId === `geography:${headword}`)
  );
}

function countEntries(quizItems: typeof items) {
  return new Set(quizItems.map(({ entryId }) => entryId)).size;
}

describe("entries", () => {
  it("has 282 countries and territories", () => {
    expect(content.entries.filter(({ extras }) => extras?.country)).toHaveLength(282);
  });

  it("combines authored facts with package data", () => {
    expect(findEntry("Portugal")).toMatchObject({
      grammar: "Europe du Sud",
      links: {
        capitals: [{ entryId: "geography:Lisbonne" }],
        neighbours: [{ entryId: "geography:Espagne" }],
      },
      extras: {
        country: {
          flagAsset: "flag-pt",
          currency: "euro",
          highestPoint: "mont Pico, 2\u00A0351\u00A0m",
        },
      },
    });
  });

  it.each([
    ["Bulgarie", { currency: "euro" }],
    ["Curaçao", { currency: "florin caribéen" }],
    ["Autriche", { capital: "Vienne", languages: ["allemand"] }],
    ["Sri Lanka", { neighbourIds: [] }],
  ])("corrects the source data of %s", (headword, expectedFacts) => {
    expect(findEntry(headword)?.extras?.country).toMatchObject(expectedFacts);
  });

  it("gives a territory neither the capital nor the flag of its sovereign state", () => {
    expect(findEntry("Clipperton")?.extras?.country).toMatchObject({
      capital: "pas de capitale",
      flagAsset: undefined,
    });
  });

  it.each([
    ["Eswatini", "formerName", "Swaziland"],
    ["Monaco", "demonym", "Monégasque"],
    ["Bolivie", "capital", "La Paz"],
    ["Istanbul", "formerName", "Byzance"],
  ])("gives %s the %s alias %s", (headword, kind, text) => {
    expect(findEntry(headword)?.aliases).toContainEqual({ kind, text });
  });
});

describe("quizzes", () => {
  it("creates the same items on each call", () => {
    expect(content.createQuizItems()).toEqual(items);
  });

  it.each([
    ["flags", 1],
    ["capitals", 1],
    ["demonyms", 1],
    ["borders", 2],
    ["chronology", 3],
  ])("has ten entries for %s at level %i", (type, level) => {
    expect(
      countEntries(listItems(type).filter(({ minLevel }) => minLevel <= level))
    ).toBeGreaterThanOrEqual(10);
  });

  it.each(["promptImage", "choiceImages"] as const)("asks 196 flags with %s", (field) => {
    expect(countEntries(listItems("flags").filter((item) => item[field]))).toBe(196);
  });

  it.each([
    ["Tchad", "Roumanie"],
    ["Indonésie", "Monaco"],
    ["Pays-Bas", "Luxembourg"],
    ["Nicaragua", "Salvador"],
  ])("never offers the flags of %s and %s together", (left, right) => {
    expect(
      listItems("flags").filter(({ choices }) => choices.includes(left) && choices.includes(right))
    ).toEqual([]);
  });

  it("asks the capitals of 199 countries", () => {
    expect(countEntries(listItems("capitals"))).toBe(199);
  });

  it.each(["La Haye", "La Paz", "Le Cap", "Colombo"])(
    "never offers the second capital %s",
    (city) => {
      expect(listItems("capitals").flatMap(({ choices }) => choices)).not.toContain(city);
    }
  );

  it("offers exactly one neighbour in a border item", () => {
    for (const { entryId, choices, answer } of listItems("borders")) {
      const neighbourIds = content.entries.find(({ id }) => id === entryId)?.extras?.country
        ?.neighbourIds;
      const neighbourIndexes = choices.flatMap((choice, index) =>
        neighbourIds?.includes(`geography:${choice}`) ? [index] : []
      );
      expect(neighbourIndexes).toEqual([answer]);
    }
  });

  it.each([
    ["France", "Pays-Bas"],
    ["Serbie", "Albanie"],
    ["Inde", "Afghanistan"],
  ])("omits the ambiguous border of %s with %s", (headword, otherHeadword) => {
    expect(listItems("borders", headword).flatMap(({ choices }) => choices)).not.toContain(
      otherHeadword
    );
  });

  it("orders a chronology answer by years at least 12 apart", () => {
    for (const { choices, answer, explanation } of listItems("chronology")) {
      const yearByName = new Map(
        Array.from(explanation.matchAll(/(?:^|, )(.+?) \((\d{4})\)/g), ([, name, year]) => [
          name,
          Number(year),
        ])
      );
      const years = [answer].flat().map((index) => yearByName.get(choices[index]) ?? NaN);
      const gaps = years.slice(1).map((year, index) => year - (years[index] ?? NaN));
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(12);
    }
  });
});
