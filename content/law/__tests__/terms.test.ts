import { listLevelTexts } from "../../../domain/level";
import { createTermEntry } from "../createTermEntry";
import { createTerm } from "./fixtures";

describe("TERM_COLLECTION", () => {
  it.each([
    ["civ 1240", "Code civil, art. 1240"],
    ["cja L521-2", "Code de justice administrative, art. L. 521-2"],
    ["lpf L80 A", "Livre des procédures fiscales, art. L. 80 A"],
  ])("expands the article %s", (reference, expected) => {
    const { articles } = createTerm({ articles: [reference] });

    expect(articles?.[0]?.replaceAll("\u00A0", " ")).toBe(expected);
  });

  it.each(["1240", "civ", "civil 1240", "civ article 1240"])(
    "rejects the article %s",
    (reference) => {
      expect(() => createTerm({ articles: [reference] })).toThrow("articles");
    }
  );

  it("rejects a contrast that is also a synonym", () => {
    expect(() => createTerm({ synonyms: ["louage"], contrasts: ["louage"] })).toThrow(
      "must not include"
    );
  });
});

describe("createTermEntry", () => {
  it.each([
    [1, [1, 5, 6]],
    [3, [3, 5, 6]],
    [6, [4, 5, 6]],
  ])("gives a term of minLevel %i texts at levels %j", (minLevel, expectedLevels) => {
    const { senses } = createTermEntry(createTerm({ minLevel, master: "Louage de chose." }));

    expect(
      senses.flatMap((sense) => listLevelTexts(sense.textByLevel)).map(({ level }) => level)
    ).toEqual(expectedLevels);
  });

  it("makes the acronym, the variants and the synonyms searchable", () => {
    const term = createTerm({ acronym: "BH", variants: ["bail à loyer"], synonyms: ["louage"] });

    expect(createTermEntry(term).aliases?.map(({ text }) => text)).toEqual([
      "BH",
      "bail à loyer",
      "louage",
    ]);
  });
});
