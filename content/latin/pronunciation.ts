import { applyReplacements, type Replacement } from "../../domain/replacements";
import { foldText } from "../../domain/search/foldText";

/**
 * Gives each sound one character. A, O, U, E and I are the diphthongs ae, oe, au, eu and ui; Q, G
 * and S are kw, gw and sw. A dot keeps two vowels in hiatus.
 */
const SOUND_REPLACEMENTS: Replacement[] = [
  [/^a(?=er(?:ius)?$|en(?:e?us|um)$)|^po(?=e[mst])|^co(?=e(?:o|mo|mp|rc))/, "$&."],
  [/ph/g, "f"],
  [/(?<=[ctr])h/g, ""],
  [/qu/g, "Q"],
  [/(?<=n)gu(?=[aeiou])/g, "G"],
  [/su(?=a[dsv]|e(?:sc|t|f|b))/g, "S"],
  [/(?<=^[ch])ui(?=c?$)/, "I"],
  [/(?<=^[chns])eu$|^eu(?!nt|nd|m$)|(?<=^n)eu(?=t)/, "E"],
  [/ae/g, "A"],
  [/oe/g, "O"],
  [/au/g, "U"],
  [/(?<=[aeiou])i(?=[aeou])/g, "j"],
  [/c/g, "k"],
  [/xs?/g, "ks"],
  [/\./g, ""],
];

/** A syllable starts at its vowel, after one consonant or a stop and a liquid. */
const SYLLABLE_BOUNDARY =
  /([aeiouyAOUEI][^aeiouyAOUEI]*?)(?=(?:[pbkgf][lr]|[td]r|[^aeiouyAOUEI])?[aeiouyAOUEI])/g;

/** Doubled letters stop a French reader from voicing an s, dropping it, or nasalizing a vowel. */
const SPELLING_REPLACEMENTS: Replacement[] = [
  [/u/g, "ou"],
  [/y/g, "u"],
  [/g(?=[eiE])/g, "gu"],
  [/e(?=-|$)/g, "é"],
  [/e/g, "è"],
  [/(?<=[aéèiouAOUEI]-)s|s$/g, "ss"],
  [/(?<=[aèiou])([mn])(?!-[mn])/g, "$1$1"],
  [/j/g, "y"],
  [/v/g, "w"],
  [/z/g, "dz"],
  [/A/g, "aï"],
  [/O/g, "oï"],
  [/U/g, "aou"],
  [/E/g, "éou"],
  [/I/g, "ouï"],
  [/Q/g, "kw"],
  [/G/g, "gw"],
  [/S/g, "sw"],
];

/** Spells the restored pronunciation of `headword` for a French pupil: rosa gives « ro-ssa ». */
export function formatPronunciation(headword: string): string {
  return foldText(headword).replace(/\S+/g, (word) => {
    const syllables = applyReplacements(word, SOUND_REPLACEMENTS).replace(SYLLABLE_BOUNDARY, "$1-");
    return applyReplacements(syllables, SPELLING_REPLACEMENTS);
  });
}
