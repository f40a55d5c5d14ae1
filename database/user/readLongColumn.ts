import { readColumn, type SqlConnection, type SqlParameters } from "../sqlConnection";

/** `readColumn` for thousands of strings: one JSON row costs less than one object per row. */
export async function readLongColumn(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameters
): Promise<string[]> {
  const [json = "[]"] = await readColumn<string>(
    connection,
    `SELECT json_group_array(value) AS value FROM (${sql})`,
    parameters
  );
  return JSON.parse(json);
}
