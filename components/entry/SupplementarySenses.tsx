import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import type { VisibleSense } from "../../domain/entryView";
import { Card } from "../ui/Card";
import { TextButton } from "../ui/TextButton";
import type { EntryProps } from "./entryProps";
import { SenseList } from "./SenseList";

export function SupplementarySenses({
  entry,
  senses,
}: EntryProps & { senses: VisibleSense[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (senses.length === 0) {
    return null;
  }
  return (
    <Card>
      <TextButton
        icon={isExpanded ? "chevronUp" : "chevronDown"}
        label={t("entry.supplementarySenses", { count: senses.length })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && <SenseList senses={senses} entryGrammar={entry.grammar} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row-reverse",
    justifyContent: "space-between",
    marginVertical: -SPACING.sm,
  },
});
