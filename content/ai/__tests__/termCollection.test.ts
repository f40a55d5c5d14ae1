import { TERM_COLLECTION } from "../termCollection";
import { createTerm } from "./createTerm";

it("maps the four lines of texts to levels 1, 3, 5 and 7", () => {
  expect(createTerm().texts).toEqual({
    1: "Un étage.",
    3: "Un groupe d’unités.",
    5: "Un module\u00A0: il transforme.",
    7: "Une convention.",
  });
});

it("splits a reference into author, title and year", () => {
  const term = createTerm({ references: "Kingma et Ba | Adam: A Method | 2015\n" });
  expect(term.references).toEqual([
    { author: "Kingma et Ba", title: "Adam: A Method", year: 2015 },
  ]);
});

it("keeps the line breaks of a formalism", () => {
  expect(createTerm({ formalism: "z = Wx\na = φ(z)\n" }).formalism).toBe("z = Wx\na = φ(z)");
});

it.each([
  ["three texts", { texts: "a\nb\nc" }, /expected 4 lines/],
  ["five texts", { texts: "a\nb\nc\nd\ne" }, /expected 4 lines/],
  ["a reference without a year", { references: "Bishop | Pattern Recognition" }, /<year>/],
  ["LaTeX in a formalism", { formalism: String.raw`\sum_i x_i` }, /LaTeX/],
  ["an unknown domain", { domain: "biology" }, /expected one of mathematics/],
])("rejects %s", (_, fields, expectedMessage) => {
  expect(() => createTerm(fields)).toThrow(expectedMessage);
});

it("reports each term that shares an English name", () => {
  const terms = [
    createTerm(),
    createTerm({ headword: "strate", english: "Layer" }),
    createTerm({ headword: "poids", english: "weight" }),
  ];
  const issues = TERM_COLLECTION.checkRecords?.(terms);
  expect(issues?.map(({ record }) => record.headword)).toEqual(["couche", "strate"]);
});
