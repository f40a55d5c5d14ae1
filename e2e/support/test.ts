import { test as baseTest, expect } from "@playwright/test";

import { TEST_SERVER_PORT } from "../../dev/ports";
import { PalierPage } from "./PalierPage";

type Fixtures = {
  app: PalierPage;
  /** Matches the console errors that a test causes on purpose. Any other fails the test. */
  expectedError: RegExp | undefined;
};

export const test = baseTest.extend<Fixtures>({
  expectedError: [undefined, { option: true }],
  app: async ({ page, expectedError }, provide) => {
    const errors: string[] = [];
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("dialog", (dialog) => dialog.accept());
    await page.addInitScript(
      (serverUrl) => localStorage.setItem("serverUrl", serverUrl),
      `http://localhost:${TEST_SERVER_PORT}`
    );
    await provide(new PalierPage(page));
    expect(errors.filter((error) => !expectedError?.test(error))).toEqual([]);
  },
});
