import { isNode, LineCounter, parseDocument } from "yaml";
import { z } from "zod";

import type { ContentIssue } from "../contentError";
import { readTextFile } from "../readTextFile";
import type { FieldPath } from "./collection";

export type AuthoredFile<Item> = {
  /** Empty when the file has a syntax or schema error. */
  records: Item[];
  issues: ContentIssue[];
  /** `path` starts with the index of the record. */
  createIssue: (path: FieldPath, message: string) => ContentIssue;
};

const MAX_RECORDS_PER_FILE = 100;

export function parseAuthoredFile<Item>(file: string, schema: z.ZodType<Item>): AuthoredFile<Item> {
  const lineCounter = new LineCounter();
  const document = parseDocument(readTextFile(file), { lineCounter, prettyErrors: false });

  /** A missing field has no node, so it is reported on the line of its parent. */
  function findLine(path: FieldPath): number {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) {
      return lineCounter.linePos(node.range[0]).line;
    }
    return path.length > 0 ? findLine(path.slice(0, -1)) : 1;
  }

  function createIssue(path: FieldPath, message: string): ContentIssue {
    return { file, line: findLine(path), field: path.slice(1).map(String).join("."), message };
  }

  const [syntaxError] = document.errors;
  if (syntaxError) {
    const { line } = lineCounter.linePos(syntaxError.pos[0]);
    return { records: [], issues: [{ file, line, message: syntaxError.message }], createIssue };
  }
  const result = z.array(schema).max(MAX_RECORDS_PER_FILE).safeParse(document.toJS());
  const issues = result.error?.issues.map(({ path, message }) => createIssue(path, message));
  return { records: result.data ?? [], issues: issues ?? [], createIssue };
}
