import type { SqlConnection } from "../sqlConnection";

/** What every query on a profile's records needs. */
export type ProfileScope = { connection: SqlConnection; profileId: string; now: Date };
