import { screen } from "@testing-library/react-native";

import { addFavourite } from "../../../database/user/favourites";
import { createSampleBackup, SAMPLE_PROFILE } from "../../../dev/node/sampleBackup";
import { requireValue } from "../../../dev/testing/basePacks";
import { getButton, getHeading } from "../../../dev/testing/flows";
import { navigateBack, pressButton, selectTab } from "../../../dev/testing/interactions";
import { launchApp, renderApp } from "../../../dev/testing/renderApp";
import { TestDevice } from "../../../dev/testing/TestDevice";
import { BACKUP_VERSION, MAX_BACKUP_BYTES } from "../../../domain/backup";

/** Léa's only favourite in this backup is "aller". */
const BACKUP = createSampleBackup({ entryIds: ["french:aller"], dayCount: 1 });
const BACKUP_TEXT = JSON.stringify(BACKUP);

function renderWithLatinFavourite(url = "/settings") {
  return renderApp({
    url,
    dictIds: ["latin"],
    seedRecords: (scope) => addFavourite(scope, "latin:rosa"),
  });
}

async function importFile(device: TestDevice, text: string, sizeBytes = text.length) {
  device.pickedFile = { sizeBytes, readText: async () => text };
  await pressButton("Import a backup");
}

describe("backup", () => {
  it("moves a profile and its dictionaries to a new phone, from onboarding", async () => {
    const { sharedFiles } = await renderWithLatinFavourite();
    await pressButton("Export my data");
    expect(sharedFiles).toMatchObject([{ fileName: "palier-2027-03-10.json" }]);

    await importFile(await launchApp(new TestDevice()), requireValue(sharedFiles[0]).text);
    await selectTab("My words");
    await pressButton("rosa");

    expect(getHeading(/^rosa,/)).toBeOnTheScreen();
  });

  it("adds an unknown profile without a confirmation", async () => {
    const device = await renderApp({
      url: "/settings",
      profile: { id: SAMPLE_PROFILE.id.replace(/1$/, "2"), name: "Tom" },
    });

    await importFile(device, BACKUP_TEXT);

    expect(screen.getByText("1 profile imported.")).toBeOnTheScreen();
    expect(getButton("Léa")).toBeOnTheScreen();
    expect(getButton("Tom")).toHaveTextContent(/active profile/);
    expect(device.confirmations).toEqual([]);
  });

  it("replaces the records of a known profile after a confirmation", async () => {
    const device = await renderWithLatinFavourite("/words");
    await pressButton("Settings");

    await importFile(device, BACKUP_TEXT);
    await navigateBack();

    expect(device.confirmations).toMatchObject([{ title: "Replace this profile?" }]);
    expect(getButton("aller")).toBeOnTheScreen();
    expect(screen.queryByText("rosa")).not.toBeOnTheScreen();
  });

  it("changes nothing when the replacement is declined", async () => {
    const device = await renderWithLatinFavourite();
    const initialBytes = device.database.serialize();
    device.shouldConfirm = false;

    await importFile(device, BACKUP_TEXT);

    expect(device.database.serialize().equals(initialBytes)).toBe(true);
  });

  it("shows no message when the file picker is cancelled", async () => {
    await renderWithLatinFavourite();

    await pressButton("Import a backup");

    expect(screen.queryByRole("button", { name: "Dismiss message" })).not.toBeOnTheScreen();
  });

  it.each([
    { message: "This file is not a Palier backup.", text: '{"notes":[]}' },
    {
      message: "This backup comes from a newer version. Update Palier.",
      text: JSON.stringify({ ...BACKUP, version: BACKUP_VERSION + 1 }),
    },
    { message: "This backup is incomplete. Export it again.", text: BACKUP_TEXT.slice(0, -20) },
    {
      message: "This backup contains invalid data.",
      text: BACKUP_TEXT.replace('"level":4', '"level":9'),
    },
    {
      message: "A backup cannot exceed 50 MB.",
      text: BACKUP_TEXT,
      sizeBytes: MAX_BACKUP_BYTES + 1,
    },
  ])("refuses a file and changes nothing: $message", async ({ message, text, sizeBytes }) => {
    const device = await renderWithLatinFavourite();
    const initialBytes = device.database.serialize();

    await importFile(device, text, sizeBytes);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.database.serialize().equals(initialBytes)).toBe(true);
  });
});

describe("language", () => {
  it("follows the first supported language of the device", async () => {
    const device = new TestDevice();
    device.languages = ["de", "fr", "en"];

    await renderApp({ device });

    expect(getHeading("Découvrir")).toBeOnTheScreen();
  });

  it("applies the setting at once and after a relaunch", async () => {
    const device = await renderWithLatinFavourite();

    await selectTab("Français");
    expect(getHeading("Réglages")).toBeOnTheScreen();

    await launchApp(device);
    expect(getHeading("Découvrir")).toBeOnTheScreen();
  });
});

describe("text size", () => {
  it("stops at the smallest size", async () => {
    await renderApp({ url: "/settings", profile: { textScale: 0.85 } });

    await pressButton("Smaller text");

    expect(screen.getByText("80%")).toBeOnTheScreen();
    expect(getButton("Smaller text")).toBeDisabled();
  });

  it("grows by one step, and returns to the default on Reset", async () => {
    await renderWithLatinFavourite();

    await pressButton("Larger text");
    expect(screen.getByText("105%")).toBeOnTheScreen();

    await pressButton("Reset");
    expect(screen.getByText("100%")).toBeOnTheScreen();
  });
});

describe("about", () => {
  it("gives the privacy statement and credits the installed packs only", async () => {
    await renderWithLatinFavourite();

    await pressButton("About");

    expect(getHeading("Privacy")).toBeOnTheScreen();
    expect(getHeading("Latin")).toBeOnTheScreen();
    expect(screen.queryByText("Law")).not.toBeOnTheScreen();
  });
});
