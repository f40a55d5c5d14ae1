import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useShowToast } from "../../contexts/toast";
import type { Level } from "../../domain/level";
import { findSimplerLevel } from "../../domain/selectEntryView";
import { useDeleteCardFeedback, useSaveCardFeedback } from "../../hooks/feed";
import type { EntryProps } from "../entry/entryProps";
import { FavouriteButton } from "../entry/FavouriteButton";
import { Button } from "../ui/Button";

type Props = EntryProps & {
  level: Level;
  onSimplify: (level: Level) => void;
  onAdvance: () => void;
  onReturn: () => void;
};

export function VerdictButtons({
  entry,
  level,
  onSimplify,
  onAdvance,
  onReturn,
}: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const saveFeedback = useSaveCardFeedback();
  const deleteFeedback = useDeleteCardFeedback();

  function undoTooEasy(): void {
    deleteFeedback.mutate({ entry, verdict: "tooEasy" });
    onReturn();
  }

  function markTooEasy(): void {
    const message = t("discover.markedTooEasy", { headword: entry.headword });
    saveFeedback.mutate(
      { entry, verdict: "tooEasy" },
      { onSuccess: () => showToast({ message, onUndo: undoTooEasy }) }
    );
    onAdvance();
  }

  function markTooHard(): void {
    saveFeedback.mutate({ entry, verdict: "tooHard" });
    const simplerLevel = findSimplerLevel(level, entry);
    if (simplerLevel) {
      onSimplify(simplerLevel);
    } else {
      onAdvance();
    }
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="inset"
        label={t("discover.tooEasy")}
        isCompact
        onPress={markTooEasy}
        style={styles.button}
      />
      <FavouriteButton entryId={entry.id} isProminent />
      <Button
        variant="inset"
        label={t("discover.tooHard")}
        isCompact
        onPress={markTooHard}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
