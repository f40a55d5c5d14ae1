import { groupBy, sumBy } from "../../../domain/collections";
import { foldText } from "../../../domain/search/foldText";
import { countMatches } from "../countMatches";
import { readOfficialTerms } from "../sources/franceTerme";
import { readCoreWords } from "../sources/wiktionnaireCore";
import { type ExtendedRecord, readExtendedRecords } from "../sources/wiktionnaireExtended";
import { type LearnerRecord, readLearnerRecords } from "../sources/wiktionnaireLearner";
import { closeTruncatedText } from "./cleanText";
import { createCoreSections } from "./coreSections";
import { createExtendedSections } from "./extendedSections";
import { addSection, type ImportedWords } from "./importedWord";
import { inferGrammar } from "./inferGrammar";
import { translateTags } from "./labels";
import { indexIrregularSpellings } from "./properNames";

export type ImportedCorpus = {
  words: ImportedWords;
  /** The occurrences of each spelling in the examples of wiktionnaire-core. */
  mentionCounts: Map<string, number>;
};

type Etymologies = ReadonlyMap<string, ExtendedRecord[]>;

/** A word that does not start a sentence, so that its capital is its own. */
const INNER_WORD = /(?<=[a-zà-ÿ,][ ’'])[A-Za-zÀ-ÿŒœ][A-Za-zÀ-ÿœ-]*/g;

/** The length at which wiktionnaire-learner cuts a definition. */
const TRUNCATED_LENGTH = 240;

function addCoreWords(corpus: ImportedCorpus, directory: string, etymologies: Etymologies): void {
  for (const word of readCoreWords(directory)) {
    const wholeParagraphs = etymologies.get(word.headword)?.map(({ text }) => text) ?? [];
    for (const section of createCoreSections(word, wholeParagraphs)) {
      addSection(corpus.words, word.headword, section);
    }
    const senses = word.sections.flatMap((section) => section.senses);
    for (const { text } of senses.flatMap(({ examples }) => examples)) {
      countMatches(corpus.mentionCounts, text, INNER_WORD);
    }
  }
}

function addExtendedWords(
  { words, mentionCounts }: ImportedCorpus,
  directory: string,
  etymologies: Etymologies
): void {
  const taggedRecords = readLearnerRecords(directory, "monolingual");
  const pronunciations = readExtendedRecords(directory, "phonetique");
  const taggedRecordsByKey = groupBy(taggedRecords, ({ headword }) => headword.toLowerCase());
  const irregularSpellings = indexIrregularSpellings(mentionCounts);
  const definitionsByKey = readExtendedRecords(directory, "definitions");
  for (const [key, definitions] of definitionsByKey) {
    const sections = createExtendedSections({
      key: key.replaceAll("'", "’"),
      definitions,
      etymologies: etymologies.get(key) ?? [],
      pronunciations: pronunciations.get(key) ?? [],
      taggedRecords: taggedRecordsByKey.get(key) ?? [],
      irregularSpelling: irregularSpellings.get(key),
    });
    for (const [headword, section] of sections) {
      addSection(words, headword, section);
    }
  }
  // The tagged source mixes the senses of words that differ by an accent: « plaque », « plaqué ».
  const keysByFoldedKey = groupBy(definitionsByKey.keys(), foldText);
  for (const [key, records] of taggedRecordsByKey) {
    const knownCount = definitionsByKey.get(key)?.length ?? 0;
    const hasMoreSenses = sumBy(records, ({ senses }) => senses.length) > knownCount;
    if (knownCount === 0 || (hasMoreSenses && keysByFoldedKey.get(foldText(key))?.length === 1)) {
      addTaggedWords(words, records);
    }
  }
}

function addTaggedWords(words: ImportedWords, records: LearnerRecord[]): void {
  for (const record of records) {
    const senses = record.senses.map(({ text, tags }) => {
      const isTruncated = text.length >= TRUNCATED_LENGTH && !text.endsWith(".");
      return { text: isTruncated ? closeTruncatedText(text) : text, labels: translateTags(tags) };
    });
    const grammar = inferGrammar(record.grammar, record.headword, senses[0]?.text);
    addSection(words, record.headword, { sourceId: "wiktionnaire-learner", grammar, senses });
  }
}

function addOfficialTerms(words: ImportedWords, directory: string): void {
  for (const { headword, grammar, domain, text } of readOfficialTerms(directory)) {
    const senses = [{ text, labels: [domain, "terme officiel"] }];
    addSection(words, headword, { sourceId: "franceterme", grammar, senses });
  }
}

/** Merges the sources of definitions, the most detailed first. */
export function readImportedWords(sourcesDirectory: string): ImportedCorpus {
  const corpus: ImportedCorpus = { words: new Map(), mentionCounts: new Map() };
  const etymologies = readExtendedRecords(sourcesDirectory, "historique");
  addCoreWords(corpus, sourcesDirectory, etymologies);
  addExtendedWords(corpus, sourcesDirectory, etymologies);
  addOfficialTerms(corpus.words, sourcesDirectory);
  return corpus;
}
