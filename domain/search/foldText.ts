/** Most of the millions of forms that a build folds can skip the later steps. */
const FOLDED_WORD = /^[a-zα-ω]*$/;
/** A single space between two words needs no replacement. */
const SEPARATORS = /(?! [a-z])[\s'’‘ʼ`´\-‐‑–—]+/g;
const MARKS_AND_FORMAT_CHARACTERS = /[\p{M}\p{Cf}]/gu;

/** Folds case, diacritics and ligatures, and turns apostrophes and hyphens into single spaces. */
export function foldText(text: string): string {
  if (FOLDED_WORD.test(text)) {
    return text;
  }
  const letters = text.toLowerCase().normalize("NFD").replace(MARKS_AND_FORMAT_CHARACTERS, "");
  return FOLDED_WORD.test(letters)
    ? letters
    : letters.replaceAll("œ", "oe").replaceAll("æ", "ae").replace(SEPARATORS, " ").trim();
}
