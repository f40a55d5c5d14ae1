import { screen } from "@testing-library/react-native";

import { addFavourite, findFavourite } from "../../../database/user/favourites";
import { SAMPLE_PROFILE } from "../../../dev/node/sampleBackup";
import { getButton, getHeading, searchWord } from "../../../dev/testing/flows";
import { navigateBack, pressButton, selectTab, typeText } from "../../../dev/testing/interactions";
import { renderApp } from "../../../dev/testing/renderApp";
import { TestDevice } from "../../../dev/testing/TestDevice";

const OTHER_PROFILE = {
  id: "00000000-0000-4000-8000-000000000002",
  name: "Tom",
  level: 1,
} as const;

/** Léa, the active profile, has one favourite. Tom has no record. */
async function renderTwoProfiles() {
  const device = new TestDevice();
  await device.addProfile(OTHER_PROFILE);
  await renderApp({ device, seedRecords: (scope) => addFavourite(scope, "french:maison") });
  await pressButton("Léa");
  return device;
}

async function switchProfile(name: string) {
  await pressButton(/, switch profile$/);
  await pressButton(name);
}

async function openProfileEditor(name: string) {
  await pressButton("Settings");
  await pressButton(name);
}

describe("switching", () => {
  it("enters a profile created from Settings", async () => {
    await renderApp({ url: "/settings" });

    await pressButton("New profile");
    await typeText("First name", "Tom");
    await pressButton("Create profile");

    expect(getHeading("Discover")).toBeOnTheScreen();
    expect(getButton("Tom, switch profile")).toBeOnTheScreen();
  });

  it("shows none of the previous profile's cached words, searches or streak", async () => {
    await renderTwoProfiles();
    await selectTab("My words");
    expect(getButton("maison")).toBeOnTheScreen();
    await searchWord("maison");
    await pressButton("maison");
    await navigateBack();
    expect(getButton("1-day streak")).toBeOnTheScreen();

    await switchProfile("Tom");

    expect(getHeading("Discover")).toBeOnTheScreen();
    expect(getButton("0-day streak")).toBeOnTheScreen();
    await selectTab("Search");
    expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
    expect(screen.queryByText("Recent searches")).not.toBeOnTheScreen();
    await selectTab("My words");
    expect(screen.getByText("Star a word to keep it here.")).toBeOnTheScreen();
  });

  it("withdraws the previous profile's undo message", async () => {
    await renderTwoProfiles();
    await selectTab("My words");
    await pressButton("maison");
    await pressButton("Remove from favourites");
    await navigateBack();
    expect(getButton("Undo")).toBeOnTheScreen();

    await switchProfile("Tom");

    expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
  });

  it("stores the profile ids and the active id in the key-value storage", async () => {
    const { keyValueStorage } = await renderTwoProfiles();

    await switchProfile("Tom");

    expect(await keyValueStorage.getItem("activeProfileId")).toBe(OTHER_PROFILE.id);
    expect(JSON.parse((await keyValueStorage.getItem("profileIds")) ?? "[]").sort()).toEqual([
      SAMPLE_PROFILE.id,
      OTHER_PROFILE.id,
    ]);
  });

  it("follows the database when the key-value storage names another profile", async () => {
    const device = new TestDevice();
    await device.keyValueStorage.setItem("activeProfileId", OTHER_PROFILE.id);
    await device.keyValueStorage.setItem("profileIds", JSON.stringify([OTHER_PROFILE.id]));

    await renderApp({ device });

    expect(getButton("Léa, switch profile")).toBeOnTheScreen();
    expect(await device.keyValueStorage.getItem("activeProfileId")).toBe(SAMPLE_PROFILE.id);
  });
});

describe("editing", () => {
  it("renames the active profile", async () => {
    await renderApp();
    await openProfileEditor("Léa");

    await typeText("First name", "Léonie");
    await pressButton("Save");
    await navigateBack();

    expect(getButton("Léonie, switch profile")).toBeOnTheScreen();
  });

  it("renames another profile without entering it", async () => {
    await renderTwoProfiles();
    await openProfileEditor("Tom");

    await typeText("First name", "Thomas");
    await pressButton("Save");

    expect(getButton("Thomas")).toBeOnTheScreen();
    expect(getButton("Léa")).toHaveTextContent(/active profile/);
  });

  it.each(["Léa", "New profile"])(
    "keeps the name typed in %j when leaving is not confirmed",
    async (rowTitle) => {
      const device = await renderApp();
      device.shouldConfirm = false;
      await openProfileEditor(rowTitle);

      await typeText("First name", "Léonie");
      await navigateBack();

      expect(device.confirmations).toMatchObject([{ title: "Leave without saving?" }]);
      expect(screen.getByLabelText("First name")).toHaveDisplayValue("Léonie");
    }
  );

  it("discards the typed name when leaving is confirmed", async () => {
    await renderApp();
    await openProfileEditor("Léa");

    await typeText("First name", "Léonie");
    await navigateBack();

    expect(getButton("Léa")).toHaveTextContent(/active profile/);
  });

  it.each([
    ["Léa", "Save"],
    ["New profile", "Create profile"],
  ])("leaves %j without a confirmation after %j", async (rowTitle, submitLabel) => {
    const device = await renderApp();
    await openProfileEditor(rowTitle);

    await typeText("First name", "Léonie ");
    await pressButton(submitLabel);

    expect(device.confirmations).toEqual([]);
    expect(screen.queryByLabelText("First name")).not.toBeOnTheScreen();
  });

  it("keeps the profile when its deletion is not confirmed", async () => {
    const device = await renderApp();
    device.shouldConfirm = false;
    await openProfileEditor("Léa");

    await pressButton("Delete profile");

    expect(device.confirmations).toMatchObject([{ title: "Delete the profile “Léa”?" }]);
    expect(screen.getByLabelText("First name")).toHaveDisplayValue("Léa");
  });

  it("returns to Settings after deleting another profile, and keeps its own records", async () => {
    const device = await renderTwoProfiles();
    await openProfileEditor("Tom");

    await pressButton("Delete profile");

    expect(getHeading("Settings")).toBeOnTheScreen();
    expect(screen.queryByText("Tom")).not.toBeOnTheScreen();
    expect(
      await device.runProfileTask((scope) => findFavourite(scope, "french:maison"))
    ).not.toBeNull();
  });

  it("shows the grid after deleting the active profile and its records", async () => {
    const device = await renderTwoProfiles();
    await openProfileEditor("Léa");

    await pressButton("Delete profile");

    expect(getHeading("Who is reading today?")).toBeOnTheScreen();
    expect(screen.queryByText("Léa")).not.toBeOnTheScreen();
    expect(
      await device.runProfileTask((scope) => findFavourite(scope, "french:maison"))
    ).toBeNull();
    await pressButton("Tom");
    expect(getHeading("Discover")).toBeOnTheScreen();
  });

  it("returns to onboarding after deleting the last profile", async () => {
    await renderApp();
    await openProfileEditor("Léa");

    await pressButton("Delete profile");

    expect(getHeading("Palier")).toBeOnTheScreen();
    expect(screen.getByLabelText("First name")).toHaveDisplayValue("");
  });
});
