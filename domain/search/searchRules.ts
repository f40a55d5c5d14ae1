import type { DictId } from "../dictionary";
import { FRENCH_SEARCH_RULES, LAW_SEARCH_RULES } from "./frenchRules";
import { GREEK_SEARCH_RULES } from "./greekRules";
import { LATIN_SEARCH_RULES } from "./latinRules";
import type { SearchRules } from "./types";

export const SEARCH_RULES: Record<DictId, SearchRules> = {
  french: FRENCH_SEARCH_RULES,
  latin: LATIN_SEARCH_RULES,
  greek: GREEK_SEARCH_RULES,
  law: LAW_SEARCH_RULES,
  geography: FRENCH_SEARCH_RULES,
  ai: FRENCH_SEARCH_RULES,
};
