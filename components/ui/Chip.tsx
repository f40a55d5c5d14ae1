import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";
import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children" | "style"> & {
  label: string;
  /** "surface" is for the screen background. "inset" and "soft" are for a card. */
  variant: "selected" | "surface" | "inset" | "soft";
  maxTextScale?: number;
};

const LABEL_COLORS = {
  selected: "onAccent",
  surface: "text",
  inset: "text",
  soft: "accent",
} as const;

/** Without `onPress`, the chip is plain text. */
export function Chip({ label, variant, maxTextScale, ...props }: Props): ReactNode {
  const styles = useStyles();
  const pill = (
    <View style={[styles.pill, styles[variant]]}>
      <AppText
        variant="chip"
        font={variant === "selected" ? "semibold" : "regular"}
        color={LABEL_COLORS[variant]}
        maxScale={maxTextScale}
      >
        {label}
      </AppText>
    </View>
  );
  return props.onPress ? (
    <Touchable {...props} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    <View style={styles.target}>{pill}</View>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { maxWidth: "100%", justifyContent: "center", paddingVertical: SPACING.xs },
  pill: { borderRadius: RADIUS.largeCard, paddingHorizontal: SPACING.md + 2, paddingVertical: 6 },
  selected: { backgroundColor: colors.accent },
  surface: { backgroundColor: colors.surface },
  inset: { backgroundColor: colors.background },
  soft: { backgroundColor: colors.accentSoft },
}));
