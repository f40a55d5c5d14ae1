import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAddReviewCards, useRemoveReviewCard, useReviewCard } from "../../hooks/review";
import { AccentProvider } from "../ui/AccentProvider";
import { IconButton } from "../ui/IconButton";
import type { EntryProps } from "./entryProps";
import { FavouriteButton } from "./FavouriteButton";

/** Rendered in the native header, which is outside the screen's AccentProvider. */
export function EntryActions({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const reviewCard = useReviewCard(entry.id).data;
  const addCards = useAddReviewCards();
  const removeCard = useRemoveReviewCard();
  return (
    <AccentProvider dictId={entry.dictId}>
      <View style={styles.actions}>
        {reviewCard ? (
          <IconButton
            icon="inReview"
            color="accent"
            label={t("entry.removeFromReview")}
            onPress={() => removeCard.mutate(entry.id)}
          />
        ) : (
          <IconButton
            icon="addToReview"
            color="accent"
            label={t("entry.addToReview")}
            onPress={() => addCards.mutate([entry.id])}
          />
        )}
        <FavouriteButton entryId={entry.id} />
      </View>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: "row" } });
