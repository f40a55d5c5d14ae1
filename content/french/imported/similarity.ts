import { foldText } from "../../../domain/search/foldText";

const STEM_LENGTH = 5;

/** Words that any definition may hold. */
const STOP_WORD =
  /^(?:dans|pour|avec|sans|quelqu.*|choses?|personnes?|autres?|etre|fai(?:t|re)|plus|tres|dont|cette|leurs?|cel(?:ui|le)|souvent|generalement)$/;

export function listStems(text: string): Set<string> {
  const words = foldText(text).match(/[a-z]{4,}/g) ?? [];
  return new Set(
    words
      .filter((word) => !STOP_WORD.test(word))
      .map((word) => word.replace(/[sx]$/, "").slice(0, STEM_LENGTH))
  );
}

/** Returns the cosine of two sets of stems, from 0 to 1. */
export function calculateSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter((stem) => right.has(stem)).length;
  return sharedCount === 0 ? 0 : sharedCount / Math.sqrt(left.size * right.size);
}
