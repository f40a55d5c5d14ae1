import { execSync } from "node:child_process";
import path from "node:path";

import { defineConfig, type PlaywrightTestConfig } from "@playwright/test";

import { CACHE_DIRECTORY, ROOT_DIRECTORY } from "./dev/paths";
import { TEST_PREVIEW_PORT, TEST_SERVER_PORT } from "./dev/ports";

const STARTUP_TIMEOUT_MS = 300_000;

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();

export function createWebServers(expoFlags: string[]): PlaywrightTestConfig["webServer"] {
  return [
    {
      command: "npx tsx dev/scripts/startTestServer.ts",
      cwd: ROOT_DIRECTORY,
      url: `http://localhost:${TEST_SERVER_PORT}/health`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `npx expo start --port ${TEST_PREVIEW_PORT} ${expoFlags.join(" ")}`,
      cwd: path.join(ROOT_DIRECTORY, "dev"),
      env: { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
      port: TEST_PREVIEW_PORT,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ];
}

export default defineConfig({
  testDir: path.join(ROOT_DIRECTORY, "e2e"),
  outputDir: path.join(CACHE_DIRECTORY, "test-results"),
  globalSetup: path.join(ROOT_DIRECTORY, "e2e/support/bundlePreview.ts"),
  timeout: 300_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${TEST_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "fr-FR",
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: createWebServers([]),
});
