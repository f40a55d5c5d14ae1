import { type PropsWithChildren, type ReactNode, useCallback, useRef, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../constants/layout";
import { useProfileSelection } from "../../contexts/profile";
import { type Toast, ToastContext } from "../../contexts/toast";
import { ToastView } from "../ui/ToastView";

/** Clears the tab bar and the main actions of every screen. */
const BOTTOM_OFFSET = 160;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [toasts, setToasts] = useState<(Toast & { id: number })[]>([]);
  const lastId = useRef(0);
  const profileId = useProfileSelection().activeProfile?.id;
  const [ownerId, setOwnerId] = useState(profileId);

  // The messages of one profile, and their undo, must not reach the next one.
  if (ownerId !== profileId) {
    setOwnerId(profileId);
    setToasts(ownerId === undefined ? toasts : []);
  }

  // Both callbacks are stable: every screen consumes the first, and a timer depends on the second.
  const showToast = useCallback((toast: Toast) => {
    const id = ++lastId.current;
    setToasts((current) => [
      ...current.filter(({ kind }) => kind !== toast.kind),
      { ...toast, id },
    ]);
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, []);
  const dismissToast = useCallback((toast: Toast) => {
    setToasts((current) => current.filter((candidate) => candidate !== toast));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.overlay, { bottom: bottom + BOTTOM_OFFSET }]}>
        {toasts.map((toast) => (
          <ToastView key={toast.id} toast={toast} onDismiss={dismissToast} />
        ))}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
});
