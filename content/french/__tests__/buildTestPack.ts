import path from "node:path";

import type { Pack } from "../../../database/pack/pack";
import { openPackFile } from "../../pack/openPackFile";
import { writePack } from "../../pack/writePack";
import type { BuildContext } from "../../types";
import { FRENCH_BUILDER } from "../builder";

/** Builds the French pack alone, in `context.sourcesDirectory`, and opens it. */
export async function buildTestPack(context: Omit<BuildContext, "reportProgress">): Promise<Pack> {
  const file = path.join(context.sourcesDirectory, "french.db");
  const content = FRENCH_BUILDER.loadContent({ ...context, reportProgress: () => undefined });
  const { dataset } = context;
  await writePack(file, {
    dictId: "french",
    version: 1,
    dataset,
    content,
    hasExternalEntry: () => true,
  });
  return openPackFile(file, "french");
}
