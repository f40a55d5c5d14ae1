import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";
import { getReadingLevel } from "../../domain/ai/readingLevels";
import type { EntrySectionProps } from "../entry/entryProps";
import { AppText } from "../ui/AppText";
import { SectionCard } from "../ui/Section";

export function ExpertSections({ entry, level }: EntrySectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formalism, references = [] } = entry.extras;
  if (getReadingLevel(level).name !== "expert") {
    return null;
  }
  return (
    <>
      {formalism !== undefined && (
        <SectionCard title={t("ai.formalism")}>
          <View style={styles.formalism}>
            <AppText selectable font="system">
              {formalism}
            </AppText>
          </View>
        </SectionCard>
      )}
      {references.length > 0 && (
        <SectionCard title={t("ai.references")}>
          {references.map(({ author, title, year }) => (
            <AppText key={title} selectable variant="chip">
              {`${author}, `}
              <AppText variant="chip" font="italic">
                {title}
              </AppText>
              {`, ${year}.`}
            </AppText>
          ))}
        </SectionCard>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  formalism: {
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
    backgroundColor: colors.background,
  },
}));
