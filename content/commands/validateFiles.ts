import path from "node:path";

import { groupBy } from "../../domain/collections";
import type { Collection } from "../authored/collection";
import { listCollectionFiles, listYamlFiles, parseCollection } from "../authored/readCollection";
import { ContentError, createIssueError } from "../contentError";
import { DICTIONARY_BUILDERS } from "../dictionaryBuilders";

/** The last two directories of a file's path name its collection, inside the project or not. */
export function getCollectionOfFile(file: string): Collection<unknown> {
  const collections = Object.values(DICTIONARY_BUILDERS).flatMap((builder) => builder.collections);
  const getDirectory = ({ dictId, name }: Collection<unknown>): string => path.join(dictId, name);
  const collection = collections.find((candidate) =>
    path.dirname(file).endsWith(path.sep + getDirectory(candidate))
  );
  if (!collection) {
    const directories = collections.map(getDirectory).join(", ");
    throw new ContentError(
      `${file}: expected the file in one of these directories: ${directories}`
    );
  }
  return collection;
}

/**
 * Checks `requestedFiles`, or every authored file when it is empty, and returns the file count. A
 * file is checked together with the rest of its collection, in place of the file of the same name.
 */
export function validateFiles(requestedFiles: string[], dataDirectory: string): number {
  const files =
    requestedFiles.length > 0 ? [...new Set(requestedFiles)] : listYamlFiles(dataDirectory);
  const issues = [...groupBy(files, getCollectionOfFile)].flatMap(([collection, checkedFiles]) => {
    const checkedNames = new Set(checkedFiles.map((file) => path.basename(file)));
    const otherFiles = listCollectionFiles(collection, dataDirectory).filter(
      (file) => !checkedNames.has(path.basename(file))
    );
    return parseCollection(collection, checkedFiles, otherFiles).issues;
  });
  if (issues.length > 0) {
    throw createIssueError(issues);
  }
  return files.length;
}
