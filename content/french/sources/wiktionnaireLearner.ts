import { z } from "zod";

import type { PackSource } from "../../../domain/packMetadata";
import { createKeySchema } from "../../authored/fields";
import { listSourceFiles, readJsonFile } from "../../sources/readSourceFile";
import { getPackSource, getSourcePath } from "../../sources/sources";
import { PART_OF_SPEECH_NAMES } from "../grammar";

export const SIMPLIFIED_SOURCE: PackSource = {
  ...getPackSource("wiktionnaire-learner"),
  id: "wiktionnaire-simplified",
  title: "Définitions simplifiées, générées automatiquement et non relues",
};

const GRAMMAR_BY_CODE = {
  ...PART_OF_SPEECH_NAMES,
  article: "article",
  numeral: "adjectif numéral",
  particle: "particule",
  prefix: "préfixe",
  suffix: "suffixe",
};

type LearnerSense = { text: string; tags: string[] };

/** The senses of one word for one part of speech. */
export type LearnerRecord = { headword: string; grammar: string; senses: LearnerSense[] };

const SENSE_SCHEMAS = {
  monolingual: z
    .object({ definition: z.string(), tags: z.array(z.string()) })
    .transform(({ definition, tags }): LearnerSense => ({ text: definition, tags })),
  learner: z.object({ d: z.string() }).transform(({ d }): LearnerSense => ({ text: d, tags: [] })),
};

/** `monolingual` holds Wiktionnaire senses with their tags, and `learner` the simplified texts. */
export function readLearnerRecords(
  sourcesDirectory: string,
  kind: keyof typeof SENSE_SCHEMAS
): LearnerRecord[] {
  const recordSchema = z
    .object({
      word: z.string(),
      pos: createKeySchema(GRAMMAR_BY_CODE),
      senses: z.array(SENSE_SCHEMAS[kind]),
    })
    .transform(({ word, pos, senses }) => ({
      headword: word,
      grammar: GRAMMAR_BY_CODE[pos],
      senses,
    }));
  const fileSchema = z.object({ entries: z.array(recordSchema) });
  const directory = getSourcePath(sourcesDirectory, "wiktionnaire-learner", `fr/${kind}/v1`);
  return listSourceFiles(directory, /^\w\w\.json$/).flatMap(
    (file) => readJsonFile(file, fileSchema).entries
  );
}
