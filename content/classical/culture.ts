import { z } from "zod";

import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import { createEntryId } from "../../domain/entryId";
import type { Collection } from "../authored/collection";
import { createKeySchema, headwordSchema } from "../authored/fields";
import type { EntryDraft } from "../types";
import { createExplanationSense, explanationSchema, listExplanationTexts } from "./explanation";
import { type ClassicalDictId, createWordLink } from "./language";

export const CULTURE_DOMAIN = "culture";

const CATEGORY_NAMES = {
  deity: "divinité",
  hero: "personnage de légende",
  creature: "créature fabuleuse",
  author: "auteur",
  person: "personnage historique",
  people: "peuple",
  place: "lieu",
  monument: "monument",
  work: "œuvre",
  event: "événement",
  institution: "institution",
  dailyLife: "vie quotidienne",
};

const cultureSchema = explanationSchema.extend({
  /** The attested ancient name. Omitted when the subject has none. */
  originalName: z.string().trim().min(1).optional(),
  category: createKeySchema(CATEGORY_NAMES),
  otherNames: z.array(headwordSchema).default([]),
  related: z.array(headwordSchema).default([]),
});

export type CultureRecord = z.infer<typeof cultureSchema>;

/** The suffix keeps a French headword (« forum », « Mars ») apart from the Latin word. */
function createCultureId(dictId: ClassicalDictId, headword: string): string {
  return createEntryId(dictId, headword, CULTURE_DOMAIN);
}

export function createCultureCollection(dictId: ClassicalDictId): Collection<CultureRecord> {
  return {
    dictId,
    name: "culture",
    schema: cultureSchema,
    getId: (record) => createCultureId(dictId, record.headword),
    getDefinedWord: (record) => record.headword,
    listDefinitions: listExplanationTexts,
  };
}

export function createCultureEntry(dictId: ClassicalDictId, record: CultureRecord): EntryDraft {
  const relatedEntries = record.related.map((headword) => ({
    entryId: createCultureId(dictId, headword),
  }));
  return {
    id: createCultureId(dictId, record.headword),
    domain: CULTURE_DOMAIN,
    minLevel: record.minLevel,
    sourceIds: [AUTHORED_SOURCE_ID],
    grammar: CATEGORY_NAMES[record.category],
    senses: [createExplanationSense(record)],
    links: { related: [...relatedEntries, ...record.words.map(createWordLink)] },
    extras: { originalName: record.originalName },
    hasCompleteCard: true,
    aliases: [record.originalName, ...record.otherNames]
      .filter((name) => name !== undefined)
      .filter((name) => name !== record.headword)
      .map((text) => ({ kind: "otherName", text })),
  };
}
