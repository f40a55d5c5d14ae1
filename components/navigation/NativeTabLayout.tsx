import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ICONS } from "../../constants/icons";
import { TABS } from "../../constants/tabs";
import { FONT_FAMILIES } from "../../constants/typography";
import { useColors } from "../../contexts/theme";

export function NativeTabLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <NativeTabs
      tintColor={colors.accent}
      iconColor={{ default: colors.textMuted, selected: colors.accent }}
      backgroundColor={colors.surface}
      indicatorColor={colors.accentSoft}
      labelStyle={{ fontFamily: FONT_FAMILIES.regular }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ route, name }) => (
        // iOS would inset only the first scroll view, which is the chip row. TabScreen does it instead.
        <NativeTabs.Trigger
          key={route}
          name={route}
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Icon {...ICONS[name]} />
          <NativeTabs.Trigger.Label>{t(`tabs.${name}`)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
