import { groupBy } from "../../../domain/collections";
import type { Quote } from "../../../domain/entry";
import { sortByRank } from "../../classical/createWordEntry";
import { type Descendant, readDescendants } from "../../classical/descendants";
import { formatGloss } from "../../classical/glosses";
import type { SourceName } from "../../sources/sources";
import type { EntryDraft } from "../../types";
import { createGreekWord, type GreekWord } from "../words";
import { INDEXED_WORKS } from "./corpusWorks";
import { indexCorpus, type LemmaUsage } from "./indexCorpus";
import { type GlossedLemma, readGlossary } from "./readGlossary";
import { listRestrictedTranslations } from "./restrictedGlosses";

export const IMPORTED_SOURCES: SourceName[] = [
  "wiktionnaire-greek",
  "glaux",
  "wiktionnaire-core",
  "lexique",
];

export type GreekSources = {
  glossary: GlossedLemma[];
  /** The most frequent lemma first. */
  usages: Map<string, LemmaUsage>;
  descendants: Descendant[];
};

const MAX_DESCENDANT_COUNT = 8;

export function readGreekSources(sourcesDirectory: string): GreekSources {
  return {
    glossary: readGlossary(sourcesDirectory),
    usages: indexCorpus(sourcesDirectory, INDEXED_WORKS),
    descendants: readDescendants(sourcesDirectory, "greek"),
  };
}

function createImportedWord(
  { translations, ...lemma }: GlossedLemma,
  corpusRank: number | undefined,
  descendants: string[]
): GreekWord {
  const restrictedTexts = listRestrictedTranslations(lemma.headword, translations);
  const isRestricted = restrictedTexts.length === translations.length;
  const hiddenTexts = isRestricted ? [] : restrictedTexts;
  const word = createGreekWord({
    ...lemma,
    rank: corpusRank ?? Number.MAX_SAFE_INTEGER,
    // The source joins senses and synonyms alike with commas, so they stay one sense.
    senses: [{ text: translations.filter((text) => !hiddenTexts.includes(text)).join(", ") }],
    descendants,
    etymons: [],
    related: [],
    isRestricted,
  });
  const hiddenSense = {
    textByLevel: { 3: formatGloss(hiddenTexts.join(", ")) },
    isRestricted: true,
  };
  const entry = {
    ...word.entry,
    sourceIds: ["wiktionnaire-greek", ...(descendants.length > 0 ? ["wiktionnaire-core"] : [])],
    senses: [...word.entry.senses, ...(hiddenTexts.length > 0 ? [hiddenSense] : [])],
    isRare: corpusRank === undefined,
  };
  return { ...word, entry };
}

/** Nothing tells which of several senses a sentence illustrates, so only a sole sense gets one. */
function addQuotation(entry: EntryDraft, quotation: Quote | undefined): EntryDraft {
  const [sense, ...otherSenses] = entry.senses;
  if (!quotation || !sense || sense.quotations || otherSenses.length > 0) {
    return entry;
  }
  return { ...entry, senses: [{ ...sense, quotations: [quotation] }] };
}

function addCorpusUsage(word: GreekWord, usages: GreekSources["usages"]): GreekWord {
  const { entry, lemma } = word;
  // The corpus does not number homographs: their forms go to the one without a suffix.
  const corpusLemma = lemma.morphology?.corpusLemma ?? (lemma.homograph ? "" : lemma.headword);
  const usage = usages.get(corpusLemma);
  if (!usage) {
    return word;
  }
  return {
    ...word,
    entry: { ...addQuotation(entry, usage.quotation), sourceIds: [...entry.sourceIds, "glaux"] },
    attestations: [...usage.attestations.values()],
  };
}

/** Returns the words of the full dataset, the most frequent first. An authored word wins. */
export function importWords(sources: GreekSources, authoredWords: GreekWord[]): GreekWord[] {
  const authoredHeadwords = new Set(authoredWords.map(({ lemma }) => lemma.headword));
  const ranks = new Map(Array.from(sources.usages.keys(), (lemma, index) => [lemma, index + 1]));
  const descendantsByEtymon = groupBy(sources.descendants, ({ etymon }) => etymon);
  const importedWords = sources.glossary
    .filter(({ headword }) => !authoredHeadwords.has(headword))
    .map((lemma) => {
      const descendants = descendantsByEtymon.get(lemma.headword) ?? [];
      const frenchWords = descendants
        .slice(0, MAX_DESCENDANT_COUNT)
        .map(({ frenchWord }) => frenchWord);
      return createImportedWord(lemma, ranks.get(lemma.headword), frenchWords);
    });
  return sortByRank([...authoredWords, ...importedWords]).map((word) =>
    addCorpusUsage(word, sources.usages)
  );
}
