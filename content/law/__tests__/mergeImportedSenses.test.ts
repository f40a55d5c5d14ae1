import fc from "fast-check";

import { createTermEntry } from "../createTermEntry";
import { mergeImportedSenses } from "../mergeImportedSenses";
import { createImportedSense, createTerm } from "./fixtures";

function mergeHeadwords(headwords: string[]) {
  return mergeImportedSenses(
    [],
    headwords.map((headword) => createImportedSense({ headword }))
  );
}

it.each(["Bail", "bail à loyer"])("adds a sense of %s after the authored one", (headword) => {
  const authoredEntry = createTermEntry(createTerm({ variants: ["bail à loyer"] }));

  expect(mergeImportedSenses([authoredEntry], [createImportedSense({ headword })])).toMatchObject([
    {
      id: "law:bail",
      sourceIds: ["palier", "service-public"],
      senses: [authoredEntry.senses[0], { isSupplementary: true }],
    },
  ]);
});

it.each([
  ["bien commun", "biens communs"],
  ["contrat cadre", "contrat-cadre"],
  ["etat civil", "état civil"],
])("merges %s and %s", (left, right) => {
  expect(mergeHeadwords([left, right])).toHaveLength(1);
});

it.each([
  ["fond", "fonds"],
  ["juge", "jugé"],
])("keeps %s apart from %s", (left, right) => {
  expect(mergeHeadwords([left, right])).toHaveLength(2);
});

it("keeps a text that two sources share once", () => {
  const senses = [createImportedSense(), createImportedSense({ sourceId: "franceterme" })];

  expect(mergeImportedSenses([], senses)[0]?.senses).toHaveLength(1);
});

it.each([
  [[true, true], true],
  [[true, false], false],
])("given restricted senses %j, sets isRestricted to %s", (flags, expected) => {
  const senses = flags.map((isRestricted, index) =>
    createImportedSense({ isRestricted, text: `Sens ${index}.` })
  );

  expect(mergeImportedSenses([], senses)[0]?.isRestricted).toBe(expected);
});

it.each([
  ["Somme que l’employeur verse au salarié.", "labour"],
  ["Réduction de l’impôt dû.", "tax"],
  ["Texte sans mot particulier.", "civil"],
])("files « %s » under %s", (text, expectedDomain) => {
  const [entry] = mergeImportedSenses([], [createImportedSense({ headword: "prime", text })]);

  expect(entry?.domain).toBe(expectedDomain);
});

it("never gives two entries one id", () => {
  const headword = fc.constantFrom(
    "bail",
    "Bail",
    "bails",
    "gage",
    "gages",
    "sous-bail",
    "sous bail"
  );
  fc.assert(
    fc.property(fc.array(headword), (headwords) => {
      const senses = headwords.map((value) => createImportedSense({ headword: value }));
      const ids = mergeImportedSenses([createTermEntry(createTerm())], senses).map(({ id }) => id);

      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1 }
  );
});
