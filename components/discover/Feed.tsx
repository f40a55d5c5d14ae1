import { router, useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";

import type { Pack } from "../../database/pack/pack";
import { useRecordEntryView } from "../../hooks/entries";
import { useFeed, useSaveDailyWord } from "../../hooks/feed";
import { PackQueryView } from "../dictionaries/PackQueryView";
import { InlineStateMessage } from "../ui/StateMessage";
import { FeedPager } from "./FeedPager";

/** Records each card once, when it first comes into view. */
function useCardRecording(pack: Pack, entryId: string | undefined, isDailyWord: boolean): void {
  const isFocused = useIsFocused();
  const saveDailyWord = useSaveDailyWord(pack).mutate;
  const recordView = useRecordEntryView().mutate;
  const recordCard = isDailyWord ? saveDailyWord : recordView;
  const recordedEntryId = useRef<string>(undefined);

  useEffect(() => {
    if (isFocused && entryId !== undefined && entryId !== recordedEntryId.current) {
      recordedEntryId.current = entryId;
      recordCard(entryId);
    }
  }, [isFocused, entryId, recordCard]);
}

function FeedEnd(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.fill}>
      <InlineStateMessage
        icon="checkCircle"
        message={t("discover.finished")}
        action={{ label: t("discover.goToQuiz"), onPress: () => router.navigate("/quiz") }}
      />
    </View>
  );
}

export function Feed({ pack }: { pack: Pack }): ReactNode {
  const feedQuery = useFeed(pack);
  const { data: entryIds = [], hasNextPage, fetchNextPage } = feedQuery;
  const [furthestIndex, setFurthestIndex] = useState(0);
  const [pageHeight, setPageHeight] = useState(useWindowDimensions().height);
  useCardRecording(pack, entryIds[furthestIndex], furthestIndex === 0);

  // Only one card is drawn ahead, so that a verdict weighs on the feed almost at once.
  useEffect(() => {
    if (hasNextPage && entryIds.length <= furthestIndex + 1) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [hasNextPage, fetchNextPage, entryIds.length, furthestIndex]);

  function measurePage({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) {
      setPageHeight(layout.height);
    }
  }

  return (
    <View style={styles.fill} onLayout={measurePage}>
      <PackQueryView dictId={pack.metadata.dictId} query={feedQuery}>
        {() => (
          <FeedPager
            entryIds={entryIds}
            pageHeight={pageHeight}
            lastPage={!hasNextPage && <FeedEnd />}
            onReachIndex={(index) => setFurthestIndex((current) => Math.max(current, index))}
          />
        )}
      </PackQueryView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, justifyContent: "center" } });
