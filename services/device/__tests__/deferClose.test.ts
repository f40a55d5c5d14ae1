import { setImmediate as waitForNextTick } from "node:timers/promises";

import { deferClose } from "../deferClose";

/** Its `getAllAsync` completes on a later tick, like a call on a native thread. */
function createConnection() {
  const completedCalls: string[] = [];
  const connection = deferClose({
    getAllAsync: async () => {
      await waitForNextTick();
      completedCalls.push("query");
      return [];
    },
    getFirstAsync: () => Promise.reject(new Error("SQLITE_CORRUPT")),
    runAsync: async () => ({ changes: 0 }),
    execAsync: async () => undefined,
    isInTransactionAsync: async () => false,
    closeAsync: async () => void completedCalls.push("close"),
  });
  return { connection, completedCalls };
}

it("closes after the pending query completes", async () => {
  const { connection, completedCalls } = createConnection();

  await Promise.all([connection.getAllAsync("SELECT 1", []), connection.closeAsync()]);

  expect(completedCalls).toEqual(["query", "close"]);
});

it("closes when the pending query fails", async () => {
  const { connection, completedCalls } = createConnection();

  await Promise.allSettled([connection.getFirstAsync("SELECT 1", []), connection.closeAsync()]);

  expect(completedCalls).toEqual(["close"]);
});

it("rejects a query that starts after closeAsync", async () => {
  const { connection } = createConnection();

  void connection.closeAsync();

  await expect(connection.getAllAsync("SELECT 1", [])).rejects.toThrow("after closeAsync");
});
