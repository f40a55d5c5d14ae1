import { applyReplacements, type Replacement } from "../replacements";
import { foldText } from "./foldText";
import type { SearchRules } from "./types";

const ENCLITIC = /(?:que|ne|[uv]e)$/i;
const PRONOUN_WITH_CUM = /^([mts]e|[nuv]obis|qu(?:[aio]|ibus))cum$/i;

/** Editors write a prefix whole or assimilated (adfero, affero), and some keep archaic vowels. */
const SPELLING_ALTERNATIONS: Replacement[] = [
  [/^ad(?=s[cpt]|gn)/i, "a"],
  [/^a(?=s[cpt]|gn)/i, "ad"],
  [/^ad([cfglnprst])/i, "a$1$1"],
  [/^a([cfglnprst])\1/i, "ad$1"],
  [/^(i|co)n([lmr])/i, "$1$2$2"],
  [/^(i|co)([lmr])\2/i, "$1n$2"],
  [/^(i|co)n(?=[bp])/i, "$1m"],
  [/^(i|co)m(?=[bp])/i, "$1n"],
  [/^(o|su)b([cfgmpr])/i, "$1$2$2"],
  [/^(o|su)([cfgmpr])\2/i, "$1b$2"],
  [/^ex(?!s)/i, "exs"],
  [/^exs/i, "ex"],
  [/([uv])o(?=l[gnpt]|[ms]$)/i, "$1u"],
  [/([uv])o(?=r[st]|st)/i, "$1e"],
  [/(ss|[tx])um(?=[aeiou])/i, "$1im"],
  [/und(?=(?:[aio]|[au]m|ae|[aiou]s|[ao]rum)$)/i, "end"],
];

const PHONETIC_REPLACEMENTS: Replacement[] = [
  [/ph/g, "f"],
  [/[h ]/g, ""],
  [/[ao]e/g, "e"],
  [/y/g, "i"],
  [/k|qu/g, "c"],
  [/(.)\1+/g, "$1"],
];

function listReducedQueries(query: string): string[] {
  const words = [query, query.replace(ENCLITIC, "").replace(PRONOUN_WITH_CUM, "$1")];
  const spellings = words.flatMap((word) => [
    word,
    ...SPELLING_ALTERNATIONS.map(([pattern, replacement]) => word.replace(pattern, replacement)),
  ]);
  return [...new Set(spellings)].filter((spelling) => spelling !== query && spelling !== "");
}

export const LATIN_SEARCH_RULES: SearchRules = {
  normalize: (text) => foldText(text).replaceAll("v", "u").replaceAll("j", "i"),
  listReducedQueries,
  createPhoneticKey: (key) => applyReplacements(key, PHONETIC_REPLACEMENTS),
  alphabet: "abcdefghiklmnopqrstuxyz ",
};
