import { readCollection } from "../authored/readCollection";
import { createDomainLists } from "../domainLists";
import { createDefinitionItems } from "../quiz/definitionItems";
import { AUTHORED_SOURCE, getPackSource } from "../sources/sources";
import type { BuildContext, DictionaryBuilder, PackContent } from "../types";
import { addRulingLinks, createRulingsList } from "./caseLaw";
import { createRulingEntry } from "./createRulingEntry";
import { createTermEntry } from "./createTermEntry";
import { DOMAIN_TITLES } from "./domains";
import { EXCLUSION_COLLECTION } from "./exclusionCollection";
import { LICENCE_LEVEL } from "./levels";
import { mergeImportedSenses } from "./mergeImportedSenses";
import { createChronologyItems } from "./quiz/chronologyItems";
import { createDistinctionItems } from "./quiz/distinctionItems";
import { createRulingItems } from "./quiz/rulingItems";
import { RULING_COLLECTION } from "./rulingCollection";
import { readImportedSenses } from "./sources/readImportedSenses";
import { TERM_COLLECTION } from "./termCollection";

const NOTICE = {
  fr: "Dictionnaire rédigé en janvier 2027. Une réforme récente peut y manquer. Il sert à apprendre et ne constitue pas un conseil juridique.",
  en: "Dictionary written in January 2027. A recent reform may be missing. It is a study aid, not legal advice.",
};

function loadContent(context: BuildContext): PackContent {
  const terms = readCollection(TERM_COLLECTION, context.dataDirectory);
  const rulings = readCollection(RULING_COLLECTION, context.dataDirectory);
  // The central terms, which have a Master text, rank first in search.
  const centralTerms = terms.filter((term) => term.master);
  const otherTerms = terms.filter((term) => !term.master);
  const authoredEntries = [...centralTerms, ...otherTerms].map(createTermEntry);
  const importedSenses = context.dataset === "full" ? readImportedSenses(context) : [];
  const sourceNames = new Set(importedSenses.map(({ sourceId }) => sourceId));
  const termEntries = mergeImportedSenses(authoredEntries, importedSenses);
  const rulingEntries = rulings.map(createRulingEntry);
  const entries = [...termEntries.map((entry) => addRulingLinks(entry, rulings)), ...rulingEntries];
  return {
    entries,
    sources: [AUTHORED_SOURCE, ...Array.from(sourceNames, getPackSource)],
    notice: NOTICE,
    lists: [createRulingsList(rulings), ...createDomainLists(entries, DOMAIN_TITLES)],
    counts: {
      terms: termEntries.length,
      authoredTerms: terms.length,
      termsWithMasterText: centralTerms.length,
      rulings: rulings.length,
    },
    createQuizItems: () => [
      ...createDefinitionItems(authoredEntries, LICENCE_LEVEL),
      ...createDistinctionItems(terms, authoredEntries),
      ...createRulingItems(rulings),
      ...createChronologyItems(rulings),
    ],
  };
}

export const LAW_BUILDER: DictionaryBuilder = {
  collections: [TERM_COLLECTION, RULING_COLLECTION, EXCLUSION_COLLECTION],
  loadContent,
};
