import { expect, type Locator, type Page } from "@playwright/test";

import { test } from "./support/test";

type Point = { x: number; y: number };

const TOUCH_STEP_COUNT = 20;

test.use({ hasTouch: true });

/** Moves one finger along each path, all at the same time. */
async function dragFingers(page: Page, paths: [Point, Point][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const ratio = step / TOUCH_STEP_COUNT;
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * ratio,
      y: start.y + (end.y - start.y) * ratio,
    }));
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function swipeLeft(locator: Locator) {
  const { x, y, width, height } = await locator.evaluate((element) =>
    element.getBoundingClientRect().toJSON()
  );
  await dragFingers(locator.page(), [
    [
      { x: x + width - 10, y: y + height / 2 },
      { x: x + 10, y: y + height / 2 },
    ],
  ]);
}

test("acceptance check 5: a swipe removes a starred word and shows the empty message", async ({
  app,
}) => {
  await app.createProfile();
  await app.page.goto("/entry?entryId=french:maison");
  await app.press("Ajouter aux favoris");
  await expect(app.getControl("Retirer des favoris")).toBeVisible();
  await app.page.goto("/words");

  await swipeLeft(app.getControl(/^maison/));

  await expect(app.getText(/Touchez l’étoile d’un mot/)).toBeVisible();
});

test("acceptance check 11: a pinch on an entry enlarges the quiz after a restart", async ({
  app,
  page,
}) => {
  await app.createProfile();
  await app.openTab("Rechercher");
  await app.openEntry("maison");

  await dragFingers(page, [
    [
      { x: 170, y: 500 },
      { x: 20, y: 500 },
    ],
    [
      { x: 220, y: 500 },
      { x: 370, y: 500 },
    ],
  ]);

  await app.goBack();
  await app.press("Réglages");
  await expect(app.getText(/^200\s%$/)).toBeVisible();
  await page.goto("/quiz-session?dictId=french");
  await expect(page.getByRole("heading").last()).toHaveCSS("font-size", "40px");
});

test("dragging the level selector previews another level", async ({ app }) => {
  await app.createProfile();
  await app.page.goto("/entry?entryId=french:maison");
  const selector = app.getControl("Niveau de lecture", "slider");

  await swipeLeft(selector);

  await expect(selector).toHaveAttribute("aria-valuetext", "CP-CE2");
});

test("a long press on a word of a definition opens its entry", async ({ app }) => {
  await app.createProfile();
  await app.page.goto("/entry?entryId=french:éphémère");

  await app.getText(/^beauté$/).click({ delay: 800 });

  await expect(app.getControl("beauté", "heading")).toBeVisible();
});

test("a vertical swipe shows the next card and starts the streak", async ({ app, page }) => {
  await app.createProfile();
  await expect(app.getText("À découvrir")).toBeAttached();

  await dragFingers(page, [
    [
      { x: 200, y: 650 },
      { x: 200, y: 150 },
    ],
  ]);

  await expect(page.getByText("À découvrir").first()).toBeInViewport();
  await expect(app.getControl("1 jour de suite")).toBeVisible();
});

test("typing replaces the query after a return from an entry", async ({ app, page }) => {
  await app.createProfile();
  await app.openTab("Rechercher");
  await app.openEntry("maison");

  await app.goBack();
  await expect(page.getByRole("searchbox")).toHaveJSProperty("selectionStart", 0);
  await page.keyboard.type("arbre");

  await expect(page.getByRole("searchbox")).toHaveValue("arbre");
});
