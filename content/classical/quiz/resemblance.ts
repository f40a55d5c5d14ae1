import { foldText } from "../../../domain/search/foldText";
import { memoize } from "../../memoize";
import { listSignificantWords } from "./quizEntry";

type SpellingKey = { text: string; rootNgrams: string[] };

const NGRAM_LENGTH = 4;
/** Later n-grams belong to suffixes, which unrelated words share. */
const ROOT_NGRAM_OFFSETS = [0, 1, 2, 3];

/** Merges the graphemes that alternate between Latin, transliterated Greek and French. */
function normalizeSpelling(word: string): string {
  return foldText(word)
    .replaceAll("ph", "f")
    .replace(/\Bh/g, "")
    .replace(/k|qu/g, "c")
    .replace(/[ao][ei]/g, "e")
    .replaceAll("ei", "i")
    .replace(/y|ou/g, "u");
}

/** The leading space makes three equal initial letters count as a common n-gram. */
const getSpellingKey = memoize((word: string): SpellingKey => {
  const text = ` ${normalizeSpelling(word)}`;
  const rootNgrams = ROOT_NGRAM_OFFSETS.map((offset) =>
    text.slice(offset, offset + NGRAM_LENGTH)
  ).filter((ngram) => ngram === text || ngram.length === NGRAM_LENGTH);
  return { text, rootNgrams };
});

/** Tests whether the first `letterCount` letters are equal, before or after normalization. */
export function sharesPrefix(left: string, right: string, letterCount: number): boolean {
  return (
    left.startsWith(right.slice(0, letterCount)) ||
    getSpellingKey(left).text.startsWith(getSpellingKey(right).text.slice(0, letterCount + 1))
  );
}

/** Tests whether the start of one word occurs in the other: « porto » and « déporter ». */
export function sharesRoot(left: string, right: string): boolean {
  const leftKey = getSpellingKey(left);
  const rightKey = getSpellingKey(right);
  return (
    leftKey.rootNgrams.some((ngram) => rightKey.text.includes(ngram)) ||
    rightKey.rootNgrams.some((ngram) => leftKey.text.includes(ngram))
  );
}

/** Tests whether `word` shares a root with a significant word of `text`. */
export function resemblesText(word: string, text: string): boolean {
  return listSignificantWords(text).some((textWord) => sharesRoot(word, textWord));
}
