import { chromium, type FullConfig } from "@playwright/test";

const BUNDLE_TIMEOUT_MS = 600_000;

/** Opens the app once, so that Metro's first bundling does not count toward a test's timeout. */
export default async function bundlePreview({ projects }: FullConfig) {
  const { baseURL, launchOptions } = projects[0]?.use ?? {};
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL });
  page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
  await page.goto("/");
  await page.getByRole("textbox").waitFor();
  await browser.close();
}
