import { type Badge, BADGES } from "../../domain/badges";
import { readColumn } from "../sqlConnection";
import { readMetrics } from "./metrics";
import type { ProfileScope } from "./profileScope";

export function listEarnedBadgeIds({ connection, profileId }: ProfileScope): Promise<string[]> {
  return readColumn(connection, "SELECT badge_id AS value FROM badges WHERE profile_id = ?", [
    profileId,
  ]);
}

/** Stores and returns the badges whose threshold has just been reached. */
export async function awardBadges(scope: ProfileScope): Promise<Badge[]> {
  const earnedIds = await listEarnedBadgeIds(scope);
  const metrics = await readMetrics(scope);
  const newBadges = BADGES.filter(
    ({ id, metric, threshold }) => !earnedIds.includes(id) && metrics[metric] >= threshold
  );
  for (const badge of newBadges) {
    await scope.connection.runAsync(
      "INSERT INTO badges (profile_id, badge_id, earned_at) VALUES (?, ?, ?)",
      [scope.profileId, badge.id, scope.now.toISOString()]
    );
  }
  return newBadges;
}
