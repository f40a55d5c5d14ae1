import type { EntryDraft } from "../types";
import type { Declension } from "./declension";
import type { VerbUsage } from "./verbs/verbGrammar";

/** An entry, authored or imported, with what its inflected forms derive from. */
export type Lexeme = {
  headword: string;
  entry: EntryDraft;
  /** Present when the word has a verb sense. */
  verbUsage?: VerbUsage;
  declension?: Declension;
};
