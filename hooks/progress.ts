import type { UseQueryResult } from "@tanstack/react-query";

import { type Activity, listActivity, listActivityDates } from "../database/user/activity";
import { listEarnedBadgeIds } from "../database/user/badges";
import { type Metrics, readMetrics } from "../database/user/metrics";
import { type DueCount, readDueForecast } from "../database/user/wordLists";
import { type BadgeProgress, listBadgeProgress } from "../domain/badges";
import { calculateStreak } from "../domain/calculateStreak";
import { getLocalDate, type LocalDate } from "../domain/localDate";
import { useProfileQuery } from "./profileData";

export type Progress = { metrics: Metrics; badges: BadgeProgress[]; dueForecast: DueCount[] };

export function useStreak(): number {
  const { data } = useProfileQuery(["streak"], async (scope) =>
    calculateStreak(await listActivityDates(scope), getLocalDate(scope.now))
  );
  return data ?? 0;
}

export function useProgress(): UseQueryResult<Progress> {
  return useProfileQuery(["progress"], async (scope) => {
    const metrics = await readMetrics(scope);
    const badges = listBadgeProgress(metrics, await listEarnedBadgeIds(scope));
    return { metrics, badges, dueForecast: await readDueForecast(scope) };
  });
}

export function useActivity(firstDate: LocalDate, lastDate: LocalDate): UseQueryResult<Activity[]> {
  return useProfileQuery(["activity", firstDate, lastDate], (scope) =>
    listActivity(scope, firstDate, lastDate)
  );
}
