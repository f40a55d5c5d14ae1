import type { PropsWithChildren, ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { type Edge, SafeAreaView } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";

type ScreenProps = PropsWithChildren<{
  /** The edges that no header or tab bar covers. */ edges?: Edge[];
}>;

export function Screen({ edges = ["bottom"], children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={[...edges, "left", "right"]} style={styles.screen}>
      <View style={styles.column}>{children}</View>
    </SafeAreaView>
  );
}

/** The scrolling body of a screen. */
export function ScreenContent({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** Controls that stay in place above the body. */
export function ScreenToolbar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

/** Actions that stay in place below the body. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.background },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  toolbar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
