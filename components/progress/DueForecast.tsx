import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { createStyleHook } from "../../contexts/theme";
import type { DueCount } from "../../database/user/wordLists";
import { useFormatters } from "../../hooks/formatters";
import { AppText } from "../ui/AppText";
import { SectionCard } from "../ui/Section";

const MAX_BAR_HEIGHT = 56;

export function DueForecast({ days }: { days: DueCount[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const maxCount = Math.max(...days.map(({ count }) => count));
  return (
    <SectionCard title={t("progress.dueForecast")}>
      {maxCount === 0 ? (
        <AppText variant="chip" color="textMuted">
          {t("progress.noDueCards")}
        </AppText>
      ) : (
        <View style={styles.chart}>
          {days.map(({ date, count }) => (
            <View
              key={date}
              accessible
              role="img"
              aria-label={t("progress.dueLabel", { day: formatDate(date, "EEEE"), count })}
              style={styles.column}
            >
              <AppText variant="caption" font="semibold" maxScale={COMPACT_MAX_TEXT_SCALE}>
                {count}
              </AppText>
              <View
                style={[
                  styles.bar,
                  count === 0 && styles.emptyBar,
                  { height: (count / maxCount) * MAX_BAR_HEIGHT },
                ]}
              />
              <AppText variant="caption" color="textMuted" maxScale={COMPACT_MAX_TEXT_SCALE}>
                {formatDate(date, "EEE")}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </SectionCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm, marginTop: SPACING.xs },
  column: { flex: 1, alignItems: "center", gap: SPACING.xs },
  bar: { alignSelf: "stretch", minHeight: 4, borderRadius: 6, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.separator },
}));
