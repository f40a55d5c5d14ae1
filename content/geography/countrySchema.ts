import { z } from "zod";

import { headwordSchema, levelSchema, proseSchema } from "../authored/fields";
import { DISTRACTOR_COUNT } from "../quiz/createChoices";

/** An ISO 3166-1 alpha-2 code, followed by a suffix for a part of that country. */
const codeSchema = z.string().regex(/^[A-Z]{2}(-[A-Z\d]{2,3})?$/);

const proseListSchema = z.array(proseSchema);

const elevationSchema = z.int().positive();

export const countrySchema = z.strictObject({
  /** The headword, after its lowercase article when it takes one. */
  name: headwordSchema,
  code: codeSchema,
  level: levelSchema,
  child: proseSchema,
  text: proseSchema,
  capitals: proseListSchema,
  capitalQuestion: proseSchema.optional(),
  languages: proseListSchema.min(1),
  highestPoint: z.union([z.tuple([proseSchema, elevationSchema]), elevationSchema, proseSchema]),
  demonyms: proseListSchema.default([]),
  wrongDemonyms: proseListSchema.length(DISTRACTOR_COUNT).optional(),
  independence: z.int().min(1776).optional(),
  /** The description of the flag. Without it the entry has no flag image. */
  flag: proseSchema.optional(),
  flagIcon: z
    .string()
    .regex(/^[a-z]{2}$/)
    .optional(),
  flagHistory: proseSchema,
  formerNames: proseListSchema.default([]),
  otherNames: proseListSchema.default([]),
  dispute: proseSchema.optional(),
  /** The state that administers the territory. A part of a country has it in its code. */
  sovereign: codeSchema.optional(),
  related: z.array(codeSchema).default([]),
  /** Longitude, latitude and, for islands, the radius in km that holds them. */
  location: z
    .tuple([
      z.number().min(-180).max(180),
      z.number().min(-90).max(90),
      z.number().positive().optional(),
    ])
    .optional(),
  // These four fields replace the values of the npm packages.
  region: proseSchema.optional(),
  currency: proseSchema.optional(),
  area: z.number().positive().optional(),
  neighbours: z.array(codeSchema).optional(),
});

export type CountryRecord = z.infer<typeof countrySchema>;
