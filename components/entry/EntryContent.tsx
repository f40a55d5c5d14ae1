import { router } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useProfile } from "../../contexts/profile";
import { selectEntryView } from "../../domain/selectEntryView";
import { useRecordEntryView } from "../../hooks/entries";
import { ScreenContent } from "../ui/Screen";
import { SectionCard } from "../ui/Section";
import { DefinitionCard } from "./DefinitionCard";
import { DICTIONARY_LAYOUTS } from "./dictionaryLayouts";
import { EntryHeading } from "./EntryHeading";
import type { EntryProps } from "./entryProps";
import { FormAnalysis } from "./FormAnalysis";
import { LinkSections } from "./LinkSections";
import { SourceLine } from "./SourceLine";
import { SupplementarySenses } from "./SupplementarySenses";

export function EntryContent({ entry, form }: EntryProps & { form?: string }): ReactNode {
  const [level, setLevel] = useState(useProfile().level);
  const scrollRef = useRef<ScrollView>(null);
  const recordView = useRecordEntryView().mutate;
  const view = selectEntryView(level, entry);
  const { HeadingAction, LeadingSections, TrailingSections } = DICTIONARY_LAYOUTS[entry.dictId];

  useEffect(() => recordView(entry.id), [recordView, entry.id]);

  // A form belongs to the entry on screen, so it replaces a parameter instead of pushing a route.
  function selectForm(selectedForm: string): void {
    router.setParams({ form: selectedForm });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const sectionProps = { entry, level, form, onSelectForm: selectForm };
  return (
    <ScreenContent ref={scrollRef}>
      <View style={styles.heading}>
        <EntryHeading entry={entry} pronunciation={view.pronunciation} />
      </View>
      {form !== undefined && <FormAnalysis entry={entry} form={form} />}
      {HeadingAction && <HeadingAction {...sectionProps} />}
      <DefinitionCard entry={entry} view={view} level={level} onChange={setLevel} />
      {LeadingSections && <LeadingSections {...sectionProps} />}
      <LinkSections links={view.links} Frame={SectionCard} />
      {TrailingSections && <TrailingSections {...sectionProps} />}
      <SupplementarySenses
        entry={entry}
        senses={view.senses.filter((sense) => sense.isSupplementary)}
      />
      <SourceLine entry={entry} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ heading: { marginHorizontal: SPACING.xs } });
