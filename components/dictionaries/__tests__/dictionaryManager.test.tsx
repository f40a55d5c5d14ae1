import { createHash } from "node:crypto";
import { readFileSync, rmSync, truncateSync } from "node:fs";
import path from "node:path";

import { act, screen } from "@testing-library/react-native";
import Database from "better-sqlite3";

import { buildTinyPack, createEntryDraft } from "../../../dev/node/buildTinyPack";
import { CHUNK_COUNT } from "../../../dev/node/FakePackApi";
import { getBasePack, readDefinition } from "../../../dev/testing/basePacks";
import { getButton, searchWord } from "../../../dev/testing/flows";
import {
  advanceTime,
  navigateBack,
  pressButton,
  waitUntilIdle,
} from "../../../dev/testing/interactions";
import { launchApp, renderApp } from "../../../dev/testing/renderApp";
import { TEST_DIRECTORY, type TestDevice } from "../../../dev/testing/TestDevice";
import type { DictId } from "../../../domain/dictionary";
import { getPackFileName } from "../../../services/packs/packFiles";

const MANAGER_URL = "/settings/dictionaries";
const LATIN_PACK = getBasePack("latin");

function renderManager(dictIds: DictId[] = []) {
  return renderApp({ url: MANAGER_URL, dictIds, profile: { activeDictId: "latin" } });
}

function buildLatinUpdate() {
  return buildTinyPack(TEST_DIRECTORY, {
    dictId: "latin",
    version: LATIN_PACK.version + 1,
    entries: [createEntryDraft("latin:rosa")],
  });
}

function getLatinFile({ packDirectory }: TestDevice) {
  return path.join(packDirectory, getPackFileName(LATIN_PACK));
}

describe("refusals", () => {
  it("names the needed size when the disk is too full", async () => {
    const { packApi, packStorage } = await renderManager();
    packApi.publishPack({ ...LATIN_PACK, sizeBytes: 18_400_000 });
    packStorage.freeBytes = 18_399_999;

    await pressButton("Download, Latin");

    expect(screen.getByText("Not enough space: 18.4 MB needed")).toBeOnTheScreen();
    expect(packApi.calls.map(({ type }) => type)).not.toContain("download");
  });

  it("refuses a pack above the size limit", async () => {
    const { packApi } = await renderManager();
    packApi.publishPack({ ...LATIN_PACK, sizeBytes: 200_000_000 });

    await pressButton("Download, Latin");

    expect(
      screen.getByText("This dictionary (200 MB) is too large for this version of Palier")
    ).toBeOnTheScreen();
  });

  it("reports a pack that the server has withdrawn", async () => {
    const { packApi } = await renderManager();
    jest.spyOn(packApi, "fetchManifest").mockResolvedValue([]);

    await pressButton("Download, Latin");

    expect(screen.getByText("This dictionary is not available at the moment")).toBeOnTheScreen();
  });

  it("reports no connection when the manifest takes 15 seconds", async () => {
    const { packApi } = await renderManager();
    packApi.manifestFault = "stall";

    await pressButton("Download, Latin");
    await advanceTime(15_000);

    expect(screen.getByText("No connection; downloads need internet")).toBeOnTheScreen();
    expect(getButton("Download, Latin")).toBeOnTheScreen();
  });
});

describe("failures", () => {
  it.each([
    { fault: 503, message: "Server unavailable, try again" },
    { fault: "dropConnection", message: "Download interrupted, try again" },
    { fault: "wrongHash", message: "Download corrupted, try again" },
  ] as const)("shows “$message”, and installs on Retry", async ({ fault, message }) => {
    const { packApi } = await renderManager();

    packApi.downloadFault = fault;
    await pressButton("Download, Latin");
    expect(screen.getByText(message)).toBeOnTheScreen();

    packApi.downloadFault = undefined;
    await pressButton("Retry, Latin");
    expect(screen.getByText(/^Installed/)).toBeOnTheScreen();
  });

  it("asks for an app update when the pack has a newer format", async () => {
    const pack = await buildLatinUpdate();
    new Database(pack.file).exec("PRAGMA user_version = 1000").close();
    const { packApi } = await renderManager();
    packApi.publishPack({
      ...pack,
      sha256: createHash("sha256").update(readFileSync(pack.file)).digest("hex"),
    });

    await pressButton("Download, Latin");

    expect(screen.getByText("Update Palier to install it")).toBeOnTheScreen();
  });

  it("reports a file that cannot be saved", async () => {
    const { packStorage } = await renderManager();
    jest.spyOn(packStorage, "renameFile").mockRejectedValue(new Error("ENOSPC"));

    await pressButton("Download, Latin");

    expect(screen.getByText("Could not be saved, free up space")).toBeOnTheScreen();
  });

  it("reports at launch an installed file that has disappeared", async () => {
    const device = await renderManager(["latin"]);

    rmSync(getLatinFile(device));
    await launchApp(device, MANAGER_URL);

    expect(screen.getByText("File missing or damaged")).toBeOnTheScreen();
    expect(getButton("Retry, Latin")).toBeOnTheScreen();
  });

  it("offers to reinstall a pack that becomes unreadable", async () => {
    const device = await renderApp({ dictIds: ["latin"], profile: { activeDictId: "latin" } });

    truncateSync(getLatinFile(device));
    await searchWord("rosa");
    expect(screen.getByText(/^This dictionary cannot be read/)).toBeOnTheScreen();

    device.packApi.downloadFault = "slow";
    await pressButton("Reinstall");
    await advanceTime(CHUNK_COUNT * device.packApi.slowChunkDelayMs);
    await waitUntilIdle();
    expect(getButton("rosa")).toBeOnTheScreen();
  });
});

describe("updates", () => {
  it.each([
    { fault: undefined, message: "Your dictionaries are up to date." },
    { fault: 503, message: "Server unavailable, try again" },
    { fault: "dropConnection", message: "No connection; downloads need internet" },
  ] as const)("answers a check with “$message”", async ({ fault, message }) => {
    const { packApi } = await renderManager();
    packApi.manifestFault = fault;

    await pressButton("Check for updates");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("offers a new version with its size, and shows its text once installed", async () => {
    const { packApi } = await renderApp({ dictIds: ["latin"], profile: { activeDictId: "latin" } });
    await searchWord("rosa");
    expect(screen.getByText(await readDefinition("latin:rosa", 4))).toBeOnTheScreen();
    await pressButton("Settings");
    await pressButton("Dictionaries");
    packApi.publishPack(await buildLatinUpdate());

    await pressButton("Check for updates");
    expect(screen.getByText("1 update available.")).toBeOnTheScreen();
    expect(screen.getByText(/^Update available · [\d.]+ MB$/)).toBeOnTheScreen();

    await pressButton("Update, Latin");
    await navigateBack();
    await navigateBack();
    expect(screen.getByText("Définition de latin:rosa.")).toBeOnTheScreen();
  });
});

describe("rows", () => {
  it("show the sizes of the last manifest offline", async () => {
    const device = await renderManager();

    device.network.setOnline(false);
    await launchApp(device, MANAGER_URL);

    expect(screen.getAllByText(/^[\d.]+ MB$/)).toHaveLength(5);
  });

  it("offer no deletion of French", async () => {
    await renderManager();

    expect(screen.getByText(/^Included · /)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Delete/ })).not.toBeOnTheScreen();
  });

  it("return to Download when the transfer is cancelled", async () => {
    const { packApi } = await renderManager();
    packApi.downloadFault = "stall";
    await pressButton("Download, Latin");

    await pressButton("Cancel, Latin");

    expect(getButton("Download, Latin")).toBeOnTheScreen();
  });

  it("keep a pack whose deletion is not confirmed", async () => {
    const device = await renderManager(["latin"]);
    device.shouldConfirm = false;

    await pressButton("Delete, Latin");

    expect(device.confirmations).toMatchObject([{ title: "Delete “Latin”?" }]);
    expect(screen.getByText(/^Installed/)).toBeOnTheScreen();
  });

  it("download a used dictionary after a restore, once the network returns", async () => {
    const device = await renderManager(["latin"]);
    rmSync(device.packDirectory, { recursive: true });
    device.network.setOnline(false);
    await launchApp(device, MANAGER_URL);
    expect(getButton("Download, Latin")).toBeOnTheScreen();

    act(() => device.network.setOnline(true));
    await waitUntilIdle();

    expect(getButton("Delete, Latin")).toBeOnTheScreen();
  });
});
