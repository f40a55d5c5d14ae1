import { getLocalDate, type LocalDate } from "../../domain/localDate";
import type { ProfileScope } from "./profileScope";
import { readLongColumn } from "./readLongColumn";

export type Activity = { date: LocalDate; actions: number };

export async function incrementActivity({
  connection,
  profileId,
  now,
}: ProfileScope): Promise<void> {
  await connection.runAsync(
    `INSERT INTO activity (profile_id, date, actions) VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET actions = actions + 1`,
    [profileId, getLocalDate(now)]
  );
}

export function listActivityDates({ connection, profileId }: ProfileScope): Promise<LocalDate[]> {
  return readLongColumn(connection, "SELECT date AS value FROM activity WHERE profile_id = ?", [
    profileId,
  ]);
}

export function listActivity(
  { connection, profileId }: ProfileScope,
  firstDate: LocalDate,
  lastDate: LocalDate
): Promise<Activity[]> {
  return connection.getAllAsync(
    "SELECT date, actions FROM activity WHERE profile_id = ? AND date BETWEEN ? AND ?",
    [profileId, firstDate, lastDate]
  );
}
