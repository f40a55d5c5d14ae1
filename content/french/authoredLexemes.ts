import { countMatches } from "./countMatches";
import { createAuthoredEntry } from "./createAuthoredEntry";
import { classifyForms } from "./declension";
import type { PartOfSpeech } from "./grammar";
import type { Lexeme } from "./lexeme";
import { mentionsPronominalUse } from "./verbs/verbGrammar";
import type { AuthoredWord } from "./wordCollection";

const AUXILIARIES = new Set(["être", "avoir"]);

function listTexts(word: AuthoredWord): string[] {
  return [
    ...Object.values(word.levels),
    ...word.otherSenses.map(({ text }) => text),
    word.childExample,
    word.example,
  ];
}

function hasPartOfSpeech(word: AuthoredWord, partOfSpeech: PartOfSpeech): boolean {
  return [word, ...word.otherSenses].some((sense) => sense.partOfSpeech === partOfSpeech);
}

function createLexeme(word: AuthoredWord): Lexeme {
  const { headword } = word;
  const isNominal = hasPartOfSpeech(word, "noun") || hasPartOfSpeech(word, "adjective");
  return {
    headword,
    entry: createAuthoredEntry(word),
    verbUsage: hasPartOfSpeech(word, "verb")
      ? {
          isPronominalOnly: word.isPronominal,
          hasPronominalUse: mentionsPronominalUse(headword, listTexts(word)),
        }
      : undefined,
    declension: { ...classifyForms(word.forms), isExhaustive: !isNominal },
  };
}

/**
 * Returns the lexemes by estimated frequency, for the dataset that has no corpus: the auxiliaries,
 * then the words that the authored texts use most, weighted toward the lowest `minLevel`.
 */
export function createAuthoredLexemes(words: AuthoredWord[]): Lexeme[] {
  const tokenCounts = new Map<string, number>();
  for (const text of words.flatMap(listTexts)) {
    countMatches(tokenCounts, text.toLowerCase(), /[\p{L}-]+/gu);
  }
  const estimateFrequency = ({ headword, minLevel }: AuthoredWord): number =>
    AUXILIARIES.has(headword)
      ? Number.MAX_SAFE_INTEGER
      : (tokenCounts.get(headword) ?? 1) / minLevel;
  return words
    .toSorted((left, right) => estimateFrequency(right) - estimateFrequency(left))
    .map(createLexeme);
}
