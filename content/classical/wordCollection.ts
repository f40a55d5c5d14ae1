import { z } from "zod";

import { createEntryId } from "../../domain/entryId";
import type { Collection, Definition } from "../authored/collection";
import {
  createKeySchema,
  headwordSchema,
  homographSchema,
  levelSchema,
  proseSchema,
} from "../authored/fields";
import { GENDER_NAMES, PART_OF_SPEECH_NAMES } from "./grammar";
import type { ClassicalDictId } from "./language";

/** Latin or Greek words, each written `headword` or `headword#homograph`. */
export const wordReferencesSchema = z
  .array(z.string().regex(/^[^#\n]+(?:#[a-z0-9-]+)?$/))
  .default([]);

const quotationSchema = z.strictObject({
  text: z.string().trim().min(1),
  author: proseSchema,
  passage: proseSchema,
  translation: proseSchema,
});

const senseSchema = z.preprocess(
  (sense) => (typeof sense === "string" ? { text: sense } : sense),
  z.strictObject({
    text: proseSchema,
    labels: z.array(proseSchema).optional(),
    quotation: quotationSchema.optional(),
  })
);

const wordFieldsSchema = z.strictObject({
  headword: headwordSchema,
  homograph: homographSchema.optional(),
  rank: z.int().positive(),
  minLevel: levelSchema.optional(),
  partOfSpeech: createKeySchema(PART_OF_SPEECH_NAMES),
  gender: createKeySchema(GENDER_NAMES).optional(),
  principalParts: z.string().trim().min(1).optional(),
  child: proseSchema.optional(),
  senses: z.array(senseSchema).min(1),
  etymology: proseSchema.optional(),
  etymons: wordReferencesSchema,
  descendants: z.array(headwordSchema).default([]),
  related: wordReferencesSchema,
  isRestricted: z.boolean().optional(),
});

export type WordFields = z.infer<typeof wordFieldsSchema>;

export type AuthoredWord<Morphology> = WordFields & { morphology?: Morphology };

function listWordDefinitions(word: WordFields): Definition[] {
  const definitions = word.senses.map(({ text }, index): Definition => ({
    level: 3,
    text,
    path: ["senses", index],
  }));
  return word.child
    ? [{ level: 1, text: word.child, path: ["child"] }, ...definitions]
    : definitions;
}

/** `findFault` returns the message of a language-specific fault in a word, if it has one. */
export function createWordCollection<Morphology>(
  dictId: ClassicalDictId,
  morphologySchema: z.ZodType<Morphology>,
  findFault?: (word: AuthoredWord<Morphology>) => string | undefined
): Collection<AuthoredWord<Morphology>> {
  return {
    dictId,
    name: "words",
    schema: wordFieldsSchema.extend({ morphology: morphologySchema.optional() }),
    getId: (word) => createEntryId(dictId, word.headword, word.homograph),
    listDefinitions: listWordDefinitions,
    checkRecords: (words) =>
      words.flatMap((record) => {
        const message = findFault?.(record);
        return message ? [{ record, path: ["morphology"], message }] : [];
      }),
  };
}
