import { describe, expect } from "vitest";

import { it } from "../../../test/fixtures.js";

const PROXY_HEADERS = {
  Host: "internal.example:3000",
  "X-Forwarded-Host": "packs.example",
  "X-Forwarded-Proto": "https",
};

describe("GET /manifest", () => {
  it("is empty before the first release", async ({ client }) => {
    expect(await client.get("/manifest")).toMatchObject({ status: 200, body: [] });
  });

  it("lists exactly the highest version of each dictionary", async ({ client, publishPack }) => {
    const latin = await publishPack({ dictId: "latin", version: 10 });
    await publishPack({ dictId: "latin", version: 9 });
    const greek = await publishPack({ dictId: "greek", version: 1 });

    const response = await client.get("/manifest").set("Host", "packs.example");

    expect(response.body).toEqual([
      { ...greek.metadata, url: "http://packs.example/packs/greek-1.db" },
      { ...latin.metadata, url: "http://packs.example/packs/latin-10.db" },
    ]);
  });

  it("returns a version above 32 bits as a number", async ({ client, publishPack }) => {
    await publishPack({ version: 2 ** 40 });

    expect((await client.get("/manifest")).body).toMatchObject([{ version: 2 ** 40 }]);
  });

  it("lists the previous version after a withdrawal", async ({
    client,
    publishPack,
    publishingService,
  }) => {
    await publishPack({ version: 1 });
    const { metadata } = await publishPack({ version: 2 });

    await publishingService.withdrawRelease(metadata);

    expect((await client.get("/manifest")).body).toMatchObject([{ version: 1 }]);
  });

  it("requires revalidation with a strong ETag", async ({ client }) => {
    expect((await client.get("/manifest")).headers).toMatchObject({
      "cache-control": "no-cache",
      etag: expect.stringMatching(/^".+"$/),
    });
  });

  it("returns 304 for the ETag of another instance", async ({ client, startApp, publishPack }) => {
    await publishPack();
    const { etag = "" } = (await client.get("/manifest").set("Host", "packs.example")).headers;
    const otherClient = await startApp();

    const response = await otherClient
      .get("/manifest")
      .set({ Host: "packs.example", "If-None-Match": etag });

    expect(response.status).toBe(304);
  });

  it("invalidates the ETag when a pack is published", async ({ client, publishPack }) => {
    const { etag = "" } = (await client.get("/manifest")).headers;
    await publishPack();

    const response = await client.get("/manifest").set("If-None-Match", etag);

    expect(response).toMatchObject({ status: 200, body: [{ dictId: "latin" }] });
  });

  it.for([
    [{}, "http://internal.example:3000/packs/latin-1.db"],
    [{ TRUST_PROXY: "192.0.2.0/24" }, "http://internal.example:3000/packs/latin-1.db"],
    [{ TRUST_PROXY: "1" }, "https://packs.example/packs/latin-1.db"],
    [{ TRUST_PROXY: "loopback" }, "https://packs.example/packs/latin-1.db"],
    [{ PACK_BASE_URL: "https://cdn.example/palier" }, "https://cdn.example/palier/latin-1.db"],
    [{ PACK_BASE_URL: "https://cdn.example/" }, "https://cdn.example/latin-1.db"],
  ] as const)(
    "behind a proxy with %j lists %s",
    async ([variables, url], { startApp, publishPack }) => {
      await publishPack();
      const client = await startApp(variables);

      expect((await client.get("/manifest").set(PROXY_HEADERS)).body).toMatchObject([{ url }]);
    }
  );

  it("returns 400 for an invalid Host header", async ({ client }) => {
    expect((await client.get("/manifest").set("Host", "not a host")).status).toBe(400);
  });
});
