import { readLexique } from "../french/sources/lexique";
import { readCoreWords } from "../french/sources/wiktionnaireCore";
import { isCrudeText } from "./crudeText";
import type { ClassicalDictId } from "./language";

export type Descendant = {
  frenchWord: string;
  /** As the etymology spells it: a headword or an infinitive, with or without length marks. */
  etymon: string;
  /** The translation that follows the etymon, or an empty string. */
  meaning: string;
};

/** In occurrences per million words. A pupil would not recognize a rarer descendant. */
const MIN_FREQUENCY = 0.5;

const ETYMON_PATTERNS: Record<ClassicalDictId, string> = {
  latin: String.raw`latin(?: classique| impérial)? ([\p{sc=Latin}\p{M}]+)`,
  greek: String.raw`grec(?: ancien)? ([\p{sc=Greek}\p{M}]+)(?:, [\p{sc=Latin}\p{M}]+)?`,
};

/** Matches only an etymology that opens with its etymon: later mentions are often mere cognates. */
function createEtymologyPattern(dictId: ClassicalDictId): RegExp {
  const opening = String.raw`^(?:\([^)]*\)\s*)?(?:Du|Emprunté? (?:savant )?(?:au|du))`;
  return new RegExp(String.raw`${opening} ${ETYMON_PATTERNS[dictId]}(?:[\s,(]*«([^»]*)»)?`, "u");
}

/** Returns the common French words that come from the language, the most frequent first. */
export function readDescendants(sourcesDirectory: string, dictId: ClassicalDictId): Descendant[] {
  const findLexiqueWord = readLexique(sourcesDirectory);
  const getFrequency = (word: string): number => findLexiqueWord(word)?.frequency ?? 0;

  const pattern = createEtymologyPattern(dictId);
  const descendants: Descendant[] = [];
  for (const { headword, etymologies } of readCoreWords(sourcesDirectory)) {
    const [, etymon, meaning = ""] = pattern.exec(etymologies[0]?.[0] ?? "") ?? [];
    const isAbbreviation = !/[aeiouyàâéèêîôû]/.test(headword);
    if (
      etymon &&
      !isAbbreviation &&
      getFrequency(headword) >= MIN_FREQUENCY &&
      !isCrudeText(headword)
    ) {
      descendants.push({ frenchWord: headword, etymon, meaning });
    }
  }
  return descendants.sort(
    (left, right) => getFrequency(right.frenchWord) - getFrequency(left.frenchWord)
  );
}
