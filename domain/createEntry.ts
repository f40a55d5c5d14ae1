import type { Entry, EntryBody, Sense, SenseBody } from "./entry";
import { parseEntryId } from "./entryId";
import { selectLevelText } from "./level";
import { SEARCH_RULES } from "./search/searchRules";

function createSense(body: SenseBody, index: number): Sense {
  return {
    order: index + 1,
    frequencyRank: index + 1,
    minLevel: selectLevelText(body.textByLevel, 1).level,
    ...body,
    quotations: body.quotations ?? [],
  };
}

/** Adds the fields that a pack does not store because they derive from `id` and `body`. */
export function createEntry(id: string, body: EntryBody, isRestricted = false): Entry {
  const { dictId, headword } = parseEntryId(id);
  const { links = {}, extras = {} } = body;
  const { synonyms = [], family = [] } = links;
  return {
    id,
    dictId,
    headword,
    normalized: SEARCH_RULES[dictId].normalize(headword),
    isRestricted,
    ...body,
    senses: body.senses.map(createSense),
    synonyms: synonyms.map((link) => parseEntryId(link.entryId).headword),
    familyIds: family.filter((link) => !link.isMissing).map((link) => link.entryId),
    links,
    extras,
  };
}
