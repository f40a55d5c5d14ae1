export type Practice = {
  /** The words left to recall, the current one first. */
  pendingIds: string[];
  /** The words missed at least once. */
  missedIds: string[];
};

/** How many other words come before a missed word returns. */
const REPEAT_DISTANCE = 5;

export function advancePractice(
  { pendingIds, missedIds }: Practice,
  isRecalled: boolean
): Practice {
  const currentIds = pendingIds.slice(0, 1);
  const otherIds = pendingIds.slice(1);
  if (isRecalled) {
    return { pendingIds: otherIds, missedIds };
  }
  return {
    pendingIds: [
      ...otherIds.slice(0, REPEAT_DISTANCE),
      ...currentIds,
      ...otherIds.slice(REPEAT_DISTANCE),
    ],
    missedIds: [...new Set([...missedIds, ...currentIds])],
  };
}
