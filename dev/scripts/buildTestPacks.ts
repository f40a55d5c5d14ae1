import { cpSync } from "node:fs";

import { DEFAULT_OUTPUT_DIRECTORY } from "../../content/paths";
import { TEST_PACK_DIRECTORY } from "../paths";
import { buildStalePacks } from "./buildStalePacks";

async function buildTestPacks(): Promise<void> {
  await buildStalePacks(TEST_PACK_DIRECTORY, "base");
  // The app cannot be bundled without content/dist/french.db, which a fresh clone lacks.
  cpSync(TEST_PACK_DIRECTORY, DEFAULT_OUTPUT_DIRECTORY, { recursive: true, force: false });
}

void buildTestPacks();
