import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Entry } from "../../domain/entry";
import { openEntry } from "../../hooks/entries";
import type { EntryProps } from "../entry/entryProps";
import { AppText } from "../ui/AppText";
import { FactRow } from "../ui/FactRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

type Fact = { label: string; value: string; entryId?: string };

function useFacts({ extras: { country, keyFigures = [] }, links }: Entry): Fact[] {
  const { t } = useTranslation();
  const countryFacts: Fact[] = country
    ? [
        {
          label: t("geography.capital"),
          value: country.capital,
          entryId: links.capitals?.find((link) => !link.isMissing)?.entryId,
        },
        { label: t("geography.currency"), value: country.currency },
        {
          label: t("geography.languages", { count: country.languages.length }),
          value: country.languages.join(", "),
        },
        { label: t("geography.highestPoint"), value: country.highestPoint },
        { label: t("geography.demonyms"), value: country.demonyms.join(", ") },
      ]
    : [];
  const figures = keyFigures.map(({ kind, value }) => ({
    label: t(`geography.figures.${kind}`),
    value,
  }));
  return [...countryFacts, ...figures].filter(({ value }) => value !== "");
}

export function GeographyFacts({ entry }: EntryProps): ReactNode {
  const facts = useFacts(entry);
  return (
    facts.length > 0 && (
      <RowGroup>
        {facts.map(({ label, value, entryId }) => (
          <FactRow
            key={label}
            label={label}
            value={value}
            onPress={entryId ? () => openEntry(entryId) : undefined}
          />
        ))}
      </RowGroup>
    )
  );
}

const KEY_FACT_COUNT = 4;

export function GeographyKeyFacts({ entry }: EntryProps): ReactNode {
  const facts = useFacts(entry);
  return (
    <View style={styles.grid}>
      {facts.slice(0, KEY_FACT_COUNT).map(({ label, value }) => (
        <View key={label} style={styles.cell}>
          <Section title={label}>
            <AppText variant="chip">{value}</AppText>
          </Section>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: "45%" },
});
