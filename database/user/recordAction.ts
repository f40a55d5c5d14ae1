import type { Badge } from "../../domain/badges";
import { incrementActivity } from "./activity";
import { awardBadges } from "./badges";
import type { ProfileScope } from "./profileScope";

/** Counts one action toward the streak, and returns the badges that it earns. */
export async function recordAction(scope: ProfileScope): Promise<Badge[]> {
  await incrementActivity(scope);
  return awardBadges(scope);
}
