import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = { label: string; value: string; onPress?: () => void };

/** A row with a label and a value. A long value moves below the label. */
export function FactRow({ label, value, onPress }: Props): ReactNode {
  const content = (
    <>
      <AppText variant="detail" color="textMuted">
        {label}
      </AppText>
      <AppText
        font={onPress ? "semibold" : "regular"}
        color={onPress ? "accent" : "text"}
        style={styles.value}
      >
        {value}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable role="link" onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  value: { flexShrink: 1 },
});
