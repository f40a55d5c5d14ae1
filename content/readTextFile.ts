import { readFileSync } from "node:fs";

import { ContentError } from "./contentError";

/** Reads a UTF-8 file without its BOM, in NFC. */
export function readTextFile(file: string): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(file)).normalize("NFC");
  } catch (error) {
    throw new ContentError(`${file}: cannot be read as UTF-8 text: ${String(error)}`);
  }
}
