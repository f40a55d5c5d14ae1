import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { createStyleHook, useColors } from "../../contexts/theme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

/** The large card that leads a screen, tinted with the accent at its top. */
export function GradientCard({ style, children, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Card {...props} style={[styles.largeCard, style]}>
      <LinearGradient
        colors={[colors.accentMedium, `${colors.accent}00`]}
        locations={[0, 0.5]}
        style={styles.gradient}
      />
      {children}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  gradient: { ...StyleSheet.absoluteFill, opacity: 0.5 },
  largeCard: { borderRadius: RADIUS.largeCard, padding: SPACING.xl, overflow: "hidden" },
}));
