import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

import type { ColorName } from "../../constants/colors";
import { useColors } from "../../contexts/theme";

const STAR_PATH = "M12 3l2.7 6 6.5.7-4.9 4.4 1.4 6.4-5.7-3.3-5.7 3.3 1.4-6.4-4.9-4.4 6.5-.7z";

/** Drawn here because the Material Symbols font of expo-symbols has no filled glyphs. */
export function StarIcon({ isFilled, color }: { isFilled: boolean; color: ColorName }): ReactNode {
  const tint = useColors()[color];
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? tint : "none"}
        stroke={tint}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
