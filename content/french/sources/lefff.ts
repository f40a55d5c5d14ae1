import { z } from "zod";

import type { PackSource } from "../../../domain/packMetadata";
import { readJsonFile } from "../../sources/readSourceFile";
import {
  createVerbTable,
  isParticiple,
  type StoredTense,
  type VerbTable,
} from "../verbs/verbTable";

export const LEFFF_SOURCE: PackSource = {
  id: "lefff",
  title: "Lefff",
  license: "LGPL-LR",
  attribution: "Lexique des formes fléchies du français, Benoît Sagot ; french-verbs-lefff",
  url: "https://github.com/RosaeNLG/rosaenlg",
};

const CODE_BY_TENSE: Record<StoredTense, string> = {
  indicativePresent: "P",
  indicativeImperfect: "I",
  indicativeSimplePast: "J",
  indicativeFuture: "F",
  subjunctivePresent: "S",
  subjunctiveImperfect: "T",
  conditionalPresent: "C",
  imperativePresent: "Y",
  participlePresent: "G",
  participlePast: "K",
};

const fileSchema = z.record(z.string(), z.record(z.string(), z.array(z.string().nullable())));

/** Lefff has no ligature. « coexister » keeps its two vowels. */
function restoreLigature(word: string): string {
  return word.replace(/oe(?=u|il|di|ta)/, "œ");
}

/** Returns the uncorrected table of each verb of french-verbs-lefff, by infinitive. */
export function readLefffTables(): Map<string, VerbTable> {
  const file = require.resolve("french-verbs-lefff/dist/conjugations.json");
  return new Map(
    Object.entries(readJsonFile(file, fileSchema)).map(([infinitive, formsByCode]) => [
      restoreLigature(infinitive),
      createVerbTable((tense) =>
        (formsByCode[CODE_BY_TENSE[tense]] ?? [])
          .slice(0, isParticiple(tense) ? 1 : undefined)
          .map((form) => (form && form !== "NA" ? [restoreLigature(form)] : []))
      ),
    ])
  );
}
