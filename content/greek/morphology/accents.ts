// The engine works on NFD text, where a macron marks a long α, ι or υ.
export const MACRON = "\u0304";
export const ACUTE = "\u0301";
export const CIRCUMFLEX = "\u0342";
export const ROUGH_BREATHING = "\u0314";

const ACCENT = /[\u0301\u0342]/;
/** The vowel or diphthong of a syllable, with its diacritics. */
export const NUCLEUS = /(?:(?:[αεουΑΕΟΥ]ι|[αεηοΑΕΗΟ]υ)(?!\p{M}*\u0308)|[αεηιουωΑΕΗΙΟΥΩ])\p{M}*/gu;
const SHORT_NUCLEUS = /^[αειουΑΕΙΟΥ][\u0301\u0308\u0313\u0314]*$/;

export function listNuclei(word: string): string[] {
  return word.match(NUCLEUS) ?? [];
}

function hasAccent(text: string): boolean {
  return ACCENT.test(text);
}

/** A circumflex proves that its vowel is long, so a lone α, ι or υ keeps a macron in its place. */
export function removeAccents(word: string): string {
  return word
    .replace(/(?<=(?:α|(?<![αεου])ι|(?<![αεηο])υ)[\u0308\u0313\u0314]?)\u0342(?!\u0345)/g, MACRON)
    .replace(/[\u0301\u0342]/g, "");
}

/** Returns the index of the accented syllable, or -1. */
export function findAccentIndex(word: string): number {
  return listNuclei(word).findIndex(hasAccent);
}

export function hasFinalAccent(word: string): boolean {
  return hasAccent(listNuclei(word).at(-1) ?? "");
}

/** Final -αι and -οι count as short, except in the optative, whose endings carry a macron. */
export function hasLongUltima(word: string): boolean {
  return !/[αο]ι\u0301?$/.test(word) && !SHORT_NUCLEUS.test(listNuclei(word).at(-1) ?? "ε");
}

export function insertAccent(word: string, syllableIndex: number, accent: string): string {
  let index = 0;
  return word.replace(NUCLEUS, (nucleus) =>
    index++ === syllableIndex ? nucleus + accent : nucleus
  );
}

/**
 * Accents the syllable at `preferredIndex`, or the nearest later one that the length of the ultima
 * allows. A long ultima takes `longUltimaAccent`. A word that has an accent is returned unchanged.
 */
export function placeAccent(
  word: string,
  preferredIndex: number,
  longUltimaAccent = ACUTE
): string {
  if (hasAccent(word)) {
    return word;
  }
  const nuclei = listNuclei(word);
  const lastIndex = nuclei.length - 1;
  const isUltimaLong = hasLongUltima(word);
  const index = Math.min(
    lastIndex,
    Math.max(0, preferredIndex, lastIndex - (isUltimaLong ? 1 : 2))
  );
  if (index === lastIndex) {
    return insertAccent(word, index, isUltimaLong ? longUltimaAccent : ACUTE);
  }
  const isLongPenult = index === lastIndex - 1 && !SHORT_NUCLEUS.test(nuclei[index] ?? "");
  return insertAccent(word, index, isLongPenult && !isUltimaLong ? CIRCUMFLEX : ACUTE);
}

/** Converts authored text, where `_` follows a long vowel, to the engine's spelling. */
export function parseSpelling(text: string): string {
  return text.normalize("NFD").replaceAll("_", MACRON);
}

export function formatSpelling(word: string): string {
  return word.replaceAll(MACRON, "").normalize("NFC");
}
