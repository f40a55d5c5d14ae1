import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { createStyleHook } from "../../contexts/theme";
import { useToday } from "../../contexts/today";
import type { SavedWord } from "../../database/user/wordLists";
import { openEntry } from "../../hooks/entries";
import { useFormatters } from "../../hooks/formatters";
import { EntryRow } from "../entry/EntryRow";
import { Icon } from "../ui/Icon";

type Props = { word: SavedWord; onRemove: (entryId: string) => Promise<unknown> };

const REMOVE_THRESHOLD = 72;

export function SavedWordRow({ word: { entryId, dictId, due }, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatters();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A swipe that ends on the row must not also open the entry.
  const isSwiping = useRef(false);

  function removeWord(): void {
    // The failure itself is shown by MutationErrorReporter.
    onRemove(entryId).catch(() => swipeableRef.current?.close());
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVE_THRESHOLD}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={removeWord}
      renderRightActions={() => (
        <View style={styles.removeArea}>
          <Icon name="trash" color="onAccent" />
        </View>
      )}
    >
      <EntryRow
        entryId={entryId}
        caption={t(`dictionaries.shortNames.${dictId}`)}
        note={
          due !== null && due > today
            ? t("words.dueOn", { date: formatDate(due, "PPP") })
            : undefined
        }
        onPress={() => !isSwiping.current && openEntry(entryId)}
        accessibilityActions={[{ name: "remove", label: t("words.remove") }]}
        onAccessibilityAction={removeWord}
      />
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  removeArea: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 28,
    backgroundColor: colors.error,
  },
}));
