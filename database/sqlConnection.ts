export type SqlValue = string | number | null;

/** Positional values for `?`, or named values for `$name`. */
export type SqlParameters = SqlValue[] | Record<`$${string}`, SqlValue>;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqlConnection = {
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row | null>;
  runAsync(sql: string, parameters: SqlParameters): Promise<{ changes: number }>;
  execAsync(script: string): Promise<void>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
};

export async function readUserVersion(connection: SqlConnection): Promise<number> {
  const row = await connection.getFirstAsync<{ user_version: number }>("PRAGMA user_version", []);
  return row?.user_version ?? 0;
}

/** Returns the values of a query whose only column is named `value`. */
export async function readColumn<Value>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameters
): Promise<Value[]> {
  const rows = await connection.getAllAsync<{ value: Value }>(sql, parameters);
  return rows.map(({ value }) => value);
}
