import { LegendList } from "@legendapp/list/react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { RowFrame } from "./RowGroup";

type Props<Item> = {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  onEndReached?: () => void;
};

const ESTIMATED_ROW_HEIGHT = 70;

/** A RowGroup of any length: only the rows in view are rendered. */
export function GroupedList<Item extends { entryId: string }>({
  items,
  renderRow,
  header,
  onEndReached,
}: Props<Item>): ReactNode {
  return (
    <LegendList
      data={items}
      // The frame of a row depends on the length of the list.
      extraData={items}
      keyExtractor={({ entryId }) => entryId}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      renderItem={({ item, index }) => (
        <RowFrame isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowFrame>
      )}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.lg, paddingBottom: SPACING.lg },
});
