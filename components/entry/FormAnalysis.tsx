import type { ReactNode } from "react";

import { SPACING } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";
import { listMorphs, selectInflections } from "../../domain/formAnalyses";
import { SEARCH_RULES } from "../../domain/search/searchRules";
import { useAnnouncement } from "../../hooks/announcement";
import { useForms } from "../../hooks/entries";
import { useDescribeMorphs } from "../../hooks/morphology";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import type { EntryProps } from "./entryProps";

export function FormAnalysis({ entry, form }: EntryProps & { form: string }): ReactNode {
  const styles = useStyles();
  const describeMorphs = useDescribeMorphs();
  const forms = useForms(entry).data ?? [];
  const morphs = listMorphs(selectInflections(form, forms, SEARCH_RULES[entry.dictId]));
  const analysis = describeMorphs(morphs);
  useAnnouncement(analysis);
  if (morphs.length === 0) {
    return null;
  }
  return (
    <Card accessible style={styles.card}>
      <AppText font="semibold" color="accent">
        {form}
      </AppText>
      <AppText variant="chip">{analysis}</AppText>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.md, borderWidth: 1, borderColor: colors.accentMedium },
}));
