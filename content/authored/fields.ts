import { z } from "zod";

import { DICT_IDS } from "../../domain/dictionary";
import { LEVELS } from "../../domain/level";
import { MAX_QUERY_LENGTH } from "../../domain/search/cleanQuery";
import { applyFrenchTypography } from "../typography";

/** French text. Authors type straight apostrophes and ordinary spaces. */
export const proseSchema = z.string().trim().min(1).transform(applyFrenchTypography);

export const headwordSchema = z
  .string()
  .trim()
  .max(MAX_QUERY_LENGTH)
  .regex(/^[^#\n]*[\p{L}\d][^#\n]*$/u, "expected a letter or a digit, and no # or line break")
  .transform((headword) => headword.replaceAll("'", "’").replace(/\s+/g, " "));

/** The stable suffix that tells apart two entries with one spelling. */
export const homographSchema = z.coerce.string().regex(/^[a-z0-9-]+$/);

export const levelSchema = z.literal(LEVELS);

export const linkSchema = z.strictObject({ dictId: z.enum(DICT_IDS), headword: headwordSchema });

/** Accepts the keys of `record`. */
export function createKeySchema<Key extends string>(record: Record<Key, unknown>): z.ZodType<Key> {
  const keys = Object.keys(record);
  return z.custom<Key>(
    (value) => keys.some((key) => key === value),
    `expected one of ${keys.join(", ")}`
  );
}
