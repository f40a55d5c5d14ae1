import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { SECONDARY_MAX_TEXT_SCALE } from "../../constants/typography";
import { AppText } from "./AppText";
import { Card } from "./Card";

type Props = PropsWithChildren<{ title: string }>;

/** A labelled part of a card. */
export function Section({ title, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <AppText maxScale={SECONDARY_MAX_TEXT_SCALE} role="heading" variant="label" color="textMuted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A card that holds one section. */
export function SectionCard(props: Props): ReactNode {
  return (
    <Card>
      <Section {...props} />
    </Card>
  );
}

/** A labelled part of a screen. The label sits above the cards, on the background. */
export function ScreenSection({ title, children }: Props): ReactNode {
  return (
    <View style={styles.screenSection}>
      <AppText
        maxScale={SECONDARY_MAX_TEXT_SCALE}
        role="heading"
        variant="label"
        color="textMuted"
        style={styles.screenLabel}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  screenSection: { gap: SPACING.sm, marginTop: SPACING.sm },
  screenLabel: { marginLeft: SPACING.xs },
});
