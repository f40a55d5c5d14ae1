import fc from "fast-check";

import { listRoots, shareRoot } from "../roots";
import { createTestEntry } from "./createTestEntry";
import { listItems, UNRELATED_HEADWORDS } from "./listItems";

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

  it("never offers a distractor with a secondary sense that fits the word", () => {
    const senses = [
      { textByLevel: { 4: "Gril à viande." } },
      { textByLevel: { 4: "Bruit gênant." } },
    ];
    const items = listItems("synonyms", word, synonym, createTestEntry("boucan", "", { senses }));
    expect(items).toMatchObject([{ distractors: UNRELATED_HEADWORDS }]);
  });

  it("omits a spelling variant", () => {
    const dao = createTestEntry("dao", "Principe suprême.", { synonyms: ["tao"] });
    expect(listItems("synonyms", dao, createTestEntry("tao", "Principe suprême."))).toEqual([]);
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
    ["Conduite morale.", 0],
    ["Conduite morale suivie avec constance.", 1],
  ])("requires three stems in the secondary hint %s", (text, expectedCount) => {
    const senses = [
      { textByLevel: { 4: "Chemin étroit." } },
      { textByLevel: { 4: text }, exampleByLevel: { 4: "Il suit le sentier de la gloire." } },
    ];
    const word = createTestEntry("sentier", "", { senses });
    expect(listItems("fillInTheBlank", word)).toHaveLength(expectedCount);
  });

  it("never takes a technical level text as the hint", () => {
    const senses = [
      {
        textByLevel: { 4: "Chemin étroit.", 6: "Suite d’arêtes distinctes." },
        exampleByLevel: { 6: "Il suit le sentier du bois." },
      },
    ];
    const [item] = listItems("fillInTheBlank", createTestEntry("sentier", "", { senses }));
    expect(item?.instruction).toContain("Chemin étroit.");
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

describe("etymology", () => {
  const createLoanword = (etymology: string) =>
    createTestEntry("kiosque", "Pavillon ouvert.", { etymology });

  it("never offers a language that the etymology names", () => {
    const [item] = listItems("etymology", createLoanword("Du turc köşk, venu du persan."));
    expect(item?.rightChoice).toBe("turc");
    expect(item?.distractors).not.toContain("persan");
  });

  it("omits a learned coinage", () => {
    const word = createTestEntry("tritium", "Isotope lourd.", {
      etymology: "De l’anglais tritium.",
    });
    expect(listItems("etymology", word)).toEqual([]);
  });

  it("omits a loanword of three letters", () => {
    const word = createTestEntry("ben", "Arbre tropical.", { etymology: "De l’arabe ban." });
    expect(listItems("etymology", word)).toEqual([]);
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

  it.each([
    ["accepts a derivative", {}, 1],
    ["rejects an eponym", { etymology: "Du nom de son inventeur." }, 0],
    ["rejects an infrequent word", { minLevel: 7 as const }, 0],
  ])("%s as a family member", (_, overrides, expectedCount) => {
    const family = ["carton", "cartable", "cartel"];
    const word = createTestEntry("carter", "Enveloppe de moteur.", { ...overrides, family });
    const relatives = family.map((headword) =>
      createTestEntry(headword, "Papier épais.", { etymology: "De carte." })
    );
    expect(listItems("families", word, ...relatives)).toHaveLength(expectedCount);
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

  it.each([
    ["accepts a known noun", "tarot", { 2: "Jeu de cartes." }, 1],
    ["rejects a short noun", "hoc", { 2: "Jeu de cartes." }, 0],
    ["rejects a noun without a simplified text", "reversi", { 4: "Jeu de cartes." }, 0],
    ["rejects a figurative genus", "flirt", { 2: "Amour passager.", 4: "Jeu galant." }, 0],
  ])("%s as a category member", (_, headword, textByLevel, expectedCount) => {
    const peers = Object.entries({
      billard: "Jeu de boules.",
      domino: "Jeu de plaques.",
      puzzle: "Jeu de patience.",
      merle: "Oiseau noir.",
      cygne: "Oiseau blanc.",
      canari: "Oiseau jaune.",
    }).map(([peer, text]) => createTestEntry(peer, "", { senses: [{ textByLevel: { 2: text } }] }));
    const word = createTestEntry(headword, "", { senses: [{ textByLevel }] });
    expect(listItems("oddOneOut", word, ...peers)).toHaveLength(expectedCount);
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
