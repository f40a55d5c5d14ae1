import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING } from "../../constants/layout";
import { useTextScale } from "../../contexts/textScale";
import { createStyleHook } from "../../contexts/theme";
import type { Verb } from "../../domain/french/conjugateVerb";
import { listTenseIds, type Mood, type TenseId } from "../../domain/french/tenses";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { ScreenSection } from "../ui/Section";

type Props = { verb: Verb; mood: Mood; searchedForm?: string };

const CHARACTER_WIDTH = 7;
/** The margins of the screen, the padding of the card, and the gap between the two columns. */
const HORIZONTAL_SPACING = 4 * SPACING.lg + SPACING.sm;

function estimateColumnWidth(verb: Verb, tenseIds: TenseId[], textScale: number): number {
  const cells = tenseIds.flatMap((tenseId) => verb.tables[tenseId] ?? []);
  return Math.max(...cells.map((cell) => cell.length)) * CHARACTER_WIDTH * textScale;
}

/** Returns the share of the width that the simple tenses take, or 1 when two columns do not fit. */
function useSimpleTenseShare(verb: Verb, tenseIds: TenseId[]): number {
  const textScale = useTextScale();
  const availableWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - HORIZONTAL_SPACING;
  const simpleWidth = estimateColumnWidth(
    verb,
    tenseIds.filter((_, index) => index % 2 === 0),
    textScale
  );
  const compoundWidth = estimateColumnWidth(
    verb,
    tenseIds.filter((_, index) => index % 2 === 1),
    textScale
  );
  const spareWidth = availableWidth - simpleWidth - compoundWidth;
  return spareWidth < 0 ? 1 : (simpleWidth + spareWidth / 2) / availableWidth;
}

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
  const tenseIds = listTenseIds(mood);
  const simplePercentage = Math.round(useSimpleTenseShare(verb, tenseIds) * 100);
  const compoundPercentage = 100 - simplePercentage || 100;
  return (
    <ScreenSection title={t(`grammar.moods.${mood}`)}>
      <Card style={styles.tables}>
        {tenseIds.map((tenseId, tenseIndex) => (
          <View
            key={tenseId}
            style={[
              styles.tense,
              { width: `${tenseIndex % 2 === 0 ? simplePercentage : compoundPercentage}%` },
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
  tense: { gap: 2 },
  highlight: {
    alignSelf: "flex-start",
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: colors.accentSoft,
  },
}));
