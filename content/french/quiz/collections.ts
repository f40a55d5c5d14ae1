import { z } from "zod";

import type { Collection } from "../../authored/collection";
import { headwordSchema, levelSchema, proseSchema } from "../../authored/fields";

export const BLANK_MARKER = "_";

const blankSentenceSchema = proseSchema.refine(
  (sentence) => sentence.split(BLANK_MARKER).length === 2,
  `expected exactly one ${BLANK_MARKER}`
);

const wordPairSchema = z.strictObject({
  minLevel: levelSchema,
  sentences: z
    .record(headwordSchema, blankSentenceSchema)
    .refine((sentences) => Object.keys(sentences).length === 2, "expected exactly two words"),
  explanation: proseSchema,
});

const registerTripleSchema = z.strictObject({
  minLevel: levelSchema,
  familiar: headwordSchema,
  standard: headwordSchema,
  formal: headwordSchema,
});

export type WordPair = z.infer<typeof wordPairSchema>;

export type RegisterTriple = z.infer<typeof registerTripleSchema>;

export const WORD_PAIR_COLLECTION: Collection<WordPair> = {
  dictId: "french",
  name: "word-pairs",
  schema: wordPairSchema,
  getId: ({ sentences }) => `word-pair:${Object.keys(sentences).sort().join("/")}`,
  listDefinitions: () => [],
};

export const REGISTER_COLLECTION: Collection<RegisterTriple> = {
  dictId: "french",
  name: "registers",
  schema: registerTripleSchema,
  getId: ({ familiar }) => `register:${familiar}`,
  listDefinitions: () => [],
};

export const QUIZ_COLLECTIONS = [WORD_PAIR_COLLECTION, REGISTER_COLLECTION];
