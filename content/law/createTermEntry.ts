import { AUTHORED_SOURCE_ID, type SenseBody } from "../../domain/entry";
import { createEntryId } from "../../domain/entryId";
import type { Alias } from "../../domain/search/types";
import { createLinks } from "../links";
import type { EntryDraft } from "../types";
import { getDomainLabel } from "./domains";
import { getPlainLevel, LICENCE_LEVEL, MASTER_LEVEL } from "./levels";
import { type AuthoredTerm, KIND_LABELS } from "./termCollection";

function createSenses(term: AuthoredTerm): SenseBody[] {
  const mainSense = {
    grammar: term.kind && KIND_LABELS[term.kind],
    textByLevel: {
      [getPlainLevel(term.minLevel)]: term.plain,
      [LICENCE_LEVEL]: term.licence,
      [MASTER_LEVEL]: term.master,
    },
  };
  const otherSenses = term.otherSenses.map(({ domain, text }) => ({
    labels: [getDomainLabel(domain)],
    textByLevel: { [LICENCE_LEVEL]: text },
  }));
  return [mainSense, ...otherSenses];
}

function listAliases({ acronym, variants, synonyms }: AuthoredTerm): Alias[] {
  return [
    ...(acronym ? [{ kind: "acronym", text: acronym } satisfies Alias] : []),
    ...variants.map((text): Alias => ({ kind: "variant", text })),
    ...synonyms.map((text): Alias => ({ kind: "otherName", text })),
  ];
}

export function createTermEntry(term: AuthoredTerm): EntryDraft {
  return {
    id: createEntryId("law", term.headword),
    domain: term.domain,
    minLevel: term.minLevel,
    sourceIds: [AUTHORED_SOURCE_ID],
    grammar: getDomainLabel(term.domain),
    senses: createSenses(term),
    links: {
      synonyms: createLinks("law", term.synonyms),
      related: createLinks("law", [...term.contrasts, ...term.related]),
    },
    extras: { articles: term.articles },
    isRestricted: term.isRestricted,
    hasCompleteCard: true,
    aliases: listAliases(term),
  };
}
