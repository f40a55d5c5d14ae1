import { existsSync } from "node:fs";
import path from "node:path";

import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import type { PackSource } from "../../domain/packMetadata";
import { ContentError } from "../contentError";
import SOURCES from "./sources.json";

export type SourceName = keyof typeof SOURCES;

export const AUTHORED_SOURCE: PackSource = {
  id: AUTHORED_SOURCE_ID,
  title: "Palier",
  license: "© Palier",
  attribution: "Textes rédigés par un modèle de langage",
};

export function getPackSource(name: SourceName): PackSource {
  const { title, license, attribution, repository } = SOURCES[name];
  return { id: name, title, license, attribution, url: repository };
}

/** Returns the path of a file or directory of a checked-out source. */
export function getSourcePath(
  sourcesDirectory: string,
  name: SourceName,
  relativePath = ""
): string {
  const sourcePath = path.join(sourcesDirectory, name, relativePath);
  if (!existsSync(sourcePath)) {
    throw new ContentError(
      `Source ${name} is missing: ${sourcePath} does not exist. Run content fetch: npm run content -- fetch`
    );
  }
  return sourcePath;
}
