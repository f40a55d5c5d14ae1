import { createInflectionTable, getFacetSelection } from "../inflectionTable";

const FORMS = [
  { form: "amat", morph: "indicative present active third singular" },
  { form: "amō", morph: "indicative present active first singular" },
  { form: "amāvērunt", morph: "indicative perfect active third plural" },
  { form: "amāvēre", morph: "indicative perfect active third plural" },
  { form: "amem", morph: "subjunctive present active first singular" },
  { form: "amārunt", morph: "" },
];

it("opens on the first table, with its rows in school order", () => {
  expect(createInflectionTable(FORMS, {}).rows).toEqual([
    { tag: "first", cells: [{ column: "singular", forms: ["amō"] }] },
    { tag: "third", cells: [{ column: "singular", forms: ["amat"] }] },
  ]);
});

it("opens the table of an analysis, with its variants in one cell", () => {
  const selection = getFacetSelection("indicative perfect active third plural");
  expect(createInflectionTable(FORMS, selection).rows).toEqual([
    { tag: "third", cells: [{ column: "plural", forms: ["amāvērunt", "amāvēre"] }] },
  ]);
});

it("falls back to the first tense that the selected mood has", () => {
  const { facets } = createInflectionTable(FORMS, { mood: "subjunctive", tense: "perfect" });
  expect(facets).toContainEqual({ category: "tense", options: ["present"], selected: "present" });
});
