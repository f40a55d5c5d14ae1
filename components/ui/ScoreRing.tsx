import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import { useColors } from "../../contexts/theme";

type Props = PropsWithChildren<{
  /** From 0 to 1. */
  progress: number;
  size: number;
}>;

const STROKE_RATIO = 0.085;

export function ScoreRing({ progress, size, children }: Props): ReactNode {
  const colors = useColors();
  const strokeWidth = size * STROKE_RATIO;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.separator} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  // An SVG circle starts at three o'clock.
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
