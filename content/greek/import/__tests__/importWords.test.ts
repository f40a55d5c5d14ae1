import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { listWordFormGroups } from "../../formGroups";
import { createGreekWord, type GreekWord } from "../../words";
import { importWords } from "../importWords";
import { indexCorpus, isolateForm } from "../indexCorpus";
import { parseGloss } from "../parseGloss";
import { readCorpusSentences } from "../readCorpus";
import { readGlossary } from "../readGlossary";

const sourcesDirectory = mkdtempSync(path.join(tmpdir(), "greek-sources-"));

const RECORDS = [
  { hw: "λόγος", pos: "noun", fr: "parole", ex: "λόγος" },
  { hw: "λίθος", pos: "noun", en: "stone" },
  { hw: "ἵππος", pos: "noun", g: "ἵππος, ἵππου, ὁ", fr: "cheval, cheval, monture" },
  { hw: "τρέχω", pos: "verb", fr: "courir" },
  { hw: "κέρκος", pos: "noun", g: "κέρκος, κερκοῦ, ἡ", fr: "queue, pénis" },
];

const TOKENS = [
  "κα- καί c--------",
  "κἀγὼ ἐγώ p-s---cn-",
  "ἔδραμον τρέχω v1saia---",
  "οὐ οὐ d--------",
  "-δ’ δέ c--------",
  "ἔτρεχ’ τρέχω v3siia---",
  "ἵππος ἵππος n-s---mn-",
  ". . u--------",
];

function writeSourceFile(relativePath: string, text: string) {
  const file = path.join(sourcesDirectory, relativePath);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, text);
}

function importFixture(authoredWords: GreekWord[] = [], isProse = true) {
  const sources = {
    glossary: readGlossary(sourcesDirectory),
    usages: indexCorpus(sourcesDirectory, [
      { id: "0000-001", author: "Auteur", title: "Récit", isProse },
    ]),
    descendants: [{ frenchWord: "hippique", etymon: "ἵππος", meaning: "" }],
  };
  return new Map(importWords(sources, authoredWords).map((word) => [word.lemma.headword, word]));
}

function listImportedForms(isProse: boolean) {
  return [...importFixture([], isProse).values()].flatMap(listWordFormGroups).flat();
}

beforeAll(() => {
  const words = TOKENS.map((token) => {
    const [form, lemma, postag] = token.split(" ");
    return `<word form="${form}" lemma="${lemma}" postag="${postag}" div_section="1.2"/>`;
  });
  writeSourceFile(
    "glaux/xml/0000-001.xml",
    `<treebank><sentence>${words.join("")}</sentence></treebank>`
  );
  writeSourceFile(
    "wiktionnaire-greek/public/data/packs/grc.json",
    JSON.stringify({ words: RECORDS })
  );
});

afterAll(() => rmSync(sourcesDirectory, { recursive: true }));

it("imports only the licensed words that have a French gloss", () => {
  expect([...importFixture().keys()]).toEqual(["τρέχω", "ἵππος", "κέρκος"]);
});

it("gives a word its grammar, descendants and a rejoined quotation", () => {
  expect(importFixture().get("ἵππος")?.entry).toMatchObject({
    grammar: "nom masculin, 2e déclinaison",
    extras: { principalParts: "ἵππου (ὁ)", transliteration: "hippos" },
    links: { descendants: [{ entryId: "french:hippique" }] },
    senses: [
      {
        textByLevel: { 3: "Cheval, monture." },
        quotations: [{ text: "κἀγὼ ἔδραμον οὐδ’ ἔτρεχ’ ἵππος.", passage: "Récit, 1.2" }],
      },
    ],
  });
});

it("moves a crude translation to a restricted sense", () => {
  expect(importFixture().get("κέρκος")?.entry.senses).toEqual([
    { textByLevel: { 3: "Queue." } },
    { textByLevel: { 3: "Pénis." }, isRestricted: true },
  ]);
});

it("drops a genitive that fits no declension", () => {
  expect(importFixture().get("κέρκος")?.entry.extras).toEqual({ transliteration: "kerkos" });
});

it("prefers an authored word to the imported one", () => {
  const word = createGreekWord({
    headword: "τρέχω",
    rank: 1,
    partOfSpeech: "verb",
    senses: [{ text: "se hâter" }],
    etymons: [],
    descendants: [],
    related: [],
  });
  expect(importFixture([word]).get("τρέχω")?.entry.senses).toMatchObject([
    { textByLevel: { 3: "Se hâter." } },
  ]);
});

it("fills a cell of an unknown stem from prose", () => {
  expect(listImportedForms(true)).toContainEqual({
    form: "ἔδραμον",
    morph: "indicative aorist active first singular",
  });
});

it("keeps an elided form searchable and out of the tables", () => {
  expect(listImportedForms(true)).toContainEqual({ form: "ἔτρεχ’", morph: "" });
});

it("keeps a form known only from verse out of the tables", () => {
  expect(listImportedForms(false)).toContainEqual({ form: "ἔδραμον", morph: "" });
});

it("reports the file and line of a corpus word without a form", () => {
  writeSourceFile("glaux/xml/0000-002.xml", "<treebank><sentence>\n<word/></sentence></treebank>");
  expect(() => readCorpusSentences(sourcesDirectory, "0000-002")).toThrow("0000-002.xml:2: form");
});

it.each([
  ["θεὸς", "θεός", "θεός"],
  ["Ἄνθρωπός", "ἄνθρωπος", "ἄνθρωπος"],
  ["Κῦρόν", "Κῦρος", "Κῦρον"],
])("isolates %s from its sentence", (form, lemma, expectedForm) => {
  expect(isolateForm(form, lemma)).toBe(expectedForm);
});

it.each([
  ["vase (à vin, à huile), jarre", ["vase (à vin, à huile)", "jarre"]],
  ["D'or, vif, en parlant du feu", ["d’or", "vif, en parlant du feu"]],
  ["définition manquante ou à compléter. (Ajouter)", []],
  ["λίθος, líthos #Pierre. ## Rocher. ==== Dérivés ====", ["Pierre"]],
])("parses the gloss %s", (gloss, expectedTranslations) => {
  expect(parseGloss(gloss)).toEqual(expectedTranslations);
});
