import { statSync } from "node:fs";

import type { DictId } from "../../domain/dictionary";
import { openPackFile } from "../pack/openPackFile";

export async function formatStatistics(file: string, dictId: DictId): Promise<string> {
  const { connection, metadata } = await openPackFile(file, dictId);
  await connection.closeAsync();
  const megabytes = (statSync(file).size / 1e6).toFixed(1);
  return [
    `${dictId}: ${metadata.dataset} dataset, version ${metadata.version}, ${megabytes} MB`,
    ...Object.entries(metadata.counts).map(
      ([name, count]) => `  ${name.padEnd(32)}${String(count).padStart(9)}`
    ),
  ].join("\n");
}
