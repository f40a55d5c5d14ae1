import { applyReplacements, type Replacement } from "../replacements";
import { foldText } from "./foldText";
import type { SearchRules } from "./types";

const ENCLITIC = /(?:que|ne|[uv]e)$/i;

const PHONETIC_REPLACEMENTS: Replacement[] = [
  [/ph/g, "f"],
  [/[h ]/g, ""],
  [/[ao]e/g, "e"],
  [/y/g, "i"],
  [/k|qu/g, "c"],
  [/(.)\1+/g, "$1"],
];

export const LATIN_SEARCH_RULES: SearchRules = {
  normalize: (text) => foldText(text).replaceAll("v", "u").replaceAll("j", "i"),
  listReducedQueries: (query) => (ENCLITIC.test(query) ? [query.replace(ENCLITIC, "")] : []),
  createPhoneticKey: (key) => applyReplacements(key, PHONETIC_REPLACEMENTS),
  alphabet: "abcdefghiklmnopqrstuxyz ",
};
