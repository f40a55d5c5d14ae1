import type { Gender, PartOfSpeech } from "../../classical/grammar";
import { ADJECTIVE_MODELS } from "../morphology/adjectiveModels";
import { findStem } from "../morphology/findStem";
import { isModelName, isVerb, type Lemma, type ModelName } from "../morphology/morphology";
import { NOUN_MODELS } from "../morphology/nounModels";
import { PRONOUN_MODELS } from "../morphology/pronounModels";
import type { CollatinusLemma } from "./readCollatinus";

/**
 * Our models, each with the Collatinus classes it may serve. The first that fits is used. A class
 * that is not listed takes the model of the same name, if there is one.
 */
const SOURCE_CLASSES: [ModelName, string][] = [
  ["rosa", "uita roma epulae dea leda"],
  ["dominus", "lupus filius deus liberi samus delos"],
  ["ager", "ager puer"],
  ["templum", "templum castra arpinum ilion"],
  ["vulgus", "virus"],
  ["consul", "miles opes aer honor dos thales apis"],
  ["civis", "ciuis manes nauis"],
  ["mare", "mare animal moenia"],
  ["vis", "uis"],
  ["arcus", "acus lacus"],
  ["dies", "res dies"],
  ["res", "res dies"],
  ["epitome", "cybele"],
  ["Anchises", "cometes"],
  ["Boreas", "aeneas"],
  ["Lesbos", "delos samus"],
  ["Pelion", "ilion"],
  ["Orpheus", "perseus"],
  ["bonus", "doctus aureus nonus deni meus multus plerique quantuscumque artios"],
  ["pulcher", "pulcher miser"],
  ["melior", "deterior diues fortis"],
  ["fortis", "fortis facilis qualiscumque"],
  ["ingens", "fortis infans"],
  ["vetus", "uetus"],
  ["inops", "diues"],
  ["alius", "unus"],
  ["solus", "unus uter alter uterque ipse"],
  ["duo", "duo deni"],
  ["aliqui", "qui siquis"],
  ["aliquis", "quis siquis"],
  ["qui", "quicumque quinam"],
  ["quis", "quisnam"],
  ["quisque", "quisque quispiam"],
  ["quidam", "quidam quilibet quiuis"],
  ["vos", "uos"],
  ["amo", "amo imitor"],
  ["moneo", "moneo uereor licet"],
  ["lego", "lego sequor dico edo"],
  ["capio", "capio patior morior facio"],
  ["audio", "audio potior scio"],
  ["sum", "sum absum"],
  ["memini", "lego capio"],
];

const PLURAL_CLASSES = /^(?:epulae|liberi|castra|manes|opes|moenia|deni|duo|plerique|nos|uos)$/;
const SUFFIXED_CLASSES = /(?:cumque|que|nam|piam|dam|libet|quiuis|quam)$/;
const SUFFIX = /(?:cumque|que|nam|piam|dam|libet|vis|quam)$/;

/** The headwords that a model accepts, where its first ending does not say enough. */
const HEADWORD_PATTERNS: Partial<Record<ModelName, RegExp>> = {
  melior: /(?:[ij]|^min)or$/,
  alius: /^alius$/,
  memini: /i$/,
};

const PART_OF_SPEECH_PATTERNS: [PartOfSpeech, RegExp][] = [
  ["preposition", /^(?:prép|\+ acc)/],
  ["conjunction", /^(?:\(.*\) )?conj|^\+ subj/],
  ["adverb", /\badv/],
  ["interjection", /interj|excl/],
  ["numeral", /\bnum\./],
  ["pronoun", /\bpron/],
  ["adjective", /\badj/],
  ["verb", /^vb?\./],
  ["noun", /\b(?:[mfn]|npr)\./],
];

const GENDER_PATTERNS: [Gender, RegExp][] = [
  ["common", /\bm\.\W*(?:et|ou)?\W*f\.|\bf\.\W*(?:et|ou)?\W*m\./],
  ["masculine", /\bm\./],
  ["feminine", /\bf\./],
  ["neuter", /\bn\./],
];

function isCapitalized(headword: string): boolean {
  return /^[A-Z]/.test(headword);
}

function convertVerb({ headword, model, stems, notes }: CollatinusLemma, name: ModelName): Lemma {
  const [perfect, supine] = stems.map((spellings) => spellings.join("/") || undefined);
  const hasShortImperative = model === "dico" && headword.endsWith("duco");
  return {
    headword,
    model: name === "amo" && perfect?.endsWith("ded") ? "do" : name,
    perfect,
    supine,
    isSemiDeponent: name !== "fio" && headword.endsWith("o") && !perfect && /us sum/.test(notes),
    passive: model === "facio" ? "perfectOnly" : undefined,
    forms: hasShortImperative
      ? { "imperative present active second singular": headword.slice(0, -1) }
      : undefined,
  };
}

function findNumber({ headword, model, notes }: CollatinusLemma, name: ModelName): Lemma["number"] {
  if (PLURAL_CLASSES.test(model) || /^(?:i|[ao]r|u)?um\b/.test(notes)) {
    return "plural";
  }
  // In the 5th declension, only res and dies have a whole plural.
  const lacksPlural =
    name === "res" || name === "dies" || (name in NOUN_MODELS && isCapitalized(headword));
  return lacksPlural ? "singular" : undefined;
}

function convertNominal(source: CollatinusLemma, name: ModelName): Lemma {
  const { headword, model, stems } = source;
  const hasShortVocative = name === "dominus" && /^(?:[A-Z].*|fil|gen)ius$/.test(headword);
  const hasSuffix = name !== "unusquisque" && SUFFIXED_CLASSES.test(model);
  return {
    headword,
    model: hasShortVocative ? "filius" : name,
    stem:
      stems[0][0] ??
      (/^(?:ager|pulcher|acer)$/.test(model) ? headword.replace(/er$/, "r") : undefined),
    suffix: hasSuffix ? SUFFIX.exec(headword)?.[0] : undefined,
    number: findNumber(source, name),
  };
}

/** A 3rd-declension stem cannot be read off the nominative, so it must be given. */
function hasKnownStem(lemma: Lemma): boolean {
  const needsStem = /^(?:consul|civis|corpus|mare|ingens|vetus|inops|acer)$/.test(
    lemma.model ?? ""
  );
  return needsStem ? lemma.stem !== undefined : findStem(lemma) !== undefined;
}

function listCandidateModels(sourceClass: string): ModelName[] {
  const rows = SOURCE_CLASSES.filter(([, classes]) => ` ${classes} `.includes(` ${sourceClass} `));
  return rows.length === 0 && isModelName(sourceClass)
    ? [sourceClass]
    : rows.map(([model]) => model);
}

/** The result has no `model` when the word is invariable or none of ours fits it. */
export function convertLemma(source: CollatinusLemma): Lemma {
  const { headword, variants } = source;
  const lemma = listCandidateModels(source.model)
    .filter((model) => HEADWORD_PATTERNS[model]?.test(headword) ?? true)
    .map((model) =>
      isVerb({ headword, model }) ? convertVerb(source, model) : convertNominal(source, model)
    )
    .find(hasKnownStem);
  return { headword, ...lemma, variants };
}

export function findPartOfSpeech(source: CollatinusLemma, lemma: Lemma): PartOfSpeech | undefined {
  const model = lemma.model ?? "";
  const noted = PART_OF_SPEECH_PATTERNS.find(([, pattern]) => pattern.test(source.notes))?.[0];
  if (isVerb(lemma)) {
    return "verb";
  }
  if (model in PRONOUN_MODELS) {
    return "pronoun";
  }
  if (model in ADJECTIVE_MODELS) {
    return "adjective";
  }
  if (model in NOUN_MODELS || noted === "noun") {
    return isCapitalized(source.headword) ? "properNoun" : "noun";
  }
  return source.model === "aio" ? "verb" : noted;
}

export function findGender({ notes }: CollatinusLemma): Gender | undefined {
  return GENDER_PATTERNS.find(([, pattern]) => pattern.test(notes))?.[0];
}
