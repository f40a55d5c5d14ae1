import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  createInflectionTable,
  type FacetSelection,
  getFacetSelection,
} from "../../domain/classical/inflectionTable";
import { isVerbMorph, listMorphs, selectInflections } from "../../domain/formAnalyses";
import { SEARCH_RULES } from "../../domain/search/searchRules";
import { useForms } from "../../hooks/entries";
import type { EntrySectionProps } from "../entry/entryProps";
import { ChipSelector } from "../ui/ChipSelector";
import { SectionCard } from "../ui/Section";
import { InflectionGrid } from "./InflectionGrid";

/** One declension or conjugation table at a time. It opens on the table of the searched form. */
export function InflectionCard({ entry, form = "", onSelectForm }: EntrySectionProps): ReactNode {
  const { t } = useTranslation();
  const forms = useForms(entry).data ?? [];
  const [chosenSelection, setChosenSelection] = useState<FacetSelection>();
  const matches = selectInflections(form, forms, SEARCH_RULES[entry.dictId]);
  const selection = chosenSelection ?? getFacetSelection(listMorphs(matches)[0] ?? "");
  const table = createInflectionTable(forms, selection);
  if (table.rows.length === 0) {
    return null;
  }
  return (
    <SectionCard
      title={t(
        forms.some(({ morph }) => isVerbMorph(morph)) ? "grammar.conjugation" : "grammar.declension"
      )}
    >
      <View>
        {table.facets
          .filter(({ options }) => options.some(Boolean))
          .map(({ category, options, selected }) => (
            <ChipSelector
              key={category}
              variant="inset"
              label={t(`grammar.categories.${category}`)}
              options={options.map((tag) => ({
                value: tag,
                label: tag
                  ? t(`grammar.tags.${tag}`)
                  : t(category === "degree" ? "grammar.positiveDegree" : "grammar.untagged"),
              }))}
              value={selected}
              onChange={(tag) => setChosenSelection({ ...selection, [category]: tag })}
            />
          ))}
      </View>
      <InflectionGrid
        table={table}
        highlightedForms={matches.map((match) => match.form)}
        onSelectForm={onSelectForm}
      />
    </SectionCard>
  );
}
