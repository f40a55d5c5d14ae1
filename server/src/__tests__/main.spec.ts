import { hash, randomBytes } from "node:crypto";
import { rm } from "node:fs/promises";

import { describe, expect } from "vitest";

import { it as baseIt } from "../../test/fixtures.js";
import { startServerProcess } from "../../test/server-process.js";

const NODE_ARGUMENTS = ["--import=@swc-node/register/esm-register", "src/main.ts"];
// Larger than the socket buffers, so the transfer is still in progress after the headers arrive.
const LARGE_PACK_SIZE_BYTES = 30_000_000;

const it = baseIt.extend("server", async ({ environment }, { onCleanup }) => {
  const variables = { ...environment.variables, TRUST_PROXY: "1" };
  const server = await startServerProcess(NODE_ARGUMENTS, variables);
  onCleanup(async () => {
    await server.stop();
  });
  return server;
});

describe("server process", () => {
  it("exits at start and names each missing variable", async () => {
    await expect(startServerProcess(NODE_ARGUMENTS, {})).rejects.toThrow(
      /code 1: Invalid environment.*DATABASE_URL.*PACK_DIRECTORY/s
    );
  });

  it("logs failures without a client address", async ({ server, environment, publishPack }) => {
    await publishPack();
    await rm(environment.variables.PACK_DIRECTORY, { recursive: true });
    for (const path of ["/manifest", "/unknown", "/packs/latin-%zz.db", "/packs/latin-1.db"]) {
      await fetch(`${server.url}${path}`, { headers: { "X-Forwarded-For": "203.0.113.7" } });
    }

    const log = (await server.stop()).replace(`Listening on ${server.url}`, "");

    expect(log).toContain("ENOENT");
    expect(log).not.toMatch(/203\.0\.113\.7|127\.0\.0\.1/);
  });

  it("treats a cancelled download as normal", async ({ server, publishPack }) => {
    await publishPack({ content: randomBytes(LARGE_PACK_SIZE_BYTES) });
    const response = await fetch(`${server.url}/packs/latin-1.db`);

    await response.body?.cancel();

    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    expect(await server.stop()).not.toContain("ERROR");
  });

  it("completes a download in progress after SIGTERM", async ({ server, publishPack }) => {
    const { metadata } = await publishPack({ content: randomBytes(LARGE_PACK_SIZE_BYTES) });
    const response = await fetch(`${server.url}/packs/latin-1.db`);

    const [, body] = await Promise.all([server.stop(), response.arrayBuffer()]);

    expect(hash("sha256", Buffer.from(body))).toBe(metadata.sha256);
  });
});
