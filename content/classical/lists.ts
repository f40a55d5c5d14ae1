import { VOCABULARY_DOMAIN } from "../../domain/classical/extras";
import { isAuthored } from "../../domain/entry";
import { createDomainLists } from "../domainLists";
import type { EntryDraft, ListDraft } from "../types";
import { CULTURE_DOMAIN } from "./culture";
import { PHRASES_DOMAIN } from "./phrases";

/** A whole list can be added to review, so the vocabulary list stops at what a pupil learns. */
const MAX_VOCABULARY_COUNT = 1000;

/** `entries` are in frequency order, which the vocabulary list keeps. */
export function createClassicalLists(entries: EntryDraft[]): ListDraft[] {
  const vocabularyList = {
    id: VOCABULARY_DOMAIN,
    title: { fr: "Vocabulaire", en: "Vocabulary" },
    items: entries
      .filter((entry) => entry.domain === VOCABULARY_DOMAIN && isAuthored(entry))
      .slice(0, MAX_VOCABULARY_COUNT)
      .map(({ id }) => ({ entryId: id })),
  };
  const otherLists = createDomainLists(entries, {
    [CULTURE_DOMAIN]: { fr: "Culture antique", en: "Ancient culture" },
    [PHRASES_DOMAIN]: { fr: "Expressions", en: "Set phrases" },
  });
  return [vocabularyList, ...otherLists];
}
