import { applyReplacements, type Replacement } from "../domain/replacements";

const TYPOGRAPHY_REPLACEMENTS: Replacement[] = [
  [/[ \t\r\n]{2,}|[\t\r\n]/g, " "],
  [/'/g, "’"],
  [/\.\.\./g, "…"],
  [/"([^"]+)"/g, "«$1»"],
  [/«\s*/g, "«\u00A0"],
  [/\s*»/g, "\u00A0»"],
  [/\s([:;!?%])/g, "\u00A0$1"],
  [/(?<=\d) (?=\d{3}\b)/g, "\u00A0"],
];

/** Sets curly apostrophes, guillemets and no-break spaces. */
export function applyFrenchTypography(text: string): string {
  return applyReplacements(text.trim(), TYPOGRAPHY_REPLACEMENTS);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
