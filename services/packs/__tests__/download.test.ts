import { CHUNK_COUNT } from "../../../dev/node/FakePackApi";
import {
  findReadableVersion,
  getTestPack,
  launchApp,
  launchNewDevice,
  launchWithLatin,
  listFileNames,
  waitForProgress,
} from "./testDevice";

describe("download", () => {
  it("installs the published pack", async () => {
    const { device, installer } = await launchNewDevice();
    const { sizeBytes } = await getTestPack("latin");
    await installer.downloadPack("latin");
    expect(installer.store.getInstall("latin")).toMatchObject({
      state: "installed",
      sizeBytes,
      everUsed: true,
    });
    expect(await findReadableVersion(installer, "latin")).toBe(1);
    expect(listFileNames(device, "latin")).toEqual(["latin-1.db"]);
  });

  it("reports progress from 0 to 1", async () => {
    const { installer } = await launchNewDevice();
    const values = new Set<number>();
    installer.store.subscribe(() => values.add(installer.store.getInstall("latin").progress));
    await installer.downloadPack("latin");
    expect([...values]).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });

  it("ignores a progress event that arrives after the transfer", async () => {
    const { device, installer } = await launchNewDevice();
    const download = jest.spyOn(device.packApi, "downloadPack");
    await installer.downloadPack("latin");
    download.mock.lastCall?.[0].onProgress(1);
    expect(installer.store.getInstall("latin").state).toBe("installed");
  });

  it("downloads once after a double tap", async () => {
    const { device, installer } = await launchNewDevice();
    await Promise.all([installer.downloadPack("latin"), installer.downloadPack("latin")]);
    expect(device.packApi.calls.map(({ type }) => type)).toEqual(["manifest", "download"]);
  });

  it("downloads two dictionaries at the same time", async () => {
    const { device, installer } = await launchNewDevice();
    device.packApi.publishPack(await getTestPack("law"));
    await Promise.all([installer.downloadPack("latin"), installer.downloadPack("law")]);
    expect(await findReadableVersion(installer, "latin")).toBe(1);
    expect(await findReadableVersion(installer, "law")).toBe(1);
  });

  it("leaves no file when it is cancelled", async () => {
    const { device, installer } = await launchNewDevice();
    device.packApi.downloadFault = "stall";
    const download = installer.downloadPack("latin");
    await waitForProgress(installer, "latin");
    installer.cancelDownload("latin");
    await download;
    expect(installer.store.getInstall("latin")).toMatchObject({
      state: "notInstalled",
      everUsed: false,
    });
    expect(listFileNames(device, "latin")).toEqual([]);
  });

  it("transfers nothing when it is cancelled before the manifest arrives", async () => {
    const { device, installer } = await launchNewDevice();
    const download = installer.downloadPack("latin");
    installer.cancelDownload("latin");
    expect(await download).toBeUndefined();
    expect(device.packApi.calls.map(({ type }) => type)).not.toContain("download");
  });
});

describe("retry after a dropped connection", () => {
  async function interruptDownload() {
    const { device, installer } = await launchNewDevice();
    device.packApi.downloadFault = "dropConnection";
    await installer.downloadPack("latin");
    device.packApi.downloadFault = undefined;
    const { sizeBytes } = await getTestPack("latin");
    return { device, installer, sizeBytes, offset: sizeBytes / CHUNK_COUNT };
  }

  it("resumes from the bytes already received", async () => {
    const { device, installer, offset } = await interruptDownload();
    await installer.downloadPack("latin");
    expect(device.packApi.calls.at(-1)).toMatchObject({ offset });
    expect(await findReadableVersion(installer, "latin")).toBe(1);
  });

  it("resumes after a relaunch", async () => {
    const { device, offset } = await interruptDownload();
    const installer = await launchApp(device);
    expect(installer.store.getInstall("latin").failure).toBe("interrupted");
    await installer.downloadPack("latin");
    expect(device.packApi.calls.at(-1)).toMatchObject({ offset });
  });

  it("needs space for the missing bytes only", async () => {
    const { device, installer, sizeBytes, offset } = await interruptDownload();
    device.packStorage.freeBytes = sizeBytes - offset;
    await installer.downloadPack("latin");
    expect(installer.store.getInstall("latin").state).toBe("installed");
  });

  it("deletes the partial file of a superseded release before it checks the space", async () => {
    const { device, installer } = await interruptDownload();
    device.packApi.publishPack(await getTestPack("latin", 2));
    device.packStorage.freeBytes = 0;
    await installer.downloadPack("latin");
    expect(listFileNames(device, "latin")).toEqual([]);
  });
});

describe("update", () => {
  it("is offered by a check, without being downloaded", async () => {
    const { device, installer } = await launchWithLatin(2);
    expect(await installer.checkForUpdates()).toBe("received");
    expect(installer.store.getInstall("latin").state).toBe("updateAvailable");
    expect(device.packApi.calls).toEqual([{ type: "manifest" }]);
  });

  it("keeps its size after an offline relaunch", async () => {
    const { device, installer } = await launchWithLatin(2);
    await installer.checkForUpdates();
    device.network.setOnline(false);
    const { sizeBytes } = await getTestPack("latin", 2);
    const { store } = await launchApp(device);
    expect(store.getInstall("latin").release).toMatchObject({ version: 2, sizeBytes });
  });

  it.each(["latin", "french"] as const)("replaces the old %s pack", async (dictId) => {
    const { device, installer } = await launchWithLatin();
    device.packApi.publishPack(await getTestPack(dictId, 2));
    await installer.downloadPack(dictId);
    expect(await findReadableVersion(installer, dictId)).toBe(2);
    expect(listFileNames(device, dictId)).toEqual([`${dictId}-2.db`]);
  });

  it("does not downgrade after a release is withdrawn", async () => {
    const { device, installer } = await launchWithLatin(2);
    await installer.downloadPack("latin");
    device.packApi.publishPack(await getTestPack("latin", 1));
    await installer.downloadPack("latin");
    expect(installer.store.getInstall("latin")).toMatchObject({ state: "installed", version: 2 });
  });

  it.each([503, "dropConnection", "wrongHash"] as const)(
    "keeps the old pack after fault=%s",
    async (fault) => {
      const { device, installer } = await launchWithLatin(2);
      device.packApi.downloadFault = fault;
      await installer.downloadPack("latin");
      expect(installer.store.getInstall("latin").state).toBe("failed");
      expect(await findReadableVersion(installer, "latin")).toBe(1);
    }
  );

  it("keeps the old pack when it is cancelled", async () => {
    const { device, installer } = await launchWithLatin(2);
    device.packApi.downloadFault = "stall";
    const download = installer.downloadPack("latin");
    await waitForProgress(installer, "latin");
    installer.cancelDownload("latin");
    await download;
    expect(installer.store.getInstall("latin").state).toBe("updateAvailable");
    expect(await findReadableVersion(installer, "latin")).toBe(1);
    expect(listFileNames(device, "latin")).toEqual(["latin-1.db"]);
  });
});
