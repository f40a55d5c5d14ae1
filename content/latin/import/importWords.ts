import { groupBy } from "../../../domain/collections";
import { isAuthored } from "../../../domain/entry";
import { createEntryId } from "../../../domain/entryId";
import { LATIN_SEARCH_RULES } from "../../../domain/search/latinRules";
import { sortByRank } from "../../classical/createWordEntry";
import { type Descendant, readDescendants } from "../../classical/descendants";
import { hasCommonItem, listWordStems } from "../../classical/quiz/quizEntry";
import type { SourceName } from "../../sources/sources";
import type { EntryDraft } from "../../types";
import type { LatinWord } from "../authoredWords";
import { inflectLemma } from "../morphology/inflectLemma";
import { isVerb } from "../morphology/morphology";
import { createImportedWords } from "./createImportedWords";
import { enrichEntry } from "./enrichEntry";
import { findQuotations } from "./findQuotations";
import { createFormIndex, findAttestedVariants } from "./formIndex";
import { INDEXED_WORKS } from "./indexedWorks";
import { readCollatinus } from "./readCollatinus";
import { readCorpusTokens } from "./readCorpus";
import { readDerivations } from "./readDerivations";

export const IMPORTED_SOURCES: SourceName[] = [
  "collatinus",
  "latin-corpus",
  "unimorph-latin",
  "wiktionnaire-core",
  "lexique",
];

/** An authored word replaces the imported one, and those that only spell it otherwise: a for ab. */
function mergeWords(authoredWords: LatinWord[], importedWords: LatinWord[]): LatinWord[] {
  const replacedIds = new Set(
    authoredWords.flatMap(({ entry, lemma }) => [
      entry.id,
      ...(lemma.model ? [] : (lemma.variants ?? [])).map((variant) =>
        createEntryId("latin", variant)
      ),
    ])
  );
  return sortByRank([
    ...authoredWords,
    ...importedWords.filter(({ entry }) => !replacedIds.has(entry.id)),
  ]);
}

/** Other dictionaries cite a word by its headword or, for a verb, by its infinitive. */
function createCitationLookup(words: LatinWord[]): (citationForm: string) => EntryDraft[] {
  const createKey = (form: string): string =>
    `${/^\p{Lu}/u.test(form)} ${LATIN_SEARCH_RULES.normalize(form)}`;
  const citations = words.flatMap(({ entry, lemma }) => {
    const presentForms = isVerb(lemma) ? inflectLemma(lemma)[0] : undefined;
    const infinitive = presentForms?.find(({ morph }) => morph.startsWith("infinitive present"));
    return [lemma.headword, ...(infinitive ? [infinitive.form] : [])].map((form) => ({
      form,
      entry,
    }));
  });
  const citationsByKey = groupBy(citations, ({ form }) => createKey(form));
  return (citationForm) =>
    citationsByKey.get(createKey(citationForm))?.map(({ entry }) => entry) ?? [];
}

/** Of several homographs, the etymon is the only one whose meanings agree with the etymology. */
function findEtymonId(
  { frenchWord, meaning }: Descendant,
  candidates: EntryDraft[]
): string | undefined {
  const stems = listWordStems(`${frenchWord} ${meaning}`);
  const matches = candidates.filter(
    ({ aliases = [] }) =>
      candidates.length === 1 ||
      aliases.some(({ text }) => hasCommonItem(listWordStems(text), stems))
  );
  return matches.length === 1 ? matches[0]?.id : undefined;
}

/** Returns the words of the full dataset, the most frequent first. */
export function importWords(sourcesDirectory: string, authoredWords: LatinWord[]): LatinWord[] {
  const sourceLemmas = readCollatinus(sourcesDirectory);
  const texts = INDEXED_WORKS.map((work) => ({
    ...work,
    tokens: readCorpusTokens(sourcesDirectory, work.edition),
  }));
  const tokens = texts.flatMap((text) =>
    text.tokens.filter((token) => token.lemmaKey && !token.hasEnclitic)
  );
  const words = mergeWords(authoredWords, createImportedWords(sourceLemmas, tokens, authoredWords));

  const formIndex = createFormIndex(words, tokens);
  const attestedVariants = findAttestedVariants(words, tokens, formIndex);
  const quotations = findQuotations(texts, formIndex);

  const listEntries = createCitationLookup(words);
  const descendants = groupBy(readDescendants(sourcesDirectory, "latin"), (descendant) =>
    findEtymonId(descendant, listEntries(descendant.etymon))
  );
  const derivations = readDerivations(sourcesDirectory, listEntries);
  const origins = groupBy(derivations, ({ derivedId }) => derivedId);
  const derivatives = groupBy(derivations, ({ baseId }) => baseId);

  return words.map(({ entry, lemma, rank }) => ({
    rank,
    lemma: {
      ...lemma,
      variants: [...(lemma.variants ?? []), ...(attestedVariants.get(entry.id) ?? [])],
    },
    entry: isAuthored(entry)
      ? entry
      : enrichEntry(entry, {
          descendants: descendants.get(entry.id)?.map(({ frenchWord }) => frenchWord) ?? [],
          derivations: [...(origins.get(entry.id) ?? []), ...(derivatives.get(entry.id) ?? [])],
          quotation: quotations.get(entry.id),
        }),
  }));
}
