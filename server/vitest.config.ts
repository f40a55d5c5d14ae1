import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["src/**/__tests__/*.spec.ts"],
    // Tests create databases, start processes and wait for database timeouts.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
