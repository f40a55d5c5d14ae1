import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Call it at the top level of a test file. The directory is deleted after that file's tests. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "palier-test-"));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
