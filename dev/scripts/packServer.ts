import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync } from "node:fs";
import path from "node:path";

import { Client, escapeIdentifier } from "pg";

import { getPackFile } from "../../content/paths";
import { DICT_IDS } from "../../domain/dictionary";
import { CACHE_DIRECTORY, SERVER_DIRECTORY } from "../paths";
import { TEST_SERVER_PORT } from "../ports";

export type ServerEnvironment = { DATABASE_URL: string; PACK_DIRECTORY: string; PORT: string };

export const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://palier:palier@localhost:5432/palier";

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export const TEST_SERVER_ENVIRONMENT: ServerEnvironment = {
  DATABASE_URL: replaceDatabaseName(DATABASE_URL, "palier_browser_tests"),
  PACK_DIRECTORY: path.join(CACHE_DIRECTORY, "published-test-packs"),
  PORT: String(TEST_SERVER_PORT),
};

/** Creates the database of `databaseUrl` when it is missing, after dropping it if `shouldReset`. */
export async function createDatabase(
  databaseUrl: string,
  { shouldReset = false } = {}
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    if (shouldReset) {
      await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
    }
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    }
  } catch (error) {
    throw new Error(
      `PostgreSQL is unreachable or refused database=${name} (${String(error)}). Start it, and set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/palier`
    );
  } finally {
    await client.end();
  }
}

/** Runs an npm script of the server to its end. */
export async function runServerScript(
  environment: Partial<ServerEnvironment>,
  script: string,
  ...scriptArguments: string[]
): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, "node_modules"))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  const child = spawn("npm", ["run", "--silent", script, "--", ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0) {
    throw new Error(`Server script=${script} ended with exitCode=${exitCode}`);
  }
}

/** Builds and migrates the server, publishes the packs of `packDirectory`, and starts it. */
export async function startPackServer(
  environment: ServerEnvironment,
  packDirectory: string
): Promise<ChildProcess> {
  mkdirSync(environment.PACK_DIRECTORY, { recursive: true });
  await createDatabase(environment.DATABASE_URL);
  await runServerScript(environment, "db:migrate");
  await Promise.all([
    runServerScript(
      environment,
      "cli",
      "publish",
      ...DICT_IDS.map((dictId) => getPackFile(packDirectory, dictId))
    ),
    runServerScript(environment, "build"),
  ]);
  return spawn(process.execPath, ["dist/main.js"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
}
