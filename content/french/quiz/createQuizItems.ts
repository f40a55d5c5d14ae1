import { readCollection } from "../../authored/readCollection";
import type { PackContent, QuizItemDraft } from "../../types";
import { REGISTER_COLLECTION, WORD_PAIR_COLLECTION } from "./collections";
import { createDerivativeItems } from "./derivativeItems";
import { createDistinctionItems } from "./distinctionItems";
import { createEntryLookup } from "./entryLookup";
import { createEtymologyItems } from "./etymologyItems";
import { createFamilyItems } from "./familyItems";
import { createFillInTheBlankItems } from "./fillInTheBlankItems";
import { createOddOneOutItems } from "./oddOneOutItems";
import { createRegisterItems } from "./registerItems";
import { createRephrasingItems } from "./rephrasingItems";
import { createSafetyCheck } from "./safetyCheck";
import { createFormLookup } from "./sentences";
import { createSynonymItems } from "./synonymItems";
import { createSynonymLookup } from "./synonyms";
import { createVocabulary } from "./vocabulary";

export function createQuizItems(
  { entries, listFormGroups }: Required<Pick<PackContent, "entries" | "listFormGroups">>,
  dataDirectory: string
): QuizItemDraft[] {
  const getForms = createFormLookup(listFormGroups);
  const vocabulary = createVocabulary(entries, getForms);
  const listSynonyms = createSynonymLookup(vocabulary);
  const findEntry = createEntryLookup(entries);
  return [
    ...createSynonymItems(vocabulary, listSynonyms),
    ...createFamilyItems(vocabulary),
    ...createDerivativeItems(vocabulary),
    ...createEtymologyItems(vocabulary),
    ...createFillInTheBlankItems(vocabulary, getForms),
    ...createOddOneOutItems(vocabulary, listSynonyms),
    ...createRephrasingItems(vocabulary, getForms),
    ...createRegisterItems(readCollection(REGISTER_COLLECTION, dataDirectory), findEntry),
    ...createDistinctionItems(readCollection(WORD_PAIR_COLLECTION, dataDirectory), findEntry),
  ].filter(createSafetyCheck(entries, dataDirectory));
}
