import type { DictionaryBuilder } from "../types";

export const GREEK_BUILDER: DictionaryBuilder = {
  collections: [],
  loadContent: () => ({ entries: [], sources: [], createQuizItems: () => [] }),
};
