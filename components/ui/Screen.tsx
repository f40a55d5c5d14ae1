import { HeaderHeightContext } from "expo-router/react-navigation";
import { type PropsWithChildren, type ReactNode, type Ref, use } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { type Edge, SafeAreaView } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";

type ScreenProps = PropsWithChildren<{
  /** The edges that no header or tab bar covers. */
  edges?: Edge[];
  hasTextField?: boolean;
}>;

export function Screen({
  edges = ["bottom"],
  hasTextField = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const headerHeight = use(HeaderHeightContext);
  return (
    // The safe area is the outer view, so that the keyboard covers its bottom inset.
    <SafeAreaView edges={[...edges, "left", "right"]} style={styles.screen}>
      {/* Android draws edge to edge, so it does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={hasTextField}
        keyboardVerticalOffset={headerHeight}
        style={styles.column}
      >
        {children}
      </KeyboardAvoidingView>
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
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // The keyboard covers the tab bar. A browser would also dismiss it on a programmatic scroll.
      keyboardDismissMode={Platform.select({ native: "on-drag" })}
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
