import { z } from "zod";

import { deduplicateBy } from "../../../domain/collections";
import { removeLengthMarks } from "../../../domain/formAnalyses";
import { readTextFile } from "../../readTextFile";
import { parseSourceRecord } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";

export type CollatinusLemma = {
  headword: string;
  /** From 1. It tells apart the lemmas of one spelling. */
  homographNumber: number;
  variants: string[];
  model: string;
  /** The two stems of the model, each with its alternatives. */
  stems: [string[], string[]];
  /** Free text: endings, gender, part of speech. */
  notes: string;
  frequency: number;
  gloss: string;
};

const lemmaLineSchema = z.tuple([
  z.string().min(1),
  z.string().min(1),
  z.string(),
  z.string(),
  z.string(),
  z.coerce.number().int(),
]);

const glossLineSchema = z.tuple([z.string().min(1), z.string()]);

/** The first line of the glosses, which names their language. */
const GLOSS_FILE_TITLE = "Français";

/** The lemmas that schoolbooks cite in another form than Collatinus. */
const SCHOOL_HEADWORDS = new Map([
  ["coepio", "coepi"],
  ["oporteo", "oportet"],
  ["pudeo", "pudet"],
  ["salvos", "salvus"],
]);

/** Collatinus writes a short y with the Cyrillic letter ў, and a consonantal u with a dot below. */
function normalizeSpelling(text: string): string {
  return removeLengthMarks(
    text.normalize("NFD").replaceAll("\u0323", "").replaceAll("\u0443", "y")
  );
}

function readLines<Line>(
  file: string,
  schema: z.ZodType<Line>,
  splitLine: (text: string) => string[]
): Line[] {
  return readTextFile(file)
    .split("\n")
    .flatMap((line, index) => {
      const text = line.trim();
      if (text === "" || text.startsWith("!") || text === GLOSS_FILE_TITLE) {
        return [];
      }
      return [parseSourceRecord({ file, line: index + 1 }, schema, splitLine(text))];
    });
}

function splitSpellings(field: string): string[] {
  return field.split(",").filter((spelling) => /^[a-z]+$/i.test(spelling));
}

/** Returns the lemmas that have a French gloss, the most frequent first. */
export function readCollatinus(sourcesDirectory: string): CollatinusLemma[] {
  const getFile = (name: string): string =>
    getSourcePath(sourcesDirectory, "collatinus", `bin/data/${name}`);
  const glosses = new Map(
    readLines(getFile("lemmes.fr"), glossLineSchema, (text) => text.split(/:(.*)/, 2))
  );
  const lines = readLines(getFile("lemmes.la"), lemmaLineSchema, (text) =>
    normalizeSpelling(text.replace(/(?<=\d)\s*!.*/, "")).split("|")
  );
  const lemmas = lines.flatMap(
    ([names, model, firstStem, secondStem, notes, frequency]): CollatinusLemma[] => {
      const [key = "", spellings = ""] = names.split("=");
      const [, headword, homographNumber] = /^([a-z]+)(\d?)$/i.exec(key) ?? [];
      const gloss = glosses.get(key);
      if (!headword || !gloss) {
        return [];
      }
      return [
        {
          headword: SCHOOL_HEADWORDS.get(headword) ?? headword,
          homographNumber: Number(homographNumber || 1),
          variants: splitSpellings(spellings).filter((spelling) => spelling !== headword),
          model,
          stems: [splitSpellings(firstStem), splitSpellings(secondStem)],
          notes,
          frequency,
          gloss,
        },
      ];
    }
  );
  lemmas.sort((left, right) => right.frequency - left.frequency);
  return deduplicateBy(lemmas, (lemma) => lemma.headword + lemma.homographNumber);
}
