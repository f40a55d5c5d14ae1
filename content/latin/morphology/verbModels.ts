import type { InflectionModel } from "./endingTable";
import { createPersonRow, createPresentEndings, type PresentSystem } from "./presentSystem";

export const IRREGULAR = "irrégulier";

function createModel(label: string, system: PresentSystem): InflectionModel {
  return { label, endings: createPresentEndings(system) };
}

/** The imperfect in -bam and the future in -bō, after `vowel`. */
function createBoTenses(vowel: string): Pick<PresentSystem, "imperfect" | "future"> {
  return {
    imperfect: createPersonRow(`${vowel}b`, "a"),
    future: "bō bis bit bimus bitis bunt".replace(/\S+/g, `${vowel}$&`),
  };
}

/** What the 3rd and 4th conjugations share. `glide` is the i of capiō and audiō. */
function createAmTenses(glide: "" | "i"): Omit<PresentSystem, "present" | "infinitive"> {
  return {
    imperfect: createPersonRow(`${glide}ēb`, "a"),
    future: createPersonRow(glide, "e").replace("em", "am"),
    subjunctive: createPersonRow(glide, "a"),
    participle: [`${glide}ēns`, `${glide}ent`],
    gerundStem: `${glide}end`,
  };
}

/** The prefix of a compound of sum has one form before s and one before e: pos-sum, pot-es. */
function createSumSystem(beforeS: string, beforeE: string): PresentSystem {
  const addPrefixes = (row: string): string =>
    row.replace(/\S+/g, (form) => (form.startsWith("s") ? beforeS : beforeE) + form);
  return {
    present: addPrefixes("sum es est sumus estis sunt"),
    imperfect: addPrefixes(createPersonRow("er", "a")),
    future: addPrefixes("erō eris erit erimus eritis erunt"),
    subjunctive: addPrefixes(createPersonRow("s", "i")),
    imperative: addPrefixes("es este"),
    infinitive: addPrefixes("esse"),
  };
}

function createVoloSystem(stem: string, present: string, infinitive: string): PresentSystem {
  return {
    present,
    imperfect: createPersonRow(`${stem}ēb`, "a"),
    future: createPersonRow(stem, "e").replace("em", "am"),
    subjunctive: createPersonRow(infinitive.slice(0, -2), "i"),
    infinitive,
  };
}

/** The stem vowel is long, except in dō and its compounds. */
function createFirstConjugation(vowel: "ā" | "a"): InflectionModel {
  return createModel("1re conjugaison", {
    ...createBoTenses(vowel),
    present: `ō ās at ${vowel}mus ${vowel}tis ant`,
    subjunctive: createPersonRow("", "e"),
    imperative: `ā ${vowel}te`,
    infinitive: `${vowel}re`,
    passiveInfinitive: `${vowel}rī`,
    participle: ["āns", "ant"],
    gerundStem: "and",
  });
}

export const VERB_MODELS = {
  amo: createFirstConjugation("ā"),
  do: createFirstConjugation("a"),
  moneo: createModel("2e conjugaison", {
    ...createBoTenses("ē"),
    present: "eō ēs et ēmus ētis ent",
    subjunctive: createPersonRow("e", "a"),
    imperative: "ē ēte",
    infinitive: "ēre",
    passiveInfinitive: "ērī",
    participle: ["ēns", "ent"],
    gerundStem: "end",
  }),
  lego: createModel("3e conjugaison", {
    ...createAmTenses(""),
    present: "ō is it imus itis unt",
    imperative: "e ite",
    infinitive: "ere",
    passiveInfinitive: "ī",
  }),
  capio: createModel("3e conjugaison mixte", {
    ...createAmTenses("i"),
    present: "iō is it imus itis iunt",
    imperative: "e ite",
    infinitive: "ere",
    passiveInfinitive: "ī",
  }),
  audio: createModel("4e conjugaison", {
    ...createAmTenses("i"),
    present: "iō īs it īmus ītis iunt",
    imperative: "ī īte",
    infinitive: "īre",
    passiveInfinitive: "īrī",
  }),
  fero: createModel(IRREGULAR, {
    ...createAmTenses(""),
    present: "ō s t imus tis unt",
    imperative: "0 te",
    infinitive: "re",
    passiveInfinitive: "rī",
  }),
  eo: createModel(IRREGULAR, {
    ...createBoTenses("ī"),
    present: "eō īs it īmus ītis eunt",
    subjunctive: createPersonRow("e", "a"),
    imperative: "ī īte",
    infinitive: "īre",
    passiveInfinitive: "īrī",
    participle: ["iēns", "eunt"],
    gerundStem: "eund",
  }),
  fio: createModel(IRREGULAR, {
    ...createAmTenses("i"),
    present: "iō īs it īmus ītis iunt",
    imperative: "ī īte",
    infinitive: "ierī",
    participle: undefined,
    gerundStem: undefined,
  }),
  sum: createModel(IRREGULAR, createSumSystem("", "")),
  prosum: createModel(IRREGULAR, createSumSystem("", "d")),
  possum: createModel(IRREGULAR, {
    ...createSumSystem("s", "t"),
    imperative: undefined,
    infinitive: "sse",
  }),
  volo: createModel(IRREGULAR, {
    ...createVoloSystem("ol", "olō īs ult~olt olumus ultis~oltis olunt", "elle"),
    participle: ["olēns", "olent"],
  }),
  nolo: createModel(IRREGULAR, {
    ...createVoloSystem("ol", "olō on_vīs on_vult olumus on_vultis olunt", "olle"),
    imperative: "olī olīte",
    participle: ["olēns", "olent"],
  }),
  malo: createModel(IRREGULAR, createVoloSystem("l", "lō vīs vult~volt lumus vultis lunt", "lle")),
  /** A verb that has only the tenses of the perfect. */
  memini: { label: "défectif", endings: [] },
};
