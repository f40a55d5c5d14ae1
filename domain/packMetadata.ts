import type { DictId } from "./dictionary";
import type { Level } from "./level";
import type { QuizType } from "./quizItem";

export type LocalizedText = { fr: string; en: string };

export type PackSource = {
  id: string;
  title: string;
  license: string;
  attribution: string;
  url?: string;
};

/** A run of consecutive `position` values, so that a random row is one primary key lookup. */
export type Pool = { firstPosition: number; count: number; minLevel: Level };

export type FeedPool = Pool & { isAuthored: boolean };

export type QuizPool = Pool & {
  type: QuizType;
  domain: string;
  /** The entries whose lowest-level item of this type is in this pool. */
  entryCount: number;
  /** The entries whose lowest-level item of any type is in this pool. */
  mixedEntryCount: number;
};

/** A browsable list of entries. The list of a domain has that domain as its `id`. */
export type ListMetadata = { id: string; title: LocalizedText; count: number };

export type PackDetails = {
  dataset: "base" | "full";
  counts: Record<string, number>;
  sources: PackSource[];
  /** A caution shown under every entry, such as the date of the law described. */
  notice?: LocalizedText;
  lists: ListMetadata[];
  feedPools: FeedPool[];
  quizPools: QuizPool[];
};

export type PackMetadata = PackDetails & { dictId: DictId; version: number };

/** Identifies the bytes of one pack version. The builder writes it beside the pack. */
export type PackDescriptor = { dictId: DictId; version: number; sizeBytes: number; sha256: string };
