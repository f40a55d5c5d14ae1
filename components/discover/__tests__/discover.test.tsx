import { screen } from "@testing-library/react-native";

import { listTooHardLevels } from "../../../database/user/feedHistory";
import { buildTinyPack, createEntryDraft } from "../../../dev/node/buildTinyPack";
import { readDefinition } from "../../../dev/testing/basePacks";
import {
  changeProfileLevel,
  getButton,
  getDailyHeadword,
  getHeading,
} from "../../../dev/testing/flows";
import {
  advanceTime,
  pressButton,
  pressControl,
  waitUntilIdle,
} from "../../../dev/testing/interactions";
import { launchApp, renderApp } from "../../../dev/testing/renderApp";
import { TEST_DIRECTORY, TestDevice } from "../../../dev/testing/TestDevice";

const TEXT_BY_LEVEL = { 1: "Texte pour enfant.", 4: "Texte pour lycéen." };

/** The feed has a single card, "alpha". */
async function renderSingleCard() {
  const entries = [createEntryDraft("french:alpha", { senses: [{ textByLevel: TEXT_BY_LEVEL }] })];
  return renderApp({
    device: new TestDevice(await buildTinyPack(TEST_DIRECTORY, { dictId: "french", entries })),
  });
}

describe("word of the day", () => {
  it("stays the same after a relaunch, although it has been seen", async () => {
    const device = await renderApp();
    const headword = getDailyHeadword();

    device.now = new Date(2027, 2, 10, 23, 59);
    await launchApp(device);

    expect(getDailyHeadword()).toBe(headword);
  });

  it("changes when the app stays open past midnight", async () => {
    const device = await renderApp();
    const headword = getDailyHeadword();

    device.now = new Date(2027, 2, 11, 0, 1);
    await advanceTime(60_000);
    await waitUntilIdle();

    expect(screen.getByText("Word of the day · 11 March")).toBeOnTheScreen();
    expect(getDailyHeadword()).not.toBe(headword);
  });

  it("starts the streak only once the reader moves to the next card", async () => {
    await renderApp();
    expect(getButton("0-day streak")).toBeOnTheScreen();

    await pressButton("Next word");

    expect(getButton("1-day streak")).toBeOnTheScreen();
  });
});

describe("card", () => {
  it("opens the entry from its headword", async () => {
    await renderSingleCard();

    await pressControl("link", "alpha");

    expect(getHeading("alpha")).toBeOnTheScreen();
    expect(getButton("Add to review")).toBeOnTheScreen();
  });

  it("follows a change of the profile's level", async () => {
    await renderSingleCard();

    await changeProfileLevel("CP-CE2");

    expect(screen.getByText(TEXT_BY_LEVEL[1])).toBeOnTheScreen();
  });

  it("is not offered again after Too easy", async () => {
    const device = await renderSingleCard();

    await pressButton("Too easy");
    expect(screen.getByText("“alpha” will not come up again.")).toBeOnTheScreen();
    device.now = new Date(2027, 2, 11, 12);
    await launchApp(device);

    expect(screen.queryByText("alpha")).not.toBeOnTheScreen();
    expect(screen.getByText("You have seen every card of your level for today.")).toBeOnTheScreen();
  });

  it("is offered again when Too easy is undone", async () => {
    const device = await renderSingleCard();

    await pressButton("Too easy");
    await pressButton("Undo");
    device.now = new Date(2027, 2, 11, 12);
    await launchApp(device);

    expect(getDailyHeadword()).toBe("alpha");
  });

  it("shows the next simpler text on Too hard, and saves the verdict", async () => {
    const device = await renderSingleCard();
    expect(screen.getByText(TEXT_BY_LEVEL[4])).toBeOnTheScreen();

    await pressButton("Too hard");

    expect(screen.getByText(TEXT_BY_LEVEL[1])).toBeOnTheScreen();
    expect(await device.runProfileTask((scope) => listTooHardLevels(scope, "french"))).toEqual([1]);
  });
});

describe("chip row", () => {
  it("switches dictionary in one tap", async () => {
    await renderApp({ dictIds: ["ai"] });

    await pressControl("radio", "AI");

    expect(screen.getByText(await readDefinition(`ai:${getDailyHeadword()}`, 4))).toBeOnTheScreen();
  });

  it("keeps the active dictionary after a relaunch", async () => {
    const device = await renderApp({ dictIds: ["latin"] });

    await pressControl("radio", "Latin");
    await launchApp(device);

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("Latin");
  });

  it("leads to the manager for a dictionary that is not installed", async () => {
    await renderApp();

    await pressControl("radio", "Law");
    expect(screen.getByText("Download this dictionary in Settings")).toBeOnTheScreen();

    await pressButton("Open Settings");
    expect(getButton("Download, Law")).toBeOnTheScreen();
  });

  it("collapses and opens on a tap of the active chip", async () => {
    await renderApp();

    await pressControl("radio", "French");
    expect(screen.getAllByRole("radio")).toHaveLength(1);

    await pressControl("radio", "French");
    expect(screen.getAllByRole("radio")).toHaveLength(6);
  });

  it("gives the install state of each dictionary in its overflow list", async () => {
    await renderApp({ dictIds: ["greek"] });

    await pressButton("All dictionaries");

    expect(screen.getByRole("radio", { name: "Ancient Greek" })).toHaveTextContent(/Installed$/);
    expect(screen.getByRole("radio", { name: "Artificial intelligence" })).toHaveTextContent(
      /Not installed$/
    );
  });
});
