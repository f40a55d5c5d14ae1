import { fireEvent, screen } from "@testing-library/react-native";

import { buildTinyPack, createEntryDraft } from "../../../dev/node/buildTinyPack";
import { readDefinition, readEntry, requireValue } from "../../../dev/testing/basePacks";
import {
  changeProfileLevel,
  getButton,
  getHeading,
  raisePreviewLevel,
  searchWord,
} from "../../../dev/testing/flows";
import {
  navigateBack,
  pressButton,
  pressControl,
  selectTab,
  waitUntilIdle,
} from "../../../dev/testing/interactions";
import { getEntryUrl, renderApp } from "../../../dev/testing/renderApp";
import { TEST_DIRECTORY, TestDevice } from "../../../dev/testing/TestDevice";
import { parseEntryId } from "../../../domain/entryId";
import type { Level } from "../../../domain/level";

const RESTRICTED_TEXT = "Sens réservé aux adultes.";
const TINY_ENTRIES = [
  createEntryDraft("french:alpha", {
    senses: [
      { textByLevel: { 1: "Précède gamma." } },
      { textByLevel: { 1: RESTRICTED_TEXT }, isRestricted: true },
    ],
    links: {
      synonyms: [
        { entryId: "french:gamma" },
        { entryId: "french:juron" },
        { entryId: "french:absent" },
      ],
    },
  }),
  createEntryDraft("french:gamma", {
    minLevel: 5,
    senses: [{ textByLevel: { 5: "Texte savant." } }],
  }),
  createEntryDraft("french:juron", { isRestricted: true }),
];

async function renderTinyEntry(entryId: string, level: Level) {
  const device = new TestDevice(
    await buildTinyPack(TEST_DIRECTORY, { dictId: "french", entries: TINY_ENTRIES })
  );
  await renderApp({ device, profile: { level }, url: getEntryUrl(entryId) });
}

async function renderEntry(entryId: string, level: Level = 4) {
  await renderApp({
    profile: { level },
    dictIds: [parseEntryId(entryId).dictId],
    url: getEntryUrl(entryId),
  });
  return readEntry(entryId);
}

describe("levels", () => {
  it("previews another level without changing the profile", async () => {
    await renderEntry("french:éphémère");

    await raisePreviewLevel();
    expect(screen.getByText(await readDefinition("french:éphémère", 5))).toBeOnTheScreen();

    await navigateBack();
    await pressButton("Settings");
    expect(getButton("Level: Lycée")).toBeOnTheScreen();
  });

  it("shows the lowest text, and names its level, when none is at the reader's", async () => {
    await renderTinyEntry("french:gamma", 1);

    expect(screen.getByText("Texte savant.")).toBeOnTheScreen();
    expect(screen.getByText("This word is explained from the Licence level up.")).toBeOnTheScreen();
  });

  it("previews what the next level adds to a Greek entry", async () => {
    const { etymology } = await renderEntry("greek:λύω", 3);

    await pressButton(/^\+ \d+ senses?, etymology at the Lycée level$/);

    expect(screen.getByText(requireValue(etymology))).toBeOnTheScreen();
  });

  it("opens an AI entry on the tab of the profile's level", async () => {
    await renderEntry("ai:rétropropagation", 6);

    expect(screen.getByRole("tab", { selected: true })).toHaveTextContent("Student");
    expect(screen.queryByText("Formalism")).not.toBeOnTheScreen();
  });

  it("lets a child open the Expert tab, with its formalism and references", async () => {
    const { id, extras } = await renderEntry("ai:rétropropagation", 1);

    await selectTab("Expert");

    expect(screen.getByText(await readDefinition(id, 7))).toBeOnTheScreen();
    expect(screen.getByText(requireValue(extras.formalism))).toBeOnTheScreen();
    expect(screen.getByText(requireValue(extras.references?.[0]).title)).toBeOnTheScreen();
  });
});

describe("restricted content", () => {
  it("is shown from Lycée up", async () => {
    await renderTinyEntry("french:alpha", 4);

    expect(screen.getByText(RESTRICTED_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole("link", { name: "juron" })).toBeOnTheScreen();
  });

  it("stays hidden from a child's profile at every previewed level", async () => {
    await renderTinyEntry("french:alpha", 3);

    for (const level of [4, 5, 6, 7]) {
      await raisePreviewLevel();
      expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: level });
      expect(screen.queryByText(RESTRICTED_TEXT)).not.toBeOnTheScreen();
      expect(screen.queryByText("juron")).not.toBeOnTheScreen();
    }
  });

  it("is not opened by a deep link in a child's profile", async () => {
    await renderTinyEntry("french:juron", 3);

    expect(screen.getByText("This word is not available in this dictionary.")).toBeOnTheScreen();
  });

  it("leaves the cached search results when the level is lowered", async () => {
    await renderTinyEntry("french:alpha", 4);
    await navigateBack();
    await searchWord("juron");
    await pressButton("juron");
    await navigateBack();

    await changeProfileLevel("Collège");
    expect(screen.getByText("No entry found")).toBeOnTheScreen();
    expect(screen.queryByText("juron")).not.toBeOnTheScreen();
  });
});

describe("links", () => {
  it("open a synonym that has an entry, and leave the others as text", async () => {
    await renderTinyEntry("french:alpha", 4);
    expect(screen.getByText("absent")).toBeOnTheScreen();
    expect(screen.queryByRole("link", { name: "absent" })).not.toBeOnTheScreen();

    await pressControl("link", "gamma");

    expect(getHeading("gamma")).toBeOnTheScreen();
  });

  it("look up a word of the definition on a long press", async () => {
    await renderTinyEntry("french:alpha", 4);

    fireEvent(screen.getByRole("none", { name: "gamma" }), "responderGrant");
    await waitUntilIdle();

    expect(getHeading("gamma")).toBeOnTheScreen();
  });

  it("open the French entry of a Latin word's descendant", async () => {
    await renderEntry("latin:rosa");

    await pressControl("link", "rose");

    expect(screen.getByText(await readDefinition("french:rose", 4))).toBeOnTheScreen();
  });

  it("offer the download of an etymon's dictionary, then show the etymon", async () => {
    await renderEntry("french:éphémère");

    await pressControl("link", "ἡμέρα");
    expect(screen.getByText("Dictionary not installed")).toBeOnTheScreen();

    await pressButton("Open Settings");
    await pressButton("Download, Ancient Greek");
    await navigateBack();
    expect(screen.getByText(await readDefinition("greek:ἡμέρα", 4))).toBeOnTheScreen();
  });

  it("do not stack the entry again for each tapped form", async () => {
    await renderEntry("latin:rosa");

    await pressControl("link", "rosam");
    await navigateBack();

    expect(getHeading("Discover")).toBeOnTheScreen();
  });
});

describe("dictionary sections", () => {
  it("show a country's flag, facts and history", async () => {
    const country = requireValue((await renderEntry("geography:Portugal")).extras.country);

    expect(screen.getByLabelText(requireValue(country.flagDescription))).toBeOnTheScreen();
    expect(screen.getByLabelText("Locator map: Portugal")).toBeOnTheScreen();
    const { capital, currency, highestPoint, flagHistory, formerNames, disputedBorders } = country;
    for (const text of [
      capital,
      currency,
      highestPoint,
      flagHistory,
      formerNames.join(", "),
      disputedBorders,
    ]) {
      expect(screen.getAllByText(requireValue(text))[0]).toBeOnTheScreen();
    }
  });

  it("open a country's neighbour", async () => {
    await renderEntry("geography:Portugal");

    await pressControl("link", "Espagne");

    expect(getHeading("Espagne")).toBeOnTheScreen();
  });

  it("show a ruling's court, date and holding, with the legal notice", async () => {
    const { grammar, extras } = await renderEntry("law:Blanco");

    expect(screen.getByText(requireValue(grammar))).toBeOnTheScreen();
    expect(screen.getByText(requireValue(extras.ruling).solution)).toBeOnTheScreen();
    expect(screen.getByText(/not legal advice/)).toBeOnTheScreen();
  });

  it("link a ruling to a term that lists it in return", async () => {
    const { links } = await renderEntry("law:Blanco");

    await pressControl("link", parseEntryId(requireValue(links.terms?.[0]).entryId).headword);

    expect(getHeading("Case law")).toBeOnTheScreen();
    expect(screen.getByRole("link", { name: "Blanco" })).toBeOnTheScreen();
  });

  it("switch a Greek conjugation to another tense", async () => {
    await renderEntry("greek:λύω");

    await pressControl("radio", "aorist");

    expect(screen.getByRole("link", { name: "ἔλυσα" })).toBeOnTheScreen();
  });
});
