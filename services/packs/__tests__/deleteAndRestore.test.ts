import { rmSync } from "node:fs";

import { readBackup, restoreBackup } from "../../../database/user/backup";
import { createSampleBackup, SAMPLE_NOW } from "../../../dev/node/sampleBackup";
import { createPackInstaller } from "../packInstaller";
import {
  findReadableVersion,
  getTestPack,
  launchApp,
  launchNewDevice,
  launchWithLatin,
  listFileNames,
  waitForProgress,
} from "./testDevice";

describe("deletion", () => {
  it("removes the pack", async () => {
    const { device, installer } = await launchWithLatin();
    await installer.deletePack("latin");
    expect(installer.store.getInstall("latin")).toMatchObject({
      state: "notInstalled",
      everUsed: true,
    });
    expect(installer.store.getPacks().latin).toBeUndefined();
    expect(listFileNames(device, "latin")).toEqual([]);
  });

  it("keeps every user record", async () => {
    const { device, installer } = await launchWithLatin();
    await device.userDatabase.write((connection) =>
      restoreBackup(connection, createSampleBackup())
    );
    const readUserData = () =>
      device.userDatabase.read((connection) => readBackup(connection, SAMPLE_NOW));
    const expected = await readUserData();
    await installer.deletePack("latin");
    expect(await readUserData()).toEqual(expected);
  });

  it("is not undone by an ordinary launch", async () => {
    const { device, installer } = await launchWithLatin();
    await installer.deletePack("latin");
    expect((await launchApp(device)).store.getInstall("latin").state).toBe("notInstalled");
    expect(device.packApi.calls).toEqual([]);
  });

  it("succeeds when the user database is writable only once the pack is gone", async () => {
    const { device, installer } = await launchWithLatin();
    jest.spyOn(device.userDatabase, "write").mockRejectedValueOnce(new Error("SQLITE_FULL"));
    await installer.deletePack("latin");
    expect((await launchApp(device)).store.getInstall("latin").state).toBe("notInstalled");
  });

  it("cancels a running update", async () => {
    const { device, installer } = await launchWithLatin(2);
    await Promise.all([installer.downloadPack("latin"), installer.deletePack("latin")]);
    expect(installer.store.getInstall("latin").state).toBe("notInstalled");
    expect(listFileNames(device, "latin")).toEqual([]);
  });

  it("is refused for French", async () => {
    const { installer } = await launchNewDevice();
    await expect(installer.deletePack("french")).rejects.toThrow("dictId=french");
    expect(await findReadableVersion(installer, "french")).toBe(1);
  });
});

describe("automatic download", () => {
  /** A system backup holds the user database but not the pack directory. */
  async function createRestoredDevice() {
    const { device, installer } = await launchWithLatin();
    device.packApi.publishPack(await getTestPack("ai"));
    device.packApi.publishPack(await getTestPack("law"));
    await installer.downloadPack("law");
    await installer.deletePack("law");
    rmSync(device.packDirectory, { recursive: true });
    return device;
  }

  it("makes no call at the first launch of a new user", async () => {
    const { device } = await launchNewDevice();
    expect(device.packApi.calls).toEqual([]);
  });

  it("installs exactly the everUsed dictionaries at the first launch after a restore", async () => {
    const { store } = await launchApp(await createRestoredDevice());
    expect(Object.keys(store.getPacks())).toEqual(["french", "latin", "law"]);
  });

  it("stays pending while the device is offline", async () => {
    const device = await createRestoredDevice();
    device.network.setOnline(false);
    expect((await launchApp(device)).store.getInstall("latin").state).toBe("notInstalled");
    device.network.setOnline(true);
    expect(await findReadableVersion(await launchApp(device), "latin")).toBe(1);
  });

  it("reports a lack of space on the dictionary's row", async () => {
    const device = await createRestoredDevice();
    device.packStorage.freeBytes = 0;
    expect((await launchApp(device)).store.getInstall("latin").failure).toBe("storage");
  });

  it("does not restart a download that the user cancelled", async () => {
    const device = await createRestoredDevice();
    const installer = await createPackInstaller(device, device.userDatabase);
    device.packApi.downloadFault = "stall";
    const firstRun = installer.restorePendingPacks();
    await waitForProgress(installer, "latin");
    // A network change starts a second run, which goes on to the next dictionary.
    const secondRun = installer.restorePendingPacks();
    await waitForProgress(installer, "law");
    device.packApi.downloadFault = undefined;
    installer.cancelDownload("law");
    await secondRun;
    installer.cancelDownload("latin");
    await firstRun;
    expect(Object.keys((await launchApp(device)).store.getPacks())).toEqual(["french"]);
  });

  it("does not repeat a corrupted download at each network change", async () => {
    const device = await createRestoredDevice();
    device.packApi.downloadFault = "wrongHash";
    const installer = await launchApp(device);
    const callCount = device.packApi.calls.length;
    await installer.restorePendingPacks();
    expect(device.packApi.calls).toHaveLength(callCount);
  });

  it("installs the missing dictionaries of an imported backup", async () => {
    const { device, installer } = await launchWithLatin(2);
    device.packApi.publishPack(await getTestPack("law"));
    await device.userDatabase.write((connection) =>
      restoreBackup(connection, {
        ...createSampleBackup(),
        usedDictIds: ["french", "latin", "law"],
      })
    );
    await installer.restorePendingPacks();
    expect(await findReadableVersion(installer, "law")).toBe(1);
    expect(await findReadableVersion(installer, "latin")).toBe(1);
  });
});
