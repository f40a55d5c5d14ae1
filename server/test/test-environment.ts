import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Client, escapeIdentifier } from "pg";

import { parseDatabaseUrl } from "../src/config/environment.js";
import { applyMigrations } from "../src/database/apply-migrations.js";

export interface TestEnvironment {
  variables: { DATABASE_URL: string; PACK_DIRECTORY: string };
  temporaryDirectory: string;
  dispose: () => Promise<void>;
}

export async function executeSql(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a temporary directory, and a migrated temporary database on DATABASE_URL's server. */
export async function createTestEnvironment(): Promise<TestEnvironment> {
  const adminUrl = parseDatabaseUrl(process.env);
  const databaseName = `palier_test_${randomUUID().replaceAll("-", "")}`;
  const databaseUrl = new URL(adminUrl);
  databaseUrl.pathname = databaseName;
  await executeSql(adminUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  await applyMigrations(databaseUrl.href);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), "palier-server-"));

  return {
    // Express hides dot directories by default, and a pack directory may be inside one.
    variables: {
      DATABASE_URL: databaseUrl.href,
      PACK_DIRECTORY: join(temporaryDirectory, ".cache", "packs"),
    },
    temporaryDirectory,
    dispose: async () => {
      await rm(temporaryDirectory, { recursive: true });
      await executeSql(adminUrl, `DROP DATABASE ${escapeIdentifier(databaseName)}`);
    },
  };
}
