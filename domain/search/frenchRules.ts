import { applyReplacements, type Replacement } from "../replacements";
import { foldText } from "./foldText";
import type { SearchRules } from "./types";

const AUXILIARY_FORMS = [
  "ai|as|a|avons|avez|ont|avai(?:s|t|ent)|avi(?:ons|ez)|aie(?:s|nt)?|ait|ay(?:ons|ez|ant)",
  "suis|es|est|sommes|[êe]tes|sont|[ée]tai(?:s|t|ent)|[ée]t(?:ions|iez|ant)|soi(?:s|t|ent)",
  "soy(?:ons|ez)|(?:au|se)r(?:ai|as|a|ons|ez|ont|ais|ait|ions|iez|aient)",
  "[ef][uû](?:s|t|mes|tes|rent|sse|sses|ssions|ssiez|ssent)",
].join("|");

/** The words that can precede a headword or a verb form, in sentence order. */
const LEADING_WORDS = [
  /^(?:que |(?:jus|lors|puis|quoi)?qu’)/i,
  /^(?:(?:je|tu|ils?|elles?|on|nous|vous) |[cj]’)/i,
  /^(?:ne |n’)/i,
  /^(?:de |d’)/i,
  /^(?:(?:me|te|se|nous|vous) |[mts]’)/i,
  /^(?:(?:le|la|les|un|une|du|des) |l’)/i,
  /^(?:en|y) /i,
  new RegExp(`^(?:${AUXILIARY_FORMS}) (?:(?:pas|plus|jamais) )?(?:[ée]t[ée] )?`, "i"),
];

const VERB_PHRASE = new RegExp(
  `^(?:que |qu’)?(?:(?:je|tu|ils?|elles?|on|nous|vous|${AUXILIARY_FORMS}) |j’)`,
  "i"
);

const LEADING_LAW_WORDS = [...LEADING_WORDS, /^(?:arr[êe]t|d[ée]cision|affaire) /i];

/** Uppercase letters stand for sounds, so that no later replacement matches them. */
const PHONETIC_REPLACEMENTS: Replacement[] = [
  [/ /g, ""],
  [/ph/g, "f"],
  [/ch(?=[lnr])/g, "k"],
  [/s?ch|sh/g, "C"],
  [/h/g, ""],
  [/y/g, "i"],
  [/s?c(?=[ei])|t(?=i(?:on|el|al|eu))/g, "s"],
  [/qu?|c/g, "k"],
  [/ge(?=[ao])|g(?=[ei])/g, "j"],
  [/gu(?=[aeio])/g, "g"],
  [/e?au/g, "o"],
  [/oeu/g, "eu"],
  [/(?:[ae]?i|u)[nm](?![aeioumn])/g, "I"],
  [/[ae][nm](?![aeioumn])/g, "A"],
  [/o[nm](?![aeioumn])/g, "O"],
  [/[ae]i/g, "e"],
  [/oi|oua/g, "wa"],
  [/(?:e[rz]|e*[dpt]?[sx]?)$/, ""],
  [/x/g, "ks"],
  [/z/g, "s"],
  [/(.)\1+/g, "$1"],
];

function listQueriesWithoutLeadingWords(query: string, patterns: RegExp[]): string[] {
  const reducedQueries: string[] = [];
  let remainder = query;
  for (const pattern of patterns) {
    if (pattern.test(remainder)) {
      remainder = remainder.replace(pattern, "");
      reducedQueries.push(remainder);
    }
  }
  return reducedQueries;
}

export const FRENCH_SEARCH_RULES: SearchRules = {
  normalize: foldText,
  listReducedQueries: (query) => listQueriesWithoutLeadingWords(query, LEADING_WORDS),
  isVerbPhrase: (query) => VERB_PHRASE.test(query),
  createPhoneticKey: (key) => applyReplacements(key, PHONETIC_REPLACEMENTS),
  alphabet: "abcdefghijklmnopqrstuvwxyz ",
};

export const LAW_SEARCH_RULES: SearchRules = {
  ...FRENCH_SEARCH_RULES,
  listReducedQueries: (query) => listQueriesWithoutLeadingWords(query, LEADING_LAW_WORDS),
};
