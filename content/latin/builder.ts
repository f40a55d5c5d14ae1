import type { Inflection } from "../../domain/form";
import { readCollection } from "../authored/readCollection";
import { sortByRank } from "../classical/createWordEntry";
import { createCultureCollection, createCultureEntry } from "../classical/culture";
import { createFrenchWordLookup } from "../classical/frenchWords";
import { createClassicalLists } from "../classical/lists";
import { createPhraseCollection, createPhraseEntry } from "../classical/phrases";
import { createClassicalQuizItems } from "../classical/quiz/createQuizItems";
import { AUTHORED_SOURCE, getPackSource } from "../sources/sources";
import type { BuildContext, DictionaryBuilder, EntryDraft, PackContent } from "../types";
import { createLatinWord, WORD_COLLECTION } from "./authoredWords";
import { IMPORTED_SOURCES, importWords } from "./import/importWords";
import { inflectLemma } from "./morphology/inflectLemma";

const CULTURE_COLLECTION = createCultureCollection("latin");
const PHRASE_COLLECTION = createPhraseCollection("latin");

function loadContent(context: BuildContext): PackContent {
  const { dataset, dataDirectory, sourcesDirectory } = context;
  const isFull = dataset === "full";
  const authoredWords = sortByRank(readCollection(WORD_COLLECTION, dataDirectory)).map(
    createLatinWord
  );
  const words = isFull ? importWords(sourcesDirectory, authoredWords) : authoredWords;
  const lemmas = new Map(words.map(({ entry, lemma }) => [entry.id, lemma]));
  const entries = [
    ...words.map(({ entry }) => entry),
    ...readCollection(CULTURE_COLLECTION, dataDirectory).map((record) =>
      createCultureEntry("latin", record)
    ),
    ...readCollection(PHRASE_COLLECTION, dataDirectory).map((record) =>
      createPhraseEntry("latin", record)
    ),
  ];

  function listFormGroups(entry: EntryDraft): Inflection[][] {
    const lemma = lemmas.get(entry.id);
    return lemma ? inflectLemma(lemma) : [];
  }

  return {
    entries,
    sources: [AUTHORED_SOURCE, ...(isFull ? IMPORTED_SOURCES.map(getPackSource) : [])],
    lists: createClassicalLists(entries),
    listFormGroups,
    createQuizItems: () =>
      createClassicalQuizItems("latin", entries, listFormGroups, createFrenchWordLookup(context)),
  };
}

export const LATIN_BUILDER: DictionaryBuilder = {
  collections: [WORD_COLLECTION, CULTURE_COLLECTION, PHRASE_COLLECTION],
  loadContent,
};
