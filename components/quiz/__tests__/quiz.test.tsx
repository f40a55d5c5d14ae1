import { screen } from "@testing-library/react-native";

import {
  buildTinyPack,
  createEntryDraft,
  createQuizItemDraft,
} from "../../../dev/node/buildTinyPack";
import { getButton, getFirstChoice, getHeading, getText } from "../../../dev/testing/flows";
import { pinchElement } from "../../../dev/testing/gestures";
import {
  doublePressButton,
  navigateBack,
  pressButton,
  pressControl,
  pressElement,
  selectTab,
} from "../../../dev/testing/interactions";
import { renderApp } from "../../../dev/testing/renderApp";
import { TEST_DIRECTORY, TestDevice } from "../../../dev/testing/TestDevice";
import { DICT_IDS } from "../../../domain/dictionary";
import { QUESTION_COUNT } from "../../../domain/quizSelection";

const HEADWORDS = Array.from({ length: QUESTION_COUNT }, (_, index) => `terme ${index}`);
const ORDERED_CHOICES = ["1789", "1804", "1958"];

/** The prompt of each question is the headword of its entry. */
async function renderQuizMenu() {
  const device = new TestDevice();
  const entries = HEADWORDS.map((headword) => createEntryDraft(`law:${headword}`));
  const quizItems = HEADWORDS.flatMap((prompt) => [
    createQuizItemDraft(`law:${prompt}`, {
      prompt,
      type: "meaning",
      choices: ["juste", "faux"],
      answer: 0,
    }),
    createQuizItemDraft(`law:${prompt}`, {
      prompt,
      type: "chronology",
      choices: ORDERED_CHOICES,
      answer: [0, 1, 2],
    }),
    createQuizItemDraft(`law:${prompt}`, { prompt, type: "distinction", minLevel: 6 }),
  ]);
  device.packApi.publishPack(
    await buildTinyPack(TEST_DIRECTORY, { dictId: "law", entries, quizItems })
  );
  return renderApp({ device, profile: { activeDictId: "law" }, dictIds: ["law"], url: "/quiz" });
}

async function startQuiz(typeName: string) {
  const device = await renderQuizMenu();
  await pressButton(typeName);
  return device;
}

async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

function getPrompt() {
  return getText(screen.getByRole("heading"));
}

/** Misses the first question only, and returns its headword. */
async function finishQuiz() {
  await startQuiz("Meaning");
  const missedHeadword = getPrompt();
  await pressButtons(HEADWORDS.flatMap((_, index) => [index === 0 ? "faux" : "juste", "Continue"]));
  return missedHeadword;
}

describe("menu", () => {
  it("names the level at which a locked type opens", async () => {
    await renderQuizMenu();

    expect(screen.getByText("Opens at the Master level")).toBeOnTheScreen();
    expect(screen.getByText("Distinction")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Distinction" })).not.toBeOnTheScreen();
  });

  it("offers only the types of the chosen domain", async () => {
    await renderApp({ profile: { activeDictId: "greek" }, dictIds: ["greek"], url: "/quiz" });
    expect(screen.getByText("Parsing")).toBeOnTheScreen();

    await pressControl("radio", "Greek alphabet");

    expect(getButton("Alphabet")).toBeOnTheScreen();
    expect(screen.queryByText("Parsing")).not.toBeOnTheScreen();
  });

  it("starts one quiz on a double tap", async () => {
    await renderQuizMenu();

    await doublePressButton("Meaning");
    await pressButton("Close");

    expect(getHeading("Mixed quiz")).toBeOnTheScreen();
  });

  it.each(DICT_IDS)("plays a mixed quiz of the %s base pack", async (dictId) => {
    await renderApp({ profile: { activeDictId: dictId }, dictIds: [dictId], url: "/quiz" });

    await pressButton("Start");

    expect(screen.getByText("1 / 10")).toBeOnTheScreen();
    expect(getFirstChoice()).toBeEnabled();
  });
});

describe("question", () => {
  it("marks the wrong and the right choice, with the explanation", async () => {
    const device = await startQuiz("Meaning");

    await pressButton("faux");

    expect(getButton("faux, Wrong answer")).toBeDisabled();
    expect(getButton("juste, Right answer")).toBeDisabled();
    expect(screen.getByText("Explication.")).toBeOnTheScreen();
    expect(device.haptics).toEqual(["error"]);
  });

  it("saves a double-tapped answer once", async () => {
    await startQuiz("Meaning");

    await doublePressButton("juste");
    await pressButton("Close");
    await selectTab("Progress");

    expect(screen.getByText("100% of 1")).toBeOnTheScreen();
  });

  it("stays answerable when the answer cannot be saved", async () => {
    const device = await startQuiz("Meaning");

    device.setDatabaseReadOnly(true);
    await pressButton("juste");
    expect(screen.getByText(/^That did not go through/)).toBeOnTheScreen();

    device.setDatabaseReadOnly(false);
    await pressButton("juste");
    expect(screen.getByText("Right answer")).toBeOnTheScreen();
  });

  it("is still there after a visit to its entry", async () => {
    await startQuiz("Meaning");
    const headword = getPrompt();
    await pressElement(getFirstChoice());

    await pressButton("Open the entry");
    expect(screen.getByText(`Définition de law:${headword}.`)).toBeOnTheScreen();
    await navigateBack();

    expect(getPrompt()).toBe(headword);
    expect(getButton("Continue")).toBeOnTheScreen();
  });

  it("clamps the text size of a pinch to 200%", async () => {
    await startQuiz("Meaning");

    await pinchElement(screen.getByRole("heading"), 5);
    await pressButtons(["Close", "Settings"]);

    expect(screen.getByText("200%")).toBeOnTheScreen();
  });
});

describe("ordering question", () => {
  it("can be checked only once every choice has a position", async () => {
    await startQuiz("Chronology");

    await pressButtons(["1789", "1804"]);
    expect(getButton("Check")).toBeDisabled();
    await pressButtons(["1958", "Check"]);

    expect(screen.getByText("Right answer")).toBeOnTheScreen();
  });

  it("takes a choice out of the order on a second tap", async () => {
    await startQuiz("Chronology");

    await pressButtons(["1958", "1789", "1958"]);

    expect(getButton(/position/)).toHaveAccessibleName("1789, position 1");
  });

  it("shows the right positions after a wrong order", async () => {
    await startQuiz("Chronology");

    await pressButtons(["1789", "1958", "1804", "Check"]);

    expect(getButton("1789, position 1, Right answer")).toBeOnTheScreen();
    expect(getButton("1958, position 3, Wrong answer")).toBeOnTheScreen();
  });
});

describe("score screen", () => {
  it("gives the score and the missed word, and Done shows the new accuracy", async () => {
    const missedHeadword = await finishQuiz();
    expect(screen.getByText("9/10")).toBeOnTheScreen();
    expect(getButton(missedHeadword)).toBeOnTheScreen();

    await pressButton("Done");

    expect(getButton("90% correct")).toHaveTextContent(/^Meaning/);
  });

  it("replays only the missed question", async () => {
    const missedHeadword = await finishQuiz();

    await pressButton("Replay my mistakes");
    expect(getPrompt()).toBe(missedHeadword);

    await pressButtons(["juste", "Continue"]);
    expect(getHeading("A perfect score!")).toBeOnTheScreen();
  });

  it("adds the missed word to review", async () => {
    const missedHeadword = await finishQuiz();

    await pressButtons(["Add them to review", "Done"]);
    await selectTab("My words");
    await pressButton("Review 1 word");

    expect(getHeading(missedHeadword)).toBeOnTheScreen();
  });

  it("starts ten new questions on Play again", async () => {
    await finishQuiz();

    await pressButton("Play again");

    expect(screen.getByText("1 / 10")).toBeOnTheScreen();
    expect(getButton("juste")).toBeEnabled();
  });
});
