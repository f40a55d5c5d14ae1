import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { useProfileSelection } from "../../contexts/profile";
import { createStyleHook } from "../../contexts/theme";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

type Props = { onSelect: (profileId: string) => void; onAdd: () => void };

export function ProfileGrid({ onSelect, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { profiles, lastActiveProfileId } = useProfileSelection();
  return (
    <View style={styles.grid}>
      {profiles.map(({ id, name, level }) => (
        <Touchable
          key={id}
          onPress={() => onSelect(id)}
          style={[styles.tile, id === lastActiveProfileId && styles.lastActiveTile]}
        >
          <Avatar name={name} size="large" />
          <View>
            <AppText font="semibold" align="center" maxScale={COMPACT_MAX_TEXT_SCALE}>
              {name}
            </AppText>
            <AppText
              variant="detail"
              color="textMuted"
              align="center"
              maxScale={COMPACT_MAX_TEXT_SCALE}
            >
              {t(`levels.names.${level}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
      <Touchable onPress={() => onAdd()} style={[styles.tile, styles.addTile]}>
        <Icon name="add" color="accent" size={32} />
        <AppText variant="chip" color="accent" align="center" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {t("profiles.add")}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.md,
  },
  tile: {
    width: "48.4%",
    minHeight: 160,
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.largeCard,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  lastActiveTile: { borderColor: colors.accent },
  addTile: { borderStyle: "dashed", borderColor: colors.separator, backgroundColor: "transparent" },
}));
