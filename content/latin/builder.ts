import type { DictionaryBuilder } from "../types";

export const LATIN_BUILDER: DictionaryBuilder = {
  collections: [],
  loadContent: () => ({ entries: [], sources: [], createQuizItems: () => [] }),
};
