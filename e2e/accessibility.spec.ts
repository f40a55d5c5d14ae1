import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { defineTourTests } from "./tour/defineTourTests";

defineTourTests("has no serious axe finding and no console error", async (page, screenName) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${screenName}: ${id}: ${html}`));
  expect.soft(findings).toEqual([]);
});
