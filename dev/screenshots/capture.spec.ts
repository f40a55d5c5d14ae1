import path from "node:path";

import { defineTourTests } from "../../e2e/tour/defineTourTests";
import { CACHE_DIRECTORY } from "../paths";

defineTourTests("captures each screen", (page, screenName, { project }) =>
  page.screenshot({
    path: path.join(CACHE_DIRECTORY, "screenshots", project.name, `${screenName}.png`),
  })
);
