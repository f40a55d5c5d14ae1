import { applyReplacements, type Replacement } from "../domain/replacements";

const WORD_REPLACEMENTS: Replacement[] = [
  [/[ \t\r\n]{2,}|[\t\r\n]/g, " "],
  [/'/g, "’"],
];

/** Matches wherever one of PUNCTUATION_REPLACEMENTS could. Most texts are spared them all. */
const PUNCTUATION_HINT = /["«»:;!?%]|\.\.|\d \d/;

const PUNCTUATION_REPLACEMENTS: Replacement[] = [
  [/\.\.\./g, "…"],
  [/"([^"]+)"/g, "«$1»"],
  [/«\s*/g, "«\u00A0"],
  [/\s*»/g, "\u00A0»"],
  [/\s([:;!?%])/g, "\u00A0$1"],
  [/(?<=\d) (?=\d{3}\b)/g, "\u00A0"],
];

/** Sets curly apostrophes, guillemets and no-break spaces. */
export function applyFrenchTypography(text: string): string {
  const words = applyReplacements(text.trim(), WORD_REPLACEMENTS);
  return PUNCTUATION_HINT.test(words) ? applyReplacements(words, PUNCTUATION_REPLACEMENTS) : words;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
