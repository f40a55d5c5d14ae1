import { screen } from "@testing-library/react-native";

import { readList } from "../../../database/pack/lists";
import { saveRecentSearch } from "../../../database/user/recentSearches";
import { readBasePack, readDefinition } from "../../../dev/testing/basePacks";
import { getButton, getHeading, searchWord } from "../../../dev/testing/flows";
import {
  doublePressButton,
  navigateBack,
  pressButton,
  pressControl,
  selectTab,
} from "../../../dev/testing/interactions";
import { renderApp } from "../../../dev/testing/renderApp";
import { RULINGS_LIST_ID } from "../../../domain/law/extras";

describe("results", () => {
  it("match a prefix typed without accents", async () => {
    await renderApp();

    await searchWord("ephem");

    expect(getButton("éphémère")).toBeOnTheScreen();
  });

  it("offer the closest spellings when nothing matches", async () => {
    await renderApp();

    await searchWord("maizon");

    expect(screen.getByText("No entry found")).toBeOnTheScreen();
    expect(getHeading("Closest spellings")).toBeOnTheScreen();
    expect(getButton("maison")).toBeOnTheScreen();
  });

  it("treat SQL wildcards, quotes and emoji as text", async () => {
    await renderApp();

    await searchWord(`%_'"🙂`);

    expect(screen.getByText("No entry found")).toBeOnTheScreen();
  });

  it("link to the exact word in another installed dictionary", async () => {
    await renderApp({ dictIds: ["ai"] });

    await searchWord("rétropropagation");
    await pressControl("link", "AI · rétropropagation");

    expect(screen.getByText(await readDefinition("ai:rétropropagation", 4))).toBeOnTheScreen();
  });

  it("open their entry once on a double tap", async () => {
    await renderApp();
    await searchWord("maison");

    await doublePressButton("maison");
    await navigateBack();

    expect(screen.getByRole("searchbox")).toHaveDisplayValue("maison");
  });

  it("follow a switch of dictionary, with the same query", async () => {
    await renderApp({ dictIds: ["law"] });
    await searchWord("arrêt Blanco");

    await pressControl("radio", "Law");

    expect(getButton("Blanco")).toBeOnTheScreen();
  });
});

describe("recent searches", () => {
  it("list an opened result once the query is empty", async () => {
    await renderApp();
    await searchWord("maiso");

    await pressButton("maison");
    await navigateBack();
    await pressButton("Clear the search");

    expect(getHeading("Recent searches")).toBeOnTheScreen();
    expect(getButton("maison")).toBeOnTheScreen();
  });

  it("can be cleared", async () => {
    await renderApp({
      url: "/search",
      seedRecords: (scope) => saveRecentSearch(scope, "french:maison"),
    });

    await pressButton("Clear history");

    expect(screen.queryByText("maison")).not.toBeOnTheScreen();
  });
});

describe("lists", () => {
  async function openGreekAlphabet() {
    await renderApp({ profile: { activeDictId: "greek" }, dictIds: ["greek"], url: "/search" });
    await pressButton("Greek alphabet");
  }

  async function openRulings() {
    await renderApp({
      profile: { activeDictId: "law", level: 5 },
      dictIds: ["law"],
      url: "/search",
    });
    await pressButton("Landmark rulings");
  }

  it("open a lesson of the Greek alphabet", async () => {
    await openGreekAlphabet();

    await pressButton("alpha");

    expect(getHeading("alpha")).toBeOnTheScreen();
  });

  it("are added to review in one action", async () => {
    await openGreekAlphabet();

    await pressButton("Learn all · 30");
    expect(screen.getByText("30 words added to review.")).toBeOnTheScreen();

    await navigateBack();
    await selectTab("My words");
    expect(getButton("Review 30 words")).toBeOnTheScreen();
  });

  it("leave the review again on Undo", async () => {
    await openGreekAlphabet();

    await pressButton("Learn all · 30");
    await navigateBack();
    await pressButton("Undo");

    await selectTab("My words");
    await selectTab("Due now");
    expect(screen.getByText("Nothing to review for now.")).toBeOnTheScreen();
  });

  it.each([
    { attribute: "court", value: "courCassation", label: "Cour de cassation" },
    { attribute: "domain", value: "european", label: "European law" },
  ])("filter the rulings by $attribute", async ({ attribute, value, label }) => {
    const rulings = await readBasePack("law", (pack) => readList(pack, RULINGS_LIST_ID, 5));
    const expectedCount = rulings.filter(
      ({ attributes }) => attributes?.[attribute] === value
    ).length;
    await openRulings();
    expect(getButton("Blanco")).toBeOnTheScreen();

    await pressControl("radio", label);

    expect(getButton(`Learn all · ${expectedCount}`)).toBeOnTheScreen();
    expect(screen.queryByText("Blanco")).not.toBeOnTheScreen();
  });

  it("offer to clear filters that leave no ruling", async () => {
    await openRulings();

    await pressControl("radio", "Tribunal des conflits");
    await pressControl("radio", "Family law");
    expect(screen.getByText("No entry found")).toBeOnTheScreen();

    await pressButton("Show all");
    expect(getButton("Blanco")).toBeOnTheScreen();
  });

  it("start a quiz on their domain", async () => {
    await renderApp({
      profile: { level: 5 },
      dictIds: ["law"],
      url: "/list?dictId=law&listId=administrative",
    });

    await pressButton("Quiz");

    expect(screen.getByText("1 / 10")).toBeOnTheScreen();
  });
});
