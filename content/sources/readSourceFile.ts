import { readdirSync } from "node:fs";
import path from "node:path";

import { findNodeAtLocation, type ParseError, parseTree } from "jsonc-parser";
import type { z } from "zod";

import { type ContentError, createIssueError } from "../contentError";
import { readTextFile } from "../readTextFile";

export function listSourceFiles(directory: string, namePattern: RegExp): string[] {
  return readdirSync(directory)
    .filter((name) => namePattern.test(name))
    .sort()
    .map((name) => path.join(directory, name));
}

/** `JSON.parse` keeps no positions, so the failing text is parsed again to find the line. */
function createJsonError(
  file: string,
  text: string,
  keys: PropertyKey[],
  message: string
): ContentError {
  const syntaxErrors: ParseError[] = [];
  const tree = parseTree(text, syntaxErrors, { disallowComments: true });
  const jsonPath = keys.filter((key) => typeof key !== "symbol");
  const node =
    tree && (findNodeAtLocation(tree, jsonPath) ?? findNodeAtLocation(tree, jsonPath.slice(0, -1)));
  const line = text.slice(0, syntaxErrors[0]?.offset ?? node?.offset ?? 0).split("\n").length;
  return createIssueError([{ file, line, field: jsonPath.join("."), message }]);
}

function parseJson(file: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createJsonError(file, text, [], String(error));
  }
}

export function readJsonFile<Value>(file: string, schema: z.ZodType<Value>): Value {
  const text = readTextFile(file);
  const result = schema.safeParse(parseJson(file, text));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createJsonError(file, text, issue?.path ?? [], issue?.message ?? result.error.message);
  }
  return result.data;
}

/** Validates a record read at `line` of a source file. */
export function parseSourceRecord<Value>(
  location: { file: string; line: number },
  schema: z.ZodType<Value>,
  record: unknown
): Value {
  const result = schema.safeParse(record);
  if (!result.success) {
    throw createIssueError(
      result.error.issues.map((issue) => ({
        ...location,
        field: issue.path.map(String).join("."),
        message: issue.message,
      }))
    );
  }
  return result.data;
}

/** Reads unquoted tab-separated rows. Without `columnNames`, the first line names the columns. */
export function readTsvFile<Row>(
  file: string,
  rowSchema: z.ZodType<Row> & { shape: object },
  columnNames?: string[]
): Row[] {
  const lines = readTextFile(file).split(/\r?\n/);
  const names = columnNames ?? lines[0]?.split("\t") ?? [];
  const columns = [...names.entries()].filter(([, name]) => name in rowSchema.shape);
  const cellCount = (columns.at(-1)?.[0] ?? 0) + 1;
  return lines.flatMap((line, index) => {
    if (line === "" || (index === 0 && !columnNames)) {
      return [];
    }
    const cells = line.split("\t", cellCount);
    const record = Object.fromEntries(columns.map(([column, name]) => [name, cells[column]]));
    return [parseSourceRecord({ file, line: index + 1 }, rowSchema, record)];
  });
}
