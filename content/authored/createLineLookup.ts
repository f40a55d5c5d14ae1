import { isNode, LineCounter, parseDocument } from "yaml";

import type { FieldPath } from "./collection";

/** js-yaml keeps no positions, so a file with an issue is parsed again by the slower `yaml`. */
export function createLineLookup(text: string): (path: FieldPath) => number {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });

  return function findLine(path): number {
    // The key of a level is a number in the document, and a string in a parsed object.
    const keys = path.map((key) => (/^\d+$/.test(String(key)) ? Number(key) : key));
    const node = document.getIn(keys, true);
    if (isNode(node) && node.range) {
      return lineCounter.linePos(node.range[0]).line;
    }
    // A missing field has no node, so it is reported on the line of its parent.
    return path.length > 0 ? findLine(path.slice(0, -1)) : 1;
  };
}
