import { Stack } from "expo-router";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router/react-navigation";
import type { PropsWithChildren, ReactNode } from "react";

import { FONT_FAMILIES, TEXT_VARIANTS } from "../../constants/typography";
import { useColors, useScheme } from "../../contexts/theme";

/** A native stack whose header blends into the screen. */
export function AppStack({ children }: PropsWithChildren): ReactNode {
  const { background, text, textMuted, accent } = useColors();
  const theme = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{
        ...theme,
        colors: { ...theme.colors, background, card: background, text, primary: accent },
      }}
    >
      <Stack
        screenOptions={{
          title: "",
          // iOS 26 swipes back from anywhere by default, which competes with the level selector's drag.
          fullScreenGestureEnabled: false,
          headerShadowVisible: false,
          headerTintColor: text,
          headerBackButtonDisplayMode: "minimal",
          headerTitleStyle: {
            fontFamily: FONT_FAMILIES.regular,
            fontSize: TEXT_VARIANTS.chip.fontSize,
            color: textMuted,
          },
        }}
      >
        {children}
      </Stack>
    </ThemeProvider>
  );
}
