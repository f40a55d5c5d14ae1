import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type DimensionValue, StyleSheet } from "react-native";

import { RADIUS } from "../../constants/layout";
import { createStyleHook } from "../../contexts/theme";
import { useImageUri } from "../../hooks/entries";

type Props = { name: string; description: string; width: DimensionValue };

export function Flag({ name, description, width }: Props): ReactNode {
  const styles = useStyles();
  const uri = useImageUri("geography", name).data;
  return (
    <Image
      accessible
      accessibilityLabel={description}
      source={uri}
      cachePolicy="memory"
      style={[styles.flag, { width }]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  // The border sets a white field apart from the surface.
  flag: {
    aspectRatio: 4 / 3,
    borderRadius: RADIUS.small,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
}));
