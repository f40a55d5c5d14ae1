import { z } from "zod";

import { createEntryId } from "../../domain/entryId";
import { listLevelTexts } from "../../domain/level";
import type { Collection } from "../authored/collection";
import {
  createKeySchema,
  headwordSchema,
  levelSchema,
  linkSchema,
  proseSchema,
} from "../authored/fields";
import { PART_OF_SPEECH_NAMES, REGISTER_LABELS } from "./grammar";

const partOfSpeechSchema = createKeySchema(PART_OF_SPEECH_NAMES);
const genderSchema = z.enum(["masculine", "feminine", "both"]);
const registerSchema = createKeySchema(REGISTER_LABELS);
const wordListSchema = z.array(headwordSchema).default([]);

const otherSenseSchema = z.strictObject({
  partOfSpeech: partOfSpeechSchema.optional(),
  gender: genderSchema.optional(),
  register: registerSchema.optional(),
  minLevel: levelSchema,
  text: proseSchema,
});

const wordSchema = z
  .strictObject({
    headword: headwordSchema,
    partOfSpeech: partOfSpeechSchema,
    gender: genderSchema.optional(),
    register: registerSchema.optional(),
    isPronominal: z.boolean().optional(),
    minLevel: levelSchema,
    emoji: z.emoji().optional(),
    levels: z.record(z.enum(["1", "2", "3", "4", "5", "6", "7"]), proseSchema),
    childExample: proseSchema,
    example: proseSchema,
    otherSenses: z.array(otherSenseSchema).default([]),
    plainEtymology: proseSchema,
    etymology: proseSchema,
    etymons: z.array(linkSchema.extend({ meaning: proseSchema })).default([]),
    synonyms: wordListSchema,
    childSynonyms: wordListSchema,
    family: wordListSchema,
    forms: wordListSchema,
    variants: wordListSchema,
  })
  .refine((word) => word.partOfSpeech !== "noun" || word.gender, {
    path: ["gender"],
    message: "required when partOfSpeech is noun",
  });

export type AuthoredWord = z.infer<typeof wordSchema>;

export const WORD_COLLECTION: Collection<AuthoredWord> = {
  dictId: "french",
  name: "words",
  schema: wordSchema,
  getId: (word) => createEntryId("french", word.headword),
  getDefinedWord: (word) => word.headword,
  listDefinitions: (word) => [
    ...listLevelTexts(word.levels).map(({ level, text }) => ({
      level,
      text,
      path: ["levels", level],
    })),
    ...word.otherSenses.map(({ minLevel, text }, index) => ({
      level: minLevel,
      text,
      path: ["otherSenses", index, "text"],
    })),
  ],
};
