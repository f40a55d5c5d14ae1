import { foldText } from "../../../domain/search/foldText";
import { findStem } from "./findStem";
import { inflectLemma } from "./inflectLemma";
import { getModel, isDeponent, isImpersonal, isVerb, type Lemma } from "./morphology";
import { NOUN_MODELS } from "./nounModels";
import { PRONOUN_MODELS } from "./pronounModels";

const PRESENT_PARTS = [/^indicative present( active)? second singular/, /^infinitive present/];
const PERFECT_PART = /^indicative perfect( active)? (first|third) singular/;
const GENDER_PARTS = [/^nominative feminine/, /^nominative neuter/];

/** Returns the analyses that a dictionary cites after the headword. */
function listPartPatterns(lemma: Lemma): RegExp[] {
  if (lemma.model === "memini") {
    return [/^indicative perfect active second singular/, /^infinitive perfect/];
  }
  if (isVerb(lemma)) {
    const hasCompoundPerfect = isDeponent(lemma) || lemma.isSemiDeponent;
    return [...PRESENT_PARTS, PERFECT_PART, ...(hasCompoundPerfect ? [] : [/^supine/])];
  }
  const nominatives = getModel(lemma.model).endings.filter(({ morph }) =>
    /^nominative \w+ singular/.test(morph)
  );
  const variesByGender = new Set(nominatives.map(({ form }) => form)).size > 1;
  return variesByGender || lemma.model === "duo" ? GENDER_PARTS : [/^genitive/];
}

/** Returns what follows the headword in a dictionary: « ae », « regis », « is, ere, legī, lectum ». */
export function formatPrincipalParts(lemma: Lemma): string | undefined {
  const { model, headword } = lemma;
  if (!model) {
    return undefined;
  }
  const forms = inflectLemma(lemma).flat();
  const stem = findStem(lemma) ?? "";
  const { label } = getModel(model);
  // An ending stands alone only where it replaces a visible ending of the headword.
  const isAbbreviated =
    !(model in PRONOUN_MODELS) &&
    label !== "irrégulier" &&
    headword.startsWith(stem) &&
    /^[aeiou]/.test(headword.slice(stem.length)) &&
    /[aeiouy]/.test(foldText(stem));
  const parts = listPartPatterns(lemma).flatMap((pattern) => {
    const form = forms.find(({ morph }) => pattern.test(morph))?.form;
    const isOnMainStem = !isVerb(lemma) || PRESENT_PARTS.includes(pattern);
    return (isAbbreviated && isOnMainStem ? form?.slice(stem.length) : form) ?? [];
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
