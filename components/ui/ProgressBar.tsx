import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { RADIUS } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";

type Props = {
  label: string;
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ label, progress, style }: Props): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.separator,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
