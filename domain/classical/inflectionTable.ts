import { groupBy } from "../collections";
import {
  type Inflection,
  MORPH_CATEGORIES,
  type MorphCategory,
  type MorphTag,
  parseMorph,
} from "../form";

/** The categories that choose a table. Case or person gives its rows, and number its columns. */
const FACET_CATEGORIES = ["mood", "tense", "voice", "degree", "gender"] as const;

export type FacetCategory = (typeof FACET_CATEGORIES)[number];

/** Undefined stands for the forms without a tag of the category, such as the positive degree. */
export type OptionalTag = MorphTag | undefined;

export type FacetSelection = Partial<Record<FacetCategory, OptionalTag>>;

export type Facet = { category: FacetCategory; options: OptionalTag[]; selected: OptionalTag };

export type InflectionTable = {
  facets: Facet[];
  columns: OptionalTag[];
  rows: { tag: OptionalTag; cells: { column: OptionalTag; forms: string[] }[] }[];
};

type TaggedForm = { form: string; tags: MorphTag[] };

function findTag({ tags }: TaggedForm, category: MorphCategory): OptionalTag {
  return MORPH_CATEGORIES[category].find((tag) => tags.includes(tag));
}

/** Groups `forms` by their tag of `category`, in school order. */
function groupByCategory(
  forms: TaggedForm[],
  category: MorphCategory
): Map<OptionalTag, TaggedForm[]> {
  const groups = groupBy(forms, (form) => findTag(form, category));
  const tags = [undefined, ...MORPH_CATEGORIES[category]].filter((tag) => groups.has(tag));
  return new Map(tags.map((tag) => [tag, groups.get(tag) ?? []]));
}

/** Returns the selection whose table holds the analysis `morph`. */
export function getFacetSelection(morph: string): FacetSelection {
  const form = { form: "", tags: parseMorph(morph) };
  return Object.fromEntries(
    FACET_CATEGORIES.map((category) => [category, findTag(form, category)])
  );
}

/** Lays out the table of `selection`. A selected tag that has no forms falls back to the first. */
export function createInflectionTable(
  inflections: Inflection[],
  selection: FacetSelection
): InflectionTable {
  let forms = inflections
    .filter(({ morph }) => morph !== "")
    .map(({ form, morph }) => ({ form, tags: parseMorph(morph) }));

  const facets: Facet[] = [];
  for (const category of FACET_CATEGORIES) {
    const groups = groupByCategory(forms, category);
    const options = [...groups.keys()];
    const selected = groups.has(selection[category]) ? selection[category] : options[0];
    facets.push({ category, options, selected });
    forms = groups.get(selected) ?? [];
  }

  const columns = [...groupByCategory(forms, "number").keys()];
  const rowCategory = forms.some((form) => findTag(form, "person")) ? "person" : "case";
  const rows = Array.from(groupByCategory(forms, rowCategory), ([tag, rowForms]) => {
    const formsByColumn = groupByCategory(rowForms, "number");
    const cells = columns.map((column) => ({
      column,
      forms: [...new Set(formsByColumn.get(column)?.map(({ form }) => form))],
    }));
    return { tag, cells };
  });
  return { facets, columns, rows };
}
