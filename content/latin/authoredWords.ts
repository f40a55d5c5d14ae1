import { createWordEntry } from "../classical/createWordEntry";
import { type AuthoredWord, createWordCollection } from "../classical/wordCollection";
import type { EntryDraft } from "../types";
import { formatInflectionClass, formatPrincipalParts } from "./morphology/describeLemma";
import { findStem } from "./morphology/findStem";
import { isVerb, type Lemma, type Morphology, morphologySchema } from "./morphology/morphology";
import { formatPronunciation } from "./pronunciation";

export type LatinWord = { entry: EntryDraft; lemma: Lemma; rank: number };

function createLemma({ headword, morphology }: AuthoredWord<Morphology>): Lemma {
  return { headword, ...morphology };
}

function findWordFault(word: AuthoredWord<Morphology>): string | undefined {
  const lemma = createLemma(word);
  if (!/^[a-z -]+$/i.test(word.headword)) {
    return `headword=${word.headword} must have no length mark or accent`;
  }
  if (word.partOfSpeech === "noun" && !word.gender) {
    return "gender is required when partOfSpeech is noun";
  }
  if (lemma.model && isVerb(lemma) !== (word.partOfSpeech === "verb")) {
    return `model=${lemma.model} does not suit partOfSpeech=${word.partOfSpeech}`;
  }
  return findStem(lemma) === undefined
    ? `headword=${word.headword} does not end like model=${lemma.model}`
    : undefined;
}

export const WORD_COLLECTION = createWordCollection("latin", morphologySchema, findWordFault);

export function createLatinWord(word: AuthoredWord<Morphology>): LatinWord {
  const lemma = createLemma(word);
  const principalParts = word.principalParts ?? formatPrincipalParts(lemma);
  const entry = createWordEntry(
    "latin",
    { ...word, principalParts },
    {
      inflectionClass: formatInflectionClass(lemma),
      pronunciation: formatPronunciation(word.headword),
    }
  );
  return { entry, lemma, rank: word.rank };
}
