import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { screen } from "@testing-library/react-native";
import Database from "better-sqlite3";

import { createNodeConnection } from "../../../content/pack/nodeConnection";
import { getButton, getHeading } from "../../../dev/testing/flows";
import { advanceTime, pressButton, waitUntilIdle } from "../../../dev/testing/interactions";
import { getEntryUrl, launchApp, renderApp } from "../../../dev/testing/renderApp";
import { TEST_DIRECTORY, TestDevice } from "../../../dev/testing/TestDevice";

describe("bundled pack", () => {
  it("shows a waiting screen until the copy ends", async () => {
    const copyDurationMs = 5000;
    const device = new TestDevice();
    const { copyBundledPack } = device.packStorage;
    device.packStorage.copyBundledPack = async (fileName) => {
      await new Promise((resolve) => setTimeout(resolve, copyDurationMs));
      await copyBundledPack(fileName);
    };

    await launchApp(device);
    expect(getHeading("Setting up your dictionary")).toBeOnTheScreen();

    await advanceTime(copyDurationMs);
    await waitUntilIdle();
    expect(getButton("Create profile")).toBeOnTheScreen();
  });

  it("names the needed size on a full disk, and installs on Retry", async () => {
    const device = new TestDevice();
    device.packStorage.freeBytes = 0;

    await launchApp(device);
    expect(screen.getByText(/it needs [\d.]+ MB of free space/)).toBeOnTheScreen();

    device.packStorage.freeBytes = Infinity;
    await pressButton("Retry");
    expect(getButton("Create profile")).toBeOnTheScreen();
  });
});

describe("user database", () => {
  it("reports an unreadable file and leaves its bytes unchanged", async () => {
    const file = path.join(TEST_DIRECTORY, "user.db");
    const content = "not an SQLite file ".repeat(100);
    writeFileSync(file, content);
    const device = new TestDevice();
    device.openUserDatabase = async () => createNodeConnection(new Database(file));

    await launchApp(device);
    await pressButton("Retry");

    expect(screen.getByText(/^Your data could not be opened/)).toBeOnTheScreen();
    expect(readFileSync(file, "utf8")).toBe(content);
  });

  it("opens the existing profile on Retry after a transient failure", async () => {
    const device = new TestDevice();
    await device.addProfile();
    jest.spyOn(device, "openUserDatabase").mockRejectedValueOnce(new Error("SQLITE_IOERR"));

    await launchApp(device);
    await pressButton("Retry");

    expect(getButton("Léa, switch profile")).toBeOnTheScreen();
  });

  it("asks for an app update when its schema is newer", async () => {
    const device = new TestDevice();
    device.database.pragma("user_version = 1000");

    await launchApp(device);

    expect(screen.getByText(/^Your data comes from a newer version of Palier/)).toBeOnTheScreen();
  });

  it("shows a failed save, and accepts the same action once writing works again", async () => {
    const device = await renderApp({ url: getEntryUrl("french:maison") });

    device.setDatabaseReadOnly(true);
    await pressButton("Add to favourites");
    expect(screen.getByText(/^That did not go through/)).toBeOnTheScreen();

    device.setDatabaseReadOnly(false);
    await pressButton("Add to favourites");
    expect(getButton("Remove from favourites")).toBeOnTheScreen();
  });
});

describe("error boundary", () => {
  it("replaces a screen that throws, and restarts the app on Retry", async () => {
    const device = await renderApp({ url: "/quiz" });
    jest.spyOn(device, "createUuid").mockImplementation(() => {
      throw new Error("createUuid failed");
    });

    await pressButton("Start");
    expect(screen.getByText(/^Palier ran into a problem/)).toBeOnTheScreen();
    // React logs the errors that a boundary catches.
    jest.mocked(console.error).mockClear();

    jest.mocked(device.createUuid).mockRestore();
    await pressButton("Retry");
    expect(getButton("Léa, switch profile")).toBeOnTheScreen();
  });
});

describe("not found", () => {
  it.each(["/unknown", "/entry?entryId=unknown", "/list?dictId=unknown", "/quiz-session"])(
    "leads from %s back to Discover",
    async (url) => {
      await renderApp({ url });
      expect(screen.getByText("This page does not exist.")).toBeOnTheScreen();

      await pressButton("Go to the home screen");
      expect(getHeading("Discover")).toBeOnTheScreen();
    }
  );
});
