import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useTextScale } from "../../contexts/textScale";
import { createStyleHook } from "../../contexts/theme";
import type { Verb } from "../../domain/french/conjugateVerb";
import { listTenseIds, type Mood } from "../../domain/french/tenses";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { ScreenSection } from "../ui/Section";

type Props = { verb: Verb; mood: Mood; searchedForm?: string };

/** Above this scale, a simple tense and its compound tense no longer fit side by side. */
const MAX_TWO_COLUMN_SCALE = 1.15;

function containsForm(cell: string, form: string): boolean {
  const padWords = (text: string): string => ` ${text.replace(/[’(-]/g, " ")} `;
  return padWords(cell).includes(padWords(form));
}

function Cell({ text, isHighlighted }: { text: string; isHighlighted: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (isHighlighted) {
    return (
      <AppText
        variant="chip"
        font="semibold"
        color="accent"
        accessibilityHint={t("grammar.searchedForm")}
        style={styles.highlight}
      >
        {text}
      </AppText>
    );
  }
  return (
    <AppText variant="chip" color={text ? "text" : "textMuted"}>
      {text || "—"}
    </AppText>
  );
}

export function MoodTables({ verb, mood, searchedForm }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSingleColumn = useTextScale() > MAX_TWO_COLUMN_SCALE;
  return (
    <ScreenSection title={t(`grammar.moods.${mood}`)}>
      <Card style={styles.tables}>
        {listTenseIds(mood).map((tenseId, tenseIndex) => (
          <View
            key={tenseId}
            style={[
              tenseIndex % 2 === 0 ? styles.simpleTense : styles.compoundTense,
              isSingleColumn && styles.fullWidth,
            ]}
          >
            <AppText role="heading" variant="chip" font="semibold">
              {t(`grammar.tenses.${tenseId}`)}
            </AppText>
            {verb.tables[tenseId]?.map((cell, personIndex) => (
              <Cell
                key={personIndex}
                text={cell}
                isHighlighted={searchedForm !== undefined && containsForm(cell, searchedForm)}
              />
            ))}
          </View>
        ))}
      </Card>
    </ScreenSection>
  );
}

const useStyles = createStyleHook((colors) => ({
  tables: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, rowGap: SPACING.lg },
  simpleTense: { width: "44%", paddingRight: SPACING.sm, gap: 2 },
  compoundTense: { width: "56%", gap: 2 },
  fullWidth: { width: "100%" },
  highlight: {
    alignSelf: "flex-start",
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: colors.accentSoft,
  },
}));
