import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../../components/ui/Icon";
import { TABS } from "../../constants/tabs";
import { FONT_FAMILIES } from "../../constants/typography";
import { createStyleHook, useColors } from "../../contexts/theme";

/** In a browser, NativeTabs is a text bar over the content. This draws a phone's bar in its place. */
export function BrowserTabLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: styles.bar,
      }}
    >
      {TABS.map(({ route, name }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={name} color={focused ? "accent" : "textMuted"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    height: 60,
    paddingTop: 2,
    backgroundColor: colors.surface,
    borderTopColor: colors.separator,
  },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 16 },
}));
