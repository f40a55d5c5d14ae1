import { expect, type Page, type TestInfo } from "@playwright/test";

import { test } from "../support/test";
import { DAMAGED_PACK_TOUR, FAILURE_TOUR } from "./faultTours";
import { NEW_READER_TOUR, QUIZ_TOUR, REVIEW_TOUR } from "./learningTours";
import { CLASSICS_TOUR, FRENCH_TOUR, SPECIALIST_TOUR } from "./readingTours";
import { DOWNLOAD_TOUR, FIRST_LAUNCH_TOUR, SETTINGS_TOUR } from "./setupTours";

const TOURS = [
  FIRST_LAUNCH_TOUR,
  FRENCH_TOUR,
  CLASSICS_TOUR,
  SPECIALIST_TOUR,
  REVIEW_TOUR,
  QUIZ_TOUR,
  NEW_READER_TOUR,
  SETTINGS_TOUR,
  DOWNLOAD_TOUR,
  DAMAGED_PACK_TOUR,
  FAILURE_TOUR,
];

/** Longer than the entrance animations, during which colours and positions are not final. */
const ANIMATION_DURATION_MS = 600;

/** Defines one test per tour, which calls `inspectScreen` on each of its screens. */
export function defineTourTests(
  title: string,
  inspectScreen: (page: Page, name: string, testInfo: TestInfo) => Promise<unknown>
) {
  for (const { name, expectedError, run } of TOURS) {
    test.describe(name, () => {
      test.use({ expectedError });
      test(title, ({ app, page }, testInfo) =>
        run({
          app,
          textScale: testInfo.project.metadata.textScale ?? 1,
          visitScreen: async (screenName, expectedText) => {
            if (expectedText) {
              await expect(app.getText(expectedText)).toBeVisible();
            }
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            await inspectScreen(page, screenName, testInfo);
          },
        })
      );
    });
  }
}
