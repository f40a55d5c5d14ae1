import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, renameSync, rmSync } from "node:fs";
import path from "node:path";

import { ContentError } from "../contentError";

export type PinnedSource = { repository: string; commit: string; paths: string[] };

function runGit(directory: string, ...gitArguments: string[]): string {
  const result = spawnSync("git", gitArguments, { cwd: directory, encoding: "utf8" });
  if (result.status !== 0) {
    const cause = result.error?.message ?? result.stderr.trim();
    throw new ContentError(`git ${gitArguments[0]} failed in ${directory}: ${cause}`);
  }
  return result.stdout.trim();
}

function checkOutPaths(directory: string, source: PinnedSource): void {
  const patterns = source.paths.map((pattern) => `/${pattern}`);
  runGit(directory, "sparse-checkout", "set", "--no-cone", ...patterns);
  // --force restores the files that were deleted or edited since the last fetch.
  runGit(directory, "checkout", "--quiet", "--force", source.commit);
}

/** Checks out the pinned paths of `source`. A failure leaves an existing `directory` as it was. */
export function fetchSource(source: PinnedSource, directory: string): void {
  const isCheckout = existsSync(path.join(directory, ".git"));
  if (isCheckout && runGit(directory, "rev-parse", "HEAD") === source.commit) {
    checkOutPaths(directory, source);
    return;
  }
  const temporaryDirectory = `${directory}.${process.pid}.tmp`;
  mkdirSync(temporaryDirectory, { recursive: true });
  try {
    runGit(temporaryDirectory, "init", "--quiet");
    runGit(temporaryDirectory, "remote", "add", "origin", source.repository);
    runGit(temporaryDirectory, "fetch", "--depth=1", "--filter=blob:none", "origin", source.commit);
    checkOutPaths(temporaryDirectory, source);
    rmSync(directory, { recursive: true, force: true });
    renameSync(temporaryDirectory, directory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
