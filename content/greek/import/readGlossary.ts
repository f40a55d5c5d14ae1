import { z } from "zod";

import { createKeySchema } from "../../authored/fields";
import { type Gender, PART_OF_SPEECH_NAMES } from "../../classical/grammar";
import { readJsonFile } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";
import { inflectWord, type Lemma } from "../morphology/inflectWord";
import { parseGloss } from "./parseGloss";

export type GlossedLemma = Lemma & { translations: string[] };

const GENDERS_BY_ARTICLE: Partial<Record<string, Gender>> = {
  ὁ: "masculine",
  ἡ: "feminine",
  τό: "neuter",
  "ὁ/ἡ": "common",
};

const glossedRecordSchema = z.object({
  hw: z.string().min(1),
  pos: createKeySchema(PART_OF_SPEECH_NAMES),
  /** The dictionary form: « λόγος, λόγου, ὁ » or « καλός, καλή, καλόν ». */
  g: z.string().default(""),
  fr: z.string(),
});

/** The records that have an example carry no licence. */
const skippedRecordSchema = z
  .looseObject({ hw: z.string() })
  .refine((record) => "ex" in record || !("fr" in record))
  .transform(() => undefined);

const glossarySchema = z.object({
  words: z.array(z.union([skippedRecordSchema, glossedRecordSchema])),
});

function convertRecord({ hw, pos, g, fr }: z.infer<typeof glossedRecordSchema>): GlossedLemma {
  const [firstPart, ...otherParts] = g.split(", ");
  const isNoun = pos === "noun";
  const parts = otherParts.filter((part) =>
    isNoun ? !/^(?:ὁ|ἡ|τό|οἱ|αἱ|τά)(?:\/|$)/.test(part) : part !== hw
  );
  const lemma: Lemma = {
    headword: hw,
    partOfSpeech: isNoun && hw !== hw.toLowerCase() ? "properNoun" : pos,
    gender: isNoun ? GENDERS_BY_ARTICLE[otherParts.at(-1) ?? ""] : undefined,
  };
  // The source cites many neuters in -ος with their uncontracted Ionic genitive.
  const principalParts = parts.join(", ").replace(/εος$/, hw.endsWith("ος") ? "ους" : "$&");
  // Forms that fit no declension are often misspelt, so they are not shown.
  const isDeclinable = firstPart === hw && inflectWord({ ...lemma, principalParts }).length > 0;
  return {
    ...lemma,
    principalParts: isDeclinable ? principalParts : undefined,
    translations: parseGloss(fr),
  };
}

/** Returns the licensed words that have a French gloss. */
export function readGlossary(sourcesDirectory: string): GlossedLemma[] {
  const file = getSourcePath(sourcesDirectory, "wiktionnaire-greek", "public/data/packs/grc.json");
  return readJsonFile(file, glossarySchema)
    .words.flatMap((record) => (record ? convertRecord(record) : []))
    .filter(({ translations }) => translations.length > 0);
}
