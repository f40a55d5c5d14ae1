/** Adds to `counts` each match of the global `pattern` in `text`. */
export function countMatches(counts: Map<string, number>, text: string, pattern: RegExp): void {
  for (const match of text.match(pattern) ?? []) {
    counts.set(match, (counts.get(match) ?? 0) + 1);
  }
}
