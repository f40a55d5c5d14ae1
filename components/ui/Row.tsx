import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { SECONDARY_MAX_TEXT_SCALE } from "../../constants/typography";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}>;

export function Row({ title, subtitle, leading, trailing, onPress, children }: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText font="semibold" maxScale={SECONDARY_MAX_TEXT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textMuted" maxScale={SECONDARY_MAX_TEXT_SCALE}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevronRight" size={20} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
