import type { EntrySummary } from "../entrySummary";

/** The rules of one language. The pack builder and the search share them. */
export type SearchRules = {
  /** Returns the search key of a headword, form, alias or query. */
  normalize: (text: string) => string;
  /** Returns the shorter queries to try when `query` is not a word: « l’arbre » gives « arbre ». */
  listReducedQueries: (query: string) => string[];
  /** Tells whether the leading words of `query` call for a verb form: « nous avons pris ». */
  isVerbPhrase?: (query: string) => boolean;
  /** Maps search keys that sound alike to one string. */
  createPhoneticKey: (key: string) => string;
  /** The characters that spelling suggestions insert and substitute. */
  alphabet: string;
};

export type AliasKind =
  | "variant"
  | "otherName"
  | "formerName"
  | "demonym"
  | "capital"
  | "english"
  | "acronym"
  | "transliteration"
  | "meaning";

/** Another text under which an entry is found. */
export type Alias = { kind: AliasKind; text: string };

export type EntryReference = {
  entryId: string;
  headword: string;
  /** Absent for rare entries, whose summary is computed from their body when a row needs it. */
  summary?: EntrySummary;
};

export type SearchResult = EntryReference & {
  /** The inflected form that matched, with each of its analyses. */
  formOf?: { form: string; morphs: string[] };
  alias?: Alias;
};

export type SearchMatch = SearchResult & {
  rank: number;
  isRare: boolean;
  isPrefixMatch: boolean;
  /** The query, whole or reduced, that found this match. */
  query: string;
};

export type SearchResponse = { results: SearchResult[]; suggestions: EntryReference[] };
