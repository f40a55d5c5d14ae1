import type { AiExtras } from "./ai/extras";
import type { ClassicalExtras } from "./classical/extras";
import type { DictId } from "./dictionary";
import type { FrenchExtras } from "./french/extras";
import type { GeographyExtras } from "./geography/extras";
import type { LawExtras } from "./law/extras";
import type { Level, TextByLevel } from "./level";

/** The source id of Palier's own, model-written text. */
export const AUTHORED_SOURCE_ID = "palier";

const LINK_RELATIONS = [
  "synonyms",
  "childSynonyms",
  "antonyms",
  "family",
  "etymons",
  "descendants",
  "related",
  "capitals",
  "neighbours",
  "countries",
  "rulings",
  "terms",
] as const;

export type LinkRelation = (typeof LINK_RELATIONS)[number];

export type EntryLink = {
  entryId: string;
  /** Set by the builder when no entry has this id. The word is then shown as plain text. */
  isMissing?: boolean;
  isRestricted?: boolean;
};

export type EntryLinks = Partial<Record<LinkRelation, EntryLink[]>>;

export type Quote = { author: string; text: string; passage?: string; translation?: string };

/** The fields of a sense that a pack stores. */
export type SenseBody = {
  /** Part of speech in the reader's words, when it differs from the entry's. */
  grammar?: string;
  /** Usage labels and constructions: « familier », « botanique », « + datif ». */
  labels?: string[];
  textByLevel: TextByLevel;
  exampleByLevel?: TextByLevel;
  quotations?: Quote[];
  isRestricted?: boolean;
  /** An imported sense of an authored entry. It is listed apart, collapsed. */
  isSupplementary?: boolean;
};

export type Sense = SenseBody & {
  order: number;
  frequencyRank: number;
  /** The lowest level that has a text. */
  minLevel: Level;
  quotations: Quote[];
};

/** Every field is optional, and each dictionary sets only its own. */
export type EntryExtras = FrenchExtras & ClassicalExtras & LawExtras & GeographyExtras & AiExtras;

/** The fields of an entry that a pack stores in its compressed body. */
export type EntryBody = {
  domain: string;
  /** The lowest level at which the feed offers the entry. Search finds it at any level. */
  minLevel: Level;
  sourceIds: string[];
  /** The line under the headword, in the reader's words: « nom féminin », « Europe du Sud ». */
  grammar?: string;
  /** Without brackets. */
  pronunciation?: string;
  /** The most frequent first. */
  senses: SenseBody[];
  etymology?: string;
  isEtymologyRestricted?: boolean;
  plainEtymology?: string;
  links?: EntryLinks;
  extras?: EntryExtras;
};

export type Entry = Omit<EntryBody, "senses"> & {
  id: string;
  dictId: DictId;
  headword: string;
  normalized: string;
  isRestricted: boolean;
  senses: Sense[];
  synonyms: string[];
  familyIds: string[];
  links: EntryLinks;
  extras: EntryExtras;
};

/** Applies `transform` to the links of each relation, and omits the relations that become empty. */
export function mapLinks(
  links: EntryLinks,
  transform: (relationLinks: EntryLink[]) => EntryLink[]
): EntryLinks {
  const mappedLinks: EntryLinks = {};
  for (const relation of LINK_RELATIONS) {
    const relationLinks = links[relation] && transform(links[relation]);
    if (relationLinks?.length) {
      mappedLinks[relation] = relationLinks;
    }
  }
  return mappedLinks;
}

export function isAuthored(entry: Pick<EntryBody, "sourceIds">): boolean {
  return entry.sourceIds.includes(AUTHORED_SOURCE_ID);
}
