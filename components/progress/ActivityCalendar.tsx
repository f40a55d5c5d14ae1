import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { createStyleHook } from "../../contexts/theme";
import { useToday } from "../../contexts/today";
import { createCalendarMonth } from "../../domain/calendar";
import type { LocalDate } from "../../domain/localDate";
import { useFormatters } from "../../hooks/formatters";
import { useActivity } from "../../hooks/progress";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";

const MEDIUM_ACTION_COUNT = 10;
const HIGH_ACTION_COUNT = 25;

function Day({ date, actionCount }: { date: LocalDate; actionCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatters();
  const isHigh = actionCount >= HIGH_ACTION_COUNT;
  const textColor = actionCount > 0 ? "text" : "textMuted";
  return (
    <View
      accessible
      role="img"
      aria-label={t("progress.dayLabel", { date: formatDate(date, "d MMMM"), count: actionCount })}
      style={[
        styles.day,
        actionCount > 0 && styles.lowDay,
        actionCount >= MEDIUM_ACTION_COUNT && styles.mediumDay,
        isHigh && styles.highDay,
        date === today && styles.today,
      ]}
    >
      <AppText
        variant="detail"
        font={actionCount > 0 ? "semibold" : "regular"}
        color={isHigh ? "onAccent" : textColor}
        maxScale={COMPACT_MAX_TEXT_SCALE}
      >
        {formatDate(date, "d")}
      </AppText>
    </View>
  );
}

export function ActivityCalendar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const [monthOffset, setMonthOffset] = useState(0);
  const { firstDate, lastDate, weeks } = createCalendarMonth(useToday(), monthOffset);
  const actionCounts = new Map(
    useActivity(firstDate, lastDate).data?.map(({ date, actions }) => [date, actions])
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevronLeft"
          color="text"
          label={t("progress.previousMonth")}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText
          role="heading"
          font="semibold"
          maxScale={COMPACT_MAX_TEXT_SCALE}
          style={styles.month}
        >
          {formatDate(firstDate, "LLLL yyyy")}
        </AppText>
        <IconButton
          icon="chevronRight"
          color="text"
          label={t("progress.nextMonth")}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <View key={date} style={styles.day}>
            <AppText variant="detail" color="textMuted" maxScale={COMPACT_MAX_TEXT_SCALE}>
              {formatDate(date, "EEEEE")}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) =>
            date < firstDate || date > lastDate ? (
              <View key={date} style={styles.day} />
            ) : (
              <Day key={date} date={date} actionCount={actionCounts.get(date) ?? 0} />
            )
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginHorizontal: -SPACING.sm,
  },
  month: { textTransform: "capitalize" },
  week: { flexDirection: "row", gap: SPACING.xs },
  day: {
    flex: 1,
    minHeight: 31,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  lowDay: { backgroundColor: colors.accentSoft },
  mediumDay: { backgroundColor: colors.accentMedium },
  highDay: { backgroundColor: colors.accent },
  today: { borderColor: colors.text },
}));
