import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { RADIUS, SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { useProfile } from "../../contexts/profile";
import { createStyleHook } from "../../contexts/theme";
import { listMainSenses, selectEntryView } from "../../domain/selectEntryView";
import { useAnnouncement } from "../../hooks/announcement";
import { openEntry } from "../../hooks/entries";
import { DICTIONARY_LAYOUTS } from "../entry/dictionaryLayouts";
import { EntryLoader } from "../entry/EntryLoader";
import type { EntryProps } from "../entry/entryProps";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FittedText } from "../ui/FittedText";
import { ScreenContent, ScreenFooter } from "../ui/Screen";
import { TapGuard } from "../ui/TapGuard";
import { TextButton } from "../ui/TextButton";

type Props = PropsWithChildren<{ entryId: string; onSkip: () => void }>;

const MAX_OTHER_SENSES = 2;

function Answer({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { KeyFacts } = DICTIONARY_LAYOUTS[entry.dictId];
  const [sense, ...otherSenses] = listMainSenses(selectEntryView(useProfile().level, entry));
  const { principalParts } = entry.extras;
  const grammar = [principalParts && `${entry.headword}, ${principalParts}`, entry.grammar]
    .filter(Boolean)
    .join(" · ");
  useAnnouncement(sense?.text);
  return (
    <Animated.View entering={FadeIn} style={styles.answer}>
      <AppText font="italic" color="textMuted" align="center">
        {grammar}
      </AppText>
      <View style={styles.separator} />
      <AppText variant="definition" align="center">
        {sense?.text}
      </AppText>
      {sense?.example !== undefined && (
        <AppText font="italic" color="textMuted" align="center">
          {sense.example}
        </AppText>
      )}
      {otherSenses.slice(0, MAX_OTHER_SENSES).map(({ order, text }, index) => (
        <AppText key={order} variant="chip" align="center">{`${index + 2}. ${text}`}</AppText>
      ))}
      {KeyFacts && <KeyFacts entry={entry} />}
      <TextButton label={t("entry.open")} onPress={() => openEntry(entry.id)} />
    </Animated.View>
  );
}

/** `children` are the buttons that follow the reveal. */
export function Flashcard({ entryId, onSkip, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <EntryLoader entryId={entryId} missingAction={{ label: t("review.skip"), onPress: onSkip }}>
      {(entry) => (
        <>
          <ScreenContent>
            <Card style={styles.card}>
              <FittedText text={entry.headword} variant="headword" align="center" />
              {isRevealed && <Answer entry={entry} />}
            </Card>
          </ScreenContent>
          <TapGuard key={String(isRevealed)}>
            <ScreenFooter>
              <AppText
                variant="label"
                color="textMuted"
                align="center"
                maxScale={COMPACT_MAX_TEXT_SCALE}
              >
                {t(isRevealed ? "review.gradePrompt" : "review.recallPrompt")}
              </AppText>
              {isRevealed ? (
                children
              ) : (
                <Button label={t("review.reveal")} onPress={() => setIsRevealed(true)} />
              )}
            </ScreenFooter>
          </TapGuard>
        </>
      )}
    </EntryLoader>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 0,
    padding: SPACING.xl,
    borderRadius: RADIUS.largeCard,
  },
  answer: { gap: SPACING.md },
  separator: {
    alignSelf: "center",
    width: "70%",
    height: 1,
    marginVertical: SPACING.xs,
    backgroundColor: colors.separator,
  },
}));
