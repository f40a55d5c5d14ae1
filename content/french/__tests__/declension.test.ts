import { classifyForms, inferAdjectiveDeclension, listDeclinedForms } from "../declension";

describe("listDeclinedForms", () => {
  it("labels the authored forms of an adjective", () => {
    expect(listDeclinedForms("beau", classifyForms(["bel", "belle", "beaux"]))).toEqual([
      { form: "bel", morph: "masculine singular" },
      { form: "belle", morph: "feminine singular" },
      { form: "beaux", morph: "masculine plural" },
      { form: "belles", morph: "feminine plural" },
    ]);
  });

  it.each([
    ["maison", [], ["maisons"]],
    ["bateau", [], ["bateaux"]],
    ["pneu", [], ["pneus"]],
    ["prix", [], []],
    ["œil", ["yeux"], ["yeux"]],
    ["arc-en-ciel", ["arcs-en-ciel"], ["arcs-en-ciel"]],
    ["heureux", ["heureuse"], ["heureuse", "heureuses"]],
  ])("declines %s", (headword, forms, expected) => {
    const inflections = listDeclinedForms(headword, classifyForms(forms));
    expect(inflections.map(({ form }) => form)).toEqual(expected);
  });

  it.each([
    ["zonal", ["zonale", "zonaux", "zonales"]],
    ["lorientais", ["lorientaise", "lorientaises"]],
    ["kaki", ["kakis"]],
  ])("infers the forms of the adjective %s from its suffix", (headword, expected) => {
    const inflections = listDeclinedForms(headword, inferAdjectiveDeclension(headword));
    expect(inflections.map(({ form }) => form)).toEqual(expected);
  });
});
