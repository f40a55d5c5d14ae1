import { createContext, use } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { type Colors, type ColorScheme, createColors } from "../constants/colors";

export const ColorsContext = createContext(createColors("light", "french"));

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useScheme(): ColorScheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}

/** Returns a hook that gives the style sheet of the current colours, creating it on first use. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles
): () => Styles {
  const stylesByColors = new WeakMap<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(createStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
