import { type ReactNode, useEffect, useRef } from "react";
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { SPACING } from "../../constants/layout";
import { FeedCard } from "./FeedCard";

type Props = {
  entryIds: string[];
  pageHeight: number;
  /** The page after the last card. Absent while more cards can be drawn. */
  lastPage?: ReactNode;
  /** Called with the index of the page in view, possibly several times. */
  onReachIndex: (index: number) => void;
};

export function FeedPager({ entryIds, pageHeight, lastPage, onReachIndex }: Props): ReactNode {
  const listRef = useRef<FlatList<string>>(null);
  const currentIndex = useRef(0);
  const pendingIndex = useRef<number>(undefined);
  const isMotionReduced = useReducedMotion();
  const pageStyle = [styles.page, { height: pageHeight }];

  // A rotation or a new text size changes the height of the pages.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: currentIndex.current * pageHeight, animated: false });
  }, [pageHeight]);

  function scrollToPage(index: number): void {
    // A page that is still being drawn is reached once it has been laid out.
    pendingIndex.current = index >= entryIds.length && !lastPage ? index : undefined;
    listRef.current?.scrollToOffset({ offset: index * pageHeight, animated: !isMotionReduced });
    onReachIndex(index);
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    currentIndex.current = Math.round(nativeEvent.contentOffset.y / pageHeight);
    onReachIndex(currentIndex.current);
  }

  return (
    <FlatList
      ref={listRef}
      data={entryIds}
      keyExtractor={(entryId) => entryId}
      getItemLayout={(_, index) => ({ index, length: pageHeight, offset: index * pageHeight })}
      renderItem={({ item, index }) => (
        <View style={pageStyle}>
          <FeedCard
            entryId={item}
            isDailyWord={index === 0}
            onAdvance={() => scrollToPage(index + 1)}
            onReturn={() => scrollToPage(index)}
          />
        </View>
      )}
      ListFooterComponent={lastPage ? <View style={pageStyle}>{lastPage}</View> : undefined}
      onContentSizeChange={() =>
        pendingIndex.current !== undefined && scrollToPage(pendingIndex.current)
      }
      onScroll={trackScroll}
      pagingEnabled
      initialNumToRender={1}
      windowSize={3}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
