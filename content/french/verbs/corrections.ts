import { z } from "zod";

import { PERSON_TAGS } from "../../../domain/form";
import type { Collection } from "../../authored/collection";
import { headwordSchema } from "../../authored/fields";
import { createVerbTable, isParticiple, STORED_TENSES, type VerbTable } from "./verbTable";

const EMPTY_CELL = "-";

const cellsSchema = z
  .string()
  .transform((text) =>
    text.split(/,\s*/).map((cell) => (cell === EMPTY_CELL ? [] : cell.split("/")))
  );

const correctionSchema = z.strictObject({
  headword: headwordSchema,
  prefixes: z.array(z.string()).default([]),
  tenses: z.partialRecord(z.enum(STORED_TENSES), cellsSchema).superRefine((table, context) => {
    for (const tense of STORED_TENSES) {
      const cells = table[tense] ?? [];
      const expectedCount = isParticiple(tense) ? 1 : PERSON_TAGS.length;
      if (cells.flat().length > 0 && cells.length !== expectedCount) {
        const message = `expected ${expectedCount} cells, received ${cells.length}`;
        context.addIssue({ code: "custom", path: [tense], message });
      }
    }
  }),
});

type VerbCorrection = z.infer<typeof correctionSchema>;

export const VERB_CORRECTION_COLLECTION: Collection<VerbCorrection> = {
  dictId: "french",
  name: "verb-corrections",
  schema: correctionSchema,
  getId: ({ headword }) => `verb-correction:${headword}`,
  listDefinitions: () => [],
};

/** Replaces the tenses that each correction gives, in its verb and in the verb's compounds. */
export function applyCorrections(
  tables: ReadonlyMap<string, VerbTable>,
  corrections: VerbCorrection[]
): Map<string, VerbTable> {
  const correctedTables = new Map(tables);
  for (const { headword, prefixes, tenses } of corrections) {
    for (const prefix of ["", ...prefixes]) {
      const infinitive = prefix + headword;
      const table = createVerbTable(
        (tense) =>
          tenses[tense]?.map((variants) => variants.map((form) => prefix + form)) ??
          tables.get(infinitive)?.[tense] ??
          []
      );
      correctedTables.set(infinitive, table);
    }
  }
  return correctedTables;
}
