import { writeSync } from "node:fs";

const STDERR_DESCRIPTOR = 2;

/** Writes directly, since the console of a worker waits for the main thread to be idle. */
export function reportProgress(message: string): void {
  writeSync(STDERR_DESCRIPTOR, `[${process.uptime().toFixed(1).padStart(5)} s] ${message}\n`);
}
