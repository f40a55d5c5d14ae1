import { applyReplacements, type Replacement } from "../../domain/replacements";
import { NUCLEUS } from "./morphology/accents";
import { replaceLetters } from "./transliteration";

const LETTER_SOUNDS = "a b g d é dz è t i k l m n ks o p r s ss t u f k ps ô".split(" ");

/** Each syllable starts out closed after its vowel; the first rule moves that boundary. */
const SOUND_REPLACEMENTS: Replacement[] = [
  [/-(?![πβφκγχ][ρλ]|[τδθ]ρ)([^αεηιουω])(?=[^αεηιουω])/g, "$1-"],
  [/-(?=[^αεηιουω]*$)/g, ""],
  [/^([αεηιουω]{1,2})\u0314/, "h$1"],
  [/\p{M}/gu, ""],
  [/ου/g, "ou"],
  [/αυ/g, "au"],
  [/[εη]υ/g, "eu"],
  [/ει/g, "eï"],
  [/(?<=[αο])ι/g, "ï"],
  [/γ(?=-?[γκξχ])/g, "ν"],
  [/γ(?=[εηιe])/g, "gu"],
  // French would read a single n or m as a nasal vowel, and a single s between vowels as z.
  [/([μν])(?=$|ξ|-(?!\1))/g, "$1$1"],
  [/(?<=[αεηιουωuï]-)σ(?=[αεηιουωaeo])/g, "ss"],
];

/** Spells the Erasmian pronunciation of French schools, syllable by syllable: « lo-goss ». */
export function formatPronunciation(text: string): string {
  const words =
    text
      .toLowerCase()
      .normalize("NFD")
      .replace(/’ /g, "")
      .match(/[\p{L}\p{M}]+/gu) ?? [];
  return words
    .map((word) => applyReplacements(word.replace(NUCLEUS, "$&-"), SOUND_REPLACEMENTS))
    .map((word) => replaceLetters(word, LETTER_SOUNDS))
    .join(" ");
}
