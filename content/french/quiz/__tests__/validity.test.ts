import fc from "fast-check";

import type { QuizType } from "../../../../domain/quizItem";
import { DATA_DIRECTORY } from "../../../paths";
import type { EntryDraft } from "../../../types";
import { createQuizItems } from "../createQuizItems";
import { listRoots, shareRoot } from "../roots";
import { createTestEntry, getRightChoice } from "./createTestEntry";

const UNRELATED_ENTRIES = [
  createTestEntry("tabouret", "Siège sans dossier."),
  createTestEntry("volcan", "Montagne qui crache de la lave."),
  createTestEntry("maillet", "Outil à enfoncer les clous."),
];
const UNRELATED_HEADWORDS = ["maillet", "tabouret", "volcan"];

/** Returns the items of the first of `entries`. */
function listItems(type: QuizType, ...entries: [EntryDraft, ...EntryDraft[]]) {
  const listFormGroups = ({ id }: EntryDraft) => [
    [{ form: `${id.replace("french:", "")}s`, morph: "plural" }],
  ];
  return createQuizItems(
    { entries: [...entries, ...UNRELATED_ENTRIES], listFormGroups },
    DATA_DIRECTORY
  )
    .filter((item) => item.type === type && item.entryId === entries[0].id)
    .map((item) => ({
      ...item,
      rightChoice: getRightChoice(item),
      distractors: item.choices.filter((choice) => choice !== getRightChoice(item)).sort(),
    }));
}

describe("synonyms", () => {
  const word = createTestEntry("vacarme", "Grand bruit confus.", { synonyms: ["tapage"] });
  const synonym = createTestEntry("tapage", "Bruit violent et confus.");

  it("never offers a synonym of the answer as a distractor", () => {
    const secondSynonym = createTestEntry("chahut", "Agitation d’écoliers.", {
      synonyms: ["tapage"],
    });
    expect(listItems("synonyms", word, synonym, secondSynonym)).toMatchObject([
      { rightChoice: "tapage", distractors: UNRELATED_HEADWORDS },
    ]);
  });

  it("omits an imported synonym that the main senses do not confirm", () => {
    expect(listItems("synonyms", word, createTestEntry("tapage", "Publicité excessive."))).toEqual(
      []
    );
  });

  it("omits a restricted synonym", () => {
    expect(listItems("synonyms", word, { ...synonym, isRestricted: true })).toEqual([]);
  });
});

describe("fillInTheBlank", () => {
  it("gives distractors the gender and the number of the blank", () => {
    const word = createTestEntry("sentier", "Chemin étroit.", {
      example: "Il suit les sentiers du bois.",
    });
    const feminineNoun = createTestEntry("lampe", "Source de lumière.", { grammar: "nom féminin" });
    expect(listItems("fillInTheBlank", word, feminineNoun)).toMatchObject([
      {
        prompt: "Il suit les _____ du bois.",
        rightChoice: "sentiers",
        distractors: ["maillets", "tabourets", "volcans"],
      },
    ]);
  });

  it.each([
    ["only the answer fits the elided article", "Il regagne l’abri en courant."],
    ["the sentence shows the root", "Un bon abri doit abriter du vent."],
  ])("omits the item when %s", (_, example) => {
    const word = createTestEntry("abri", "Lieu couvert.", { example });
    const vowelPeers = example.includes("l’")
      ? []
      : ["arbre", "évier", "oncle"].map((headword) => createTestEntry(headword, `Un ${headword}.`));
    expect(listItems("fillInTheBlank", word, ...vowelPeers)).toEqual([]);
  });
});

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
    ["is a cross-reference", "Variante de lessivage."],
    ["has a sensitive term", "Nettoyage des excréments."],
    ["has a crude word", "Nettoyage de la merde."],
  ])("omits a definition that %s", (_, definition) => {
    expect(listItems("rephrasing", createTestEntry("lavage", definition))).toEqual([]);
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

describe("etymology", () => {
  const createLoanword = (etymology: string) =>
    createTestEntry("kiosque", "Pavillon ouvert.", { etymology });

  it("never offers a language that the etymology names", () => {
    const [item] = listItems("etymology", createLoanword("Du turc köşk, venu du persan."));
    expect(item?.rightChoice).toBe("turc");
    expect(item?.distractors).not.toContain("persan");
  });

  it("omits an uncertain origin", () => {
    expect(listItems("etymology", createLoanword("Du turc köşk, probablement."))).toEqual([]);
  });
});

describe("families", () => {
  const lookalikes = [
    createTestEntry("parapluie", "Abri portatif.", { etymology: "De pluie." }),
    createTestEntry("palais", "Demeure royale.", { etymology: "Du latin palatium." }),
    createTestEntry("paquet", "Colis emballé.", { etymology: "De pacque." }),
  ];

  it.each([
    ["asks for a relative among words with its initials", "panier", [{ rightChoice: "panier" }]],
    ["omits a relative that spells out the word", "painier", []],
  ])("%s", (_, relative, expectedItems) => {
    const word = createTestEntry("pain", "Aliment de farine cuite.", { family: [relative] });
    const relativeEntry = createTestEntry(relative, "Corbeille à pain.", {
      etymology: "Dérivé de pain.",
    });
    expect(listItems("families", word, relativeEntry, ...lookalikes)).toMatchObject(expectedItems);
  });

  it("finds a shared root between any word and its prefixed form", () => {
    const createSpelling = (key: string) => ({ key, roots: listRoots(key) });
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-z]{3,12}$/),
        fc.stringMatching(/^[a-z]{0,5}$/),
        (key, prefix) => {
          expect(shareRoot(createSpelling(key), createSpelling(prefix + key))).toBe(true);
        }
      ),
      { seed: 1 }
    );
  });
});

describe("oddOneOut", () => {
  it("sets three mutual synonyms against an unrelated word", () => {
    const items = listItems(
      "oddOneOut",
      createTestEntry("vacarme", "Tumulte confus.", { synonyms: ["tapage", "chahut"] }),
      createTestEntry("tapage", "Tumulte violent.", { synonyms: ["chahut"] }),
      createTestEntry("chahut", "Tumulte d’écoliers.")
    );
    expect(items).toMatchObject([{ distractors: ["chahut", "tapage", "vacarme"] }]);
  });
});

describe("authored collections", () => {
  it("orders a register triple from familiar to formal", () => {
    const orderings = listItems(
      "register",
      createTestEntry("voiture", "Véhicule à moteur.")
    ).flatMap(({ answer, choices }) =>
      Array.isArray(answer) ? answer.map((index) => choices[index]) : []
    );
    expect(orderings).toEqual(["bagnole", "voiture", "automobile"]);
  });

  it("asks both sentences of a pair when only one word has an entry", () => {
    expect(listItems("distinction", createTestEntry("éruption", "Jaillissement."))).toMatchObject([
      { rightChoice: "éruption", distractors: ["irruption"] },
      { rightChoice: "irruption", distractors: ["éruption"] },
    ]);
  });
});
