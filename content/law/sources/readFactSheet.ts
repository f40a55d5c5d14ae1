import { readFileSync } from "node:fs";

import { z } from "zod";

import { type ContentError, createIssueError } from "../../contentError";

const nodeSchema = z.object({
  name: z.string().optional(),
  text: z.string().optional(),
  get children() {
    return z.array(nodeSchema).optional();
  },
});

/** An XML element or text node, as the source encodes it in JSON. */
export type FactSheetNode = z.infer<typeof nodeSchema>;

const SECTION_FIELD_START = `\n${" ".repeat(10)}`;
const SECTION_END = `\n${" ".repeat(8)}}`;
const FILE_END_PATTERN = /\n {2}\]\n\}\s*$/;
const FILE_END_BYTE_COUNT = 16;
const UTF8_DECODER = new TextDecoder("utf-8", { fatal: true });

function createError(file: string, precedingBytes: Buffer, message: string): ContentError {
  return createIssueError([{ file, line: precedingBytes.toString().split("\n").length, message }]);
}

function parseSection(file: string, bytes: Buffer, nameOffset: number): FactSheetNode {
  const startOffset = bytes.lastIndexOf("{", nameOffset);
  const endOffset = bytes.indexOf(SECTION_END, nameOffset) + SECTION_END.length;
  try {
    const json = UTF8_DECODER.decode(bytes.subarray(startOffset, endOffset));
    return nodeSchema.parse(JSON.parse(json.normalize("NFC")));
  } catch (error) {
    throw createError(file, bytes.subarray(0, startOffset), `invalid section: ${String(error)}`);
  }
}

/**
 * Parses only the sections of a service-public fact sheet that have one of `names`, and finds their
 * end by its indentation. Parsing the 680 MB of whole files would double the time of the build.
 */
export function readFactSheetSections(file: string, names: string[]): FactSheetNode[] {
  const bytes = readFileSync(file);
  if (!FILE_END_PATTERN.test(bytes.subarray(-FILE_END_BYTE_COUNT).toString())) {
    throw createError(file, bytes, "expected a complete JSON document indented by 2 spaces");
  }
  return names.flatMap((name) => {
    const nameField = `${SECTION_FIELD_START}"name": "${name}"`;
    const sections: FactSheetNode[] = [];
    let offset = bytes.indexOf(nameField);
    while (offset >= 0) {
      sections.push(parseSection(file, bytes, offset));
      offset = bytes.indexOf(nameField, offset + 1);
    }
    return sections;
  });
}
