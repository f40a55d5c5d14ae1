import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";
import type { Quote } from "../../domain/entry";
import { AppText } from "../ui/AppText";

export function Example({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <AppText variant="chip" font="italic" color="textMuted">
        {text}
      </AppText>
    </View>
  );
}

export function Quotation({
  quote: { text, translation, author, passage },
}: {
  quote: Quote;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <AppText variant="chip" font="italic">
        {text}
      </AppText>
      {translation !== undefined && (
        <AppText variant="chip" color="textMuted">
          {translation}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted">
        {passage ? `${author}, ${passage}` : author}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  block: { gap: 2, paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.accent },
}));
