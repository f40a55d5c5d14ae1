import type { PackContent, QuizItemDraft } from "../../types";
import { createFillInTheBlankItems } from "./fillInTheBlankItems";
import { createSafetyCheck } from "./safetyCheck";
import { createFormLookup } from "./sentences";
import { createSynonymItems } from "./synonymItems";
import { createVocabulary } from "./vocabulary";

export function createQuizItems(
  { entries, listFormGroups }: Required<Pick<PackContent, "entries" | "listFormGroups">>,
  dataDirectory: string
): QuizItemDraft[] {
  const vocabulary = createVocabulary(entries);
  const getForms = createFormLookup(listFormGroups);
  return [
    ...createSynonymItems(vocabulary),
    ...createFillInTheBlankItems(vocabulary, getForms),
  ].filter(createSafetyCheck(entries, dataDirectory));
}
