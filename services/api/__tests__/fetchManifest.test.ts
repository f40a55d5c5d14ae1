import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";

import { z } from "zod";

import { fetchManifest } from "../fetchManifest";
import { ServerError } from "../packApi";

const RELEASE = {
  dictId: "latin",
  version: 3,
  sizeBytes: 18_400_000,
  url: "https://packs.example/latin-3.db",
  sha256: "9f2c".repeat(16),
};
const CLEARTEXT_RELEASE = { ...RELEASE, url: "http://packs.example/latin-3.db" };
const { signal } = new AbortController();

let server: Server;

async function startServer(listener: RequestListener) {
  server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  return `http://127.0.0.1:${z.object({ port: z.int() }).parse(server.address()).port}`;
}

function serveManifest(body: unknown, status = 200) {
  return startServer(({ url }, response) => {
    response
      .writeHead(url === "/manifest" ? status : 404)
      .end(typeof body === "string" ? body : JSON.stringify(body));
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  server.close().closeAllConnections();
});

it("returns the releases of GET /manifest", async () => {
  expect(await fetchManifest(await serveManifest([RELEASE]), signal)).toEqual([RELEASE]);
});

it("accepts an upper-case checksum and unknown fields", async () => {
  const serverUrl = await serveManifest([
    { ...RELEASE, sha256: RELEASE.sha256.toUpperCase(), notes: "" },
  ]);
  expect(await fetchManifest(serverUrl, signal)).toEqual([RELEASE]);
});

it("ignores an unknown dictId, whatever its fields", async () => {
  const serverUrl = await serveManifest([{ dictId: "medicine", version: "1.0" }, RELEASE]);
  expect(await fetchManifest(serverUrl, signal)).toEqual([RELEASE]);
});

it.each([400, 404, 429, 500, 503])("rejects status %d with a ServerError", async (status) => {
  await expect(fetchManifest(await serveManifest([RELEASE], status), signal)).rejects.toThrow(
    ServerError
  );
});

it.each([
  ["an empty body", ""],
  ["HTML", "<html>Wi-Fi login</html>"],
  ["truncated JSON", JSON.stringify([RELEASE]).slice(0, -10)],
  ["an object", { releases: [RELEASE] }],
  ["a null entry", [null]],
  ["a missing checksum", [{ ...RELEASE, sha256: undefined }]],
  ["a short checksum", [{ ...RELEASE, sha256: "9f2c" }]],
  ["a path as version", [{ ...RELEASE, version: "../user" }]],
  ["a size of 0", [{ ...RELEASE, sizeBytes: 0 }]],
  ["a file URL", [{ ...RELEASE, url: "file:///latin-3.db" }]],
])("rejects %s with a ServerError", async (_, body) => {
  await expect(fetchManifest(await serveManifest(body), signal)).rejects.toThrow(ServerError);
});

it("accepts an HTTP pack URL from an HTTP development server", async () => {
  expect(await fetchManifest(await serveManifest([CLEARTEXT_RELEASE]), signal)).toEqual([
    CLEARTEXT_RELEASE,
  ]);
});

it("rejects an HTTP pack URL from an HTTPS server", async () => {
  const serverUrl = await serveManifest([CLEARTEXT_RELEASE]);
  // The loopback server has no certificate, so its response stands in for the HTTPS one.
  const response = await fetch(`${serverUrl}/manifest`);
  jest.spyOn(globalThis, "fetch").mockResolvedValue(response);
  await expect(fetchManifest(serverUrl.replace("http:", "https:"), signal)).rejects.toThrow(
    "Expected an HTTPS pack URL"
  );
});

it("does not report a dropped connection as a ServerError", async () => {
  const serverUrl = await startServer((request) => request.socket.destroy());
  await expect(fetchManifest(serverUrl, signal)).rejects.not.toBeInstanceOf(ServerError);
});

it("aborts the request when the signal fires", async () => {
  const controller = new AbortController();
  const serverUrl = await startServer(() => controller.abort());
  await expect(fetchManifest(serverUrl, controller.signal)).rejects.toMatchObject({
    name: "AbortError",
  });
});
