import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import type { Edge } from "react-native-safe-area-context";

import { SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { useProfile } from "../../contexts/profile";
import { pushRoute } from "../../hooks/navigation";
import { useStreak } from "../../hooks/progress";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { FittedText } from "../ui/FittedText";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { Touchable } from "../ui/Touchable";

/** On Android, NativeTabs already ends the screen above the tab bar and the system bar. */
const SAFE_AREA_EDGES: Edge[] = Platform.OS === "android" ? ["top"] : ["top", "bottom"];

function StreakButton(): ReactNode {
  const { t } = useTranslation();
  const streak = useStreak();
  const color = streak > 0 ? "accent" : "textMuted";
  return (
    <Touchable
      aria-label={t("progress.streakLabel", { count: streak })}
      onPress={() => router.navigate("/progress")}
      style={styles.control}
    >
      <Icon name="streak" color={color} size={22} />
      <AppText font="semibold" color={color} maxScale={1}>
        {streak}
      </AppText>
    </Touchable>
  );
}

export function TabScreen({
  title,
  hasTextField,
  children,
}: PropsWithChildren<{ title: string; hasTextField?: boolean }>): ReactNode {
  const { t } = useTranslation();
  const { name } = useProfile();
  return (
    <Screen hasTextField={hasTextField} edges={SAFE_AREA_EDGES}>
      <View style={styles.header}>
        <FittedText
          text={title}
          variant="title"
          maxScale={COMPACT_MAX_TEXT_SCALE}
          containerStyle={styles.title}
        />
        <StreakButton />
        <Touchable
          aria-label={t("profiles.switchLabel", { name })}
          onPress={() => pushRoute("/profiles")}
          style={styles.control}
        >
          <Avatar name={name} />
        </Touchable>
        <IconButton
          icon="settings"
          label={t("settings.title")}
          onPress={() => pushRoute("/settings")}
        />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  control: { flexDirection: "row", alignItems: "center", gap: 2 },
});
