import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { PACK_FORMAT_VERSION } from "../../../database/pack/schema";
import { createDictInstall } from "../../../domain/dictInstall";
import {
  findReadableVersion,
  getTestPack,
  launchNewDevice,
  listFileNames,
  type TestDevice,
  testDirectory,
} from "./testDevice";

/** Publishes `bytes` as Latin version 1, with their correct checksum. */
function publishBytes({ packApi }: TestDevice, bytes: Buffer) {
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  const file = path.join(testDirectory, sha256);
  writeFileSync(file, bytes);
  packApi.publishPack({ dictId: "latin", version: 1, sizeBytes: bytes.length, sha256, file });
}

afterEach(() => jest.useRealTimers());

describe("refusals", () => {
  it("acceptance check 10: refuses a download offline, with no state change", async () => {
    const { device, installer } = await launchNewDevice();
    device.network.setOnline(false);
    expect(await installer.downloadPack("latin")).toEqual({ reason: "offline" });
    expect(installer.store.getInstall("latin")).toEqual(createDictInstall("latin"));
    expect(device.packApi.calls).toEqual([]);
    expect(await findReadableVersion(installer, "french")).toBe(1);
  });

  it("treats a manifest timeout of 15 s as offline, with no state change", async () => {
    const { device, installer } = await launchNewDevice();
    jest.useFakeTimers();
    device.packApi.manifestFault = "stall";
    const download = installer.downloadPack("latin");
    await jest.advanceTimersByTimeAsync(14_999);
    expect(await Promise.race([download, "pending"])).toBe("pending");
    await jest.advanceTimersByTimeAsync(1);
    expect(await download).toEqual({ reason: "offline" });
    expect(installer.store.getInstall("latin")).toEqual(createDictInstall("latin"));
  });

  it("treats an unreachable server as offline", async () => {
    const { device, installer } = await launchNewDevice();
    device.packApi.manifestFault = "dropConnection";
    expect(await installer.downloadPack("latin")).toEqual({ reason: "offline" });
  });

  it("refuses before the transfer when one byte of space is missing", async () => {
    const { device, installer } = await launchNewDevice();
    const { sizeBytes } = await getTestPack("latin");
    device.packStorage.freeBytes = sizeBytes - 1;
    expect(await installer.downloadPack("latin")).toEqual({
      reason: "insufficientStorage",
      sizeBytes,
    });
    expect(installer.store.getInstall("latin").state).toBe("notInstalled");
    expect(device.packApi.calls).toEqual([{ type: "manifest" }]);
  });

  it("reports missing space when the disk is too full to cache the manifest", async () => {
    const { device, installer } = await launchNewDevice();
    device.packStorage.freeBytes = 0;
    jest.spyOn(device.keyValueStorage, "setItem").mockRejectedValue(new Error("ENOSPC"));
    expect(await installer.downloadPack("latin")).toMatchObject({ reason: "insufficientStorage" });
  });

  it("refuses a pack over 192 MB before the transfer", async () => {
    const { device, installer } = await launchNewDevice();
    const sizeBytes = 192_000_001;
    device.packApi.publishPack({ ...(await getTestPack("latin")), sizeBytes });
    expect(await installer.downloadPack("latin")).toEqual({ reason: "tooLarge", sizeBytes });
    expect(device.packApi.calls).toEqual([{ type: "manifest" }]);
  });

  it("refuses a dictionary that is not published", async () => {
    const { installer } = await launchNewDevice();
    expect(await installer.downloadPack("law")).toEqual({ reason: "notPublished" });
  });
});

describe("failures", () => {
  it.each([
    ["manifestFault", 404],
    ["manifestFault", 503],
    ["downloadFault", 410],
    ["downloadFault", 500],
  ] as const)("fails on %s=%d, and a retry installs", async (faultName, status) => {
    const { device, installer } = await launchNewDevice();
    device.packApi[faultName] = status;
    await installer.downloadPack("latin");
    expect(installer.store.getInstall("latin")).toMatchObject({
      state: "failed",
      failure: "server",
    });
    device.packApi[faultName] = undefined;
    await installer.downloadPack("latin");
    expect(installer.store.getInstall("latin").state).toBe("installed");
  });

  it.each<[string, (device: TestDevice) => unknown]>([
    ["a checksum mismatch", ({ packApi }) => (packApi.downloadFault = "wrongHash")],
    ["a file that is not a database", (device) => publishBytes(device, Buffer.alloc(4096, "x"))],
    [
      "the pack of another dictId",
      async (device) => publishBytes(device, readFileSync((await getTestPack("law")).file)),
    ],
    [
      "a body shorter than sizeBytes",
      async ({ packApi }) =>
        packApi.publishPack({ ...(await getTestPack("latin")), sizeBytes: 1e6 }),
    ],
  ])("reports %s as corrupted and deletes the file", async (_, applyFault) => {
    const { device, installer } = await launchNewDevice();
    await applyFault(device);
    await installer.downloadPack("latin");
    expect(installer.store.getInstall("latin").failure).toBe("corrupted");
    expect(listFileNames(device, "latin")).toEqual([]);
  });

  it("stops a transfer as soon as it exceeds sizeBytes", async () => {
    const { device, installer } = await launchNewDevice();
    device.packApi.publishPack({ ...(await getTestPack("latin")), sizeBytes: 100 });
    jest.useFakeTimers();
    device.packApi.downloadFault = "slow";
    const download = installer.downloadPack("latin");
    await jest.advanceTimersByTimeAsync(device.packApi.slowChunkDelayMs);
    expect(installer.store.getInstall("latin").failure).toBe("corrupted");
    await Promise.all([download, jest.runAllTimersAsync()]);
    expect(listFileNames(device, "latin")).toEqual([]);
  });

  it("reports a newer pack format and deletes the file", async () => {
    const { device, installer } = await launchNewDevice();
    const database = new Database(readFileSync((await getTestPack("latin")).file));
    database.pragma(`user_version = ${PACK_FORMAT_VERSION + 1}`);
    publishBytes(device, database.serialize());
    await installer.downloadPack("latin");
    expect(installer.store.getInstall("latin").failure).toBe("unsupportedFormat");
    expect(listFileNames(device, "latin")).toEqual([]);
  });

  it("reports a disk that fills during the transfer and deletes the file", async () => {
    const { device, installer } = await launchNewDevice();
    jest
      .spyOn(device.packStorage, "getFreeBytes")
      .mockResolvedValueOnce(Infinity)
      .mockResolvedValue(0);
    device.packApi.downloadFault = "dropConnection";
    await installer.downloadPack("latin");
    expect(installer.store.getInstall("latin").failure).toBe("storage");
    expect(listFileNames(device, "latin")).toEqual([]);
  });

  it("times out a transfer that stalls for 30 s", async () => {
    const { device, installer } = await launchNewDevice();
    jest.useFakeTimers();
    device.packApi.downloadFault = "stall";
    await Promise.all([installer.downloadPack("latin"), jest.advanceTimersByTimeAsync(30_000)]);
    expect(installer.store.getInstall("latin").failure).toBe("interrupted");
  });

  it("does not time out a slow transfer that progresses", async () => {
    const { device, installer } = await launchNewDevice();
    jest.useFakeTimers();
    device.packApi.downloadFault = "slow";
    device.packApi.slowChunkDelayMs = 25_000;
    await Promise.all([installer.downloadPack("latin"), jest.advanceTimersByTimeAsync(100_000)]);
    expect(installer.store.getInstall("latin").state).toBe("installed");
  });
});
