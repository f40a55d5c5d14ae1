import { listUsedDictionaries } from "../../../database/user/dictInstalls";
import { interceptCalls, type MethodCall } from "../../../dev/node/interceptCalls";
import type { DictId } from "../../../domain/dictionary";
import { createPackInstaller, type PackInstaller } from "../packInstaller";
import {
  createTestDevice,
  findReadableVersion,
  launchApp,
  launchNewDevice,
  launchWithLatin,
  listFileNames,
  type TestDevice,
  updateApp,
} from "./testDevice";

type Scenario = {
  createDevice: () => Promise<TestDevice>;
  runOperation: (installer: PackInstaller) => Promise<unknown>;
};

type InstallScenario = Scenario & {
  name: string;
  dictId: DictId;
  oldVersion?: number;
  newVersion: number;
};

const INSTALL_SCENARIOS: InstallScenario[] = [
  {
    name: "first launch",
    dictId: "french",
    newVersion: 1,
    createDevice: createTestDevice,
    runOperation: (installer) => installer.installBundledPack(),
  },
  {
    name: "app update",
    dictId: "french",
    oldVersion: 1,
    newVersion: 2,
    createDevice: async () => {
      const { device } = await launchNewDevice();
      await updateApp(device, 2);
      return device;
    },
    runOperation: (installer) => installer.installBundledPack(),
  },
  {
    name: "download",
    dictId: "latin",
    newVersion: 1,
    createDevice: async () => (await launchNewDevice()).device,
    runOperation: (installer) => installer.downloadPack("latin"),
  },
  {
    name: "update",
    dictId: "latin",
    oldVersion: 1,
    newVersion: 2,
    createDevice: async () => (await launchWithLatin(2)).device,
    runOperation: (installer) => installer.downloadPack("latin"),
  },
];

/** Runs `injectFault` at one boundary: 0 is before the first service call, 1 after it, and so on. */
function injectAtBoundary(
  device: TestDevice,
  boundaryIndex: number,
  injectFault: () => Promise<never>
): TestDevice {
  let boundaryCount = 0;
  const crossBoundary = () => boundaryCount++ === boundaryIndex && injectFault();
  async function interceptCall({ invoke }: MethodCall) {
    await crossBoundary();
    const result = await invoke();
    await crossBoundary();
    return result;
  }
  return {
    ...device,
    packApi: interceptCalls(device.packApi, interceptCall),
    packStorage: interceptCalls(device.packStorage, interceptCall),
    keyValueStorage: interceptCalls(device.keyValueStorage, interceptCall),
    userDatabase: interceptCalls(device.userDatabase, interceptCall),
  };
}

/** Yields one device per boundary. A killed app never resumes, so none of its cleanup code runs. */
async function* killAtEachBoundary({ createDevice, runOperation }: Scenario) {
  for (let boundaryIndex = 0; ; boundaryIndex++) {
    const device = await createDevice();
    const isKilled = await new Promise((resolve, reject) => {
      const faultyDevice = injectAtBoundary(
        device,
        boundaryIndex,
        () => new Promise(() => resolve(true))
      );
      createPackInstaller(faultyDevice, faultyDevice.userDatabase)
        .then(runOperation)
        .then(() => resolve(false), reject);
    });
    if (!isKilled) {
      return;
    }
    yield device;
  }
}

/** Yields one running app per boundary, after a single I/O error at that boundary. */
async function* failAtEachBoundary({ createDevice, runOperation }: Scenario) {
  for (let boundaryIndex = 0; ; boundaryIndex++) {
    const injectError = jest.fn(() => Promise.reject(new Error("EIO")));
    const device = injectAtBoundary(await createDevice(), boundaryIndex, injectError);
    const openInstaller = () => createPackInstaller(device, device.userDatabase);
    const installer = await openInstaller().catch(openInstaller);
    await Promise.allSettled([runOperation(installer)]);
    if (injectError.mock.calls.length === 0) {
      return;
    }
    yield installer;
  }
}

// The timeout timers of a killed app must never fire.
jest.useFakeTimers();

describe.each(INSTALL_SCENARIOS)("$name", (scenario) => {
  const { dictId, oldVersion, newVersion, runOperation } = scenario;

  it("is reconciled at launch after a kill at any step", async () => {
    expect.hasAssertions();
    for await (const device of killAtEachBoundary(scenario)) {
      const installer = await createPackInstaller(device, device.userDatabase);
      expect([oldVersion, newVersion]).toContain(await findReadableVersion(installer, dictId));
      expect([undefined, "interrupted"]).toContain(installer.store.getInstall(dictId).failure);

      await runOperation(installer);
      expect(await findReadableVersion(installer, dictId)).toBe(newVersion);
      expect(listFileNames(device, dictId)).toEqual([`${dictId}-${newVersion}.db`]);
      expect(await device.userDatabase.read(listUsedDictionaries)).toContainEqual({
        dictId,
        status: "installed",
      });
    }
  });

  it("succeeds on retry after an I/O error at any step", async () => {
    expect.hasAssertions();
    for await (const installer of failAtEachBoundary(scenario)) {
      expect([oldVersion, newVersion]).toContain(await findReadableVersion(installer, dictId));
      expect(installer.store.getInstall(dictId).state).not.toBe("downloading");

      await runOperation(installer);
      expect(installer.store.getInstall(dictId)).toMatchObject({
        state: "installed",
        version: newVersion,
      });
    }
  });
});

it("leaves a pack installed or deleted, never damaged, after a kill during its deletion", async () => {
  const states = new Set<string>();
  for await (const device of killAtEachBoundary({
    createDevice: async () => (await launchWithLatin()).device,
    runOperation: (installer) => installer.deletePack("latin"),
  })) {
    states.add((await launchApp(device)).store.getInstall("latin").state);
  }
  expect([...states]).toEqual(["installed", "notInstalled"]);
});
