import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { parseEntryId } from "../../domain/entryId";
import type { SearchResult } from "../../domain/search/types";
import { AppText } from "../ui/AppText";
import { Chip } from "../ui/Chip";

type Props = { matches: SearchResult[]; onOpen: (result: SearchResult) => void };

export function OtherDictionaryMatches({ matches, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  if (matches.length === 0) {
    return null;
  }
  return (
    <View style={styles.matches}>
      <AppText variant="label" color="textMuted">
        {t("search.otherDictionaries")}
      </AppText>
      {matches.map((match) => (
        <Chip
          key={match.entryId}
          role="link"
          variant="surface"
          label={`${t(`dictionaries.shortNames.${parseEntryId(match.entryId).dictId}`)} · ${match.headword}`}
          onPress={() => onOpen(match)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  matches: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    marginLeft: SPACING.xs,
    marginVertical: -SPACING.xs,
  },
});
