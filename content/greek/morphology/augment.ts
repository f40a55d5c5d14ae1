import type { Replacement } from "../../../domain/replacements";
import { listNuclei, MACRON, ROUGH_BREATHING } from "./accents";

const SYLLABIC_AUGMENT = "ε\u0313";

/** The first pattern that matches applies. `$1` is the breathing. */
const AUGMENT_RULES: Replacement[] = [
  [/^ρ\u0314/, `${SYLLABIC_AUGMENT}ρρ`],
  [/^(?=[^αεηιουω])/, SYLLABIC_AUGMENT],
  [/^αι([\u0313\u0314])/, "η$1\u0345"],
  [/^οι([\u0313\u0314])/, "ω$1\u0345"],
  [/^[αε](υ?[\u0313\u0314])\u0304?/, "η$1"],
  [/^ο([\u0313\u0314])/, "ω$1"],
  [/^([ιυ][\u0313\u0314])\u0304?/, `$1${MACRON}`],
];

export function addAugment(stem: string): string {
  const rule = AUGMENT_RULES.find(([pattern]) => pattern.test(stem));
  return rule ? stem.replace(...rule) : stem;
}

/**
 * A lengthened vowel is restored from `presentStem`. Returns undefined when `augmentedStem` has an
 * irregular augment or another root.
 */
export function removeAugment(augmentedStem: string, presentStem: string): string | undefined {
  if (/^ε\u0313[^αεηιουω]/.test(augmentedStem)) {
    return augmentedStem.slice(SYLLABIC_AUGMENT.length).replace(/^ρρ/, `ρ${ROUGH_BREATHING}`);
  }
  const [initialVowel = ""] = listNuclei(presentStem);
  const lengthenedVowel = addAugment(initialVowel).replace(MACRON, "");
  return presentStem.startsWith(initialVowel) && augmentedStem.startsWith(lengthenedVowel)
    ? initialVowel + augmentedStem.slice(lengthenedVowel.length).replace(/^\u0304/, "")
    : undefined;
}
