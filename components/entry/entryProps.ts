import type { Entry } from "../../domain/entry";
import type { Level } from "../../domain/level";

export type EntryProps = { entry: Entry };

export type EntrySectionProps = EntryProps & {
  /** The level being read, which the level selector can set apart from the profile's. */
  level: Level;
  /** The inflected form that led to the entry. */
  form?: string;
  onSelectForm: (form: string) => void;
};
