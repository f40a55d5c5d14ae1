import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { useColors } from "../../contexts/theme";
import type { Level } from "../../domain/level";
import { selectEntryView } from "../../domain/selectEntryView";
import { openEntry } from "../../hooks/entries";
import { DICTIONARY_LAYOUTS } from "../entry/dictionaryLayouts";
import { EntryHeading } from "../entry/EntryHeading";
import type { EntryProps } from "../entry/entryProps";
import { EtymologySection } from "../entry/EtymologySection";
import { LinkSections } from "../entry/LinkSections";
import { Example, Quotation } from "../entry/Quotation";
import { AppText } from "../ui/AppText";
import { Section } from "../ui/Section";
import { TextButton } from "../ui/TextButton";
import { Touchable } from "../ui/Touchable";

type Props = EntryProps & { level: Level };

const MAX_LINK_COUNT = 3;

function CardText({ entry, level }: Props): ReactNode {
  const { t } = useTranslation();
  const { KeyFacts } = DICTIONARY_LAYOUTS[entry.dictId];
  const view = selectEntryView(level, entry);
  const [sense] = view.senses;
  const quote = sense?.quotations.find(({ translation }) => translation);
  return (
    <>
      <Touchable
        role="link"
        accessibilityHint={t("entry.open")}
        onPress={() => openEntry(entry.id)}
      >
        <EntryHeading entry={entry} pronunciation={view.pronunciation} />
      </Touchable>
      <Animated.View key={level} entering={FadeIn}>
        <AppText variant="definition" aria-live="polite">
          {sense?.text}
        </AppText>
      </Animated.View>
      {sense?.example !== undefined && <Example text={sense.example} />}
      {quote && <Quotation quote={quote} />}
      {KeyFacts && <KeyFacts entry={entry} />}
      <EtymologySection view={view} />
      <LinkSections
        links={{ ...view.links, antonyms: undefined }}
        Frame={Section}
        maxLinkCount={MAX_LINK_COUNT}
      />
    </>
  );
}

/** The text of a card. It cannot scroll inside the pager, so an overflow leads to the entry. */
export function FeedCardBody({
  entry,
  level,
  onAdvance,
}: Props & { onAdvance: () => void }): ReactNode {
  const { t } = useTranslation();
  const { surface } = useColors();
  const [frameHeight, setFrameHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const isOverflowing = textHeight > frameHeight + SPACING.xs;
  return (
    <>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      >
        <View
          style={styles.text}
          onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}
        >
          <CardText entry={entry} level={level} />
        </View>
        {isOverflowing && <LinearGradient colors={[`${surface}00`, surface]} style={styles.fade} />}
      </View>
      <View style={styles.links}>
        <TextButton
          icon="chevronDown"
          color="textMuted"
          label={t("discover.advance")}
          maxTextScale={COMPACT_MAX_TEXT_SCALE}
          onPress={onAdvance}
        />
        {isOverflowing && (
          <TextButton
            label={t("discover.readMore")}
            maxTextScale={COMPACT_MAX_TEXT_SCALE}
            onPress={() => openEntry(entry.id)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  text: { position: "absolute", left: 0, right: 0, gap: SPACING.md },
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, height: 40, pointerEvents: "none" },
  links: { flexDirection: "row-reverse", justifyContent: "space-between" },
});
