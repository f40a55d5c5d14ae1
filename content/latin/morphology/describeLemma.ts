import { MORPH_CATEGORIES } from "../../../domain/form";
import { findStem } from "./findStem";
import { inflectLemma } from "./inflectLemma";
import { getModel, isDeponent, isImpersonal, isVerb, type Lemma } from "./morphology";
import { NOUN_MODELS } from "./nounModels";
import { PRONOUN_MODELS } from "./pronounModels";
import { IRREGULAR } from "./verbModels";

const PRESENT_PARTS = [/^indicative present( active)? second singular/, /^infinitive present/];
const PERFECT_PART = /^indicative perfect( active)? (first|third) singular/;

/** Returns the analyses that a dictionary cites after the headword. */
function listPartPatterns(lemma: Lemma): RegExp[] {
  if (lemma.model === "memini") {
    return [/^indicative perfect active second singular/, /^infinitive perfect/];
  }
  if (isVerb(lemma)) {
    const hasCompoundPerfect = isDeponent(lemma) || lemma.isSemiDeponent;
    return [...PRESENT_PARTS, PERFECT_PART, ...(hasCompoundPerfect ? [] : [/^supine/])];
  }
  const [masculine, feminine, neuter] = MORPH_CATEGORIES.gender.map((gender) => {
    const nominative = `nominative ${gender} ${lemma.number ?? "singular"}`;
    return getModel(lemma.model).endings.find(({ morph }) => morph === nominative);
  });
  if (masculine?.form !== feminine?.form) {
    return [/^nominative feminine/, /^nominative neuter/];
  }
  return masculine?.form === neuter?.form ? [/^genitive/] : [/^nominative neuter/];
}

/** Returns how many letters a dictionary leaves out: only those before a visible ending. */
function countOmittedLetters(lemma: Lemma): number {
  const { headword, model = "" } = lemma;
  const stem = findStem(lemma) ?? "";
  const isAbbreviated =
    !(model in PRONOUN_MODELS) &&
    getModel(lemma.model).label !== IRREGULAR &&
    /[aeiouy]/i.test(stem) &&
    headword.startsWith(stem) &&
    /^[aeiou]/.test(headword.slice(stem.length));
  if (!isAbbreviated) {
    return 0;
  }
  // Dictionaries print « consilium, ii ».
  const keepsFinalI = stem.endsWith("i") && (model === "dominus" || model === "templum");
  return keepsFinalI ? stem.length - 1 : stem.length;
}

/** Returns what follows the headword in a dictionary: « ae », « regis », « is, ere, legī, lectum ». */
export function formatPrincipalParts(lemma: Lemma): string | undefined {
  if (!lemma.model) {
    return undefined;
  }
  const groups = inflectLemma(lemma);
  const omittedCount = countOmittedLetters(lemma);
  const parts = listPartPatterns(lemma).flatMap((pattern) => {
    const matches = groups.flatMap((forms) => forms.find(({ morph }) => pattern.test(morph)) ?? []);
    const match = matches.find(({ morph }) => morph.endsWith("singular")) ?? matches[0];
    const isOnMainStem = !isVerb(lemma) || PRESENT_PARTS.includes(pattern);
    return match?.form.slice(isOnMainStem ? omittedCount : 0) ?? [];
  });
  return parts.join(", ") || undefined;
}

/** Returns the class in the reader's words: « 3e conjugaison, déponent ». */
export function formatInflectionClass(lemma: Lemma): string | undefined {
  const isPluralNoun = lemma.number === "plural" && lemma.model && lemma.model in NOUN_MODELS;
  const remarks = [
    getModel(lemma.model).label,
    isDeponent(lemma) && "déponent",
    lemma.isSemiDeponent && "semi-déponent",
    isImpersonal(lemma) && "impersonnel",
    isPluralNoun && "au pluriel",
  ];
  return remarks.filter(Boolean).join(", ") || undefined;
}
