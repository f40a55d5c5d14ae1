import { z } from "zod";

import { readJsonFile } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";

const recordSchema = z.object({ label: z.string().default(""), text: z.string() });

// `z.record` would copy 400,000 keys into a second object, which is far slower than a Map.
const entriesSchema = z.preprocess(
  (entries) =>
    entries && typeof entries === "object" ? new Map(Object.entries(entries)) : entries,
  z.map(z.string(), z.array(recordSchema), "expected an object")
);
const fileSchema = z.object({ entries: entriesSchema });

/** `label` is the title of a section, such as « Nom commun 2 », or the name of a tense. */
export type ExtendedRecord = z.infer<typeof recordSchema>;

/** Returns the records of one file of wiktionnaire-extended, by lowercased headword. */
export function readExtendedRecords(
  sourcesDirectory: string,
  kind: "definitions" | "historique" | "phonetique" | "conjugaisons"
): Map<string, ExtendedRecord[]> {
  const relativePath = `resources/${kind}/${kind}.json`;
  const file = getSourcePath(sourcesDirectory, "wiktionnaire-extended", relativePath);
  return readJsonFile(file, fileSchema).entries;
}
