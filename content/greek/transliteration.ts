import { applyReplacements, type Replacement } from "../../domain/replacements";
import { capitalizeText } from "../typography";

const GREEK_LETTERS = "αβγδεζηθικλμνξοπρσςτυφχψω";
const LATIN_LETTERS = "a b g d e z ē th i k l m n x o p r s s t y ph ch ps ō".split(" ");

const CONTEXT_REPLACEMENTS: Replacement[] = [
  [/^ρ\u0314/, "rh"],
  [/^(\p{L}{1,2})\u0314/u, "h$1"],
  [/γ(?=[γκξχ])/g, "n"],
  [/(?<=[αεηο])υ(?!\u0308)|υ(?=ι(?!\u0308))/g, "u"],
  [/\p{M}/gu, ""],
];

/** Replaces each Greek letter of `text` by the item of `spellings` at its index in the alphabet. */
export function replaceLetters(text: string, spellings: string[]): string {
  return text.replace(/[α-ω]/g, (letter) => spellings[GREEK_LETTERS.indexOf(letter)] ?? letter);
}

export function transliterateText(text: string): string {
  return text.normalize("NFD").replace(/[\p{L}\p{M}]+/gu, (word) => {
    const lowerCaseWord = word.toLowerCase();
    const spelling = replaceLetters(
      applyReplacements(lowerCaseWord, CONTEXT_REPLACEMENTS),
      LATIN_LETTERS
    );
    return word === lowerCaseWord ? spelling : capitalizeText(spelling);
  });
}
