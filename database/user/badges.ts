import { type Badge, BADGES } from "../../domain/badges";
import { groupBy } from "../../domain/collections";
import { readColumn } from "../sqlConnection";
import { METRIC_READERS } from "./metrics";
import type { ProfileScope } from "./profileScope";

export function listEarnedBadgeIds({ connection, profileId }: ProfileScope): Promise<string[]> {
  return readColumn(connection, "SELECT badge_id AS value FROM badges WHERE profile_id = ?", [
    profileId,
  ]);
}

/** Stores and returns the badges whose threshold has just been reached. */
export async function awardBadges(scope: ProfileScope): Promise<Badge[]> {
  const earnedIds = await listEarnedBadgeIds(scope);
  const lockedBadges = BADGES.filter(({ id }) => !earnedIds.includes(id));
  const newBadges: Badge[] = [];
  // A metric whose badges are all earned is not read: its table is the largest to count.
  for (const [metric, badges] of groupBy(lockedBadges, (badge) => badge.metric)) {
    const value = await METRIC_READERS[metric](scope);
    newBadges.push(...badges.filter(({ threshold }) => value >= threshold));
  }
  for (const badge of newBadges) {
    await scope.connection.runAsync(
      "INSERT INTO badges (profile_id, badge_id, earned_at) VALUES (?, ?, ?)",
      [scope.profileId, badge.id, scope.now.toISOString()]
    );
  }
  return newBadges;
}
