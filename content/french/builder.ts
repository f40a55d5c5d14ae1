import { readCollection } from "../authored/readCollection";
import { AUTHORED_SOURCE } from "../sources/sources";
import type { BuildContext, DictionaryBuilder, PackContent } from "../types";
import { createAuthoredEntry } from "./createAuthoredEntry";
import { WORD_COLLECTION } from "./wordCollection";

function loadContent(context: BuildContext): PackContent {
  const words = readCollection(WORD_COLLECTION, context.dataDirectory);
  return {
    entries: words.map(createAuthoredEntry),
    sources: [AUTHORED_SOURCE],
    createQuizItems: () => [],
  };
}

export const FRENCH_BUILDER: DictionaryBuilder = { collections: [WORD_COLLECTION], loadContent };
