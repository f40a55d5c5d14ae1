import { z } from "zod";

import { createWordEntry } from "../createWordEntry";
import { createWordCollection } from "../wordCollection";

function createEntry(fields: object) {
  const record = {
    headword: "copia",
    rank: 200,
    partOfSpeech: "noun",
    senses: ["abondance"],
    ...fields,
  };
  return createWordEntry(
    "latin",
    createWordCollection("latin", z.never()).schema.parse(record),
    {}
  );
}

it("gives the child's text to the first sense only", () => {
  const { senses } = createEntry({
    child: "Beaucoup.",
    senses: ["abondance", { text: "troupes" }],
  });
  expect(senses.map(({ textByLevel }) => textByLevel)).toEqual([
    { 1: "Beaucoup.", 3: "Abondance." },
    { 3: "Troupes." },
  ]);
});

it("makes each translation an alias, without its article or remark", () => {
  const { aliases } = createEntry({ senses: ["l'abondance (de biens, de mots), les troupes"] });
  expect(aliases?.map(({ text }) => text)).toEqual(["abondance", "troupes"]);
});

it("links an etymon to the dictionary of its alphabet", () => {
  expect(createEntry({ etymons: ["ῥόδον", "liber#2"] }).links?.etymons).toEqual([
    { entryId: "greek:ῥόδον" },
    { entryId: "latin:liber#2" },
  ]);
});

it.each([
  [{ child: "Beaucoup." }, 1],
  [{ child: "Beaucoup.", rank: 1500 }, 4],
  [{ child: "Beaucoup.", partOfSpeech: "adverb" }, 3],
  [{}, 3],
  [{ minLevel: 2 }, 2],
])("offers a word with %j from level %i", (fields, expectedLevel) => {
  expect(createEntry(fields).minLevel).toBe(expectedLevel);
});
