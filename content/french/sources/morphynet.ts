import { z } from "zod";

import { readTsvFile } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";

const derivationSchema = z.object({ base: z.string(), derivative: z.string() });

export type Derivation = z.infer<typeof derivationSchema>;

export function readDerivations(sourcesDirectory: string): Derivation[] {
  const file = getSourcePath(sourcesDirectory, "morphynet", "fra/fra.derivational.v1.tsv");
  return readTsvFile(file, derivationSchema, ["base", "derivative"]);
}
