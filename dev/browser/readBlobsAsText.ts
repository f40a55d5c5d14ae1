import type { SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection, SqlParameters } from "../../database/sqlConnection";

const BLOB_COLUMN_PATTERN = /^block$|_dictionary$/;

function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], (digits) => Number.parseInt(digits, 16));
}

/**
 * In a browser, expo-sqlite returns a BLOB as a view of its WebAssembly heap: the next row
 * overwrites it, and sending it from the worker copies the whole heap. This reads BLOBs as hex.
 */
export function readBlobsAsText(database: SQLiteDatabase): SqlConnection {
  const columnNamesBySql = new Map<string, string[]>();

  async function readColumnNames(sql: string): Promise<string[]> {
    const statement = await database.prepareAsync(sql);
    const columnNames = await statement.getColumnNamesAsync();
    await statement.finalizeAsync();
    columnNamesBySql.set(sql, columnNames);
    return columnNames;
  }

  async function readRows<Row>(sql: string, parameters: SqlParameters): Promise<Row[]> {
    const columnNames = columnNamesBySql.get(sql) ?? (await readColumnNames(sql));
    const blobNames = columnNames.filter((name) => BLOB_COLUMN_PATTERN.test(name));
    if (blobNames.length === 0) {
      return database.getAllAsync(sql, parameters);
    }
    const columns = columnNames.map((name) =>
      blobNames.includes(name) ? `hex(${name}) AS ${name}` : name
    );
    const rows = await database.getAllAsync<Row & Record<string, string>>(
      `SELECT ${columns.join()} FROM (${sql})`,
      parameters
    );
    return rows.map((row) => ({
      ...row,
      ...Object.fromEntries(blobNames.map((name) => [name, decodeHex(row[name] ?? "")])),
    }));
  }

  return {
    getAllAsync: readRows,
    getFirstAsync: async <Row>(sql: string, parameters: SqlParameters) =>
      (await readRows<Row>(sql, parameters))[0] ?? null,
    runAsync: (sql, parameters) => database.runAsync(sql, parameters),
    execAsync: (script) => database.execAsync(script),
    isInTransactionAsync: () => database.isInTransactionAsync(),
    closeAsync: () => database.closeAsync(),
  };
}
