import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "../../constants/icons";
import { RADIUS, SPACING } from "../../constants/layout";
import { useTextScale } from "../../contexts/textScale";
import { createStyleHook } from "../../contexts/theme";
import { useShowToast } from "../../contexts/toast";
import type { BadgeMetric, BadgeProgress } from "../../domain/badges";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { ScoreRing } from "../ui/ScoreRing";
import { SectionCard } from "../ui/Section";
import { Touchable } from "../ui/Touchable";

const BADGE_SIZE = 52;
/** The largest scales at which the longest badge name fits three columns, then two. */
const MAX_THREE_COLUMN_SCALE = 1.2;
const MAX_NAME_SCALE = 1.7;

const BADGE_ICONS: Record<BadgeMetric, IconName> = {
  bestStreak: "streak",
  wordsSeen: "discover",
  favourites: "star",
  quizAnswers: "quiz",
  correctFlagAnswers: "flag",
  reviewedWords: "words",
  masteredWords: "badge",
  dictionariesRead: "dictionaries",
};

function BadgeTile({
  badge: { metric, threshold, isEarned, value },
}: {
  badge: BadgeProgress;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useShowToast();
  const columnCount = useTextScale() > MAX_THREE_COLUMN_SCALE ? 2 : 3;
  const icon = BADGE_ICONS[metric];
  const status = isEarned ? t("badges.earned") : `${value} / ${threshold}`;
  const description = `${t(`badges.goals.${metric}`, { threshold })} · ${status}`;
  return (
    <Touchable
      aria-label={description}
      onPress={() => showToast({ icon, message: description })}
      style={[styles.tile, { width: `${100 / columnCount}%` }]}
    >
      {isEarned ? (
        <View style={styles.medal}>
          <Icon name={icon} color="onAccent" />
        </View>
      ) : (
        <ScoreRing progress={value / threshold} size={BADGE_SIZE}>
          <Icon name={icon} size={22} />
        </ScoreRing>
      )}
      <View>
        <AppText variant="caption" font="semibold" align="center" maxScale={MAX_NAME_SCALE}>
          {t(`badges.names.${metric}`, { threshold })}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center" maxScale={MAX_NAME_SCALE}>
          {status}
        </AppText>
      </View>
    </Touchable>
  );
}

export function BadgeGrid({ badges }: { badges: BadgeProgress[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const earnedCount = badges.filter(({ isEarned }) => isEarned).length;
  return (
    <SectionCard title={t("badges.title", { earnedCount, totalCount: badges.length })}>
      <View style={styles.grid}>
        {badges.map((badge) => (
          <BadgeTile key={badge.id} badge={badge} />
        ))}
      </View>
    </SectionCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.md,
    marginTop: SPACING.xs,
    marginHorizontal: -SPACING.sm,
  },
  tile: { alignItems: "center", justifyContent: "flex-start", gap: SPACING.xs },
  medal: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
