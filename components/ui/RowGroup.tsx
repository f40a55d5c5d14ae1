import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";

type ItemProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** The frame of one row of a group: rounded at the ends, with a hairline between rows. */
export function RowFrame({ isFirst, isLast, children }: ItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFirst ? styles.first : styles.following, isLast && styles.last]}>
      {children}
    </View>
  );
}

export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <RowFrame isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowFrame>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { backgroundColor: colors.surface, overflow: "hidden" },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  following: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
