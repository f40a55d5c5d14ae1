import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of `process.env`, and only the original changes the time zone.
const environment: NodeJS.ProcessEnv = runInThisContext("process.env");
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** `timeZone` is an IANA name. */
export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

export function restoreTimeZone(): void {
  setTimeZone(initialTimeZone);
}
