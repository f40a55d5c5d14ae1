import { z } from "zod";

import { readJsonFile } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";

const recordSchema = z.object({ label: z.string().default(""), text: z.string() });
const fileSchema = z.object({ entries: z.record(z.string(), z.array(recordSchema)) });

/** `label` is the title of a section, such as « Nom commun 2 », or the name of a tense. */
export type ExtendedRecord = z.infer<typeof recordSchema>;

/** Returns the records of one file of wiktionnaire-extended, by lowercased headword. */
export function readExtendedRecords(
  sourcesDirectory: string,
  kind: "definitions" | "historique" | "phonetique" | "conjugaisons"
): Map<string, ExtendedRecord[]> {
  const relativePath = `resources/${kind}/${kind}.json`;
  const file = getSourcePath(sourcesDirectory, "wiktionnaire-extended", relativePath);
  return new Map(Object.entries(readJsonFile(file, fileSchema).entries));
}
