import { formatMorph, type Inflection, type MorphTag, parseMorph } from "../../../domain/form";
import { memoize } from "../../memoize";
import { formatSpelling, parseSpelling } from "./accents";

/** The spellings of one table cell, the standard Attic one first. Empty when the form is absent. */
export type Cell = string[];

const CASES = ["nominative", "vocative", "accusative", "genitive", "dative"] as const;

/** The ten cells of a declension row: five singular cases, then five plural cases. */
export const CASE_TAGS = (["singular", "plural"] as const).flatMap((number) =>
  CASES.map((caseName) => [caseName, number] as const)
);

/** Parses cells separated by spaces. `/` separates variants, `(ν)` is movable and `-` is no form. */
export const parseCells = memoize((row: string): Cell[] =>
  parseSpelling(row)
    .split(" ")
    .map((cell) => (cell === "-" ? [] : cell.replace(/([^/]*)\(ν\)/g, "$1/$1ν").split("/")))
);

/** Hundreds of thousands of forms share a few hundred morphs. */
const sortMorphTags = memoize((tags: string): string => formatMorph(parseMorph(tags)));

/** Labels the cell at each index with `rowTags` and the `cellTags` at that index. */
export function labelCells(
  cells: Cell[],
  cellTags: readonly (readonly MorphTag[])[],
  rowTags: MorphTag[]
): Inflection[] {
  return cells.flatMap((cell, index) => {
    const morph = sortMorphTags([...rowTags, ...(cellTags[index] ?? [])].join(" "));
    return cell.map((spelling) => ({ form: formatSpelling(spelling), morph }));
  });
}

/** Adds `prefix` to each spelling of a row written for `parseCells`. */
export function prefixRow(prefix: string, row: string): string {
  return row.replace(/(?<=^|[ /])(?=\p{L})/gu, prefix);
}
