import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { IconName } from "../../constants/icons";
import { RADIUS, SPACING } from "../../constants/layout";
import { SECONDARY_MAX_TEXT_SCALE } from "../../constants/typography";
import { createStyleHook } from "../../contexts/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

export type StateAction = { label: string; onPress: () => void };

type Props = { icon: IconName; title?: string; message: string; action?: StateAction };

/** An empty or error state, for use inside a scrolling parent. */
export function InlineStateMessage({ icon, title, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={styles.iconFrame}>
        <Icon name={icon} color="accent" size={32} />
      </View>
      {title !== undefined && (
        <AppText
          maxScale={SECONDARY_MAX_TEXT_SCALE}
          role="heading"
          variant="definition"
          font="semibold"
          align="center"
        >
          {title}
        </AppText>
      )}
      <AppText
        maxScale={SECONDARY_MAX_TEXT_SCALE}
        color="textMuted"
        align="center"
        aria-live="polite"
      >
        {message}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}

/** An empty or error state that fills the screen. */
export function StateMessage(props: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
      <InlineStateMessage {...props} />
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  centered: { flexGrow: 1, justifyContent: "center" },
  message: { alignItems: "center", gap: SPACING.lg, padding: SPACING.xxl },
  iconFrame: { padding: SPACING.xl, borderRadius: RADIUS.pill, backgroundColor: colors.accentSoft },
}));
