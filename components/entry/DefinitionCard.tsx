import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SPACING } from "../../constants/layout";
import type { EntryView } from "../../domain/entryView";
import { findNextAddition, listMainSenses } from "../../domain/selectEntryView";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import type { LevelControlProps } from "../ui/LevelSelector";
import { TextButton } from "../ui/TextButton";
import { DICTIONARY_LAYOUTS } from "./dictionaryLayouts";
import type { EntryProps } from "./entryProps";
import { EtymologySection } from "./EtymologySection";
import { SenseList } from "./SenseList";

/** Says what a higher level adds, and previews that level. */
function NextLevelButton({ entry, level, onChange }: EntryProps & LevelControlProps): ReactNode {
  const { t } = useTranslation();
  const addition = findNextAddition(level, entry);
  if (!addition) {
    return null;
  }
  const additions = [
    addition.senseCount > 0 && t("entry.additions.senses", { count: addition.senseCount }),
    ...addition.sections.map((section) => t(`entry.additions.${section}`)),
  ];
  return (
    <TextButton
      icon="levels"
      label={t("entry.nextLevel", {
        additions: additions.filter(Boolean).join(", "),
        level: t(`levels.names.${addition.level}`),
      })}
      onPress={() => onChange(addition.level)}
      style={styles.nextLevel}
    />
  );
}

export function DefinitionCard({
  entry,
  view,
  level,
  onChange,
}: EntryProps & LevelControlProps & { view: EntryView }): ReactNode {
  const { t } = useTranslation();
  const { LevelControl } = DICTIONARY_LAYOUTS[entry.dictId];
  const textLevel = view.senses[0]?.textLevel ?? level;
  return (
    <Card>
      <LevelControl level={level} onChange={onChange} />
      <Animated.View key={level} entering={FadeIn} style={styles.definition}>
        {textLevel > level && (
          <AppText variant="detail" font="italic" color="textMuted">
            {t("entry.higherLevelText", { level: t(`levels.names.${textLevel}`) })}
          </AppText>
        )}
        <SenseList senses={listMainSenses(view)} entryGrammar={entry.grammar} />
        <EtymologySection view={view} />
      </Animated.View>
      <NextLevelButton entry={entry} level={level} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  definition: { gap: SPACING.md },
  nextLevel: { justifyContent: "flex-start", marginVertical: -SPACING.sm },
});
