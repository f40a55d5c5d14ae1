import { rmSync } from "node:fs";

import { TEST_PACK_DIRECTORY } from "../paths";
import { createDatabase, startPackServer, TEST_SERVER_ENVIRONMENT } from "./packServer";

rmSync(TEST_SERVER_ENVIRONMENT.PACK_DIRECTORY, { recursive: true, force: true });
void createDatabase(TEST_SERVER_ENVIRONMENT.DATABASE_URL, { shouldReset: true }).then(() =>
  startPackServer(TEST_SERVER_ENVIRONMENT, TEST_PACK_DIRECTORY)
);
