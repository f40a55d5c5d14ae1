import { z } from "zod";

import { parseMorph } from "../../../domain/form";

const greekTextSchema = z
  .string()
  .regex(/^[\p{Script=Greek}\p{M} _,+/()’-]+$/u, "expected Greek letters and _ , + / ( ) ’ -");

const morphSchema = z
  .string()
  .refine((morph) => parseMorph(morph).length === morph.split(" ").length, "unknown morph tag");

/** A string stands for `{ parts }`. */
export const morphologySchema = z.preprocess(
  (value) => (typeof value === "string" ? { parts: value } : value),
  z.strictObject({
    parts: greekTextSchema.optional(),
    hasMiddle: z.boolean().optional(),
    hasPassiveFuture: z.boolean().optional(),
    isFullyContracted: z.boolean().optional(),
    imperfect: greekTextSchema.optional(),
    number: z.enum(["singular", "plural"]).optional(),
    comparative: greekTextSchema.optional(),
    superlative: greekTextSchema.optional(),
    forms: z.record(morphSchema, greekTextSchema).optional(),
    variants: z.array(greekTextSchema).optional(),
    corpusLemma: greekTextSchema.optional(),
  })
);

export type Morphology = z.infer<typeof morphologySchema>;
