import { z } from "zod";

import { READING_LEVELS } from "../../domain/ai/readingLevels";
import { groupBy } from "../../domain/collections";
import { createEntryId } from "../../domain/entryId";
import { foldText } from "../../domain/search/foldText";
import type { Collection, RecordIssue } from "../authored/collection";
import { createKeySchema, headwordSchema, levelSchema, proseSchema } from "../authored/fields";
import { CATEGORIES } from "./categories";
import { DOMAIN_TITLES } from "./domains";

/** A YAML block scalar with one value per line, so that colons and quotes need no escaping. */
const linesSchema = z.string().transform((block) => block.trim().split("\n"));

const textsSchema = linesSchema
  .pipe(
    z.tuple(
      [proseSchema, proseSchema, proseSchema, proseSchema],
      "expected 4 lines, one per reading level"
    )
  )
  .transform(([everyday, curious, student, expert]) => ({
    1: everyday,
    3: curious,
    5: student,
    7: expert,
  }));

const formalismSchema = z
  .string()
  .trim()
  .min(1)
  .refine((formalism) => !/\\[a-z]{2}|\$/i.test(formalism), "expected Unicode, received LaTeX");

const referenceSchema = z
  .string()
  .regex(/^[^|]+ \| [^|]+ \| \d{4}$/, "expected <author> | <title> | <year>")
  .transform((line) => {
    const [author = "", title = "", year] = line.replaceAll("'", "’").split(" | ");
    return { author, title, year: Number(year) };
  });

const termSchema = z.strictObject({
  headword: headwordSchema,
  english: headwordSchema,
  domain: createKeySchema(DOMAIN_TITLES),
  acronym: headwordSchema.optional(),
  aliases: z.array(headwordSchema).default([]),
  minLevel: levelSchema,
  category: createKeySchema(CATEGORIES).optional(),
  texts: textsSchema,
  formalism: formalismSchema.optional(),
  references: linesSchema.pipe(z.array(referenceSchema)).optional(),
  related: z.array(headwordSchema).min(1),
});

export type AuthoredTerm = z.output<typeof termSchema>;

export function getTermId(term: AuthoredTerm): string {
  return createEntryId("ai", term.headword);
}

/** Two terms with one English name are one notion, and would give a quiz two right answers. */
function checkEnglishNames(terms: AuthoredTerm[]): RecordIssue<AuthoredTerm>[] {
  return [...groupBy(terms, ({ english }) => foldText(english)).values()]
    .filter((duplicates) => duplicates.length > 1)
    .flatMap((duplicates) => {
      const headwords = duplicates.map(({ headword }) => headword).join(", ");
      return duplicates.map((record) => ({
        record,
        path: ["english"],
        message: `duplicate: english="${record.english}" is shared by ${headwords}`,
      }));
    });
}

export const TERM_COLLECTION: Collection<AuthoredTerm> = {
  dictId: "ai",
  name: "terms",
  schema: termSchema,
  getId: getTermId,
  getDefinedWord: ({ headword }) => headword,
  listDefinitions: ({ texts }) =>
    READING_LEVELS.map(({ level }) => ({ level, text: texts[level], path: ["texts", level] })),
  checkRecords: checkEnglishNames,
};
