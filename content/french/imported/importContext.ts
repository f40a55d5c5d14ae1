import { groupBy, sumBy } from "../../../domain/collections";
import type { BuildContext } from "../../types";
import type { WordClass } from "../grammar";
import { readLexique } from "../sources/lexique";
import { readDerivations } from "../sources/morphynet";
import {
  type LearnerRecord,
  readLearnerRecords,
  SIMPLIFIED_SOURCE,
} from "../sources/wiktionnaireLearner";
import { readWordLists } from "../wordLists";
import { type ContentFilter, createContentFilter } from "./contentFilter";
import { createFamilyLookup, type FamilyLookup } from "./families";
import { addSection, type ImportedWords } from "./importedWord";
import { readImportedWords } from "./readImportedWords";

/** Everything that the creation of an imported entry looks up. */
export type ImportContext = {
  words: ImportedWords;
  simplifiedRecords: ReadonlyMap<string, LearnerRecord[]>;
  filter: ContentFilter;
  findFamily: FamilyLookup;
  /** Returns occurrences per million words, or undefined for a word that no corpus attests. */
  findFrequency: (headword: string) => number | undefined;
  findUsualWordClass: (headword: string) => WordClass | undefined;
};

/** Above the number of times that a word occurs in the examples of its own entry. */
const MIN_MENTION_COUNT = 6;

/** Adds the few words that have a simplified text and no other definition. */
function addSimplifiedWords(
  words: ImportedWords,
  records: ImportContext["simplifiedRecords"]
): void {
  const missingRecords = [...records].flatMap(([headword, group]) =>
    words.has(headword) ? [] : group
  );
  for (const { headword, grammar, senses } of missingRecords) {
    addSection(words, headword, {
      sourceId: SIMPLIFIED_SOURCE.id,
      grammar,
      senses: senses.map(({ text }) => ({ text, labels: [] })),
    });
  }
}

export function createImportContext(context: BuildContext): ImportContext {
  const { sourcesDirectory, dataDirectory } = context;
  const { words, mentionCounts } = readImportedWords(sourcesDirectory);
  const simplifiedRecords = groupBy(
    readLearnerRecords(sourcesDirectory, "learner"),
    ({ headword }) => headword.replaceAll("'", "’")
  );
  addSimplifiedWords(words, simplifiedRecords);
  const findLexiqueWord = readLexique(sourcesDirectory);
  const totalMentionCount = sumBy([...mentionCounts.values()], (count) => count);

  /** Lexique has no proper names and no recent words. « Paris » counts, the surname « Petit » not. */
  function estimateFrequency(headword: string): number | undefined {
    const count = mentionCounts.get(headword) ?? 0;
    return count >= MIN_MENTION_COUNT && count >= (mentionCounts.get(headword.toLowerCase()) ?? 0)
      ? (count / totalMentionCount) * 1e6
      : undefined;
  }

  const frequencies = new Map<string, number>();
  for (const headword of words.keys()) {
    const lexiqueWord = findLexiqueWord(headword);
    const frequency = lexiqueWord ? lexiqueWord.frequency : estimateFrequency(headword);
    if (frequency !== undefined) {
      frequencies.set(headword, frequency);
    }
  }

  return {
    words,
    simplifiedRecords,
    filter: createContentFilter(readWordLists(dataDirectory)),
    findFamily: createFamilyLookup(words, readDerivations(sourcesDirectory)),
    findFrequency: (headword) => frequencies.get(headword),
    findUsualWordClass: (headword) => findLexiqueWord(headword)?.wordClass,
  };
}
