import { createTestEntry } from "./createTestEntry";
import { listItems } from "./listItems";

describe("rephrasing", () => {
  it("asks a definition in both directions", () => {
    expect(listItems("rephrasing", createTestEntry("sentier", "Chemin étroit."))).toMatchObject([
      { prompt: "Chemin étroit.", rightChoice: "sentier" },
      { rightChoice: "Chemin étroit." },
    ]);
  });

  it.each([
    ["shows the root", "Action de laver le linge."],
    ["depends on the previous sense", "Résultat de cette action."],
    ["refers to an earlier noun", "Cycle d’une telle machine."],
    ["only gives another name", "Autre nom du nettoyage."],
    ["is a cross-reference", "Variante de lessivage."],
    ["has a sensitive term", "Nettoyage des excréments."],
    ["has a crude word", "Nettoyage de la merde."],
  ])("omits a definition that %s", (_, definition) => {
    expect(listItems("rephrasing", createTestEntry("lavage", definition))).toEqual([]);
  });

  it.each([
    ["ânier", "Celui qui conduit des ânes."],
    ["suiveur", "Coureur qui suit le peloton."],
    ["endossement", "Mention écrite au dos."],
    ["péruvien", "Habitant du Pérou."],
  ])("omits a definition that contains the base of %s", (headword, definition) => {
    expect(listItems("rephrasing", createTestEntry(headword, definition))).toEqual([]);
  });

  it("does not cut a definition at an era abbreviation", () => {
    const prompt = "Fantassin grec vers 500 av. J.-C.";
    expect(listItems("rephrasing", createTestEntry("hoplite", prompt))[0]).toMatchObject({
      prompt,
    });
  });

  it("answers with the sense that the sentence illustrates", () => {
    const example = "Il suit le sentier de la gloire.";
    const senses = [
      { textByLevel: { 4: "Chemin étroit." } },
      { textByLevel: { 4: "Conduite morale." }, exampleByLevel: { 4: example } },
    ];
    const items = listItems("rephrasing", createTestEntry("sentier", "", { senses }));
    expect(items.find(({ prompt }) => prompt === example)?.rightChoice).toBe("Conduite morale.");
  });

  it.each([
    ["shares a stem with the definition", "Le sentier est très étroit."],
    ["glosses an idiom", "Sentiers battus : Usages communs."],
  ])("omits a sentence that %s", (_, example) => {
    const word = createTestEntry("sentier", "Chemin étroit.", { example });
    const prompts = listItems("rephrasing", word).map(({ prompt }) => prompt);
    expect(prompts).toContain("Chemin étroit.");
    expect(prompts).not.toContain(example);
  });

  it("omits a restricted sense and raises a technical one", () => {
    const senses = [
      { textByLevel: { 4: "Chemin étroit." } },
      { textByLevel: { 4: "Emploi grossier." }, isRestricted: true },
      { textByLevel: { 4: "Suite d’arêtes distinctes." }, labels: ["mathématiques"] },
    ];
    const items = listItems("rephrasing", createTestEntry("sentier", "", { senses }));
    expect(items.map(({ variant, minLevel }) => [variant, minLevel])).toEqual([
      ["0d4", 4],
      ["2d4", 6],
      ["0", 4],
    ]);
  });
});
