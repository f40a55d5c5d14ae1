import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createLatinWord, type LatinWord, WORD_COLLECTION } from "../authoredWords";
import { importWords } from "../import/importWords";
import { INDEXED_WORKS } from "../import/indexedWorks";

const LEMMAS = `! A comment
ā=ā,ăb|inv|||prép. + abl.|90
lībĕr|miser|||era, erum|20
lĭbĕr2|ager|lĭbr||bri, m.|30
porto=pōrto|amo|||as, are|50
dēporto|amo|||as, are|10
altus|doctus|||a, um|9
lўra|uita|||ae, f.|8
Dīdō|clio|||us, f.|7
mentŭla|uita|||ae, f.|6
ignōtus|doctus|||a, um|5`;

const GLOSSES = `Français
a:depuis
liber:libre
liber2:livre ; écorce [d'un arbre ; intérieure]
porto:transporter
deporto:emmener qqn
altus:élevé
lyra:lyre
Dido:Didon
mentula:verge`;

const TOKENS = [
  ["Lyrae", "lyra", "Case=Nom|Numb=Plur"],
  ["altiores", "altus", "Deg=Comp"],
  ["Didus", "Dido", "Case=Gen|Numb=Sing"],
  ["Didus", "Dido", "Case=Gen|Numb=Sing"],
  ["portantur", "porto", "Voice=Pass"],
  ["librique", "liber1", "Case=Nom|Numb=Plur"],
  ["{librique}", "que", "MORPH=empty"],
  [".", ".", "MORPH=empty"],
  ["portarier", "porto", "Voice=Pass"],
].map(([text, lemma, features]) => `<w n="1.2" lemma="${lemma}" msd="${features}">${text}</w>`);

const FRENCH_WORDS = [
  { m: "porter", l: [], et: [["Du latin portāre."]] },
  { m: "livre", l: [], et: [["Du latin liber (« écorce »)."]] },
  { m: "luth", l: [], et: [["De l’arabe, sans lien avec le latin lyra."]] },
];

const SOURCE_FILES = {
  "collatinus/bin/data/lemmes.la": LEMMAS,
  "collatinus/bin/data/lemmes.fr": GLOSSES,
  "unimorph-latin/lat.derivations": "portō\tdeporto\tV:V\tdē-\nliber\tlyra\tN:N\t-a",
  "wiktionnaire-core/data/dico/t-000.json": JSON.stringify({ format: 1, e: FRENCH_WORDS }),
  "lexique/Lexique383.tsv": [
    "ortho\tlemme\tcgram\tnombre\tfreqlemfilms2\tfreqlemlivres\tfreqfilms2\tfreqlivres",
    ...FRENCH_WORDS.map(({ m }) => `${m}\t${m}\tNOM\ts\t9\t9\t9\t9`),
  ].join("\n"),
  ...Object.fromEntries(
    INDEXED_WORKS.map(({ edition }, index) => [
      `latin-corpus/lemmatized/xml/urn:cts:latinLit:${edition}.xml`,
      `<TEI>${index === 0 ? TOKENS.join("\n") : ""}</TEI>`,
    ])
  ),
};

function importFixture(authoredWords: LatinWord[] = [], files: Record<string, string> = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), "latin-sources-"));
  try {
    for (const [name, text] of Object.entries({ ...SOURCE_FILES, ...files })) {
      mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
      writeFileSync(path.join(directory, name), text);
    }
    return new Map(importWords(directory, authoredWords).map((word) => [word.entry.id, word]));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const words = importFixture();

it("orders the glossed lemmas by frequency, and suffixes the rarer homograph", () => {
  expect([...words.keys()].join(" ").replaceAll("latin:", "")).toBe(
    "a porto liber liber#1 deporto altus lyra Dido mentula"
  );
});

it("splits senses at the semicolons outside brackets", () => {
  expect(words.get("latin:liber")?.entry.senses.map(({ textByLevel }) => textByLevel[3])).toEqual([
    "Livre.",
    "Écorce (d’un arbre\u00A0; intérieure).",
  ]);
});

it("shows a passive only when the corpus attests it", () => {
  expect(words.get("latin:porto")?.lemma).toMatchObject({ passive: undefined });
  expect(words.get("latin:deporto")?.lemma).toMatchObject({ passive: "none" });
});

it("keeps only the attested degrees", () => {
  expect(words.get("latin:altus")?.lemma).toMatchObject({
    comparative: "altior",
    superlative: undefined,
  });
});

it("fills the table of a noun without a model from the corpus", () => {
  expect(words.get("latin:Dido")?.lemma.forms).toEqual({ "genitive singular": "Didus" });
});

it("indexes the attested spellings that the engine lacks", () => {
  expect(words.get("latin:porto")?.lemma.variants).toEqual(["portarier"]);
});

it("quotes a whole sentence with its author and passage", () => {
  expect(words.get("latin:lyra")?.entry.senses[0]?.quotations).toEqual([
    {
      author: "César",
      passage: "Guerre des Gaules, 1.2",
      text: "Lyrae altiores Didus Didus portantur librique.",
    },
  ]);
});

it.each([
  ["latin:porto", ["french:porter"]],
  ["latin:liber", ["french:livre"]],
  ["latin:liber#1", []],
  ["latin:lyra", []],
])("links %s to the descendants %j", (entryId, expectedIds) => {
  expect(words.get(entryId)?.entry.links?.descendants?.map((link) => link.entryId)).toEqual(
    expectedIds
  );
});

it("takes an etymology only from a derivation whose base has no homograph", () => {
  expect(words.get("latin:deporto")?.entry.etymology).toBe("Dérivé de porto, avec le préfixe de-.");
  expect(words.get("latin:lyra")?.entry).toMatchObject({ etymology: undefined });
});

it("restricts an obscene word whose gloss is a euphemism", () => {
  expect(words.get("latin:mentula")?.entry.isRestricted).toBe(true);
});

it("lets an authored word replace its imported spellings", () => {
  const record = {
    headword: "ab",
    rank: 1,
    partOfSpeech: "preposition",
    morphology: { variants: ["a"] },
    senses: ["de"],
  };
  const mergedWords = importFixture([createLatinWord(WORD_COLLECTION.schema.parse(record))]);
  expect([...mergedWords.keys()].slice(0, 2)).toEqual(["latin:ab", "latin:porto"]);
});

it("names the file and line of a malformed lemma", () => {
  const files = { "collatinus/bin/data/lemmes.la": "! A comment\nporto|amo" };
  expect(() => importFixture([], files)).toThrow("lemmes.la:2");
});
