import { formatMorph, type Inflection, type MorphTag } from "../../../domain/form";

/** Endings have the shape of forms, so a table is inflected by prefixing a stem. */
export type EndingTable = Inflection[];

export type InflectionModel = {
  /** In the reader's words: « 1re déclinaison ». */
  label?: string;
  endings: EndingTable;
};

/** The ending of a cell that holds the headword itself, whatever the stem: rex, reg-is. */
export const HEADWORD_ENDING = "*";

const CASES = ["nominative", "vocative", "accusative", "genitive", "dative", "ablative"] as const;

const CASE_CELLS = (["singular", "plural"] as const).flatMap((number) =>
  CASES.map((grammaticalCase) => [grammaticalCase, number])
);

/**
 * Parses one cell. `/` separates its endings, `~` precedes a variant that no table shows, `0` is the
 * empty ending and `-` stands for a form that does not exist.
 */
export function parseCell(cell: string, morph: string): EndingTable {
  const [shownEndings = "", ...variants] = cell.replaceAll("0", "").split("~");
  return [
    ...shownEndings.split("/").map((form) => ({ form, morph })),
    ...variants.map((form) => ({ form, morph: "" })),
  ].filter(({ form }) => form !== "-");
}

/** Parses space-separated cells. `_` is a space inside an ending, and `|` only aids reading. */
export function parseRow(
  row: string,
  cellTags: readonly (readonly MorphTag[])[],
  rowTags: readonly MorphTag[]
): EndingTable {
  const cells = row.split(/[ |]+/);
  if (cells.length !== cellTags.length) {
    throw new Error(`Invalid row="${row}": expected ${cellTags.length} cells`);
  }
  return cells.flatMap((cell, index) =>
    parseCell(cell.replaceAll("_", " "), formatMorph([...rowTags, ...(cellTags[index] ?? [])]))
  );
}

/** `row` holds the six cases of the singular, then of the plural, in French school order. */
export function parseCases(row: string, tags: readonly MorphTag[] = []): EndingTable {
  return parseRow(row, CASE_CELLS, tags);
}

export type GenderRows = { masculine: string; feminine?: string; neuter: string };

/** The feminine defaults to the masculine. */
export function parseGenders(rows: GenderRows, tags: readonly MorphTag[] = []): EndingTable {
  return (["masculine", "feminine", "neuter"] as const).flatMap((gender) =>
    parseCases(rows[gender] ?? rows.masculine, [...tags, gender])
  );
}

export function attachEndings(stem: string, endings: EndingTable, headword = stem): Inflection[] {
  return endings.map(({ form, morph }) => ({
    form: form === HEADWORD_ENDING ? headword : stem + form,
    morph,
  }));
}

/** Removes the analysis of the forms that `isHidden` selects: search finds them, tables do not. */
export function hideForms(
  forms: Inflection[],
  isHidden: (morph: string) => boolean = () => true
): Inflection[] {
  return forms.map(({ form, morph }) => ({ form, morph: isHidden(morph) ? "" : morph }));
}
