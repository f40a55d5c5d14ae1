import type { z } from "zod";

import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import { createEntryId } from "../../domain/entryId";
import type { Collection } from "../authored/collection";
import { proseSchema } from "../authored/fields";
import type { EntryDraft } from "../types";
import { createExplanationSense, explanationSchema, listExplanationTexts } from "./explanation";
import { type ClassicalDictId, createWordLink } from "./language";

export const PHRASES_DOMAIN = "phrases";

const phraseSchema = explanationSchema.extend({
  literalMeaning: proseSchema,
  origin: proseSchema.optional(),
});

export type PhraseRecord = z.infer<typeof phraseSchema>;

/** The suffix keeps a one-word phrase (« idem ») apart from the vocabulary entry. */
function createPhraseId(dictId: ClassicalDictId, headword: string): string {
  return createEntryId(dictId, headword, headword.includes(" ") ? undefined : "phrase");
}

export function createPhraseCollection(dictId: ClassicalDictId): Collection<PhraseRecord> {
  return {
    dictId,
    name: "phrases",
    schema: phraseSchema,
    getId: (record) => createPhraseId(dictId, record.headword),
    listDefinitions: listExplanationTexts,
  };
}

export function createPhraseEntry(dictId: ClassicalDictId, record: PhraseRecord): EntryDraft {
  return {
    id: createPhraseId(dictId, record.headword),
    domain: PHRASES_DOMAIN,
    minLevel: record.minLevel,
    sourceIds: [AUTHORED_SOURCE_ID],
    grammar: "expression",
    senses: [createExplanationSense(record)],
    etymology: record.origin,
    links: { related: record.words.map(createWordLink) },
    extras: { literalMeaning: record.literalMeaning },
    hasCompleteCard: true,
    aliases: [{ kind: "meaning", text: record.literalMeaning }],
  };
}
