import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { useTextScale } from "../../contexts/textScale";
import { createStyleHook, useColors } from "../../contexts/theme";
import type { Level } from "../../domain/level";
import { openEntry } from "../../hooks/entries";
import type { EntryProps } from "../entry/entryProps";
import { TextButton } from "../ui/TextButton";
import { CardText } from "./CardText";

type Props = EntryProps & { level: Level };

/** A card cannot scroll inside the pager. Text that overflows is condensed, then leads to the entry. */
function FittedCardText({ entry, level, frameHeight }: Props & { frameHeight: number }): ReactNode {
  const { t } = useTranslation();
  const { surface } = useColors();
  const styles = useStyles();
  const [fullHeight, setFullHeight] = useState(0);
  const [condensedHeight, setCondensedHeight] = useState(0);
  const isCondensed = fullHeight > frameHeight + SPACING.xs;
  const setHeight = isCondensed ? setCondensedHeight : setFullHeight;
  return (
    <>
      <View
        style={[styles.text, isCondensed && styles.condensedText]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <CardText entry={entry} level={level} isCondensed={isCondensed} />
      </View>
      {isCondensed && condensedHeight > frameHeight + SPACING.xs && (
        <View style={styles.overflow}>
          <LinearGradient colors={[`${surface}00`, surface]} style={styles.fade} />
          <TextButton
            label={t("discover.readMore")}
            maxTextScale={COMPACT_MAX_TEXT_SCALE}
            onPress={() => openEntry(entry.id)}
            style={styles.readMore}
          />
        </View>
      )}
    </>
  );
}

export function FeedCardBody({ entry, level }: Props): ReactNode {
  const styles = useStyles();
  const textScale = useTextScale();
  const [frameHeight, setFrameHeight] = useState(Infinity);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
    >
      <FittedCardText
        key={`${level} ${textScale}`}
        entry={entry}
        level={level}
        frameHeight={frameHeight}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, justifyContent: "center", marginBottom: SPACING.sm, overflow: "hidden" },
  text: { position: "absolute", left: 0, right: 0, gap: SPACING.md },
  condensedText: { top: 0, gap: SPACING.sm },
  overflow: { position: "absolute", left: 0, right: 0, bottom: 0 },
  fade: { height: SPACING.xxl },
  readMore: { backgroundColor: colors.surface },
}));
