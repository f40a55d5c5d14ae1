import { z } from "zod";

import { createEntryId } from "../../domain/entryId";
import type { Collection, Definition } from "../authored/collection";
import { createKeySchema, headwordSchema, levelSchema, proseSchema } from "../authored/fields";
import { articleSchema } from "./articles";
import { DOMAIN_TITLES } from "./domains";
import { getPlainLevel, LICENCE_LEVEL, MASTER_LEVEL } from "./levels";

/** A term without a `kind` is a noun or a noun phrase. */
export const KIND_LABELS = {
  adjective: "adjectif",
  verb: "verbe",
  phrase: "locution",
  latin: "locution latine",
  maxim: "adage",
};

const domainSchema = createKeySchema(DOMAIN_TITLES);
const headwordListSchema = z.array(headwordSchema).default([]);

const termSchema = z
  .strictObject({
    headword: headwordSchema,
    kind: createKeySchema(KIND_LABELS).optional(),
    domain: domainSchema,
    minLevel: levelSchema,
    isRestricted: z.boolean().optional(),
    plain: proseSchema,
    licence: proseSchema,
    master: proseSchema.optional(),
    otherSenses: z.array(z.strictObject({ domain: domainSchema, text: proseSchema })).default([]),
    articles: z.array(articleSchema).min(1).optional(),
    acronym: headwordSchema.optional(),
    variants: headwordListSchema,
    synonyms: headwordListSchema,
    contrasts: headwordListSchema,
    related: headwordListSchema,
  })
  .refine(
    ({ headword, synonyms, contrasts }) =>
      ![headword, ...synonyms].some((name) => contrasts.includes(name)),
    { path: ["contrasts"], message: "must not include the headword or one of its synonyms" }
  );

export type AuthoredTerm = z.infer<typeof termSchema>;

function listDefinitions(term: AuthoredTerm): Definition[] {
  const definitions: Definition[] = [
    { level: getPlainLevel(term.minLevel), text: term.plain, path: ["plain"] },
    { level: LICENCE_LEVEL, text: term.licence, path: ["licence"] },
  ];
  if (term.master) {
    definitions.push({ level: MASTER_LEVEL, text: term.master, path: ["master"] });
  }
  term.otherSenses.forEach(({ text }, index) => {
    definitions.push({ level: LICENCE_LEVEL, text, path: ["otherSenses", index, "text"] });
  });
  return definitions;
}

export const TERM_COLLECTION: Collection<AuthoredTerm> = {
  dictId: "law",
  name: "terms",
  schema: termSchema,
  // « Cour d’appel » and « cour d’appel » are one term.
  getId: (term) => createEntryId("law", term.headword.toLowerCase()),
  getDefinedWord: (term) => term.headword,
  listDefinitions,
};
