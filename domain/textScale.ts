export const MIN_TEXT_SCALE = 0.8;
export const MAX_TEXT_SCALE = 2;
export const DEFAULT_TEXT_SCALE = 1;
export const TEXT_SCALE_STEP = 0.05;

/** Rounds `scale` to the nearest step within the limits. */
export function snapTextScale(scale: number): number {
  const clampedScale = Math.min(MAX_TEXT_SCALE, Math.max(MIN_TEXT_SCALE, scale));
  return Number((Math.round(clampedScale / TEXT_SCALE_STEP) * TEXT_SCALE_STEP).toFixed(2));
}
