const TICK_MS = 1000;

export type TimedTask<Result> = (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>;

/**
 * Runs `task`, and aborts it when `cancelSignal` fires or `timeoutMs` passes without a reset.
 * Time is counted in ticks, so that a suspension of the app does not count toward the timeout.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  task: TimedTask<Result>,
  cancelSignal?: AbortSignal
): Promise<Result> {
  if (cancelSignal?.aborted) {
    throw new Error("cancelSignal was aborted before the task started");
  }
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  // On Android, a cancelled download can leave its promise unsettled.
  const abortion = new Promise<never>((_, reject) => {
    controller.signal.addEventListener("abort", () => {
      reject(new Error(`Cancelled, or no progress within timeoutMs=${timeoutMs}`));
    });
  });
  let idleMs = 0;
  const timer = setInterval(() => {
    idleMs += TICK_MS;
    if (idleMs >= timeoutMs) {
      abortTask();
    }
  }, TICK_MS);
  cancelSignal?.addEventListener("abort", abortTask);

  function resetTimeout(): void {
    idleMs = 0;
  }

  try {
    return await Promise.race([task(controller.signal, resetTimeout), abortion]);
  } finally {
    clearInterval(timer);
    cancelSignal?.removeEventListener("abort", abortTask);
    // Stops a transfer that is still running, and marks its late progress events as obsolete.
    abortTask();
  }
}
