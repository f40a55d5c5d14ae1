import { rmSync, truncateSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  createTestDevice,
  findReadableVersion,
  getTestPack,
  launchApp,
  launchNewDevice,
  launchWithLatin,
  listFileNames,
  updateApp,
} from "./testDevice";

describe("bundled pack", () => {
  it("installs offline", async () => {
    const device = await createTestDevice();
    device.network.setOnline(false);
    expect(await findReadableVersion(await launchApp(device), "french")).toBe(1);
  });

  it("reports a full disk, and a retry installs", async () => {
    const device = await createTestDevice();
    device.packStorage.freeBytes = device.packStorage.bundledPack.sizeBytes - 1;
    const installer = await launchApp(device);
    expect(installer.store.getInstall("french").failure).toBe("storage");
    device.packStorage.freeBytes += 1;
    await installer.installBundledPack();
    expect(await findReadableVersion(installer, "french")).toBe(1);
  });

  it("does not install a truncated copy", async () => {
    const device = await createTestDevice();
    device.packStorage.bundledPack.sizeBytes += 1;
    expect((await launchApp(device)).store.getInstall("french").failure).toBe("storage");
    expect(listFileNames(device, "french")).toEqual([]);
  });

  it("is copied again after an interrupted copy", async () => {
    const device = await createTestDevice();
    writeFileSync(path.join(device.packDirectory, "french-1.part"), "SQLite format 3");
    expect(await findReadableVersion(await launchApp(device), "french")).toBe(1);
    expect(listFileNames(device, "french")).toEqual(["french-1.db"]);
  });

  it("replaces an older pack after an app update", async () => {
    const { device } = await launchNewDevice();
    await updateApp(device, 2);
    expect(await findReadableVersion(await launchApp(device), "french")).toBe(2);
    expect(listFileNames(device, "french")).toEqual(["french-2.db"]);
  });

  it("keeps the older pack when the disk is full after an app update", async () => {
    const { device } = await launchNewDevice();
    await updateApp(device, 2);
    device.packStorage.freeBytes = 0;
    expect(await findReadableVersion(await launchApp(device), "french")).toBe(1);
  });

  it("does not replace a newer downloaded pack", async () => {
    const { device, installer } = await launchNewDevice();
    device.packApi.publishPack(await getTestPack("french", 3));
    await installer.downloadPack("french");
    await updateApp(device, 2);
    expect(await findReadableVersion(await launchApp(device), "french")).toBe(3);
  });
});

describe.each<[string, (file: string) => void]>([
  ["removed", (file) => rmSync(file)],
  ["emptied", (file) => truncateSync(file, 0)],
  ["truncated", (file) => truncateSync(file, 16_384)],
  ["overwritten", (file) => writeFileSync(file, Buffer.alloc(8192, "x"))],
])("installed pack that was %s", (_, damageFile) => {
  it("is reported as damaged, and a retry installs", async () => {
    const { device } = await launchWithLatin();
    damageFile(path.join(device.packDirectory, "latin-1.db"));
    const installer = await launchApp(device);
    expect(installer.store.getInstall("latin")).toMatchObject({
      state: "failed",
      failure: "damaged",
    });
    await installer.downloadPack("latin");
    expect(await findReadableVersion(installer, "latin")).toBe(1);
  });

  it("is copied from the app when it is French", async () => {
    const { device } = await launchNewDevice();
    damageFile(path.join(device.packDirectory, "french-1.db"));
    expect(await findReadableVersion(await launchApp(device), "french")).toBe(1);
    expect(device.packApi.calls).toEqual([]);
  });
});

describe("reinstall", () => {
  it.each(["french", "latin"] as const)(
    "replaces a %s pack damaged while in use",
    async (dictId) => {
      const { device, installer } = await launchWithLatin();
      writeFileSync(path.join(device.packDirectory, `${dictId}-1.db`), Buffer.alloc(8192, "x"));
      await expect(findReadableVersion(installer, dictId)).rejects.toMatchObject({
        code: "SQLITE_NOTADB",
      });
      await installer.reinstallPack(dictId);
      expect(await findReadableVersion(installer, dictId)).toBe(1);
    }
  );

  it("keeps the pack when the device is offline", async () => {
    const { device, installer } = await launchWithLatin();
    device.network.setOnline(false);
    expect(await installer.reinstallPack("latin")).toEqual({ reason: "offline" });
    expect(await findReadableVersion(installer, "latin")).toBe(1);
  });
});
