import { type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { COMPACT_MAX_TEXT_SCALE } from "../../constants/typography";
import { Chip } from "./Chip";
import type { SelectorProps } from "./selector";

type Props<Value> = SelectorProps<Value> & { variant?: "surface" | "inset" };

/** Leaves the end of the previous chip in view. */
const SCROLL_MARGIN = 128;

/** A scrolling row of chips, of which one is selected. */
export function ChipSelector<Value>({
  label,
  options,
  value,
  onChange,
  variant = "surface",
}: Props<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);

  // Selection changes the font of a chip, so each selection causes a layout event.
  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN) });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Chip
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            variant={isSelected ? "selected" : variant}
            maxTextScale={COMPACT_MAX_TEXT_SCALE}
            onPress={() => onChange(option.value)}
            onLayout={(event) => isSelected && revealChip(event)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm },
});
