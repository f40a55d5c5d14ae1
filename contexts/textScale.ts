import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

import { DEFAULT_TEXT_SCALE } from "../domain/textScale";

/** The profile's text scale, or the scale being previewed during a pinch. */
export const TextScaleContext = createContext(DEFAULT_TEXT_SCALE);

/** Returns the combined scale of the profile and of the system font size, up to `maxScale`. */
export function useTextScale(maxScale = Infinity): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(use(TextScaleContext) * fontScale, maxScale);
}
