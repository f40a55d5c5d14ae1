import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { IconName } from "../../constants/icons";
import { RADIUS, SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { createStyleHook, useColors } from "../../contexts/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Pick<TouchableProps, "style" | "disabled"> & {
  label: string;
  onPress: () => void;
  /** "secondary" is for the screen background, and "inset" for a card. */
  variant?: "primary" | "secondary" | "inset" | "destructive";
  icon?: IconName;
  isBusy?: boolean;
  /** For a bar of several buttons: a smaller label, which grows less with the text scale. */
  isCompact?: boolean;
};

const LABEL_COLORS = {
  primary: "onAccent",
  secondary: "text",
  inset: "text",
  destructive: "error",
} as const;

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy,
  disabled,
  isCompact,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={22} />}
      <AppText
        font="semibold"
        color={color}
        align="center"
        variant={isCompact ? "chip" : "body"}
        maxScale={isCompact ? COMPACT_MAX_TEXT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.largeCard + SPACING.xs,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface },
  inset: { backgroundColor: colors.background },
  destructive: { backgroundColor: colors.surface },
  compact: { paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
