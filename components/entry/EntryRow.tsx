import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useProfile } from "../../contexts/profile";
import { createStyleHook } from "../../contexts/theme";
import { parseEntryId } from "../../domain/entryId";
import type { EntrySummary } from "../../domain/entrySummary";
import { selectLevelText } from "../../domain/level";
import { openEntry, useEntrySummary } from "../../hooks/entries";
import { useInstalledPacks } from "../../hooks/packData";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable, type TouchableProps } from "../ui/Touchable";

type Props = Pick<TouchableProps, "onPress" | "accessibilityActions" | "onAccessibilityAction"> & {
  entryId: string;
  /** Read from the pack when absent. */
  summary?: EntrySummary;
  /** Replaces the part of speech beside the headword. */
  caption?: string;
  /** A line in the accent colour, such as the analysis of a form. */
  note?: string;
};

function MissingDictionaryLine(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.iconLine}>
      <Icon name="download" size={16} />
      <AppText variant="detail" color="textMuted" style={styles.shrinkable}>
        {t("dictionaries.missing")}
      </AppText>
    </View>
  );
}

export function EntryRow({
  entryId,
  summary: storedSummary,
  caption,
  note,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const { level } = useProfile();
  const { dictId, headword } = parseEntryId(entryId);
  const isInstalled = useInstalledPacks()[dictId] !== undefined;
  const summary = useEntrySummary(entryId, storedSummary);
  // The space keeps the height of the row while its summary loads.
  const definition = summary ? selectLevelText(summary.textByLevel, level).text : "\u00A0";

  return (
    <Touchable onPress={() => openEntry(entryId)} {...props} style={styles.row}>
      {summary?.symbol !== undefined && (
        <AppText variant="title" font="regular" color="accent" maxScale={1} style={styles.symbol}>
          {summary.symbol}
        </AppText>
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            font="semibold"
            color={isInstalled ? "text" : "textMuted"}
            style={styles.shrinkable}
          >
            {headword}
          </AppText>
          <AppText variant="detail" font="italic" color="textMuted" style={styles.shrinkable}>
            {caption ?? summary?.grammar}
          </AppText>
        </View>
        {note !== undefined && (
          <AppText variant="detail" color="accent">
            {note}
          </AppText>
        )}
        {isInstalled ? (
          <AppText variant="detail" color="textMuted" numberOfLines={1}>
            {definition}
          </AppText>
        ) : (
          <MissingDictionaryLine />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
  symbol: { minWidth: 72, paddingRight: SPACING.sm },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  iconLine: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
}));
