import { type Construction, conjugateVerb } from "../../../domain/french/conjugateVerb";
import type { TenseId } from "../../../domain/french/tenses";
import { DATA_DIRECTORY } from "../../paths";
import { VERB_CORRECTION_COLLECTION } from "../verbs/corrections";
import { parseImportedVerb } from "../verbs/importedVerbs";
import { mentionsPronominalUse } from "../verbs/verbGrammar";
import { createVerbLexicon } from "../verbs/verbLexicon";

const importedVerb = parseImportedVerb([
  { label: "infinitif, passé", text: "avoir hoffayé, s’être hoffayé" },
  { label: "participe, passé", text: "hoffayé" },
  {
    label: "indicatif, présent",
    text: "il/elle/on hoffaie, ils/elles hoffaient, je hoffaie ou hoffaye, je me hoffaie, nous hoffayons, nous nous hoffayons",
  },
  { label: "subjonctif, présent", text: "qu’ils/elles hoffaient, que vous hoffayiez" },
  { label: "impératif, présent", text: "hoffaie, hoffaie-toi, hoffayez, hoffayons-nous" },
]);

const lexicon = createVerbLexicon(DATA_DIRECTORY, new Map([["hoffayer", importedVerb]]));

function listCells(infinitive: string, tense: TenseId, construction?: Construction) {
  const grammar = lexicon.findGrammar(infinitive, {});
  const forms = lexicon.listForms(infinitive);
  return grammar && conjugateVerb({ infinitive, grammar, forms }, construction).tables[tense];
}

describe("verb lexicon", () => {
  it.each<[string, TenseId, number, string]>([
    ["aller", "indicativeCompoundPast", 3, "nous sommes allé(e)s"],
    ["mourir", "indicativeCompoundPast", 5, "ils/elles sont mort(e)s"],
    ["enfuir", "indicativeCompoundPast", 1, "tu t’es enfui(e)"],
    ["souvenir", "imperativePresent", 0, "souviens-toi"],
    ["haïr", "indicativePresent", 0, "je hais"],
    ["habiter", "indicativePresent", 0, "j’habite"],
    ["payer", "indicativePresent", 0, "je paie / je paye"],
    ["payer", "indicativeImperfect", 5, "ils/elles payaient"],
    ["payer", "conditionalPresent", 5, "ils/elles paieraient / ils/elles payeraient"],
    ["céder", "indicativeFuture", 0, "je céderai / je cèderai"],
    ["créer", "indicativeFuture", 0, "je créerai"],
    ["pouvoir", "indicativePresent", 0, "je peux / je puis"],
    ["revêtir", "indicativePresent", 2, "il/elle revêt"],
    ["résoudre", "indicativeCompoundPast", 0, "j’ai résolu"],
    ["œuvrer", "indicativePresent", 0, "j’œuvre"],
  ])("conjugates %s in %s, cell %i", (infinitive, tense, index, expected) => {
    expect(listCells(infinitive, tense)?.[index]).toBe(expected);
  });

  it("keeps only « il » for an impersonal verb", () => {
    expect(listCells("neiger", "indicativeCompoundPast")).toEqual([
      "",
      "",
      "il a neigé",
      "",
      "",
      "",
    ]);
  });

  it("does not agree a pronominal participle whose pronoun is indirect", () => {
    expect(listCells("parler", "indicativeCompoundPast", "pronominal")?.[5]).toBe(
      "ils/elles se sont parlé"
    );
  });

  it.each([
    ["devoir", ["dû", "due", "dus", "dues"]],
    ["dissoudre", ["dissous", "dissoute", "dissoutes"]],
    ["prendre", ["pris", "prise", "prises"]],
    ["être", ["été"]],
  ])("lists the past participles of %s", (infinitive, expected) => {
    expect(listCells(infinitive, "participlePast")).toEqual(expected);
  });

  it.each([
    ["cyberdéranger", "nous cyberdérangeons"],
    ["zaller", "nous zallons"],
  ])("conjugates %s, which no source has, by analogy", (infinitive, expected) => {
    expect(listCells(infinitive, "indicativePresent")?.[3]).toBe(expected);
  });

  it.each(["prendre la mouche", "bicrave"])("does not conjugate « %s »", (headword) => {
    expect(lexicon.findGrammar(headword, {})).toBeUndefined();
  });
});

describe("imported verbs", () => {
  it("sorts persons and variants into their cells", () => {
    expect(listCells("hoffayer", "indicativePresent")).toEqual([
      "je hoffaie / je hoffaye",
      "",
      "il/elle hoffaie",
      "nous hoffayons",
      "",
      "ils/elles hoffaient",
    ]);
  });

  it("identifies the persons of the imperative by their endings", () => {
    expect(listCells("hoffayer", "imperativePresent")).toEqual([
      "hoffaie",
      "hoffayons",
      "hoffayez",
    ]);
  });

  it("reads the auxiliary and the pronominal use from the past infinitive", () => {
    expect(importedVerb.usage).toMatchObject({ auxiliaries: ["avoir"], hasPronominalUse: true });
  });
});

it.each([
  ["« S’habiller », mettre ses vêtements.", true],
  ["Il faut les habiller.", false],
])("finds a pronominal use in %s: %s", (text, expected) => {
  expect(mentionsPronominalUse("habiller", [text])).toBe(expected);
});

it("rejects a correction that lacks a person", () => {
  const record = { headword: "taire", tenses: { indicativePresent: "tais, tais, tait" } };
  expect(VERB_CORRECTION_COLLECTION.schema.safeParse(record).error?.issues[0]?.message).toBe(
    "expected 6 cells, received 3"
  );
});
