import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { Platform, useWindowDimensions, View } from "react-native";

import type { ColorName } from "../../constants/colors";
import { type IconName, ICONS } from "../../constants/icons";
import { useColors } from "../../contexts/theme";

type Props = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = "textMuted", size = 24 }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { sf, md } = ICONS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sf, android: md, web: md }}
        tintColor={colors[color]}
        // Android draws the symbol as text, which the system font size would enlarge.
        size={Platform.OS === "android" ? size / fontScale : size}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
