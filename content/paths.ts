import path from "node:path";

import type { DictId } from "../domain/dictionary";

export const DATA_DIRECTORY = path.join(__dirname, "data");
export const DEFAULT_SOURCES_DIRECTORY = path.join(__dirname, ".sources");
export const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, "dist");

export function getPackFile(outputDirectory: string, dictId: DictId): string {
  return path.join(outputDirectory, `${dictId}.db`);
}

export function getDescriptorFile(outputDirectory: string, dictId: DictId): string {
  return path.join(outputDirectory, `${dictId}.json`);
}
