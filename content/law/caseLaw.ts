import { parseEntryId } from "../../domain/entryId";
import { RULINGS_LIST_ID } from "../../domain/law/extras";
import type { EntryDraft, ListDraft } from "../types";
import { type AuthoredRuling, getRulingId, sortByDate } from "./rulingCollection";

/** Links a term to the rulings that name it, the oldest first. */
export function addRulingLinks(entry: EntryDraft, rulings: AuthoredRuling[]): EntryDraft {
  const { headword } = parseEntryId(entry.id);
  const links = sortByDate(rulings.filter(({ terms }) => terms.includes(headword))).map(
    (ruling) => ({ entryId: getRulingId(ruling) })
  );
  return { ...entry, links: { ...entry.links, rulings: links } };
}

export function createRulingsList(rulings: AuthoredRuling[]): ListDraft {
  return {
    id: RULINGS_LIST_ID,
    title: { fr: "Grands arrêts", en: "Landmark rulings" },
    items: sortByDate(rulings).map((ruling) => ({
      entryId: getRulingId(ruling),
      attributes: { date: ruling.date, court: ruling.court, domain: ruling.domain },
    })),
  };
}
