import type { Inflection } from "../../domain/form";
import { readCollection } from "../authored/readCollection";
import { sortByRank } from "../classical/createWordEntry";
import { createCultureCollection, createCultureEntry } from "../classical/culture";
import { createFrenchWordLookup } from "../classical/frenchWords";
import { createClassicalLists } from "../classical/lists";
import { createPhraseCollection, createPhraseEntry } from "../classical/phrases";
import { createClassicalQuizItems } from "../classical/quiz/createQuizItems";
import { memoize } from "../memoize";
import { AUTHORED_SOURCE, getPackSource } from "../sources/sources";
import type { BuildContext, DictionaryBuilder, EntryDraft, PackContent } from "../types";
import { createAlphabetList, createLessonEntry, LESSON_COLLECTION } from "./alphabet";
import { listWordFormGroups } from "./formGroups";
import { IMPORTED_SOURCES, importWords, readGreekSources } from "./import/importWords";
import { createLetterItems } from "./letterItems";
import { addTransliteration, createGreekWord, type GreekWord, WORD_COLLECTION } from "./words";

const CULTURE_COLLECTION = createCultureCollection("greek");
const PHRASE_COLLECTION = createPhraseCollection("greek");

function loadWords({ dataset, dataDirectory, sourcesDirectory }: BuildContext): GreekWord[] {
  const words = sortByRank(readCollection(WORD_COLLECTION, dataDirectory)).map(createGreekWord);
  return dataset === "full" ? importWords(readGreekSources(sourcesDirectory), words) : words;
}

function loadContent(context: BuildContext): PackContent {
  const { dataset, dataDirectory } = context;
  const wordsById = new Map(loadWords(context).map((word) => [word.entry.id, word]));
  const lessons = readCollection(LESSON_COLLECTION, dataDirectory);
  const entries = [
    ...Array.from(wordsById.values(), ({ entry }) => entry),
    ...lessons.map(createLessonEntry),
    ...readCollection(CULTURE_COLLECTION, dataDirectory).map((record) =>
      createCultureEntry("greek", record)
    ),
    ...readCollection(PHRASE_COLLECTION, dataDirectory).map((record) =>
      addTransliteration(createPhraseEntry("greek", record), record.headword)
    ),
  ];

  // The pack and the quizzes both need the forms, whose accents are slow to place.
  const listFormGroups = memoize(({ id }: EntryDraft): Inflection[][] => {
    const word = wordsById.get(id);
    return word ? listWordFormGroups(word) : [];
  });

  return {
    entries,
    sources: [AUTHORED_SOURCE, ...(dataset === "full" ? IMPORTED_SOURCES.map(getPackSource) : [])],
    lists: [createAlphabetList(lessons), ...createClassicalLists(entries)],
    listFormGroups,
    createQuizItems: () => [
      ...createClassicalQuizItems(
        "greek",
        entries,
        listFormGroups,
        createFrenchWordLookup(context)
      ),
      ...createLetterItems(lessons),
    ],
  };
}

export const GREEK_BUILDER: DictionaryBuilder = {
  collections: [WORD_COLLECTION, LESSON_COLLECTION, CULTURE_COLLECTION, PHRASE_COLLECTION],
  loadContent,
};
