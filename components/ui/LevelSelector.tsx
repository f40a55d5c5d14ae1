import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { MIN_TOUCH_SIZE, SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { useServices } from "../../contexts/services";
import { useTextScale } from "../../contexts/textScale";
import { createStyleHook } from "../../contexts/theme";
import { clampLevel, type Level, LEVELS, MAX_LEVEL } from "../../domain/level";
import { AppText } from "./AppText";

export type LevelControlProps = { level: Level; onChange: (level: Level) => void };

const BASE_STEP_HEIGHT = 6;
const STEP_RISE = 4;
/** Fits the longest level name, so that the steps keep their width during a drag. */
const LABEL_WIDTH = 74;
const DRAG_THRESHOLD = 8;

/** Seven rising steps, chosen by a tap or a horizontal drag. */
export function LevelSelector({ level, onChange }: LevelControlProps): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const styles = useStyles();
  const labelWidth = LABEL_WIDTH * useTextScale(COMPACT_MAX_TEXT_SCALE);
  const [stepsWidth, setStepsWidth] = useState(1);

  function selectLevel(value: number): void {
    const nextLevel = clampLevel(value);
    if (nextLevel !== level) {
      playHaptic("selection");
      onChange(nextLevel);
    }
  }

  const selectAtTouch = ({ x }: { x: number }): void => selectLevel((x / stepsWidth) * MAX_LEVEL);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectAtTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(selectAtTouch)
  );

  return (
    <View style={styles.selector}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS maps role="slider" to no trait, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={t("levels.selector")}
          aria-valuemin={1}
          aria-valuemax={MAX_LEVEL}
          aria-valuenow={level}
          aria-valuetext={t(`levels.names.${level}`)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectLevel(level + (nativeEvent.actionName === "increment" ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setStepsWidth(nativeEvent.layout.width)}
          style={styles.steps}
        >
          {LEVELS.map((step) => (
            <View
              key={step}
              style={[
                styles.step,
                step < level && styles.lowerStep,
                step === level && styles.selectedStep,
                { height: BASE_STEP_HEIGHT + step * STEP_RISE },
              ]}
            />
          ))}
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="detail"
        font="semibold"
        color="accent"
        align="right"
        maxScale={COMPACT_MAX_TEXT_SCALE}
        style={{ minWidth: labelWidth }}
      >
        {t(`levels.names.${level}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  selector: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: SPACING.md,
    marginTop: -SPACING.sm,
  },
  steps: {
    flex: 1,
    maxWidth: 340,
    height: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.xs,
  },
  step: { flex: 1, borderRadius: 6, backgroundColor: colors.separator, opacity: 0.6 },
  lowerStep: { backgroundColor: colors.accentMedium, opacity: 1 },
  selectedStep: { backgroundColor: colors.accent, opacity: 1 },
}));
