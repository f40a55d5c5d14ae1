import { readCollection } from "../authored/readCollection";
import { createDomainLists } from "../domainLists";
import { createDefinitionItems } from "../quiz/definitionItems";
import { AUTHORED_SOURCE } from "../sources/sources";
import type { BuildContext, DictionaryBuilder, EntryDraft, PackContent } from "../types";
import { createTermEntry } from "./createTermEntry";
import { DOMAIN_TITLES } from "./domains";
import { createEnglishEquivalentItems } from "./quiz/englishEquivalentItems";
import { createOddOneOutItems } from "./quiz/oddOneOutItems";
import { rankTerms } from "./rankTerms";
import { TERM_COLLECTION } from "./termCollection";

/** The expert text adds to the student text and does not define the term by itself. */
const MAX_QUIZ_TEXT_LEVEL = 5;

/** A prompt would otherwise mask the words of names that no choice shows: « texte » for "text-to-speech". */
function omitAliases(entry: EntryDraft): EntryDraft {
  return { ...entry, aliases: [] };
}

function loadContent(context: BuildContext): PackContent {
  const terms = rankTerms(readCollection(TERM_COLLECTION, context.dataDirectory));
  const entries = terms.map(createTermEntry);
  return {
    entries,
    sources: [AUTHORED_SOURCE],
    lists: createDomainLists(entries, DOMAIN_TITLES),
    counts: {
      termsWithFormalism: terms.filter(({ formalism }) => formalism).length,
      termsWithReferences: terms.filter(({ references }) => references).length,
    },
    createQuizItems: () => [
      ...createDefinitionItems(entries.map(omitAliases), MAX_QUIZ_TEXT_LEVEL),
      ...createEnglishEquivalentItems(terms),
      ...createOddOneOutItems(terms),
    ],
  };
}

export const AI_BUILDER: DictionaryBuilder = { collections: [TERM_COLLECTION], loadContent };
