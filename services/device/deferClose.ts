import type { SqlConnection } from "../../database/sqlConnection";

/**
 * Returns a connection whose `closeAsync` waits for the pending calls. expo-sqlite runs calls on
 * concurrent threads, and its own `closeAsync` frees the statements that they are still stepping.
 */
export function deferClose(connection: SqlConnection): SqlConnection {
  const pendingCalls = new Set<Promise<unknown>>();
  let isClosed = false;

  async function trackCall<Result>(startCall: () => Promise<Result>): Promise<Result> {
    if (isClosed) {
      throw new Error("The connection was used after closeAsync");
    }
    const call = startCall();
    pendingCalls.add(call);
    return call.finally(() => pendingCalls.delete(call));
  }

  return {
    getAllAsync: (sql, parameters) => trackCall(() => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => trackCall(() => connection.getFirstAsync(sql, parameters)),
    runAsync: (sql, parameters) => trackCall(() => connection.runAsync(sql, parameters)),
    execAsync: (script) => trackCall(() => connection.execAsync(script)),
    isInTransactionAsync: () => trackCall(() => connection.isInTransactionAsync()),
    closeAsync: async () => {
      isClosed = true;
      await Promise.allSettled(pendingCalls);
      await connection.closeAsync();
    },
  };
}
