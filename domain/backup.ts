import { z } from "zod";

import { DICT_IDS } from "./dictionary";
import { isEntryId } from "./entryId";
import { VERDICTS } from "./feed";
import { LEVELS } from "./level";
import { profileSchema } from "./profile";
import { ALL_QUIZ_TYPES } from "./quizItem";
import { GRADES, MIN_EASE } from "./scheduleReview";

export const BACKUP_FORMAT = "palier-backup";
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 50_000_000;

const entryId = z.string().refine(isEntryId);
const dictId = z.enum(DICT_IDS);
const date = z.iso.date();
const instant = z.iso.datetime();
const savedWord = { entryId, dictId, headword: z.string().min(1), addedAt: instant };

function hasMatchingDictId(record: { entryId: string; dictId: string }): boolean {
  return record.entryId.startsWith(`${record.dictId}:`);
}

/** One schema per table of a profile. Names are those of the tables and columns, in camel case. */
export const profileRecordsSchema = z.object({
  favourites: z.array(z.object(savedWord).refine(hasMatchingDictId)),
  reviewCards: z.array(
    z
      .object({
        ...savedWord,
        reps: z.int().nonnegative(),
        interval: z.int().nonnegative(),
        ease: z.number().min(MIN_EASE),
        due: date,
        lastGrade: z.literal(GRADES).nullable(),
      })
      .refine(hasMatchingDictId)
  ),
  cardFeedback: z.array(
    z.object({
      entryId,
      dictId,
      verdict: z.enum(VERDICTS),
      minLevel: z.literal(LEVELS),
      at: instant,
    })
  ),
  quizAttempts: z.array(
    z.object({
      quizItemId: z.string(),
      dictId,
      type: z.enum(ALL_QUIZ_TYPES),
      correct: z.literal([0, 1]),
      at: instant,
    })
  ),
  activity: z.array(z.object({ date, actions: z.int().positive() })),
  badges: z.array(z.object({ badgeId: z.string(), earnedAt: instant })),
  dailyWords: z.array(z.object({ dictId, date, entryId })),
  entryViews: z.array(z.object({ entryId, lastViewedDate: date })),
  recentSearches: z.array(z.object({ entryId, dictId, at: instant })),
});

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: instant,
  usedDictIds: z.array(dictId),
  profiles: z
    .array(profileSchema.extend({ records: profileRecordsSchema }))
    .min(1)
    .refine((profiles) => new Set(profiles.map(({ id }) => id)).size === profiles.length),
});

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export type Backup = z.infer<typeof backupSchema>;

export type BackupFailure = "foreign" | "newer" | "truncated" | "tooLarge" | "invalid";

export class BackupError extends Error {
  constructor(
    readonly failure: BackupFailure,
    detail: string
  ) {
    super(`Backup refused with failure=${failure}: ${detail}`);
  }
}

export function checkBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError("tooLarge", `sizeBytes=${sizeBytes} exceeds ${MAX_BACKUP_BYTES}`);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupError(
      text.includes(`"${BACKUP_FORMAT}"`) ? "truncated" : "foreign",
      String(error)
    );
  }
}

/** Validates the whole file, and throws a BackupError that names the cause of a refusal. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError("foreign", `expected format=${BACKUP_FORMAT} and an integer version`);
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new BackupError("newer", `version=${header.data.version} exceeds ${BACKUP_VERSION}`);
  }
  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    throw new BackupError("invalid", `invalid value at ${backup.error.issues[0]?.path.join(".")}`);
  }
  return backup.data;
}
