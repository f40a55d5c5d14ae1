import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { useTextScale } from "../../contexts/textScale";
import { createStyleHook } from "../../contexts/theme";
import { AppText } from "./AppText";
import type { SelectorProps } from "./selector";
import { Touchable } from "./Touchable";

type Props<Value> = SelectorProps<Value> & { variant?: "surface" | "inset" };

/** How many segments fit a narrow phone at the default text scale. */
const MAX_SEGMENTS_PER_LINE = 4;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = "surface",
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const hasTwoColumns =
    options.length * useTextScale(COMPACT_MAX_TEXT_SCALE) > MAX_SEGMENTS_PER_LINE;
  return (
    <View role="tablist" aria-label={label} style={[styles.control, styles[variant]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="chip"
                font={isSelected ? "semibold" : "regular"}
                color={isSelected ? "onAccent" : "text"}
                align="center"
                maxScale={COMPACT_MAX_TEXT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.largeCard,
    paddingHorizontal: SPACING.xs,
  },
  surface: { backgroundColor: colors.surface },
  inset: { backgroundColor: colors.background },
  target: { flexGrow: 1, paddingVertical: SPACING.xs },
  halfWidth: { flexBasis: "50%" },
  segment: { borderRadius: RADIUS.pill, padding: 7 },
  selectedSegment: { backgroundColor: colors.accent },
}));
