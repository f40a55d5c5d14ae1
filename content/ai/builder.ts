import type { DictionaryBuilder } from "../types";

export const AI_BUILDER: DictionaryBuilder = {
  collections: [],
  loadContent: () => ({ entries: [], sources: [], createQuizItems: () => [] }),
};
