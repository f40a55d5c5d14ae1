import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import { foldText } from "../../domain/search/foldText";
import type { Alias } from "../../domain/search/types";
import { createLinks } from "../links";
import type { EntryDraft } from "../types";
import { DOMAIN_TITLES } from "./domains";
import { type AuthoredTerm, getTermId } from "./termCollection";

function listAliases(term: AuthoredTerm): Alias[] {
  const aliases: Alias[] = [
    { kind: "english", text: term.english },
    ...term.aliases.map((text): Alias => ({ kind: "otherName", text })),
  ];
  if (term.acronym) {
    aliases.push({ kind: "acronym", text: term.acronym });
  }
  return aliases.filter(({ text }) => foldText(text) !== foldText(term.headword));
}

export function createTermEntry(term: AuthoredTerm): EntryDraft {
  return {
    id: getTermId(term),
    domain: term.domain,
    minLevel: term.minLevel,
    sourceIds: [AUTHORED_SOURCE_ID],
    grammar: DOMAIN_TITLES[term.domain].fr,
    senses: [{ textByLevel: term.texts }],
    links: { related: createLinks("ai", term.related) },
    extras: {
      englishName: term.english,
      acronym: term.acronym,
      formalism: term.formalism,
      references: term.references,
    },
    hasCompleteCard: true,
    aliases: listAliases(term),
  };
}
