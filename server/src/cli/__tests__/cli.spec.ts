import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { dirname } from "node:path";
import { text } from "node:stream/consumers";

import { describe, expect } from "vitest";

import { it as baseIt } from "../../../test/fixtures.js";

const NPM_ARGUMENTS = ["run", "cli", "--silent", "--prefix", process.cwd(), "--"];

const it = baseIt.extend("runCli", ({ environment }) => {
  return async (cliArguments: string[], options?: { cwd?: string; env?: NodeJS.ProcessEnv }) => {
    const child = spawn("npm", [...NPM_ARGUMENTS, ...cliArguments], {
      cwd: options?.cwd,
      env: { ...process.env, ...environment.variables, ...options?.env },
    });
    const [stdout, stderr, [exitCode]] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, "close"),
    ]);
    return { stdout, stderr, exitCode };
  };
});

describe("npm run cli", () => {
  it("publishes a path relative to the caller's directory", async ({ runCli, createPack }) => {
    const pack = await createPack();

    expect(await runCli(["publish", "latin.db"], { cwd: dirname(pack.path) })).toMatchObject({
      stdout: "dictId=latin version=1: published\n",
      exitCode: 0,
    });
  });

  it("publishes the remaining files after a refusal", async ({ runCli, createPack }) => {
    const pack = await createPack();

    expect(await runCli(["publish", "missing.db", pack.path])).toEqual({
      stdout: "dictId=latin version=1: published\n",
      stderr: expect.stringContaining("missing.db"),
      exitCode: 1,
    });
  });

  it("stores nothing while the database is down", async ({
    runCli,
    createPack,
    databaseProxy,
    environment,
  }) => {
    const pack = await createPack();
    databaseProxy.setMode("reset");

    const result = await runCli(["publish", pack.path], {
      env: { DATABASE_URL: databaseProxy.databaseUrl },
    });

    expect(result.exitCode).toBe(1);
    expect(await readdir(environment.variables.PACK_DIRECTORY)).toEqual([]);
  });

  it("lists each status after a withdrawal", async ({ runCli, publishPack }) => {
    await Promise.all([1, 2, 3].map((version) => publishPack({ version })));

    await runCli(["withdraw", "latin", "3"]);

    expect((await runCli(["list"])).stdout).toMatch(
      /latin +3 +withdrawn .*\nlatin +2 +current .*\nlatin +1 +superseded /
    );
  });

  it.for([
    ["withdraw latin 7", "No release with dictId=latin version=7"],
    ["withdraw latin latest", "Expected a positive integer"],
    ["publish", "missing required argument"],
  ] as const)("refuses '%s' with the reason", async ([command, reason], { runCli }) => {
    expect(await runCli(command.split(" "))).toMatchObject({
      stderr: expect.stringContaining(reason),
      exitCode: 1,
    });
  });
});
