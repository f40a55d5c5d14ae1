import type { Level } from "../../domain/level";
import { readCollection } from "../authored/readCollection";
import { formatGrammar, getWordClass, type WordClass } from "../french/grammar";
import { readLexique } from "../french/sources/lexique";
import { WORD_COLLECTION } from "../french/wordCollection";
import { memoize } from "../memoize";
import type { BuildContext } from "../types";

export type FrenchWord = { wordClass: WordClass; minLevel: Level };

/** Returns undefined for a `headword` that is unknown, or too rare for a quiz. */
export type FrenchWordLookup = (headword: string) => FrenchWord | undefined;

/**
 * The lowest frequency, per million words, of each `minLevel`. A quiz shows no definition, so the
 * thresholds are stricter than those of the French dictionary.
 */
const MIN_QUIZ_FREQUENCIES: [Level, number][] = [
  [3, 5],
  [4, 1.5],
  [5, 0.5],
  [6, 0.2],
];

export const getLexiqueLookup = memoize(readLexique);

const readAuthoredWords = memoize(
  (dataDirectory: string): Map<string, FrenchWord> =>
    new Map(
      readCollection(WORD_COLLECTION, dataDirectory).map(({ headword, partOfSpeech, minLevel }) => [
        headword,
        { wordClass: getWordClass(formatGrammar(partOfSpeech)), minLevel },
      ])
    )
);

function findImportedWord(sourcesDirectory: string, headword: string): FrenchWord | undefined {
  const { wordClass, frequency = 0 } = getLexiqueLookup(sourcesDirectory)(headword) ?? {};
  const minLevel = MIN_QUIZ_FREQUENCIES.find(([, minimum]) => frequency >= minimum)?.[0];
  return wordClass && minLevel ? { wordClass, minLevel } : undefined;
}

/** Looks in the authored French words, then, when `dataset` is full, in Lexique. */
export function createFrenchWordLookup(context: BuildContext): FrenchWordLookup {
  const { dataset, dataDirectory, sourcesDirectory } = context;
  return (headword) =>
    readAuthoredWords(dataDirectory).get(headword) ??
    (dataset === "full" ? findImportedWord(sourcesDirectory, headword) : undefined);
}
