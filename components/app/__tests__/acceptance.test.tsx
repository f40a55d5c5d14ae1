import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { TEXT_VARIANTS } from "../../../constants/typography";
import { findReviewCard, insertReviewCards } from "../../../database/user/reviewCards";
import { SAMPLE_NOW } from "../../../dev/node/sampleBackup";
import { readDefinition, readEntry, requireValue } from "../../../dev/testing/basePacks";
import {
  changeProfileLevel,
  getButton,
  getDailyHeadword,
  getFirstChoice,
  getHeading,
  getText,
  pickLevel,
  reviewDueCard,
  searchWord,
} from "../../../dev/testing/flows";
import { pinchElement, swipeRowLeft } from "../../../dev/testing/gestures";
import {
  advanceTime,
  navigateBack,
  pressButton,
  pressControl,
  pressElement,
  selectTab,
  typeText,
} from "../../../dev/testing/interactions";
import { getEntryUrl, launchApp, renderApp } from "../../../dev/testing/renderApp";
import { TestDevice } from "../../../dev/testing/TestDevice";
import { createReviewSchedule } from "../../../domain/scheduleReview";
import { en } from "../../../locales/en";

it("acceptance check 1: a new profile at Lycée gets a complete French card, offline", async () => {
  const device = new TestDevice();
  device.network.setOnline(false);
  await launchApp(device);

  await typeText("First name", "Léa");
  await pickLevel("Lycée");
  await pressButton("Create profile");

  const entry = await readEntry(`french:${getDailyHeadword()}`);
  expect(screen.getByText(await readDefinition(entry.id, 4))).toBeOnTheScreen();
  expect(screen.getByText(requireValue(entry.etymology))).toBeOnTheScreen();
  expect(screen.getAllByRole("heading", { name: "Synonyms" })[0]).toBeOnTheScreen();
  expect(screen.getAllByText(requireValue(entry.synonyms[0]))[0]).toBeOnTheScreen();
  expect(screen.getAllByRole("heading", { name: "Family" })[0]).toBeOnTheScreen();
  expect(device.packApi.calls).toEqual([]);
});

it("acceptance check 2: rosa has two senses at Collège, and quotations at Licence", async () => {
  const { senses, pronunciation } = await readEntry("latin:rosa");
  const quotation = requireValue(senses[0]?.quotations[0]).text;
  await renderApp({ profile: { level: 3, activeDictId: "latin" }, dictIds: ["latin"] });
  await searchWord("rosa");
  await pressButton("rosa");

  const visibleSenses = senses.filter(({ textByLevel }) =>
    screen.queryByText(requireValue(textByLevel[3]))
  );
  expect(visibleSenses.map(({ order }) => order)).toEqual([1, 2]);
  expect(screen.getByText(`[${pronunciation}]`, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByText("Etymology")).not.toBeOnTheScreen();
  expect(screen.queryByText(quotation)).not.toBeOnTheScreen();

  await navigateBack();
  await changeProfileLevel("Licence");
  await pressButton("rosa");

  expect(screen.getByText(quotation)).toBeOnTheScreen();
});

it("acceptance check 3: the form rosam opens the entry of rosa, with its analysis", async () => {
  await renderApp({ dictIds: ["latin"], url: getEntryUrl("latin:rosa") });

  await pressControl("link", "rosam");

  expect(getHeading(/^rosa,/)).toBeOnTheScreen();
  expect(screen.getByText("accusative singular")).toBeOnTheScreen();
});

it("acceptance check 4: allions is a form of aller, whose conjugation has every tense", async () => {
  await renderApp();

  await searchWord("allions");
  await pressButton(/^Form of the verb aller/);
  await pressButton("Conjugation");

  const tenseNames = Object.values(en.grammar.tenses);
  const headings = screen.getAllByRole("heading").map(getText);
  expect(headings.filter((heading) => tenseNames.includes(heading))).toEqual(tenseNames);
  expect(screen.getByText("j’irai")).toBeOnTheScreen();
  expect(screen.getAllByHintText("Searched form").map(getText)).toEqual([
    "nous allions",
    "que nous allions",
  ]);
});

it("acceptance check 5: a starred word is in Favourites until a swipe removes it", async () => {
  await renderApp({ url: "/words" });
  await pressButton("Discover words");
  const headword = getDailyHeadword();

  await pressButton("Add to favourites");
  await selectTab("My words");
  expect(getButton(headword)).toBeOnTheScreen();

  await swipeRowLeft(headword);
  expect(screen.getByText("Star a word to keep it here.")).toBeOnTheScreen();
});

it("acceptance check 6: grade 4 makes a new card due in 1 day, then in 6 days", async () => {
  const device = await renderApp({ url: getEntryUrl("french:maison") });
  await pressButton("Add to review");
  await navigateBack();

  await reviewDueCard("4 · Good");
  expect(screen.getByText("11 March 2027 · tomorrow")).toBeOnTheScreen();

  device.now = addDays(device.now, 1);
  await launchApp(device);
  await reviewDueCard("4 · Good");
  expect(screen.getByText("17 March 2027 · 6 days")).toBeOnTheScreen();
});

it.each([
  { ease: 2.5, expectedEase: 1.96 },
  { ease: 1.4, expectedEase: 1.3 },
])(
  "acceptance check 7: grade 1 resets an interval of 15 and lowers ease $ease to $expectedEase",
  async ({ ease, expectedEase }) => {
    const card = {
      ...createReviewSchedule("2027-03-10"),
      addedAt: SAMPLE_NOW.toISOString(),
      reps: 3,
      interval: 15,
      ease,
    };
    const device = await renderApp({
      seedRecords: (scope) => insertReviewCards(scope, ["french:maison"], card),
    });

    await reviewDueCard("1 · Wrong");

    expect(screen.getByText("11 March 2027 · tomorrow")).toBeOnTheScreen();
    expect(
      await device.runProfileTask((scope) => findReviewCard(scope, "french:maison"))
    ).toMatchObject({ reps: 0, interval: 1, ease: expect.closeTo(expectedEase) });
  }
);

it("acceptance check 8: downloading Geography shows its progress and opens the flag quiz", async () => {
  const device = await renderApp();
  device.packApi.downloadFault = "slow";
  await pressButton("Settings");
  await pressButton("Dictionaries");

  await pressButton("Download, Geography");
  await advanceTime(device.packApi.slowChunkDelayMs);
  expect(
    screen.getByRole("progressbar", { name: "Downloading Geography" })
  ).toHaveAccessibilityValue({ now: 25 });

  await advanceTime(3 * device.packApi.slowChunkDelayMs);
  expect(screen.getByText(/^Installed · [\d.]+ MB$/)).toBeOnTheScreen();

  await navigateBack();
  await navigateBack();
  await selectTab("Quiz");
  await pressControl("radio", "Geography");
  await pressButton("Flags");
  expect(screen.getByText("1 / 10")).toBeOnTheScreen();
});

it("acceptance check 9: deleting Geography keeps the statistics and brings back the prompt", async () => {
  await renderApp({ profile: { activeDictId: "geography" }, dictIds: ["geography"], url: "/quiz" });
  await pressButton("Flags");
  await pressElement(getFirstChoice());
  await pressButton("Close");
  await selectTab("Progress");
  const accuracy = getText(screen.getByText(/% of 1$/));

  await pressButton("Settings");
  await pressButton("Dictionaries");
  await pressButton("Delete, Geography");
  await navigateBack();
  await navigateBack();

  expect(screen.getByText("Geography · Flags")).toBeOnTheScreen();
  expect(screen.getByText(accuracy)).toBeOnTheScreen();
  await selectTab("Quiz");
  expect(screen.getByText("Download this dictionary in Settings")).toBeOnTheScreen();
});

it("acceptance check 10: Download in airplane mode shows a message and changes no state", async () => {
  const device = new TestDevice();
  device.network.setOnline(false);
  await renderApp({ device, url: "/settings/dictionaries" });

  await pressButton("Download, Latin");

  expect(screen.getByText("No connection; downloads need internet")).toBeOnTheScreen();
  expect(getButton("Download, Latin")).toBeOnTheScreen();
  expect(screen.getAllByText("Not installed")).toHaveLength(5);
  expect(device.packApi.calls).toEqual([]);
});

it("acceptance check 11: a pinch on an entry enlarges the quiz text after a restart", async () => {
  const device = await renderApp({ url: getEntryUrl("french:maison") });

  await pinchElement(getHeading("maison"), 1.52);
  await launchApp(device, "/quiz");
  await pressButton("Start");

  expect(screen.getByRole("heading")).toHaveStyle({
    fontSize: TEXT_VARIANTS.definition.fontSize * 1.5,
  });
});

it("acceptance check 12: three active days make a streak of 3, and a skipped day resets it", async () => {
  const device = new TestDevice();
  await device.addProfile();
  async function readEntryOnDay(dayOffset: number) {
    device.now = addDays(SAMPLE_NOW, dayOffset);
    await launchApp(device, getEntryUrl("french:maison"));
    await navigateBack();
  }

  for (const dayOffset of [0, 1, 2]) {
    await readEntryOnDay(dayOffset);
  }
  expect(getButton("3-day streak")).toBeOnTheScreen();

  await readEntryOnDay(4);
  expect(getButton("1-day streak")).toBeOnTheScreen();
});
