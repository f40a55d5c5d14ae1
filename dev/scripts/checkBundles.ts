import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { CACHE_DIRECTORY, ROOT_DIRECTORY } from "../paths";

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, "native-export");
const TOOLING_PATH_PATTERN = /^\/(?:dev|content|server|e2e|benchmarks)\//;
const EXPECTED_TOOLING_PATHS = ["/content/dist/french.db", "/content/dist/french.json"];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listBundledPaths(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap(
      (name) =>
        sourceMapSchema.parse(JSON.parse(readFileSync(path.join(directory, name), "utf8"))).sources
    );
}

execFileSync(
  "npx",
  [
    "expo",
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env },
    stdio: "inherit",
  }
);

for (const platform of ["ios", "android"]) {
  const paths = listBundledPaths(platform);
  const unexpectedPaths = paths.filter(
    (source) => TOOLING_PATH_PATTERN.test(source) && !EXPECTED_TOOLING_PATHS.includes(source)
  );
  if (!paths.includes("/index.tsx") || unexpectedPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle must hold /index.tsx and no tooling, received: ${unexpectedPaths.join(", ")}`
    );
  }
  console.log(
    `${platform}: ${paths.length} modules, none from dev/ or content/ but the French pack`
  );
}
