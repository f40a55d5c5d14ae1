import fc from "fast-check";

import { alignSimplifiedTexts } from "../imported/alignSimplifiedTexts";
import {
  cleanDefinition,
  cleanPronunciation,
  closeTruncatedText,
  findStandardSpelling,
} from "../imported/cleanText";
import { cleanEtymology, linkEtymons } from "../imported/etymology";
import { findQuotation } from "../imported/examples";
import { capitalizeName } from "../imported/properNames";

describe("cleanDefinition", () => {
  it.each([
    ["D'un vert pâle. #B0F2B6", "D’un vert pâle."],
    ["Cape du XVII^(ème) siècle ^([2]).", "Cape du XVIIᵉ siècle."],
    ["ou Petite barque. référence nécessaire (résoudre le problème)", "Petite barque."],
    ["outil de potier → voir tour", "Outil de potier."],
    ["Forme pronominale de hisser : grimper.", "Grimper."],
  ])("cleans « %s »", (text, expected) => {
    expect(cleanDefinition(text)).toBe(expected);
  });

  it.each([
    "Définition manquante ou à compléter. (Ajouter)…",
    "Féminin pluriel de zonal.",
    "Troisième personne du singulier du futur du verbe zoner.",
    "Forme pronominale de hisser.",
  ])("rejects « %s »", (text) => {
    expect(cleanDefinition(text)).toBeUndefined();
  });
});

it("ends a cut text at its last whole sentence", () => {
  expect(closeTruncatedText("Filet tendu entre deux barques. On le relè")).toBe(
    "Filet tendu entre deux barques."
  );
});

it("finds the word of which a definition gives another spelling", () => {
  expect(findStandardSpelling("Ancienne orthographe de poète.")).toBe("poète");
});

it("removes the note on the h from a pronunciation", () => {
  expect(cleanPronunciation("^((h aspiré))\\i.bu")).toBe("i.bu");
});

it.each(["→ voir coup", "Composé de :", "(Sigle)"])("rejects the etymology « %s »", (text) => {
  expect(cleanEtymology([text])).toBeUndefined();
});

it.each([
  ["Du latin médiéval trādere, du grec ancien δόσις.", ["latin:tradere", "greek:δόσις"]],
  ["Du latin populaire *bassiare.", []],
  ["Du latin et du gaulois.", []],
])("links the etymons of « %s »", (etymology, expectedIds) => {
  expect(linkEtymons(etymology).etymons.map(({ entryId }) => entryId)).toEqual(expectedIds);
});

it.each([
  "Anne Roux, La France de 1848, Seuil…",
  "Ivan Roux, Récits, 1869, traduction de 1952",
  "Ivan Roux, Récits, 1869, traduit par Anne…",
])("rejects a quotation from « %s »", (reference) => {
  expect(findQuotation([{ text: "Il pleut.", reference }])).toBeUndefined();
});

it.each(["Saint-Germain-en-Laye", "L’Île-d’Yeu", "Penmarc’h", "SNCF"])(
  "restores the capitals of %s",
  (name) => {
    expect(capitalizeName(name.toLowerCase())).toBe(name);
  }
);

describe("alignSimplifiedTexts", () => {
  it("pairs texts by their words and not by their order", () => {
    const definitions = ["Juriste qui plaide.", "Intercesseur.", "Fruit à gros noyau."];
    expect(alignSimplifiedTexts(definitions, ["Il défend.", "Fruit vert.", "Couleur."])).toEqual(
      new Map([
        [0, "Il défend."],
        [2, "Fruit vert."],
      ])
    );
  });

  it("never uses a simplified text twice", () => {
    const texts = fc.array(fc.lorem({ maxCount: 6 }), { maxLength: 5 });
    fc.assert(
      fc.property(texts, texts, (definitions, simplifiedTexts) => {
        const usedTexts = [...alignSimplifiedTexts(definitions, simplifiedTexts).values()];
        expect(new Set(usedTexts).size).toBe(usedTexts.length);
      }),
      { seed: 1 }
    );
  });
});
