import type { Agent } from "supertest";
import { describe, expect } from "vitest";

import { it } from "../../test/fixtures.js";

async function getRouteStatuses(client: Agent) {
  const paths = ["/manifest", "/packs/latin-1.db", "/health"];
  const responses = await Promise.all(paths.map((path) => client.get(path)));
  return responses.map(({ status }) => status);
}

describe("database outage", () => {
  it.for(["reset", "stall"] as const)(
    "returns 503 while connections %s, then recovers",
    async (mode, { databaseProxy, startApp, publishPack }) => {
      await publishPack();
      const client = await startApp({ DATABASE_URL: databaseProxy.databaseUrl });
      expect(await getRouteStatuses(client)).toEqual([200, 200, 200]);

      databaseProxy.setMode(mode);
      expect(await getRouteStatuses(client)).toEqual([503, 503, 503]);

      databaseProxy.setMode("forward");
      expect(await getRouteStatuses(client)).toEqual([200, 200, 200]);
    }
  );

  it("starts during an outage and keeps the cause private", async ({ databaseProxy, startApp }) => {
    databaseProxy.setMode("reset");
    const client = await startApp({ DATABASE_URL: databaseProxy.databaseUrl });

    expect((await client.get("/manifest")).body).toEqual({
      statusCode: 503,
      error: "Service Unavailable",
      message: "Database unavailable",
    });
  });
});
