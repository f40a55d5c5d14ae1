import type { DictionaryBuilder } from "../types";

export const LAW_BUILDER: DictionaryBuilder = {
  collections: [],
  loadContent: () => ({ entries: [], sources: [], createQuizItems: () => [] }),
};
