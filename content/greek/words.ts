import { createWordEntry } from "../classical/createWordEntry";
import { type AuthoredWord, createWordCollection } from "../classical/wordCollection";
import { ContentError } from "../contentError";
import type { EntryDraft } from "../types";
import type { Attestation } from "./import/indexCorpus";
import { listPrincipalParts } from "./morphology/conjugateVerb";
import { formatInflectionClass, formatPrincipalParts } from "./morphology/describeLemma";
import { inflectWord, type Lemma } from "./morphology/inflectWord";
import { type Morphology, morphologySchema } from "./morphology/morphologySchema";
import { formatPronunciation } from "./pronunciation";
import { transliterateText } from "./transliteration";

export type GreekWord = {
  entry: EntryDraft;
  lemma: Lemma;
  rank: number;
  attestations: Attestation[];
};

export function findMorphologyFault(lemma: Lemma): string | undefined {
  const parts = lemma.morphology?.parts;
  if (!parts) {
    return undefined;
  }
  try {
    inflectWord(lemma);
    return listPrincipalParts(parts)[0]?.split(" ")[0] === lemma.headword
      ? undefined
      : `parts="${parts}" do not start with headword=${lemma.headword}`;
  } catch (error) {
    if (error instanceof ContentError) {
      return error.message;
    }
    throw error;
  }
}

export const WORD_COLLECTION = createWordCollection("greek", morphologySchema, findMorphologyFault);

/** Makes `entry` readable and searchable in Latin letters. */
export function addTransliteration(entry: EntryDraft, greekText: string): EntryDraft {
  const transliteration = transliterateText(greekText);
  return {
    ...entry,
    pronunciation: formatPronunciation(greekText),
    extras: { ...entry.extras, transliteration },
    aliases: [{ kind: "transliteration", text: transliteration }, ...(entry.aliases ?? [])],
  };
}

export function createGreekWord(word: AuthoredWord<Morphology>): GreekWord {
  const entry = createWordEntry(
    "greek",
    { ...word, principalParts: formatPrincipalParts(word) },
    { inflectionClass: formatInflectionClass(word) }
  );
  return {
    entry: addTransliteration(entry, word.headword),
    lemma: word,
    rank: word.rank,
    attestations: [],
  };
}
