import { DrizzleQueryError } from "drizzle-orm";

export function describeError(error: unknown): string {
  // Drizzle's own message is the SQL text; the reason is in the cause.
  if (error instanceof DrizzleQueryError) {
    return `Database query failed: ${describeError(error.cause)}`;
  }
  // A failed connection to a dual-stack host is an AggregateError with an empty message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join("; ");
  }
  return error instanceof Error ? error.message : String(error);
}

/** Prints the reason without a stack trace and sets a failing exit code. */
export function reportFailure(error: unknown): void {
  console.error(describeError(error));
  process.exitCode = 1;
}
