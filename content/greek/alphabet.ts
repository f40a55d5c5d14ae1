import { z } from "zod";

import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import { createEntryId } from "../../domain/entryId";
import type { Collection } from "../authored/collection";
import { createKeySchema, proseSchema } from "../authored/fields";
import {
  createExplanationSense,
  explanationSchema,
  listExplanationTexts,
} from "../classical/explanation";
import { createWordLink } from "../classical/language";
import type { EntryDraft, ListDraft } from "../types";

const ALPHABET_DOMAIN = "alphabet";
const KIND_NAMES = { vowel: "voyelle", consonant: "consonne", sign: "signe" };

const lessonSchema = explanationSchema.extend({
  symbol: z.string().trim().min(1),
  kind: createKeySchema(KIND_NAMES),
  example: proseSchema,
});

export type Lesson = z.infer<typeof lessonSchema>;

export function createLessonId({ headword }: Lesson): string {
  return createEntryId("greek", headword);
}

export const LESSON_COLLECTION: Collection<Lesson> = {
  dictId: "greek",
  name: ALPHABET_DOMAIN,
  schema: lessonSchema,
  getId: createLessonId,
  listDefinitions: listExplanationTexts,
};

export function createLessonEntry(lesson: Lesson): EntryDraft {
  const letters = lesson.kind === "sign" ? [] : lesson.symbol.split(" ").slice(1, 2);
  return {
    id: createLessonId(lesson),
    domain: ALPHABET_DOMAIN,
    minLevel: lesson.minLevel,
    sourceIds: [AUTHORED_SOURCE_ID],
    grammar: KIND_NAMES[lesson.kind],
    senses: [{ ...createExplanationSense(lesson), exampleByLevel: { 1: lesson.example } }],
    links: { terms: lesson.words.map(createWordLink) },
    extras: { symbol: lesson.symbol },
    hasCompleteCard: true,
    aliases: letters.map((text) => ({ kind: "otherName", text })),
  };
}

export function createAlphabetList(lessons: Lesson[]): ListDraft {
  return {
    id: ALPHABET_DOMAIN,
    title: { fr: "Alphabet grec", en: "Greek alphabet" },
    items: lessons.map((lesson) => ({
      entryId: createLessonId(lesson),
      attributes: { symbol: lesson.symbol },
    })),
  };
}
