import { defineConfig } from "@playwright/test";

import testConfig from "../../playwright.config";

export default defineConfig({
  ...testConfig,
  testDir: __dirname,
  projects: [
    { name: "light" },
    { name: "dark", use: { colorScheme: "dark" } },
    {
      name: "large-text",
      use: { viewport: { width: 360, height: 640 } },
      metadata: { textScale: 2 },
    },
    { name: "tablet", use: { viewport: { width: 834, height: 1112 } } },
  ],
});
