import type { Inflection } from "../../domain/form";
import { readCollection } from "../authored/readCollection";
import { AUTHORED_SOURCE } from "../sources/sources";
import type { BuildContext, DictionaryBuilder, EntryDraft, PackContent } from "../types";
import { createAuthoredLexemes } from "./authoredLexemes";
import { listDeclinedForms } from "./declension";
import { addImportedLexemes, IMPORTED_SOURCES } from "./imported/addImportedLexemes";
import type { Lexeme } from "./lexeme";
import { QUIZ_COLLECTIONS } from "./quiz/collections";
import { createQuizItems } from "./quiz/createQuizItems";
import { LEFFF_SOURCE } from "./sources/lefff";
import { VERB_CORRECTION_COLLECTION } from "./verbs/corrections";
import { readImportedVerbs } from "./verbs/importedVerbs";
import { createVerbLexicon, type VerbLexicon } from "./verbs/verbLexicon";
import { WORD_COLLECTION } from "./wordCollection";
import { WORD_LIST_COLLECTION } from "./wordLists";

function addVerbGrammar({ headword, entry, verbUsage }: Lexeme, verbs: VerbLexicon): EntryDraft {
  const verb = verbUsage && verbs.findGrammar(headword, verbUsage);
  return verb ? { ...entry, extras: { ...entry.extras, verb } } : entry;
}

function loadContent(context: BuildContext): PackContent {
  const words = readCollection(WORD_COLLECTION, context.dataDirectory);
  const isFull = context.dataset === "full";
  const verbs = createVerbLexicon(
    context.dataDirectory,
    isFull ? readImportedVerbs(context.sourcesDirectory) : new Map()
  );
  const authoredLexemes = createAuthoredLexemes(words);
  const lexemes = isFull ? addImportedLexemes(authoredLexemes, context) : authoredLexemes;
  const lexemeById = new Map(lexemes.map((lexeme) => [lexeme.entry.id, lexeme]));

  function listFormGroups({ id, extras }: EntryDraft): Inflection[][] {
    const lexeme = lexemeById.get(id);
    if (!lexeme) {
      return [];
    }
    return [
      extras?.verb ? verbs.listForms(lexeme.headword) : [],
      lexeme.declension ? listDeclinedForms(lexeme.headword, lexeme.declension) : [],
    ];
  }

  const entries = lexemes.map((lexeme) => addVerbGrammar(lexeme, verbs));
  return {
    entries,
    sources: [AUTHORED_SOURCE, LEFFF_SOURCE, ...(isFull ? IMPORTED_SOURCES : [])],
    listFormGroups,
    createQuizItems: () => createQuizItems({ entries, listFormGroups }, context.dataDirectory),
  };
}

export const FRENCH_BUILDER: DictionaryBuilder = {
  collections: [
    WORD_COLLECTION,
    WORD_LIST_COLLECTION,
    VERB_CORRECTION_COLLECTION,
    ...QUIZ_COLLECTIONS,
  ],
  loadContent,
};
