import { z } from "zod";

import type { Collection } from "../authored/collection";
import { headwordSchema } from "../authored/fields";
import { readCollection } from "../authored/readCollection";

const wordListSchema = z.strictObject({
  name: z.enum([
    "etreOnly",
    "etreThenAvoir",
    "avoirThenEtre",
    "pronominalOnly",
    "pronominalUse",
    "noPronominalUse",
    "indirectPronoun",
    "invariableParticiple",
    "aspiratedH",
    "impersonal",
    "thirdPersonOnly",
    "wrongInLefff",
    "restrictedWords",
    "restrictedHeadwords",
    "restrictedKeywords",
    "allowedWords",
  ]),
  words: z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.array(headwordSchema)),
});

type WordList = z.infer<typeof wordListSchema>;

/** Returns the words of a list. A list that no file defines is empty. */
export type WordListGetter = (name: WordList["name"]) => ReadonlySet<string>;

export const WORD_LIST_COLLECTION: Collection<WordList> = {
  dictId: "french",
  name: "word-lists",
  schema: wordListSchema,
  getId: ({ name }) => `word-list:${name}`,
  listDefinitions: () => [],
};

export function readWordLists(dataDirectory: string): WordListGetter {
  const lists = readCollection(WORD_LIST_COLLECTION, dataDirectory);
  const wordsByName = new Map(lists.map(({ name, words }) => [name, new Set(words)]));
  return (name) => wordsByName.get(name) ?? new Set();
}
