import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn } from "react-native-reanimated";

import { useProfile } from "../../contexts/profile";
import type { VisibleSense } from "../../domain/entryView";
import type { Level } from "../../domain/level";
import { listMainSenses, selectEntryView } from "../../domain/selectEntryView";
import { useAnnouncement } from "../../hooks/announcement";
import { openEntry } from "../../hooks/entries";
import { DICTIONARY_LAYOUTS } from "../entry/dictionaryLayouts";
import { EntryHeading } from "../entry/EntryHeading";
import type { EntryProps } from "../entry/entryProps";
import { EtymologySection } from "../entry/EtymologySection";
import { LinkSections } from "../entry/LinkSections";
import { Example, Quotation } from "../entry/Quotation";
import { AppText } from "../ui/AppText";
import { Section } from "../ui/Section";
import { Touchable } from "../ui/Touchable";

type Props = EntryProps & { level: Level; isCondensed: boolean };

const MAX_LINK_COUNT = 3;
const MAX_OTHER_SENSES = 2;

/** The example of the first sense or, without one, the next senses and a translated quotation. */
function SenseDetails({ senses: [sense, ...otherSenses] }: { senses: VisibleSense[] }): ReactNode {
  if (sense?.example !== undefined) {
    return <Example text={sense.example} />;
  }
  const quote = sense?.quotations.find(({ translation }) => translation);
  return (
    <>
      {otherSenses.slice(0, MAX_OTHER_SENSES).map(({ order, text }) => (
        <AppText key={order} variant="chip" color="textMuted">
          {text}
        </AppText>
      ))}
      {quote && <Quotation quote={quote} />}
    </>
  );
}

export function CardText({ entry, level, isCondensed }: Props): ReactNode {
  const { t } = useTranslation();
  const { KeyFacts } = DICTIONARY_LAYOUTS[entry.dictId];
  const view = selectEntryView(level, entry);
  const isSimplified = level < useProfile().level;
  useAnnouncement(isSimplified ? view.senses[0]?.text : undefined);
  return (
    <>
      <Touchable
        role="link"
        accessibilityHint={t("entry.open")}
        onPress={() => openEntry(entry.id)}
      >
        <EntryHeading entry={entry} pronunciation={view.pronunciation} />
      </Touchable>
      <Animated.View key={level} entering={FadeIn}>
        <AppText variant={isCondensed ? "body" : "definition"}>{view.senses[0]?.text}</AppText>
      </Animated.View>
      {!isCondensed && <SenseDetails senses={listMainSenses(view)} />}
      {KeyFacts && <KeyFacts entry={entry} />}
      <EtymologySection view={view} />
      <LinkSections
        links={{ ...view.links, antonyms: undefined }}
        Frame={Section}
        maxLinkCount={MAX_LINK_COUNT}
      />
    </>
  );
}
