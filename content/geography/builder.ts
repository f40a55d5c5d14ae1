import type { DictionaryBuilder } from "../types";

export const GEOGRAPHY_BUILDER: DictionaryBuilder = {
  collections: [],
  loadContent: () => ({ entries: [], sources: [], createQuizItems: () => [] }),
};
