import { z } from "zod";

import { createEntryId } from "../../domain/entryId";
import { COURTS, RULING_STATUSES } from "../../domain/law/extras";
import type { Collection } from "../authored/collection";
import { createKeySchema, headwordSchema, levelSchema, proseSchema } from "../authored/fields";
import { DOMAIN_TITLES } from "./domains";
import { getPlainLevel, LICENCE_LEVEL } from "./levels";

const rulingSchema = z
  .strictObject({
    headword: headwordSchema,
    otherNames: z.array(headwordSchema).default([]),
    /** The name describes the principle, so the `ruling` quiz does not ask for it. */
    hasRevealingName: z.boolean().optional(),
    court: z.enum(COURTS),
    formation: proseSchema.optional(),
    date: z.iso.date(),
    docket: z.string().min(1).optional(),
    domain: createKeySchema(DOMAIN_TITLES),
    minLevel: levelSchema.default(LICENCE_LEVEL),
    plain: proseSchema,
    principle: proseSchema,
    facts: proseSchema,
    question: proseSchema,
    solution: proseSchema,
    significance: proseSchema,
    status: z.enum(RULING_STATUSES),
    statusNote: proseSchema.optional(),
    terms: z.array(headwordSchema).min(1),
  })
  .refine((ruling) => ruling.status === "standing" || ruling.statusNote, {
    path: ["statusNote"],
    message: "required unless status is standing",
  });

export type AuthoredRuling = z.infer<typeof rulingSchema>;

export function getRulingId(ruling: AuthoredRuling): string {
  return createEntryId("law", ruling.headword);
}

export function sortByDate(rulings: AuthoredRuling[]): AuthoredRuling[] {
  return [...rulings].sort((left, right) => left.date.localeCompare(right.date));
}

export const RULING_COLLECTION: Collection<AuthoredRuling> = {
  dictId: "law",
  name: "rulings",
  schema: rulingSchema,
  getId: getRulingId,
  listDefinitions: (ruling) => [
    { level: getPlainLevel(ruling.minLevel), text: ruling.plain, path: ["plain"] },
    { level: LICENCE_LEVEL, text: ruling.principle, path: ["principle"] },
  ],
};
