import { isNode, LineCounter, parseDocument } from "yaml";

import type { FieldPath } from "./collection";

/** js-yaml keeps no positions, so a file with an issue is parsed again by the slower `yaml`. */
export function createLineLookup(text: string): (path: FieldPath) => number {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });

  return function findLine(path) {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) {
      return lineCounter.linePos(node.range[0]).line;
    }
    // A missing field has no node, so it is reported on the line of its parent.
    return path.length > 0 ? findLine(path.slice(0, -1)) : 1;
  };
}
