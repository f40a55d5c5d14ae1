import { spawnSync } from "node:child_process";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";

import drizzleConfig from "../drizzle.config.js";
import { reportFailure } from "../src/common/errors.js";
import { OPENAPI_PATH, renderOpenApi } from "./render-openapi.js";

async function checkOpenApi(): Promise<void> {
  if ((await readFile(OPENAPI_PATH, "utf8")) !== (await renderOpenApi())) {
    throw new Error(`${OPENAPI_PATH} is stale. Run "npm run openapi".`);
  }
  console.log(`${OPENAPI_PATH} is up to date.`);
}

/** drizzle-kit has no dry run, so it generates into a temporary copy of the migrations. */
async function checkMigrations(): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), "palier-migrations-"));
  try {
    await cp("migrations", outputDirectory, { recursive: true });
    const configPath = join(outputDirectory, "drizzle.config.json");
    // drizzle-kit accepts only a relative output path.
    const config = { ...drizzleConfig, out: relative(".", outputDirectory) };
    await writeFile(configPath, JSON.stringify(config));
    const { stdout, stderr } = spawnSync("drizzle-kit", ["generate", "--config", configPath], {
      encoding: "utf8",
    });
    // The exit code is 0 whether or not the schema changed.
    if (!stdout.includes("No schema changes")) {
      throw new Error(`The migrations are stale. Run "npm run db:generate".\n${stderr}`);
    }
    console.log("The migrations are up to date.");
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

await checkOpenApi().catch(reportFailure);
await checkMigrations().catch(reportFailure);
