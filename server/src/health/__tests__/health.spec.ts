import { describe, expect } from "vitest";

import { it } from "../../../test/fixtures.js";

describe("GET /health", () => {
  it("reports an available database", async ({ client }) => {
    expect(await client.get("/health")).toMatchObject({
      status: 200,
      body: { status: "ok", details: { database: { status: "up" } } },
    });
  });

  it("returns 503 when the releases table is missing", async ({ startApp, environment }) => {
    const databaseUrl = new URL(environment.variables.DATABASE_URL);
    databaseUrl.searchParams.set("options", "-csearch_path=empty_schema");
    const client = await startApp({ DATABASE_URL: databaseUrl.href });

    expect(await client.get("/health")).toMatchObject({
      status: 503,
      body: { status: "error", details: { database: { status: "down" } } },
    });
  });
});
