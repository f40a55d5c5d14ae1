import { z } from "zod";

import { listSourceFiles, readJsonFile } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";

const relatedWordsSchema = z
  .array(
    z
      .tuple([z.string(), z.string().optional(), z.array(z.string()).optional()])
      .transform(([word, note = "", labels = []]) => ({ word, note, labels }))
  )
  .default([]);

// The second item locates the headword in the text.
const exampleSchema = z
  .tuple([z.string(), z.unknown(), z.string().optional()])
  .transform(([text, , reference]) => ({ text, reference }));

const formSchema = z
  .tuple([z.string(), z.string().optional()])
  .transform(([form, description = ""]) => ({ form, description }));

const senseSchema = z
  .object({
    d: z.string(),
    r: z.array(z.string()).default([]),
    x: z.array(exampleSchema).default([]),
    p: z.number().optional(),
  })
  .transform(({ d, r, x, p }) => ({ text: d, labels: r, examples: x, isSubsense: Boolean(p) }));

const sectionSchema = z
  .object({
    n: z.string(),
    nat: z.string(),
    api: z.string().optional(),
    e: z.number().optional(),
    f: z.array(formSchema).default([]),
    s: z.array(senseSchema),
    syn: relatedWordsSchema,
    ant: relatedWordsSchema,
  })
  .transform((section) => ({
    /** A Wiktextract code: noun, verb, adj, adv, phrase… */
    partOfSpeech: section.n,
    /** In French: « nom féminin », « locution verbale ». */
    grammar: section.nat,
    pronunciation: section.api,
    /** An index into the word's `etymologies`. */
    etymologyIndex: section.e,
    forms: section.f,
    senses: section.s,
    synonyms: section.syn,
    antonyms: section.ant,
  }));

const wordSchema = z
  .object({
    m: z.string().min(1),
    l: z.array(sectionSchema),
    et: z.array(z.array(z.string())).default([]),
    der: relatedWordsSchema,
    rel: relatedWordsSchema,
    loc: relatedWordsSchema,
  })
  .transform((word) => ({
    headword: word.m,
    /** One per part of speech and homograph. */
    sections: word.l,
    /** One list of paragraphs per homograph. */
    etymologies: word.et,
    derivatives: word.der,
    relatedWords: word.rel,
    phrases: word.loc,
  }));

const fileSchema = z.object({ e: z.array(wordSchema) });

export type CoreWord = z.infer<typeof wordSchema>;
export type CoreSection = z.infer<typeof sectionSchema>;
export type CoreSense = z.infer<typeof senseSchema>;
export type CoreExample = z.infer<typeof exampleSchema>;
export type CoreRelatedWord = z.infer<typeof relatedWordsSchema>[number];

/** Yields the words of wiktionnaire-core, one file in memory at a time. Texts are not cleaned. */
export function* readCoreWords(sourcesDirectory: string): Generator<CoreWord> {
  const directory = getSourcePath(sourcesDirectory, "wiktionnaire-core", "data/dico");
  for (const file of listSourceFiles(directory, /^t-\d+\.json$/)) {
    yield* readJsonFile(file, fileSchema).e;
  }
}
