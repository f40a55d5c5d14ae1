import type { Alias } from "../../../domain/search/types";
import type { SourceName } from "../../sources/sources";

export type ImportedSense = {
  sourceId: SourceName;
  headword: string;
  text: string;
  /** Omitted for a noun. */
  grammar?: string;
  labels: string[];
  /** The subject under which the source files the sense. It is a hint for the domain. */
  topic: string;
  aliases: Alias[];
  isRestricted?: boolean;
};
