import type { z } from "zod";

import type { DictId } from "../../domain/dictionary";
import type { Level } from "../../domain/level";

export type FieldPath = PropertyKey[];

export type Definition = { level: Level; text: string; path: FieldPath };

export type RecordIssue<Item> = { record: Item; path: FieldPath; message: string };

/** The authored YAML files of `data/<dictId>/<name>/`. Each holds a list of records of one shape. */
export type Collection<Item> = {
  dictId: DictId;
  name: string;
  schema: z.ZodType<Item>;
  /** Returns a key that no other record of the dictionary has, normally the entry id. */
  getId(record: Item): string;
  /** Returns the word that definitions up to level 4 must not use. Omit it for translations. */
  getDefinedWord?(record: Item): string;
  listDefinitions(record: Item): Definition[];
  /** Checks the rules that span the records of the collection. */
  checkRecords?(records: Item[]): RecordIssue<Item>[];
};
