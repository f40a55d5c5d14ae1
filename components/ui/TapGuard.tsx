import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useHasElapsed } from "../../hooks/elapsed";
import { DOUBLE_TAP_INTERVAL_MS } from "../../hooks/navigation";

/** Keeps the second tap of a double tap from reaching controls that the first one made appear. */
export function TapGuard({ children }: PropsWithChildren): ReactNode {
  const isEnabled = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return <View style={!isEnabled && styles.inert}>{children}</View>;
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
