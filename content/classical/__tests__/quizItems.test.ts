import { z } from "zod";

import type { QuizItemDraft } from "../../types";
import { createWordEntry } from "../createWordEntry";
import { createCultureCollection, createCultureEntry } from "../culture";
import type { FrenchWord } from "../frenchWords";
import { createPhraseCollection, createPhraseEntry } from "../phrases";
import { createClassicalQuizItems } from "../quiz/createQuizItems";
import { createWordCollection } from "../wordCollection";

function createNoun(
  dictId: "latin" | "greek",
  [headword, sense, descendant, transliteration]: string[]
) {
  const record = {
    headword,
    rank: 1,
    partOfSpeech: "noun",
    senses: [sense],
    descendants: [descendant],
  };
  const word = createWordCollection(dictId, z.never()).schema.parse(record);
  return { ...createWordEntry(dictId, word, {}), extras: { transliteration } };
}

const WORDS = [
  ["bellum", "guerre, combat", "belliqueux"],
  ["pugna", "bataille, combat", "pugnace"],
  ["aqua", "eau", "évier"],
  ["equus", "cheval", "équitation"],
  ["nox", "nuit", "nocturne"],
  ["hortus", "jardin", "horticulture"],
  ["fortuna", "fortune", "fortuné"],
].map((fields) => createNoun("latin", fields));

const GREEK_WORDS = [
  ["σφαῖρα", "balle", "sphère", "sphaira"],
  ["αἷμα", "sang", "leucémie", "haima"],
  ["ὁδός", "route", "méthode", "hodos"],
  ["βίος", "vie", "microbe", "bios"],
].map((fields) => createNoun("greek", fields));

const CULTURE = [
  ["Diane", "Déesse de la chasse."],
  ["Cérès", "Déesse des moissons."],
  ["Vesta", "Déesse que servent les vestales."],
  ["Vénus", "Déesse de la beauté."],
  ["Neptune", "Dieu de la mer."],
].map(([headword, text]) => {
  const record = {
    headword,
    text,
    child: text,
    originalName: headword === "Diane" ? "Diana" : undefined,
    category: "deity",
    minLevel: 1,
  };
  return createCultureEntry("latin", createCultureCollection("latin").schema.parse(record));
});

const PHRASES = [
  ["nota bene", "note bien", "Fais attention."],
  ["carpe diem", "cueille le jour", "Profite du moment."],
  ["ex aequo", "à égalité", "Au même rang."],
  ["mea culpa", "par ma faute", "Je reconnais mon tort."],
].map(([headword, literalMeaning, text]) => {
  const record = { headword, literalMeaning, text, child: text, minLevel: 1 };
  return createPhraseEntry("latin", createPhraseCollection("latin").schema.parse(record));
});

const AQUA_FORMS = [
  { form: "aquae", morph: "genitive singular", label: "génitif singulier" },
  { form: "aquae", morph: "dative singular", label: "datif singulier" },
  { form: "aquae", morph: "nominative plural", label: "nominatif pluriel" },
  { form: "aquam", morph: "accusative singular", label: "accusatif singulier" },
  { form: "aquīs", morph: "dative plural", label: "datif pluriel" },
  { form: "aquīs", morph: "ablative plural", label: "ablatif pluriel" },
];

const FRENCH_WORD_OVERRIDES = new Map<string, FrenchWord | undefined>([
  ["apaiser", { wordClass: "verb", minLevel: 1 }],
  ["paisible", { wordClass: "adjective", minLevel: 1 }],
  ["votre", { wordClass: "other", minLevel: 1 }],
  ["pacification", { wordClass: "noun", minLevel: 5 }],
  ["pacage", undefined],
]);

function findFrenchWord(headword: string): FrenchWord | undefined {
  return FRENCH_WORD_OVERRIDES.has(headword)
    ? FRENCH_WORD_OVERRIDES.get(headword)
    : { wordClass: "noun", minLevel: 1 };
}

function createItems() {
  return createClassicalQuizItems(
    "latin",
    [...WORDS, ...CULTURE, ...PHRASES],
    ({ id }) => (id === "latin:aqua" ? [AQUA_FORMS] : []),
    findFrenchWord
  );
}

function listItems(type: QuizItemDraft["type"], headword: string) {
  return createItems().filter((item) => item.type === type && item.entryId === `latin:${headword}`);
}

function listGreekItems(type: QuizItemDraft["type"], headword: string) {
  return createClassicalQuizItems("greek", GREEK_WORDS, () => [], findFrenchWord).filter(
    (item) => item.type === type && item.entryId === `greek:${headword}`
  );
}

/** Returns the items of the first row, in a vocabulary of `rows` and `peerCount` unrelated nouns. */
function listNounItems(type: QuizItemDraft["type"], rows: string[][], peerCount = 3) {
  const nouns = rows.map((fields) => createNoun("latin", fields));
  const entries = [...nouns, ...WORDS.slice(-peerCount)];
  return createClassicalQuizItems("latin", entries, () => [], findFrenchWord).filter(
    (item) => item.type === type && item.entryId === nouns[0]?.id
  );
}

it("creates the same items on every run", () => {
  expect(createItems()).toEqual(createItems());
});

it("offers no synonym as a distractor", () => {
  const [item] = listItems("word", "bellum");
  expect(item?.choices).toContain("bellum");
  expect(item?.choices).not.toContain("pugna");
});

it.each(["meaning", "word", "derivative", "etymon"] as const)(
  "emits no %s item for a word that looks like its answer",
  (type) => {
    expect(listItems(type, "fortuna")).toEqual([]);
    expect(listItems(type, "aqua")).toHaveLength(1);
  }
);

it("asks for a derivative by meaning when the headword would give it away", () => {
  const [item] = listItems("derivative", "bellum");
  expect(item?.prompt).toContain("guerre");
  expect(item?.prompt).not.toContain("bellum");
});

it("compares a Greek word with its descendant by transliteration", () => {
  expect(listGreekItems("etymon", "σφαῖρα")).toEqual([]);
  expect(listGreekItems("derivative", "σφαῖρα")[0]?.prompt).toContain("balle");
});

it("sets minLevel to Licence for a Greek root with one descendant", () => {
  expect(listGreekItems("etymon", "αἷμα")[0]?.minLevel).toBe(5);
});

it("rejects a distractor that a third word's gloss makes a synonym", () => {
  const rows = [
    ["via", "route", "voie"],
    ["semita", "chemin", "sente"],
  ];
  expect(listNounItems("meaning", rows, 2)).toHaveLength(1);
  expect(listNounItems("meaning", [...rows, ["iter", "route, chemin", "itinéraire"]], 2)).toEqual(
    []
  );
});

it.each([
  ["chemin", 1],
  ["lavé", 0],
  ["par la route", 0],
  ["chemin de qqn", 0],
])("emits, for the noun gloss « %s », %i meaning item", (gloss, expectedCount) => {
  expect(listNounItems("meaning", [["via", gloss, "voie"]])).toHaveLength(expectedCount);
});

it("emits no etymon item whose answer alone has the initial of the prompt", () => {
  expect(listNounItems("etymon", [["pax", "calme", "paix"]])).toEqual([]);
});

it.each([
  ["paix", 1],
  ["apaiser", 0],
  ["paisible", 0],
  ["votre", 0],
  ["pacage", 0],
])("emits, for « %s » among nouns, %i derivative item", (descendant, expectedCount) => {
  expect(listNounItems("derivative", [["pax", "calme", descendant]])).toHaveLength(expectedCount);
});

it("raises the minLevel of a derivative item to that of its answer", () => {
  expect(listNounItems("derivative", [["pax", "calme", "pacification"]])[0]?.minLevel).toBe(5);
});

it.each([
  ["paix", 1],
  ["pacification", 0],
])(
  "emits, with the distractor « %s », %i derivative item at level 1",
  (distractor, expectedCount) => {
    const rows = [
      ["via", "route", "voie"],
      ["pax", "calme", distractor],
    ];
    expect(listNounItems("derivative", rows, 2)).toHaveLength(expectedCount);
  }
);

it("emits no derivative item whose gloss has the first two letters of the answer", () => {
  expect(listNounItems("derivative", [["pax", "pacte", "paix"]])).toEqual([]);
});

it("offers exactly one valid analysis of an ambiguous form", () => {
  const validCounts = listItems("formAnalysis", "aqua").map(
    ({ variant, choices }) =>
      AQUA_FORMS.filter(({ form, label }) => form === variant && choices.includes(label)).length
  );
  expect(new Set(validCounts)).toEqual(new Set([1]));
});

it("opposes a goddess to other goddesses", () => {
  expect(listItems("culture", "Diane#culture")[0]?.choices.sort()).toEqual([
    "Cérès",
    "Diane",
    "Vesta",
    "Vénus",
  ]);
});

it("explains a culture item with originalName", () => {
  expect(listItems("culture", "Diane#culture")[0]?.explanation).toContain("Diana");
});

it("explains a culture item with its definition when originalName is absent", () => {
  expect(listItems("culture", "Cérès#culture")[0]?.explanation).toBe("Déesse des moissons.");
});

it("emits no culture item whose text names the answer", () => {
  expect(listItems("culture", "Vesta#culture")).toEqual([]);
});

it("asks only the use of a phrase whose literal meaning is transparent", () => {
  expect(listItems("phrases", "nota bene").map(({ variant }) => variant)).toEqual(["usage"]);
});
