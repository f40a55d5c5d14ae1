import { z } from "zod";

import type { Collection } from "../authored/collection";
import { headwordSchema } from "../authored/fields";

const exclusionSchema = z.strictObject({ reason: z.string(), headwords: z.array(headwordSchema) });

/** Imported headwords that pass the keyword filter but do not belong in the dictionary. */
export const EXCLUSION_COLLECTION: Collection<z.infer<typeof exclusionSchema>> = {
  dictId: "law",
  name: "exclusions",
  schema: exclusionSchema,
  getId: ({ reason }) => `exclusion:${reason}`,
  listDefinitions: () => [],
};
