import { mkdtempSync, readdirSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { createNodeConnection } from "../../../content/pack/nodeConnection";
import { findEntry } from "../../../database/pack/entries";
import { createUserDatabase } from "../../../database/user/userDatabase";
import { buildTinyPack, type BuiltPack } from "../../../dev/node/buildTinyPack";
import { createFakeNetworkStatus } from "../../../dev/node/fakeNetworkStatus";
import { FakePackApi } from "../../../dev/node/FakePackApi";
import { createMemoryKeyValueStorage } from "../../../dev/node/memoryKeyValueStorage";
import { createNodePackStorage } from "../../../dev/node/nodePackStorage";
import { createTemporaryDirectory } from "../../../dev/node/temporaryDirectory";
import type { DictId } from "../../../domain/dictionary";
import { createPackInstaller, type PackInstaller } from "../packInstaller";

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export const testDirectory = createTemporaryDirectory();

const packs = new Map<string, BuiltPack>();

export async function getTestPack(dictId: DictId, version = 1) {
  const key = `${dictId}-${version}`;
  const pack = packs.get(key) ?? (await buildTinyPack(testDirectory, { dictId, version }));
  packs.set(key, pack);
  return pack;
}

/** A new phone whose app bundles French version 1. Its server publishes Latin version 1. */
export async function createTestDevice() {
  const packDirectory = mkdtempSync(path.join(testDirectory, "packs-"));
  const packApi = new FakePackApi(packDirectory);
  packApi.publishPack(await getTestPack("latin"));
  return {
    packDirectory,
    packApi,
    packStorage: createNodePackStorage(packDirectory, await getTestPack("french")),
    network: createFakeNetworkStatus(),
    keyValueStorage: createMemoryKeyValueStorage(),
    userDatabase: await createUserDatabase(createNodeConnection(new Database(":memory:"))),
  };
}

/** Runs the steps of an app launch, in the order of `BundledPackGate`. */
export async function launchApp(device: TestDevice) {
  const installer = await createPackInstaller(device, device.userDatabase);
  await installer.installBundledPack();
  await installer.restorePendingPacks();
  return installer;
}

export async function launchNewDevice() {
  const device = await createTestDevice();
  return { device, installer: await launchApp(device) };
}

/** Installs Latin version 1, then publishes `publishedVersion` and clears the recorded calls. */
export async function launchWithLatin(publishedVersion = 1) {
  const { device, installer } = await launchNewDevice();
  await installer.downloadPack("latin");
  device.packApi.publishPack(await getTestPack("latin", publishedVersion));
  device.packApi.calls.length = 0;
  return { device, installer };
}

export async function updateApp(device: TestDevice, bundledVersion: number) {
  const bundledPack = await getTestPack("french", bundledVersion);
  device.packStorage = createNodePackStorage(device.packDirectory, bundledPack);
}

export function listFileNames({ packDirectory }: TestDevice, dictId: DictId) {
  return readdirSync(packDirectory).filter((fileName) => fileName.startsWith(dictId));
}

/** Returns the version of the pack in use, provided that an entry can be read from it. */
export async function findReadableVersion({ store }: PackInstaller, dictId: DictId) {
  const pack = store.getPacks()[dictId];
  return pack && (await findEntry(pack, `${dictId}:alpha`, 1)) ? pack.metadata.version : undefined;
}

export function waitForProgress({ store }: PackInstaller, dictId: DictId) {
  return new Promise<void>((resolve) => {
    store.subscribe(() => store.getInstall(dictId).progress > 0 && resolve());
  });
}
