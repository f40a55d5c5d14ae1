import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import fc from "fast-check";
import { describe, expect } from "vitest";

import { it as baseIt } from "../../../test/fixtures.js";

const PACK_PATH = "/packs/latin-1.db";

const it = baseIt.extend("pack", { auto: true }, ({ publishPack }) => publishPack());

describe("GET /packs/<dictId>-<version>.db", () => {
  it("returns the published bytes", async ({ client, pack }) => {
    expect(await client.get(PACK_PATH)).toMatchObject({ status: 200, body: pack.content });
  });

  it("sends a strong ETag and immutable cache headers", async ({ client, pack }) => {
    expect((await client.head(PACK_PATH)).headers).toMatchObject({
      etag: `"${pack.metadata.sha256}"`,
      "cache-control": "public, max-age=31536000, immutable",
      "accept-ranges": "bytes",
      "content-length": String(pack.content.length),
    });
  });

  it("exposes the download headers to any origin", async ({ client }) => {
    const response = await client.get(PACK_PATH).set("Origin", "https://app.example");

    expect(response.headers).toMatchObject({
      "access-control-allow-origin": "*",
      "access-control-expose-headers": "ETag,Content-Length,Content-Range,Accept-Ranges",
    });
  });

  it("allows the preflight of a resumed download", async ({ client }) => {
    const response = await client.options(PACK_PATH).set({
      Origin: "https://app.example",
      "Access-Control-Request-Method": "GET",
      "Access-Control-Request-Headers": "if-range,range",
    });

    expect(response.headers).toMatchObject({
      "access-control-allow-methods": "GET,HEAD",
      "access-control-allow-headers": "if-range,range",
    });
  });

  it("still serves a superseded version", async ({ client, pack, publishPack }) => {
    await publishPack({ version: 2 });

    expect((await client.get(PACK_PATH)).body).toEqual(pack.content);
  });
});

describe("conditional and range requests", () => {
  it("returns 304 when If-None-Match matches", async ({ client, pack }) => {
    const response = await client.get(PACK_PATH).set("If-None-Match", `"${pack.metadata.sha256}"`);

    expect(response.status).toBe(304);
  });

  it("returns 412 when If-Match differs", async ({ client }) => {
    expect((await client.get(PACK_PATH).set("If-Match", '"other"')).status).toBe(412);
  });

  it("resumes from any offset when If-Range matches", async ({ client, pack }) => {
    const { sizeBytes, sha256 } = pack.metadata;
    const property = fc.asyncProperty(fc.nat(sizeBytes - 1), async (offset) => {
      const response = await client
        .get(PACK_PATH)
        .set({ Range: `bytes=${offset}-`, "If-Range": `"${sha256}"` });

      expect(response.status).toBe(206);
      expect(response.get("Content-Range")).toBe(`bytes ${offset}-${sizeBytes - 1}/${sizeBytes}`);
      expect(response.body).toEqual(pack.content.subarray(offset));
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it("returns a bounded range", async ({ client, pack }) => {
    const response = await client.get(PACK_PATH).set("Range", "bytes=10-19");

    expect(response.body).toEqual(pack.content.subarray(10, 20));
  });

  it.for([
    { Range: "bytes=10-", "If-Range": '"other"' },
    { Range: "bytes=0-1,500-501" },
    { Range: "lines=1-2" },
  ])("returns the whole pack for %j", async (headers, { client, pack }) => {
    const response = await client.get(PACK_PATH).set(headers);

    expect(response).toMatchObject({ status: 200, body: pack.content });
  });

  it.for(["bytes=5000-", "bytes=20-10"])(
    "returns an uncacheable 416 for %s",
    async (range, { client, pack }) => {
      const response = await client.get(PACK_PATH).set("Range", range);

      expect(response).toMatchObject({
        status: 416,
        type: "application/json",
        headers: { "content-range": `bytes */${pack.content.length}`, "cache-control": "no-store" },
      });
    }
  );
});

describe("refused requests", () => {
  it.for(["latin-2.db", "greek-1.db", "latin.db", "latin-1.json", ""])(
    "returns 404 for the unknown pack '%s'",
    async (fileName, { client }) => {
      expect((await client.get(`/packs/${fileName}`)).status).toBe(404);
    }
  );

  it.for([
    "german-1.db",
    "LATIN-1.db",
    "latin-0.db",
    "latin-01.db",
    "latin-1.5.db",
    "latin-1e0.db",
    "latin-99999999999999999999.db",
    "latin-1%00.db",
    "latin-%zz.db",
  ])("returns 400 for the parameters of %s", async (fileName, { client }) => {
    expect((await client.get(`/packs/${fileName}`)).status).toBe(400);
  });

  it.for(["..%2Flatin-1.db", "%2E%2E%2Flatin-1.db", "..%5Clatin-1.db", "..%252Flatin-1.db"])(
    "returns 400 for the path traversal %s",
    async (fileName, { client, environment }) => {
      await writeFile(join(environment.variables.PACK_DIRECTORY, "../latin-1.db"), "private");

      expect((await client.get(`/packs/${fileName}`)).status).toBe(400);
    }
  );

  it("returns 404 for a stored file that has no release", async ({ client, environment }) => {
    await writeFile(join(environment.variables.PACK_DIRECTORY, "law-1.db"), "unrecorded");

    expect((await client.get("/packs/law-1.db")).status).toBe(404);
  });

  it("returns 410 for a withdrawn release", async ({ client, pack, publishingService }) => {
    await publishingService.withdrawRelease(pack.metadata);

    expect((await client.get(PACK_PATH)).status).toBe(410);
  });

  it("returns 503 without the path when the file is missing", async ({ client, environment }) => {
    await rm(environment.variables.PACK_DIRECTORY, { recursive: true });

    expect((await client.get(PACK_PATH)).body).toEqual({
      statusCode: 503,
      error: "Service Unavailable",
      message: "Pack file unavailable",
    });
  });

  it.for(["post", "put", "patch", "delete"] as const)(
    "has no %s route",
    async (method, { client }) => {
      expect((await client[method](PACK_PATH)).status).toBe(404);
    }
  );
});
