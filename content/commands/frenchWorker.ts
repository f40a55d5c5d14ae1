import { parentPort, workerData } from "node:worker_threads";

import { buildPacks } from "../buildPacks";
import { reportProgress } from "../reportProgress";
import { exchangeEntryIds } from "./buildInParallel";

const port = parentPort;
if (!port) {
  throw new Error("parentPort is null: frenchWorker runs only in a worker thread");
}

// A rejection reaches the main thread as the "error" event of the worker.
void buildPacks(["french"], { ...workerData, reportProgress }, (entryIds) =>
  exchangeEntryIds(port, entryIds)
);
