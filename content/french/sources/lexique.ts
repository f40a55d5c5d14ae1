import { z } from "zod";

import { groupBy, sumBy } from "../../../domain/collections";
import { readTsvFile } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";
import type { WordClass } from "../grammar";

/** Empty for a spelling that is only an inflected form. */
export type LexiqueWord = {
  /** Occurrences per million words: the mean of film subtitles and books. */
  frequency?: number;
  /** The class in which the word is most used. */
  wordClass?: WordClass;
};

const WORD_CLASS_BY_CATEGORY: Partial<Record<string, WordClass>> = {
  NOM: "noun",
  VER: "verb",
  AUX: "verb",
  ADJ: "adjective",
  "ADJ:num": "adjective",
  "ADJ:ind": "adjective",
  ADV: "adverb",
};

const frequencySchema = z.coerce.number().nonnegative();

const rowSchema = z.object({
  ortho: z.string(),
  lemme: z.string(),
  cgram: z.string(),
  nombre: z.string(),
  freqlemfilms2: frequencySchema,
  freqlemlivres: frequencySchema,
  freqfilms2: frequencySchema,
  freqlivres: frequencySchema,
});

type Row = z.infer<typeof rowSchema>;

function getFrequency(row: Row): number {
  return row.ortho === row.lemme
    ? (row.freqlemfilms2 + row.freqlemlivres) / 2
    : (row.freqfilms2 + row.freqlivres) / 2;
}

function summarizeRows(rows: Row[]): LexiqueWord {
  // Lexique files a feminine noun under its masculine, while the dictionary gives it an entry.
  const lemmaRows = rows
    .filter((row) => row.ortho === row.lemme || (row.cgram === "NOM" && row.nombre === "s"))
    .sort((left, right) => getFrequency(right) - getFrequency(left));
  const [mainRow] = lemmaRows;
  return mainRow
    ? {
        frequency: sumBy(lemmaRows, getFrequency),
        wordClass: WORD_CLASS_BY_CATEGORY[mainRow.cgram] ?? "other",
      }
    : {};
}

/** Returns a lookup by headword. Lexique itself writes « coeur » and « aujourd'hui ». */
export function readLexique(
  sourcesDirectory: string
): (headword: string) => LexiqueWord | undefined {
  const file = getSourcePath(sourcesDirectory, "lexique", "Lexique383.tsv");
  const words = new Map<string, LexiqueWord>();
  for (const [spelling, rows] of groupBy(readTsvFile(file, rowSchema), (row) => row.ortho)) {
    words.set(spelling.replaceAll("'", "’"), summarizeRows(rows));
  }
  return (headword) => words.get(headword.replace("œ", "oe"));
}
