import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import { groupBy } from "../../domain/collections";
import { type ContentIssue, createIssueError } from "../contentError";
import { checkDefinitions } from "./checkDefinitions";
import { checkRecurringPhrases } from "./checkRecurringPhrases";
import type { Collection, RecordIssue } from "./collection";
import { type AuthoredFile, parseAuthoredFile } from "./parseAuthoredFile";

export type ParsedCollection<Item> = { records: Item[]; issues: ContentIssue[] };

export function listYamlFiles(directory: string): string[] {
  if (!existsSync(directory)) {
    return [];
  }
  return readdirSync(directory, { encoding: "utf8", recursive: true })
    .filter((name) => /\.ya?ml$/i.test(name))
    .sort()
    .map((name) => path.join(directory, name));
}

export function listCollectionFiles(
  collection: Collection<unknown>,
  dataDirectory: string
): string[] {
  return listYamlFiles(path.join(dataDirectory, collection.dictId, collection.name));
}

function checkDuplicates<Item>(collection: Collection<Item>, records: Item[]): RecordIssue<Item>[] {
  return [...groupBy(records, (record) => collection.getId(record))]
    .filter(([, duplicates]) => duplicates.length > 1)
    .flatMap(([id, duplicates]) =>
      duplicates.map((record) => ({
        record,
        path: ["headword"],
        message: `duplicate: ${id} is defined ${duplicates.length} times`,
      }))
    );
}

function locateIssue<Item>(files: AuthoredFile<Item>[], issue: RecordIssue<Item>): ContentIssue[] {
  return files.flatMap(({ records, createIssue }) => {
    const index = records.indexOf(issue.record);
    return index < 0 ? [] : [createIssue([index, ...issue.path], issue.message)];
  });
}

/** Reports the issues of `files`. The rules that span records also read `contextFiles`. */
export function parseCollection<Item>(
  collection: Collection<Item>,
  files: string[],
  contextFiles: string[] = []
): ParsedCollection<Item> {
  const allFiles = [...contextFiles, ...files].map((file) =>
    parseAuthoredFile(file, collection.schema)
  );
  const checkedFiles = allFiles.slice(contextFiles.length);
  const allRecords = allFiles.flatMap((file) => file.records);
  const records = checkedFiles.flatMap((file) => file.records);
  // `checkRecords` may look up other records, so it needs every file to have parsed.
  const isComplete = allFiles.every((file) => file.issues.length === 0);
  const recordIssues = [
    ...records.flatMap((record) => checkDefinitions(collection, record)),
    ...checkDuplicates(collection, allRecords),
    ...checkRecurringPhrases(collection, allRecords),
    ...(isComplete ? (collection.checkRecords?.(allRecords) ?? []) : []),
  ];
  const issues = [
    ...checkedFiles.flatMap((file) => file.issues),
    ...recordIssues.flatMap((issue) => locateIssue(checkedFiles, issue)),
  ];
  return { records, issues };
}

/** Returns the records in file name order, or throws a ContentError that lists every issue. */
export function readCollection<Item>(collection: Collection<Item>, dataDirectory: string): Item[] {
  const { records, issues } = parseCollection(
    collection,
    listCollectionFiles(collection, dataDirectory)
  );
  if (issues.length > 0) {
    throw createIssueError(issues);
  }
  return records;
}
