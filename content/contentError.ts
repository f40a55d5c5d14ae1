import path from "node:path";

export type ContentIssue = { file: string; line: number; field?: string; message: string };

/** A fault in the input of a command. The CLI prints its message without a stack trace. */
export class ContentError extends Error {
  /** An error that comes from a worker thread keeps its name, and loses its class. */
  override name = ContentError.name;
}

function formatIssue({ file, line, field, message }: ContentIssue): string {
  const relativeFile = path.relative(process.cwd(), file);
  const shownFile = relativeFile.startsWith("..") ? file : relativeFile;
  return [`${shownFile}:${line}`, field, message].filter(Boolean).join(": ");
}

export function createIssueError(issues: ContentIssue[]): ContentError {
  return new ContentError(issues.map(formatIssue).join("\n"));
}
