import type { Database, Statement } from "better-sqlite3";

import type { SqlConnection, SqlParameters } from "../../database/sqlConnection";

/** better-sqlite3 takes named parameters without their `$`. */
function convertParameters(parameters: SqlParameters): unknown {
  return Array.isArray(parameters)
    ? parameters
    : Object.fromEntries(Object.entries(parameters).map(([name, value]) => [name.slice(1), value]));
}

/** Lets the app's repositories run in Node. */
export function createNodeConnection(database: Database): SqlConnection {
  // `never` rows are assignable to the row type that each caller names.
  const statements = new Map<string, Statement<[unknown], never>>();

  function prepareStatement(sql: string): Statement<[unknown], never> {
    const statement = statements.get(sql) ?? database.prepare<[unknown], never>(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    getAllAsync: async (sql, parameters) =>
      prepareStatement(sql).all(convertParameters(parameters)),
    getFirstAsync: async (sql, parameters) =>
      prepareStatement(sql).get(convertParameters(parameters)) ?? null,
    runAsync: async (sql, parameters) => prepareStatement(sql).run(convertParameters(parameters)),
    execAsync: async (script) => {
      database.exec(script);
    },
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => {
      database.close();
    },
  };
}
