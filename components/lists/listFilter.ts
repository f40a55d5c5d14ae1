import type { ListEntry } from "../../database/pack/lists";
import type { ListMetadata } from "../../domain/packMetadata";

/** The value that each attribute must have. Undefined accepts any value. */
export type ListFilter = Partial<Record<string, string>>;

export type ListFilterProps = {
  lists: ListMetadata[];
  entries: ListEntry[];
  filter: ListFilter;
  onChange: (filter: ListFilter) => void;
};

export function filterEntries(entries: ListEntry[], filter: ListFilter): ListEntry[] {
  return entries.filter(({ attributes }) =>
    Object.entries(filter).every(
      ([name, value]) => value === undefined || attributes?.[name] === value
    )
  );
}
