import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { EntryLinks } from "../../domain/entry";
import { parseEntryId } from "../../domain/entryId";
import { openEntry } from "../../hooks/entries";
import { Chip } from "../ui/Chip";

type Props = {
  links: EntryLinks;
  Frame: ComponentType<PropsWithChildren<{ title: string }>>;
  maxLinkCount?: number;
};

/** The other relations are shown inside a text or a fact. */
const LISTED_RELATIONS = [
  "synonyms",
  "family",
  "antonyms",
  "descendants",
  "neighbours",
  "countries",
  "rulings",
  "terms",
  "related",
] as const;

export function LinkSections({ links, Frame, maxLinkCount }: Props): ReactNode {
  const { t } = useTranslation();
  return LISTED_RELATIONS.filter((relation) => links[relation]).map((relation) => (
    <Frame key={relation} title={t(`entry.relations.${relation}`)}>
      <View style={styles.chips}>
        {links[relation]?.slice(0, maxLinkCount).map(({ entryId, isMissing }) => (
          <Chip
            key={entryId}
            role="link"
            label={parseEntryId(entryId).headword}
            variant={isMissing ? "inset" : "soft"}
            onPress={isMissing ? undefined : () => openEntry(entryId)}
          />
        ))}
      </View>
    </Frame>
  ));
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
