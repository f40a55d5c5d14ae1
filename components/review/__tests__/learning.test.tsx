import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { incrementActivity } from "../../../database/user/activity";
import { addFavourite } from "../../../database/user/favourites";
import type { ProfileScope } from "../../../database/user/profileScope";
import { addReviewCards, findReviewCard } from "../../../database/user/reviewCards";
import { readDefinition, readEntry, requireValue } from "../../../dev/testing/basePacks";
import { getButton, getHeading, reviewDueCard } from "../../../dev/testing/flows";
import { swipeRowLeft } from "../../../dev/testing/gestures";
import {
  advanceTime,
  doublePressButton,
  performAccessibilityAction,
  pressButton,
  pressControl,
  selectTab,
  waitUntilIdle,
} from "../../../dev/testing/interactions";
import { getEntryUrl, launchApp, renderApp } from "../../../dev/testing/renderApp";
import type { DictId } from "../../../domain/dictionary";

/** Each word is a favourite and a new card, due today. */
function renderSavedWords(entryIds: string[], dictIds: DictId[] = []) {
  return renderApp({
    dictIds,
    url: "/words",
    seedRecords: (scope) =>
      Promise.all([
        addReviewCards(scope, entryIds),
        ...entryIds.map((entryId) => addFavourite(scope, entryId)),
      ]),
  });
}

function findMaisonCard(scope: ProfileScope) {
  return findReviewCard(scope, "french:maison");
}

describe("My words", () => {
  it("applies the dictionary filter to the list and to its review", async () => {
    await renderSavedWords(["french:maison", "latin:rosa"], ["latin"]);

    await pressControl("radio", "Latin");
    expect(getButton("rosa")).toBeOnTheScreen();
    expect(screen.queryByText("maison")).not.toBeOnTheScreen();

    await pressButton("Review 1 word");
    expect(getHeading("rosa")).toBeOnTheScreen();
    expect(screen.getByText("1 / 1")).toBeOnTheScreen();
  });

  it("restores a favourite that a screen reader removed, on Undo", async () => {
    await renderSavedWords(["french:maison", "french:aller"]);

    await performAccessibilityAction(getButton("maison"), "remove");
    expect(screen.queryByText("maison")).not.toBeOnTheScreen();

    await pressButton("Undo");
    expect(getButton("maison")).toBeOnTheScreen();
  });

  it("restores a swiped card with its schedule, on Undo", async () => {
    await renderSavedWords(["french:maison"]);
    await reviewDueCard("4 · Good");
    await pressButton("Done");
    await selectTab("Learning");

    await swipeRowLeft("maison");
    expect(screen.getByText("“maison” removed from review.")).toBeOnTheScreen();
    await pressButton("Undo");

    expect(getButton("maison")).toHaveTextContent(/Due on 11 March 2027/);
  });

  it("keeps the words of a dictionary that is not installed", async () => {
    await renderSavedWords(["latin:rosa"]);
    expect(getButton("rosa")).toHaveTextContent(/Dictionary not installed/);

    await pressButton("rosa");

    expect(screen.getByText("Dictionary not installed")).toBeOnTheScreen();
  });

  it("makes a card due when the app stays open past midnight", async () => {
    const device = await renderSavedWords(["french:maison"]);
    await reviewDueCard("4 · Good");
    await pressButton("Done");
    await selectTab("Due now");
    expect(screen.getByText("Nothing to review for now.")).toBeOnTheScreen();

    device.now = new Date(2027, 2, 11, 0, 1);
    await advanceTime(60_000);
    await waitUntilIdle();

    expect(getButton("maison")).toBeOnTheScreen();
  });
});

describe("review", () => {
  it("hides the definition until the reveal, then gives each grade its interval", async () => {
    const definition = await readDefinition("french:maison", 4);
    await renderSavedWords(["french:maison"]);
    await pressButton("Review 1 word");
    expect(screen.queryByText(definition)).not.toBeOnTheScreen();

    await pressButton("Show the answer");

    expect(screen.getByText(definition)).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: "tomorrow" })).toHaveLength(6);
  });

  it("reveals the court, date and holding of a ruling", async () => {
    const { grammar, extras } = await readEntry("law:Blanco");
    await renderSavedWords(["law:Blanco"], ["law"]);

    await pressButton("Review 1 word");
    await pressButton("Show the answer");

    expect(screen.getByText(requireValue(grammar))).toBeOnTheScreen();
    expect(screen.getByText(requireValue(extras.ruling).solution)).toBeOnTheScreen();
  });

  it("saves a double-tapped grade once", async () => {
    const device = await renderSavedWords(["french:maison"]);
    await pressButton("Review 1 word");
    await pressButton("Show the answer");

    await doublePressButton("4 · Good");

    expect(await device.runProfileTask(findMaisonCard)).toMatchObject({ reps: 1, interval: 1 });
  });

  it("stays on the card when its grade cannot be saved", async () => {
    const device = await renderSavedWords(["french:maison"]);
    device.setDatabaseReadOnly(true);

    await reviewDueCard("4 · Good");
    expect(screen.getByText(/^That did not go through/)).toBeOnTheScreen();

    device.setDatabaseReadOnly(false);
    await pressButton("4 · Good");
    expect(getHeading("Review finished")).toBeOnTheScreen();
  });

  it("skips and counts the cards of a dictionary that is not installed", async () => {
    await renderSavedWords(["french:maison", "latin:rosa"]);

    await pressButton("Review 2 words");
    await pressButton("Show the answer");
    await pressButton("5 · Perfect");

    expect(screen.getByText("1 word remembered")).toBeOnTheScreen();
    expect(screen.getByText("1 word skipped: its dictionary is not installed.")).toBeOnTheScreen();
  });

  it("lets the reader skip a card whose entry has left the pack", async () => {
    await renderSavedWords(["french:motsupprimé"]);
    await pressButton("Review 1 word");
    expect(screen.getByText("This word is not available in this dictionary.")).toBeOnTheScreen();

    await pressButton("Skip");
    await pressButton("Back");

    expect(getHeading("My words")).toBeOnTheScreen();
  });
});

describe("practice", () => {
  it("repeats a missed word and leaves its schedule untouched", async () => {
    const device = await renderSavedWords(["french:maison"]);
    const initialCard = await device.runProfileTask(findMaisonCard);
    await pressButton("Practise");

    for (const answer of ["Not yet", "I knew it"]) {
      await pressButton("Show the answer");
      await pressButton(answer);
    }

    expect(screen.getByText("0 words known at the first try")).toBeOnTheScreen();
    expect(getButton("maison")).toBeOnTheScreen();
    expect(await device.runProfileTask(findMaisonCard)).toEqual(initialCard);
  });

  it("does not count a skipped word as known", async () => {
    await renderSavedWords(["french:motsupprimé"]);

    await pressButton("Practise");
    await pressButton("Skip");

    expect(screen.queryByText("1 word known at the first try")).not.toBeOnTheScreen();
  });
});

describe("progress", () => {
  function seedTwoActiveDays(scope: ProfileScope) {
    return Promise.all(
      [-2, -1].map((dayOffset) =>
        incrementActivity({ ...scope, now: addDays(scope.now, dayOffset) })
      )
    );
  }

  it("celebrates a badge once, on the action that earns it", async () => {
    const url = getEntryUrl("french:maison");
    const device = await renderApp({ seedRecords: seedTwoActiveDays, url });
    expect(screen.getByText("New badge: 3 days!")).toBeOnTheScreen();
    expect(device.haptics).toEqual(["success"]);

    await launchApp(device, url);

    expect(screen.queryByText(/^New badge/)).not.toBeOnTheScreen();
  });

  it("shows the earned badges and the progress toward the others", async () => {
    await renderApp({ seedRecords: seedTwoActiveDays });

    await pressButton("Add to favourites");
    await pressButton("3-day streak");

    expect(getButton("Learn 3 days in a row · earned")).toBeOnTheScreen();
    expect(getButton("Learn 7 days in a row · 3 / 7")).toBeOnTheScreen();
  });

  it("marks the active days in the calendar, one month at a time", async () => {
    await renderApp({ seedRecords: seedTwoActiveDays, url: "/progress" });
    expect(screen.getByRole("img", { name: "9 March: 1 action" })).toBeOnTheScreen();

    await pressButton("Previous month");

    expect(screen.getByRole("img", { name: "9 February: 0 actions" })).toBeOnTheScreen();
  });

  it("forecasts a graded card on its due day", async () => {
    await renderSavedWords(["french:maison"]);
    await reviewDueCard("4 · Good");
    await pressButton("Done");

    await selectTab("Progress");

    expect(screen.getByRole("img", { name: "Thursday: 1 word due" })).toBeOnTheScreen();
  });
});
