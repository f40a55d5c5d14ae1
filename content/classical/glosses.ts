import type { Alias } from "../../domain/search/types";
import { capitalizeText } from "../typography";

const MAX_MEANING_WORD_COUNT = 4;

/** Gives a gloss the capital and the full stop of a sense. */
export function formatGloss(gloss: string): string {
  return capitalizeText(/[.!?…]$/.test(gloss) ? gloss : `${gloss}.`);
}

/** Splits a gloss into its translations, without the remarks in brackets. */
export function listTranslations(gloss: string): string[] {
  return gloss
    .replace(/\s*(?:\([^)]*\)|\[[^\]]*\])/g, "")
    .split(/[,;:]/)
    .map((translation) => translation.replace(/^[\s.]+|[\s.!?]+$/g, ""))
    .filter((translation) => /\p{L}/u.test(translation));
}

/** Makes an entry searchable by its short French translations. */
export function createMeaningAliases(glosses: string[]): Alias[] {
  const meanings = glosses
    .flatMap(listTranslations)
    .map((translation) => translation.replace(/^(?:(?:le|la|les|un|une) |l’)/i, ""))
    .filter((meaning) => meaning.split(" ").length <= MAX_MEANING_WORD_COUNT);
  return [...new Set(meanings)].map((text) => ({ kind: "meaning", text }));
}
