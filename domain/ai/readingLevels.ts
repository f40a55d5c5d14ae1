import type { Level } from "../level";

/** The four reading levels of the AI dictionary, each with the lowest level that it serves. */
export const READING_LEVELS = [
  { name: "everyday", level: 1 },
  { name: "curious", level: 3 },
  { name: "student", level: 5 },
  { name: "expert", level: 7 },
] as const;

export type ReadingLevel = (typeof READING_LEVELS)[number];

export function getReadingLevel(level: Level): ReadingLevel {
  return (
    READING_LEVELS.findLast((readingLevel) => readingLevel.level <= level) ?? READING_LEVELS[0]
  );
}
