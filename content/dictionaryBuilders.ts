import type { DictId } from "../domain/dictionary";
import { AI_BUILDER } from "./ai/builder";
import { FRENCH_BUILDER } from "./french/builder";
import { GEOGRAPHY_BUILDER } from "./geography/builder";
import { GREEK_BUILDER } from "./greek/builder";
import { LATIN_BUILDER } from "./latin/builder";
import { LAW_BUILDER } from "./law/builder";
import type { DictionaryBuilder } from "./types";

export const DICTIONARY_BUILDERS: Record<DictId, DictionaryBuilder> = {
  french: FRENCH_BUILDER,
  latin: LATIN_BUILDER,
  greek: GREEK_BUILDER,
  law: LAW_BUILDER,
  geography: GEOGRAPHY_BUILDER,
  ai: AI_BUILDER,
};
