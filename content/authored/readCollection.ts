import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import { groupBy } from "../../domain/collections";
import { type ContentIssue, createIssueError } from "../contentError";
import { checkDefinitions, checkRecurringPhrases } from "./checkDefinitions";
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

export function parseCollection<Item>(
  collection: Collection<Item>,
  files: string[]
): ParsedCollection<Item> {
  const parsedFiles = files.map((file) => parseAuthoredFile(file, collection.schema));
  const records = parsedFiles.flatMap((parsedFile) => parsedFile.records);
  const fileIssues = parsedFiles.flatMap((parsedFile) => parsedFile.issues);
  const recordIssues = [
    ...records.flatMap((record) => checkDefinitions(collection, record)),
    ...checkDuplicates(collection, records),
    ...checkRecurringPhrases(collection, records),
    // These rules may look up other records, so they need every file to have parsed.
    ...(fileIssues.length === 0 ? (collection.checkRecords?.(records) ?? []) : []),
  ];
  const issues = [
    ...fileIssues,
    ...recordIssues.flatMap((issue) => locateIssue(parsedFiles, issue)),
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
