import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { groupBy } from "../../domain/collections";
import type { VisibleSense } from "../../domain/entryView";
import { useLookUpWord } from "../../hooks/entries";
import { AppText } from "../ui/AppText";
import { DefinitionText } from "./DefinitionText";
import { Example, Quotation } from "./Quotation";

type Props = { senses: VisibleSense[]; entryGrammar?: string };

/** Lists senses by part of speech. That of the entry needs no heading. */
export function SenseList({ senses, entryGrammar }: Props): ReactNode {
  const lookUpWord = useLookUpWord().mutate;
  const groups = [...groupBy(senses, (sense) => sense.grammar ?? entryGrammar)];
  return groups.map(([grammar, groupSenses], groupIndex) => (
    <Fragment key={grammar ?? ""}>
      {(groupIndex > 0 || grammar !== entryGrammar) && (
        <AppText role="heading" variant="label" color="textMuted">
          {grammar}
        </AppText>
      )}
      {groupSenses.map((sense, index) => (
        <View key={sense.order} style={styles.sense}>
          {groupSenses.length > 1 && (
            <AppText font="semibold" color="accent" style={styles.number}>
              {index + 1}
            </AppText>
          )}
          <View style={styles.texts}>
            <DefinitionText text={sense.text} labels={sense.labels} onLookUp={lookUpWord} />
            {sense.example !== undefined && <Example text={sense.example} />}
            {sense.quotations.map((quote) => (
              <Quotation key={quote.text} quote={quote} />
            ))}
          </View>
        </View>
      ))}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  sense: { flexDirection: "row", gap: SPACING.sm },
  number: { minWidth: SPACING.md },
  texts: { flex: 1, gap: SPACING.sm },
});
