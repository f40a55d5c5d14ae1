import { z } from "zod";

import type { SenseBody } from "../../domain/entry";
import type { Definition } from "../authored/collection";
import { headwordSchema, levelSchema, proseSchema } from "../authored/fields";
import { wordReferencesSchema } from "./wordCollection";

/** The fields of the entries that are explained, not translated: culture and phrases. */
export const explanationSchema = z.strictObject({
  headword: headwordSchema,
  minLevel: levelSchema,
  child: proseSchema,
  text: proseSchema,
  words: wordReferencesSchema,
});

type Explanation = z.infer<typeof explanationSchema>;

export function listExplanationTexts({ child, text }: Explanation): Definition[] {
  return [
    { level: 1, text: child, path: ["child"] },
    { level: 3, text, path: ["text"] },
  ];
}

export function createExplanationSense({ child, text }: Explanation): SenseBody {
  return { textByLevel: { 1: child, 3: text } };
}
