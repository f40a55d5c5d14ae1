import { z } from "zod";

import { parseMorph } from "../../../domain/form";
import { createKeySchema } from "../../authored/fields";
import { ADJECTIVE_MODELS } from "./adjectiveModels";
import type { InflectionModel } from "./endingTable";
import { NOUN_MODELS } from "./nounModels";
import { PRONOUN_MODELS } from "./pronounModels";
import { VERB_MODELS } from "./verbModels";

const MODELS = { ...NOUN_MODELS, ...ADJECTIVE_MODELS, ...PRONOUN_MODELS, ...VERB_MODELS };

export type ModelName = keyof typeof MODELS;

export function isModelName(name: string): name is ModelName {
  return name in MODELS;
}

export function getModel(name: ModelName | undefined): InflectionModel {
  return name ? MODELS[name] : { endings: [] };
}

const spellingSchema = z.string().regex(/^\p{L}[\p{L} /]*$/u, "expected letters, spaces or /");

const morphSchema = z
  .string()
  .refine((morph) => parseMorph(morph).length === morph.split(" ").length, "unknown morph tag");

export const morphologySchema = z.strictObject({
  /** Absent for an invariable word. */
  model: createKeySchema(MODELS).optional(),
  stem: spellingSchema.optional(),
  /** An invariable ending: the -que of quisque. */
  suffix: spellingSchema.optional(),
  /** The only number in use. */
  number: z.enum(["singular", "plural"]).optional(),
  comparative: spellingSchema.optional(),
  superlative: spellingSchema.optional(),
  /** Stems, separated by `/`. Tables show the first. */
  perfect: spellingSchema.optional(),
  supine: spellingSchema.optional(),
  passive: z.enum(["impersonal", "perfectOnly", "none"]).optional(),
  isSemiDeponent: z.boolean().optional(),
  /** Irregular cells, by analysis. `-` removes the cell. */
  forms: z.record(morphSchema, spellingSchema.or(z.literal("-"))).optional(),
  /** Spellings that search finds and tables do not show. */
  variants: z.array(spellingSchema).optional(),
});

export type Morphology = z.infer<typeof morphologySchema>;

export type Lemma = Morphology & { headword: string };

export function isVerb({ model }: Lemma): boolean {
  return model !== undefined && model in VERB_MODELS;
}

export function isDeponent(lemma: Lemma): boolean {
  return isVerb(lemma) && lemma.headword.endsWith("or");
}

export function isImpersonal(lemma: Lemma): boolean {
  return isVerb(lemma) && lemma.headword.endsWith("t");
}
