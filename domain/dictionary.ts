export const DICT_IDS = ["french", "latin", "greek", "law", "geography", "ai"] as const;

export type DictId = (typeof DICT_IDS)[number];

/** The dictionary that ships inside the app. It can be updated but not deleted. */
export const BUNDLED_DICT_ID = "french" satisfies DictId;

export function isDictId(value: unknown): value is DictId {
  return DICT_IDS.some((dictId) => dictId === value);
}
