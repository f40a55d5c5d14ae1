import { applyReplacements, type Replacement } from "../replacements";
import { foldText } from "./foldText";
import type { SearchRules } from "./types";

/** Merges the letter shapes of Greek, and the usual ways of writing it in Latin letters. */
const SPELLING_REPLACEMENTS: Replacement[] = [
  [/[ςϲ]/g, "σ"],
  [/ϐ/g, "β"],
  [/ϑ/g, "θ"],
  [/ϕ/g, "φ"],
  // Editions mark an elision with a koronis or a spacing breathing as often as with an apostrophe.
  [/[\u1FBD\u1FBF]|[,·;]/g, " "],
  [/^ +| +(?= |$)/g, ""],
  [/y/g, "u"],
  [/k/g, "c"],
  [/rh+/g, "r"],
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

const LEADING_ARTICLE = /^(?:[οη]|[οα]ι|τ(?:[οαηω]|[οηω]ν|ου|(?:[αη]|ου|[οα]ι)ς))$/;

/** A noun is often copied with its article: « ὁ λόγος ». */
function listReducedQueries(query: string): string[] {
  const [firstWord = "", ...otherWords] = query.split(" ");
  const hasArticle = otherWords.length > 0 && LEADING_ARTICLE.test(foldText(firstWord));
  return hasArticle ? [otherWords.join(" ")] : [];
}

export const GREEK_SEARCH_RULES: SearchRules = {
  normalize: (text) => applyReplacements(foldText(text), SPELLING_REPLACEMENTS),
  listReducedQueries,
  createPhoneticKey: (key) => applyReplacements(key, PHONETIC_REPLACEMENTS),
  alphabet: "αβγδεζηθικλμνξοπρστυφχψω",
};
