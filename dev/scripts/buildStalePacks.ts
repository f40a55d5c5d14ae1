import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

import { openPackFile } from "../../content/pack/openPackFile";
import { DATA_DIRECTORY, getPackFile } from "../../content/paths";
import { groupBy } from "../../domain/collections";
import { DICT_IDS, type DictId } from "../../domain/dictionary";
import { ROOT_DIRECTORY } from "../paths";

const CODE_PATHS = ["content", "domain", "database/pack", "package-lock.json"];
const NON_CODE_NAMES = new Set([".sources", "__tests__", "data", "dist"]);

function readLatestChangeTime(filePath: string): number {
  const stats = statSync(filePath);
  const childNames = stats.isDirectory()
    ? readdirSync(filePath).filter((name) => !NON_CODE_NAMES.has(name))
    : [];
  return Math.max(
    stats.mtimeMs,
    ...childNames.map((name) => readLatestChangeTime(path.join(filePath, name)))
  );
}

async function readDataset(packFile: string, dictId: DictId): Promise<string | undefined> {
  if (!existsSync(packFile)) {
    return undefined;
  }
  const { connection, metadata } = await openPackFile(packFile, dictId);
  await connection.closeAsync();
  return metadata.dataset;
}

/** Builds the packs that are older than their inputs. Without `requestedDataset`, each keeps its own. */
export async function buildStalePacks(
  outputDirectory: string,
  requestedDataset?: string
): Promise<void> {
  const codeChangeTime = Math.max(
    ...CODE_PATHS.map((codePath) => readLatestChangeTime(path.join(ROOT_DIRECTORY, codePath)))
  );
  const stalePacks: { dictId: DictId; dataset: string }[] = [];
  for (const dictId of DICT_IDS) {
    const packFile = getPackFile(outputDirectory, dictId);
    const builtDataset = await readDataset(packFile, dictId);
    const dataset = requestedDataset ?? builtDataset ?? "base";
    const changeTime = Math.max(
      codeChangeTime,
      readLatestChangeTime(path.join(DATA_DIRECTORY, dictId))
    );
    if (dataset !== builtDataset || statSync(packFile).mtimeMs < changeTime) {
      stalePacks.push({ dictId, dataset });
    }
  }
  for (const [dataset, packs] of groupBy(stalePacks, (pack) => pack.dataset)) {
    const dictIds = packs.map(({ dictId }) => dictId);
    execFileSync(
      "npm",
      [
        "run",
        "--silent",
        "content",
        "--",
        "build",
        ...dictIds,
        "--dataset",
        dataset,
        "--output-directory",
        outputDirectory,
      ],
      {
        cwd: ROOT_DIRECTORY,
        stdio: "inherit",
      }
    );
  }
}
