import { readCollection } from "../authored/readCollection";
import { createDomainLists } from "../domainLists";
import { AUTHORED_SOURCE } from "../sources/sources";
import type { BuildContext, DictionaryBuilder, PackContent } from "../types";
import { createTermEntry } from "./createTermEntry";
import { DOMAIN_TITLES } from "./domains";
import { rankTerms } from "./rankTerms";
import { TERM_COLLECTION } from "./termCollection";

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
    createQuizItems: () => [],
  };
}

export const AI_BUILDER: DictionaryBuilder = { collections: [TERM_COLLECTION], loadContent };
