import { z } from "zod";

import type { QuizItemDraft } from "../../types";
import { createWordEntry } from "../createWordEntry";
import { createCultureCollection, createCultureEntry } from "../culture";
import { createPhraseCollection, createPhraseEntry } from "../phrases";
import { createClassicalQuizItems } from "../quiz/createQuizItems";
import { createWordCollection } from "../wordCollection";

const WORDS = [
  ["bellum", "guerre, combat", "belliqueux"],
  ["pugna", "bataille, combat", "pugnace"],
  ["aqua", "eau", "évier"],
  ["equus", "cheval", "équitation"],
  ["nox", "nuit", "nocturne"],
  ["hortus", "jardin", "horticulture"],
  ["fortuna", "fortune", "fortuné"],
].map(([headword, sense, descendant]) => {
  const record = {
    headword,
    rank: 1,
    partOfSpeech: "noun",
    senses: [sense],
    descendants: [descendant],
  };
  return createWordEntry(
    "latin",
    createWordCollection("latin", z.never()).schema.parse(record),
    {}
  );
});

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

function createItems() {
  return createClassicalQuizItems("latin", [...WORDS, ...CULTURE, ...PHRASES], ({ id }) =>
    id === "latin:aqua" ? [AQUA_FORMS] : []
  );
}

function listItems(type: QuizItemDraft["type"], headword: string) {
  return createItems().filter((item) => item.type === type && item.entryId === `latin:${headword}`);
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
