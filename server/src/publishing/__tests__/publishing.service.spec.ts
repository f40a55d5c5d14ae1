import { randomBytes } from "node:crypto";
import { readdir, readFile, rm, stat, truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { describe, expect } from "vitest";

import { it as baseIt } from "../../../test/fixtures.js";
import { MAX_PACK_SIZE_BYTES } from "../read-pack-metadata.js";

const PUBLISHER_COUNT = 8;

const it = baseIt
  .extend("service", ({ publishingService }) => publishingService)
  .extend("packDirectory", ({ environment }) => environment.variables.PACK_DIRECTORY)
  .extend("storedPath", ({ packDirectory }) => join(packDirectory, "latin-1.db"));

describe("publishPack", () => {
  it("stores the file and records the release", async ({ service, createPack, storedPath }) => {
    const pack = await createPack();

    expect((await service.publishPack(pack.path)).outcome).toBe("published");
    expect(await readFile(storedPath)).toEqual(pack.content);
    expect(await service.listReleases()).toMatchObject([{ ...pack.metadata, status: "current" }]);
  });

  it("changes nothing for the same bytes", async ({ service, publishPack, storedPath }) => {
    const pack = await publishPack();
    const releases = await service.listReleases();
    const { ino, mtimeMs } = await stat(storedPath);

    expect((await service.publishPack(pack.path)).outcome).toBe("unchanged");
    expect(await service.listReleases()).toEqual(releases);
    expect(await stat(storedPath)).toMatchObject({ ino, mtimeMs });
  });

  it("adds no release for the same bytes under a new version", async ({ service, publishPack }) => {
    const { content } = await publishPack({ version: 1 });

    await publishPack({ version: 2, content });

    expect(await service.listReleases()).toMatchObject([{ version: 1 }]);
  });

  it("reports a version below the current one", async ({ service, publishPack, createPack }) => {
    await publishPack({ version: 2 });
    const pack = await createPack({ version: 1 });

    expect((await service.publishPack(pack.path)).outcome).toBe("superseded");
  });

  it.for([
    ["missing", rm],
    ["corrupt", truncate],
  ] as const)(
    "restores a %s stored file",
    async ([, damageFile], { service, publishPack, storedPath }) => {
      const pack = await publishPack();
      await damageFile(storedPath);

      expect((await service.publishPack(pack.path)).outcome).toBe("restored");
      expect(await readFile(storedPath)).toEqual(pack.content);
    }
  );

  it("replaces the unrecorded file of an interrupted publish", async ({
    publishPack,
    storedPath,
  }) => {
    await publishPack({ dictId: "greek" });
    await writeFile(storedPath, "unrecorded");

    const pack = await publishPack();

    expect(await readFile(storedPath)).toEqual(pack.content);
  });

  it("refuses other bytes under a used version", async ({ publishPack, storedPath }) => {
    const pack = await publishPack();

    await expect(publishPack()).rejects.toThrow("Version conflict for dictId=latin version=1");
    expect(await readFile(storedPath)).toEqual(pack.content);
  });

  it("refuses a corrupt file and keeps no copy", async ({ service, createPack, packDirectory }) => {
    const pack = await createPack();
    await writeFile(pack.path, randomBytes(pack.content.length));

    await expect(service.publishPack(pack.path)).rejects.toThrow("Checksum mismatch");
    expect(await readdir(packDirectory)).toEqual([]);
    expect(await service.listReleases()).toEqual([]);
  });

  it.for([
    [{ sizeBytes: 5 }, "expected 5 bytes, received 1000"],
    [{ sizeBytes: MAX_PACK_SIZE_BYTES + 1 }, "The app refuses packs over"],
    [{ dictId: "greek" }, "expected latin, received greek"],
    [{ dictId: "../latin" }, "at dictId"],
    [{ version: 0 }, "at version"],
    [{ version: 1.5 }, "at version"],
    [{ version: "1" }, "at version"],
    [{ sha256: "9f2c" }, "at sha256"],
  ] as const)("refuses the metadata %j", async ([overrides, reason], { service, createPack }) => {
    const pack = await createPack();
    await writeFile(pack.metadataPath, JSON.stringify({ ...pack.metadata, ...overrides }));

    await expect(service.publishPack(pack.path)).rejects.toThrow(reason);
  });

  it.for([
    ["missing", rm],
    ["malformed", truncate],
  ] as const)("names a %s metadata file", async ([, damageFile], { service, createPack }) => {
    const pack = await createPack();
    await damageFile(pack.metadataPath);

    await expect(service.publishPack(pack.path)).rejects.toThrow(
      `Cannot read pack metadata ${pack.metadataPath}`
    );
  });

  it("refuses a file without the .db extension", async ({ service, createPack }) => {
    const pack = await createPack();

    await expect(service.publishPack(pack.metadataPath)).rejects.toThrow("<dictId>.db");
  });
});

describe("concurrent publishPack", () => {
  it("records the same pack once", async ({ service, createPack }) => {
    const pack = await createPack();

    const results = await Promise.all(
      Array.from({ length: PUBLISHER_COUNT }, () => service.publishPack(pack.path))
    );

    expect(results.filter(({ outcome }) => outcome !== "unchanged")).toMatchObject([
      { outcome: "published" },
    ]);
  });

  it("stores the one pack that it records for a version", async ({
    service,
    createPack,
    packDirectory,
    storedPath,
  }) => {
    const packs = await Promise.all(Array.from({ length: PUBLISHER_COUNT }, () => createPack()));

    const results = await Promise.allSettled(packs.map(({ path }) => service.publishPack(path)));

    const acceptedPacks = packs.filter((_, index) => results[index]?.status === "fulfilled");
    expect(acceptedPacks.map(({ content }) => content)).toEqual([await readFile(storedPath)]);
    expect(await service.listReleases()).toMatchObject(acceptedPacks.map((pack) => pack.metadata));
    expect(await readdir(packDirectory)).toEqual(["latin-1.db"]);
  });
});

describe("withdrawRelease", () => {
  it("deletes only the withdrawn file", async ({ service, publishPack, packDirectory }) => {
    await publishPack({ version: 1 });
    const { metadata } = await publishPack({ version: 2 });

    await service.withdrawRelease(metadata);

    expect(await readdir(packDirectory)).toEqual(["latin-1.db"]);
  });

  it("is idempotent", async ({ service, publishPack }) => {
    const { metadata } = await publishPack();
    await service.withdrawRelease(metadata);
    const releases = await service.listReleases();

    await service.withdrawRelease(metadata);

    expect(await service.listReleases()).toEqual(releases);
  });

  it("is not undone by publishing the same bytes", async ({
    service,
    publishPack,
    packDirectory,
  }) => {
    const pack = await publishPack();
    await service.withdrawRelease(pack.metadata);

    expect((await service.publishPack(pack.path)).outcome).toBe("withdrawn");
    expect(await readdir(packDirectory)).toEqual([]);
  });

  it("keeps the version reserved", async ({ service, publishPack }) => {
    await service.withdrawRelease((await publishPack()).metadata);

    await expect(publishPack()).rejects.toThrow("Version conflict");
  });
});
