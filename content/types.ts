import type { EntryBody } from "../domain/entry";
import type { Inflection } from "../domain/form";
import type { Level } from "../domain/level";
import type { ListMetadata, PackDetails, PackSource } from "../domain/packMetadata";
import type { QuizItemBody, QuizType } from "../domain/quizItem";
import type { Alias } from "../domain/search/types";
import type { Collection } from "./authored/collection";

export type Dataset = PackDetails["dataset"];

export type BuildContext = {
  dataset: Dataset;
  dataDirectory: string;
  sourcesDirectory: string;
  reportProgress: (message: string) => void;
};

export type EntryDraft = EntryBody & {
  /** The output of `createEntryId`. */
  id: string;
  /** No corpus frequency, or only a spelling variant. Search ranks the entry after common ones. */
  isRare?: boolean;
  /** The word itself is hidden from children, and kept out of the feed and the quizzes. */
  isRestricted?: boolean;
  /** The entry has everything that its Discover card shows. */
  hasCompleteCard?: boolean;
  aliases?: Alias[];
};

export type QuizItemDraft = QuizItemBody & {
  type: QuizType;
  minLevel: Level;
  entryId: string;
  /** Tells apart the items of one type on one entry. It is part of the item's id: keep it stable. */
  variant?: string;
};

export type ListDraft = Omit<ListMetadata, "count"> & {
  items: { entryId: string; attributes?: Record<string, string> }[];
};

export type PackImage = { name: string; webpBytes: Buffer };

/** The functions run only when the pack is written, not when another pack links to `entries`. */
export type PackContent = {
  /** The most frequent first. */
  entries: EntryDraft[];
  sources: PackSource[];
  notice?: PackDetails["notice"];
  lists?: ListDraft[];
  /** Figures for `content stats`, beyond those that every pack has. */
  counts?: Record<string, number>;
  /**
   * Returns the inflected forms of an entry. Each group is stored as its common prefix and a shared
   * list of endings, so a group should hold the forms of one stem.
   */
  listFormGroups?: (entry: EntryDraft) => Inflection[][];
  createQuizItems: () => QuizItemDraft[];
  renderImages?: () => Promise<PackImage[]>;
};

export type DictionaryBuilder = {
  collections: Collection<unknown>[];
  loadContent: (context: BuildContext) => PackContent;
};
