import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";
import { getInitial } from "../../domain/profile";
import { AppText } from "./AppText";

type Props = { name: string; size?: "small" | "large" };

export function Avatar({ name, size = "small" }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.base, styles[size]]}>
      <View style={styles.tint}>
        <AppText
          variant={size === "large" ? "title" : "chip"}
          font="semibold"
          color="accent"
          maxScale={1}
        >
          {getInitial(name)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  base: { borderRadius: RADIUS.pill, overflow: "hidden", backgroundColor: colors.surface },
  small: { width: 32, height: 32 },
  large: { width: 64, height: 64 },
  tint: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentSoft,
  },
}));
