import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { SECONDARY_MAX_TEXT_SCALE } from "../../constants/typography";
import { AppText } from "./AppText";

export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText
      maxScale={SECONDARY_MAX_TEXT_SCALE}
      variant="detail"
      color="textMuted"
      align="center"
      style={styles.footnote}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.sm } });
