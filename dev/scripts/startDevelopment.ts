import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { DEFAULT_OUTPUT_DIRECTORY } from "../../content/paths";
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from "../paths";
import { PREVIEW_PORT, SERVER_PORT } from "../ports";
import { buildStalePacks } from "./buildStalePacks";
import { DATABASE_URL, startPackServer } from "./packServer";

async function startDevelopment(): Promise<void> {
  await buildStalePacks(DEFAULT_OUTPUT_DIRECTORY, process.env.CONTENT_DATASET);

  const environment = {
    DATABASE_URL,
    PACK_DIRECTORY: path.join(CACHE_DIRECTORY, "published-packs"),
    PORT: String(SERVER_PORT),
  };
  const server = await startPackServer(environment, DEFAULT_OUTPUT_DIRECTORY).catch(
    (error: unknown) => {
      console.error(
        `\n${String(error)}\nThe app starts without the pack server, so only French is available.\n`
      );
    }
  );

  const expoArguments = ["start", "--port", String(PREVIEW_PORT), ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: path.join(ROOT_DIRECTORY, "dev"),
    // Palier uses none of Expo's hosted services.
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env },
    stdio: "inherit",
  });
  process.on("SIGINT", () => expo.kill());
  process.on("SIGTERM", () => expo.kill());
  const [exitCode] = await once(expo, "exit");
  server?.kill();
  process.exitCode = exitCode;
}

void startDevelopment();
