import { once } from "node:events";
import { type MessagePort, Worker } from "node:worker_threads";

import type { DictId } from "../../domain/dictionary";
import { type BuildOptions, buildPacks, type EntryIdIndex } from "../buildPacks";
import { reportProgress } from "../reportProgress";

/** V8 lets garbage fill much of the heap that it is given, and the whole build has 4 GB. */
const WORKER_LIMITS = { maxOldGenerationSizeMb: 2560, maxYoungGenerationSizeMb: 96 };

/** Sends the entry ids of this thread, and returns those of the thread at the other end of `port`. */
export function exchangeEntryIds(
  port: Worker | MessagePort,
  entryIds: EntryIdIndex
): Promise<EntryIdIndex> {
  port.postMessage(entryIds);
  return new Promise((resolve) => port.once("message", resolve));
}

/** Builds French in a worker thread: on the full dataset it takes as long as the other five. */
export async function buildInParallel(
  dictIds: readonly DictId[],
  options: Omit<BuildOptions, "reportProgress">
): Promise<void> {
  const otherDictIds = dictIds.filter((dictId) => dictId !== "french");
  if (otherDictIds.length === 0 || otherDictIds.length === dictIds.length) {
    return buildPacks(dictIds, { ...options, reportProgress });
  }

  const worker = new Worker(require.resolve("./frenchWorker"), {
    workerData: options,
    execArgv: ["--require", require.resolve("tsx/cjs")],
    resourceLimits: WORKER_LIMITS,
  });
  let isWriting = false;
  try {
    await Promise.all([
      once(worker, "exit"),
      buildPacks(otherDictIds, { ...options, reportProgress }, (entryIds) => {
        isWriting = true;
        return exchangeEntryIds(worker, entryIds);
      }),
    ]);
  } finally {
    // A worker that may be writing is left to finish, so that it removes its temporary file.
    if (!isWriting) {
      await worker.terminate();
    }
  }
}
