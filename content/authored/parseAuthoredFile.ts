import { CORE_SCHEMA, load, YAMLException } from "js-yaml";
import { z } from "zod";

import type { ContentIssue } from "../contentError";
import { readTextFile } from "../readTextFile";
import type { FieldPath } from "./collection";
import { createLineLookup } from "./createLineLookup";

export type AuthoredFile<Item> = {
  /** Empty when the file has a syntax or schema error. */
  records: Item[];
  issues: ContentIssue[];
  /** `path` starts with the index of the record. */
  createIssue: (path: FieldPath, message: string) => ContentIssue;
};

const MAX_RECORDS_PER_FILE = 100;

export function parseAuthoredFile<Item>(file: string, schema: z.ZodType<Item>): AuthoredFile<Item> {
  const text = readTextFile(file);
  let findLine: ((path: FieldPath) => number) | undefined;

  function createIssue(path: FieldPath, message: string): ContentIssue {
    findLine ??= createLineLookup(text);
    return { file, line: findLine(path), field: path.slice(1).map(String).join("."), message };
  }

  try {
    const document = load(text, { schema: CORE_SCHEMA });
    const result = z.array(schema).max(MAX_RECORDS_PER_FILE).safeParse(document);
    const issues = result.error?.issues.flatMap((issue) =>
      issue.code === "unrecognized_keys"
        ? issue.keys.map((key) => createIssue([...issue.path, key], `Unrecognized key: "${key}"`))
        : createIssue(issue.path, issue.message)
    );
    return { records: result.data ?? [], issues: issues ?? [], createIssue };
  } catch (error) {
    if (!(error instanceof YAMLException)) {
      throw error;
    }
    // The error for a file with several documents has no position.
    const line = error.mark ? error.mark.line + 1 : 1;
    return { records: [], issues: [{ file, line, message: error.reason }], createIssue };
  }
}
