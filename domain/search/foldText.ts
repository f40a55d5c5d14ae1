const FOLDED_WORD = /^[a-z]*$/;
const SEPARATORS = /[\s'’‘ʼ`´\-‐‑–—]+/g;
const MARKS_AND_FORMAT_CHARACTERS = /[\p{M}\p{Cf}]/gu;

/** Folds case, diacritics and ligatures, and turns apostrophes and hyphens into single spaces. */
export function foldText(text: string): string {
  if (FOLDED_WORD.test(text)) {
    return text;
  }
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(MARKS_AND_FORMAT_CHARACTERS, "")
    .replaceAll("œ", "oe")
    .replaceAll("æ", "ae")
    .replace(SEPARATORS, " ")
    .trim();
}
