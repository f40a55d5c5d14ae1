import { z } from "zod";

import { DICT_IDS } from "./dictionary";
import { LEVELS } from "./level";
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from "./textScale";

export const MAX_PROFILE_NAME_LENGTH = 30;

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

export const profileNameSchema = z
  .string()
  .overwrite((name) =>
    name
      .normalize("NFC")
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim()
  )
  .regex(VISIBLE_CHARACTER_PATTERN)
  .refine((name) => Array.from(name).length <= MAX_PROFILE_NAME_LENGTH);

export const profileSchema = z.object({
  id: z.uuid(),
  name: profileNameSchema,
  level: z.literal(LEVELS),
  textScale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE),
  activeDictId: z.enum(DICT_IDS),
  createdAt: z.iso.datetime(),
});

export type Profile = z.infer<typeof profileSchema>;

export type ProfileInput = Pick<Profile, "name" | "level">;

export type ProfileChanges = Partial<Omit<Profile, "id" | "createdAt">>;

export function getInitial(name: string): string {
  const [firstCharacter = ""] = name;
  return firstCharacter.toUpperCase();
}
