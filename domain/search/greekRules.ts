import { applyReplacements, type Replacement } from "../replacements";
import { foldText } from "./foldText";
import type { SearchRules } from "./types";

/** Merges the letter shapes of Greek, and the usual ways of writing it in Latin letters. */
const SPELLING_REPLACEMENTS: Replacement[] = [
  [/[ςϲ]/g, "σ"],
  [/ϐ/g, "β"],
  [/y/g, "u"],
  [/k/g, "c"],
  [/rh/g, "r"],
];

const PHONETIC_REPLACEMENTS: Replacement[] = [
  [/η/g, "ε"],
  [/ω/g, "ο"],
  [/θ/g, "τ"],
  [/χ/g, "κ"],
  [/ph/g, "f"],
  [/[h ]/g, ""],
  [/(.)\1+/g, "$1"],
];

export const GREEK_SEARCH_RULES: SearchRules = {
  normalize: (text) => applyReplacements(foldText(text), SPELLING_REPLACEMENTS),
  listReducedQueries: () => [],
  createPhoneticKey: (key) => applyReplacements(key, PHONETIC_REPLACEMENTS),
  alphabet: "αβγδεζηθικλμνξοπρστυφχψω",
};
