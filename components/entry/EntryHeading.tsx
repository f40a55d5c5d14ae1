import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { SECONDARY_MAX_TEXT_SCALE, COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { Flag } from "../geography/Flag";
import { AppText } from "../ui/AppText";
import { FittedText } from "../ui/FittedText";
import type { EntryProps } from "./entryProps";

const FLAG_WIDTH = 104;

function Illustration({ entry }: EntryProps): ReactNode {
  const { country, emoji, symbol } = entry.extras;
  if (country?.flagAsset) {
    return (
      <Flag
        name={country.flagAsset}
        description={country.flagDescription ?? entry.headword}
        width={FLAG_WIDTH}
      />
    );
  }
  const glyphs = symbol ?? emoji;
  return (
    glyphs !== undefined && (
      <AppText
        aria-hidden={symbol === undefined}
        variant="headword"
        font="regular"
        color="accent"
        maxScale={COMPACT_MAX_TEXT_SCALE}
      >
        {glyphs}
      </AppText>
    )
  );
}

export function EntryHeading({
  entry,
  pronunciation,
}: EntryProps & { pronunciation?: string }): ReactNode {
  const { t } = useTranslation();
  const { principalParts, transliteration, originalName, literalMeaning, englishName, acronym } =
    entry.extras;
  const otherNames = [
    originalName,
    transliteration,
    acronym,
    englishName && englishName !== entry.headword && t("entry.englishName", { name: englishName }),
    literalMeaning && t("entry.literalMeaning", { meaning: literalMeaning }),
  ].filter((name) => name && name !== entry.headword);

  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <FittedText
          text={principalParts ? `${entry.headword},` : entry.headword}
          variant="headword"
          maxScale={COMPACT_MAX_TEXT_SCALE}
          containerStyle={styles.headword}
        >
          {principalParts !== undefined && (
            <AppText
              maxScale={SECONDARY_MAX_TEXT_SCALE}
              variant="definition"
              color="textMuted"
              style={styles.principalParts}
            >
              {principalParts}
            </AppText>
          )}
        </FittedText>
        <AppText maxScale={SECONDARY_MAX_TEXT_SCALE} font="italic" color="textMuted">
          {entry.grammar}
          {pronunciation !== undefined && (
            <AppText
              maxScale={SECONDARY_MAX_TEXT_SCALE}
              variant="chip"
              font="system"
              color="textMuted"
            >
              {`${entry.grammar ? " · " : ""}[${pronunciation}]`}
            </AppText>
          )}
        </AppText>
        {otherNames.length > 0 && (
          <AppText maxScale={SECONDARY_MAX_TEXT_SCALE} variant="chip" color="textMuted">
            {otherNames.join(" · ")}
          </AppText>
        )}
      </View>
      <Illustration entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
  headword: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  principalParts: { flexShrink: 1 },
});
