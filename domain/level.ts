/** CP-CE2, CM1-CM2, Collège, Lycée, Licence, Master, Doctorat. */
export const LEVELS = [1, 2, 3, 4, 5, 6, 7] as const;

export type Level = (typeof LEVELS)[number];

export type TextByLevel = Partial<Record<Level, string>>;

export type LevelText = { level: Level; text: string };

export const MAX_LEVEL = 7;

/** Below this level, the feed and the quizzes use authored entries only. */
export const MIN_IMPORTED_CONTENT_LEVEL = 3;

const MIN_RESTRICTED_CONTENT_LEVEL = 4;

export function canReadRestrictedContent(profileLevel: Level): boolean {
  return profileLevel >= MIN_RESTRICTED_CONTENT_LEVEL;
}

export function clampLevel(value: number): Level {
  return LEVELS.find((level) => level >= value) ?? MAX_LEVEL;
}

export function listLevelTexts(textByLevel: TextByLevel): LevelText[] {
  return LEVELS.flatMap((level) => {
    const text = textByLevel[level];
    return text === undefined ? [] : [{ level, text }];
  });
}

/** Returns the text of the nearest level at or below `level`, otherwise that of the lowest level. */
export function selectLevelText(textByLevel: TextByLevel, level: Level): LevelText {
  const levelTexts = listLevelTexts(textByLevel);
  const selected = levelTexts.findLast((candidate) => candidate.level <= level) ?? levelTexts[0];
  if (!selected) {
    throw new Error("textByLevel has no text at any level");
  }
  return selected;
}
