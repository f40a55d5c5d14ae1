import { deduplicateBy, groupBy } from "../../../domain/collections";
import { LATIN_SEARCH_RULES } from "../../../domain/search/latinRules";
import type { LatinWord } from "../authoredWords";
import { inflectLemma } from "../morphology/inflectLemma";
import type { CorpusToken } from "./readCorpus";

const { normalize } = LATIN_SEARCH_RULES;

/** Returns the words of which `spelling` is the headword or a form. */
export type FormIndex = (spelling: string) => LatinWord[];

/** How often a form of one word must be lemmatized as another to lead there too: minime, parum. */
const MIN_SHARED_FORM_COUNT = 5;

function getKey({ lemma }: LatinWord): string {
  return normalize(lemma.headword);
}

/** Indexes only the lemmas and forms that occur in `tokens`. */
export function createFormIndex(words: LatinWord[], tokens: CorpusToken[]): FormIndex {
  const spellings = new Set(tokens.map(({ text }) => text));
  const wordsByKey = new Map(
    Array.from(spellings, (text) => [normalize(text), new Set<LatinWord>()])
  );
  const lemmaKeys = new Set(tokens.map(({ lemmaKey }) => lemmaKey));
  for (const word of words.filter((candidate) => lemmaKeys.has(getKey(candidate)))) {
    wordsByKey.get(getKey(word))?.add(word);
    for (const { form } of inflectLemma(word.lemma).flat()) {
      wordsByKey.get(normalize(form))?.add(word);
    }
  }
  return (spelling) => [...(wordsByKey.get(normalize(spelling)) ?? [])];
}

/** Returns, by entry id, the attested spellings that the engine does not produce. */
export function findAttestedVariants(
  words: LatinWord[],
  tokens: CorpusToken[],
  listWords: FormIndex
): Map<string, string[]> {
  const wordsByKey = new Map(deduplicateBy(words, getKey).map((word) => [getKey(word), word]));
  const variants = new Map<string, string[]>();
  for (const [spelling, occurrences] of groupBy(tokens, ({ text }) => text.toLowerCase())) {
    const knownKeys = listWords(spelling).map(getKey);
    const minCount = knownKeys.length > 0 ? MIN_SHARED_FORM_COUNT : 1;
    for (const [lemmaKey, { length }] of groupBy(occurrences, (token) => token.lemmaKey)) {
      const entryId = wordsByKey.get(lemmaKey)?.entry.id;
      const isUsualLemma = length >= Math.max(minCount, occurrences.length / 2);
      if (entryId && isUsualLemma && !knownKeys.includes(lemmaKey)) {
        variants.set(entryId, [...(variants.get(entryId) ?? []), spelling]);
      }
    }
  }
  return variants;
}
