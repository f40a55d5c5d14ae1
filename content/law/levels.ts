import { clampLevel, type Level } from "../../domain/level";

const MAX_PLAIN_LEVEL = 4;
export const LICENCE_LEVEL = 5;
export const MASTER_LEVEL = 6;

/** The plain text serves every reader below Licence, and is checked at the `minLevel` of its entry. */
export function getPlainLevel(minLevel: Level): Level {
  return clampLevel(Math.min(minLevel, MAX_PLAIN_LEVEL));
}
