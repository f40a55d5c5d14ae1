import type { EntryDraft } from "../../types";
import { createDefinitionItems } from "../definitionItems";
import { maskDefinition } from "../quizDefinitions";

const SALE_TEXT = "Échange définitif d’un objet contre une somme.";

function createEntry(headword: string, text: string, fields: Partial<EntryDraft> = {}): EntryDraft {
  const senses = [{ textByLevel: { 2: text } }];
  return { id: `law:${headword}`, domain: "civil", minLevel: 2, sourceIds: [], senses, ...fields };
}

const OTHER_ENTRIES = [
  createEntry("divorce", "Séparation officielle de deux époux mariés."),
  createEntry("grève", "Arrêt collectif du travail des salariés."),
  createEntry("amende", "Punition payée au Trésor par un coupable."),
];

function listSaleItems(text: string, fields: Partial<EntryDraft> = {}) {
  const items = createDefinitionItems([createEntry("vente", text, fields), ...OTHER_ENTRIES], 5);
  return items.filter(({ entryId }) => entryId === "law:vente");
}

describe("createDefinitionItems", () => {
  it("asks the first sentence of a definition in both directions", () => {
    const items = listSaleItems(`${SALE_TEXT} Il est fréquent.`);

    expect(items.map(({ type, choices, answer }) => [type, choices[Number(answer)]])).toEqual([
      ["meaning", SALE_TEXT],
      ["term", "vente"],
    ]);
  });

  it.each(["une somme p.", "une somme en O(N²).", "un livre de John F. Nash."])(
    "ends the first sentence after %s",
    (ending) => {
      const sentence = `Échange définitif d’un objet contre ${ending}`;

      expect(listSaleItems(`${sentence} Il est fréquent.`).at(-1)?.prompt).toBe(sentence);
    }
  );

  it("masks the headword in a term item, and emits no meaning item that it would reveal", () => {
    expect(listSaleItems("Échange d’un objet, comme les ventes du marché.")).toMatchObject([
      { type: "term", prompt: "Échange d’un objet, comme les […] du marché." },
    ]);
  });

  it.each([
    ["AdamW", "Adam"],
    ["Mixtral", "Mistral"],
  ])("emits no meaning item for %s when only its text names %s", (headword, similarName) => {
    const entry = createEntry(headword, `Variante récente et très répandue de ${similarName}.`);
    const items = createDefinitionItems([entry, ...OTHER_ENTRIES], 5);

    expect(items.filter(({ entryId }) => entryId === entry.id)).toMatchObject([{ type: "term" }]);
  });

  it("asks each text up to maxTextLevel at its own level", () => {
    const textByLevel = { 2: SALE_TEXT, 5: `${SALE_TEXT} Bis.`, 6: `${SALE_TEXT} Ter.` };
    const items = listSaleItems(SALE_TEXT, { senses: [{ textByLevel }] });

    expect(items.map(({ minLevel }) => minLevel)).toEqual([2, 2, 5, 5]);
  });

  it.each<[string, Partial<EntryDraft>]>([
    ["a synonym", { links: { synonyms: [{ entryId: "law:amende" }] } }],
    ["a related term", { links: { related: [{ entryId: "law:amende" }] } }],
    ["an alias", { aliases: [{ kind: "variant", text: "Amendes" }] }],
    ["a term of a higher level", { minLevel: 1 }],
    [
      "a term of another grammar",
      { senses: [{ grammar: "adage", textByLevel: { 2: SALE_TEXT } }] },
    ],
    [
      "a term that the text names",
      { senses: [{ textByLevel: { 2: "Sorte d’amende due contre un objet." } }] },
    ],
  ])("emits no item rather than offer %s as a distractor", (_, fields) => {
    expect(listSaleItems(SALE_TEXT, fields)).toEqual([]);
  });

  it("gives the same items for the same entries", () => {
    expect(listSaleItems(SALE_TEXT)).toEqual(listSaleItems(SALE_TEXT));
  });
});

describe("maskDefinition", () => {
  it("masks cognates", () => {
    expect(maskDefinition("Acte du donateur qui veut donner un bien précieux.", ["don"])).toBe(
      "Acte du […] qui veut […] un bien précieux."
    );
  });

  it("refuses a text that says too little once masked", () => {
    expect(maskDefinition("Action de donner.", ["don"])).toBeUndefined();
  });
});
