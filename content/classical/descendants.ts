import { readCoreWords } from "../french/sources/wiktionnaireCore";
import { memoize } from "../memoize";
import { isCrudeHeadword } from "./crudeText";
import { getLexiqueLookup } from "./frenchWords";
import type { ClassicalDictId } from "./language";
import { type Etymon, ETYMON_PARSERS } from "./parseEtymons";

export type Descendant = Etymon & { frenchWord: string };

type CommonWord = { headword: string; etymology: string; frequency: number };

/** In occurrences per million words. A pupil would not recognize a rarer descendant. */
const MIN_FREQUENCY = 0.5;

/** Returns the most frequent first. Latin and Greek share one read of the sources. */
const readCommonWords = memoize((sourcesDirectory: string): CommonWord[] => {
  const findLexiqueWord = getLexiqueLookup(sourcesDirectory);
  const words: CommonWord[] = [];
  for (const { headword, etymologies } of readCoreWords(sourcesDirectory)) {
    const etymology = etymologies[0]?.[0];
    const frequency = findLexiqueWord(headword)?.frequency ?? 0;
    const isAbbreviation = !/[aeiouyàâéèêîôû]/.test(headword);
    if (etymology && frequency >= MIN_FREQUENCY && !isAbbreviation && !isCrudeHeadword(headword)) {
      words.push({ headword, etymology, frequency });
    }
  }
  return words.sort((left, right) => right.frequency - left.frequency);
});

/** Returns the common French words that come from the language, the most frequent first. */
export function readDescendants(sourcesDirectory: string, dictId: ClassicalDictId): Descendant[] {
  return readCommonWords(sourcesDirectory).flatMap(({ headword, etymology }) =>
    ETYMON_PARSERS[dictId](etymology).map((etymon) => ({ ...etymon, frenchWord: headword }))
  );
}
