import { execFileSync } from "node:child_process";

import { expect } from "@playwright/test";

import { getPackFile } from "../content/paths";
import { TEST_PREVIEW_PORT, TEST_SERVER_PORT } from "../dev/ports";
import { runServerScript, TEST_SERVER_ENVIRONMENT } from "../dev/scripts/packServer";
import { test } from "./support/test";

test("acceptance check 8: downloading Geography makes the flag quiz available", async ({
  app,
  page,
}) => {
  await app.createProfile();
  await page.route("**/packs/*", async (route) => {
    await expect(app.getControl(/Téléchargement.*Géographie/, "progressbar")).toBeVisible();
    await route.continue();
  });

  await app.downloadDictionary("Géographie");

  await app.openTab("Quiz");
  await app.press("Géographie", "radio");
  await app.press(/^Drapeaux/);
  await expect(app.getChoices()).toHaveCount(4);
});

test("acceptance check 9: deleting Geography keeps the statistics and prompts a download", async ({
  app,
}) => {
  await app.createProfile();
  await app.downloadDictionary("Géographie");
  await app.openTab("Quiz");
  await app.press("Géographie", "radio");
  await app.press(/^Drapeaux/);
  await app.answerQuestions(3);
  await app.press("Fermer");
  await app.openTab("Progrès");
  const accuracy = await app.getText(/% sur 3$/).innerText();

  await app.manageDictionaries(async () => {
    await app.press("Supprimer, Géographie");
    await expect(app.getControl("Télécharger, Géographie")).toBeVisible();
  });

  await expect(app.getText(accuracy)).toBeVisible();
  await app.openTab("Quiz");
  await expect(app.getText("Téléchargez ce dictionnaire dans les Réglages")).toBeVisible();
});

test("acceptance check 10: a download offline shows the message and changes nothing", async ({
  app,
  context,
}) => {
  await app.createProfile();
  await app.press("Réglages");
  await app.press(/^Dictionnaires/);
  await expect(app.getControl("Rechercher des mises à jour")).toBeEnabled();
  await context.setOffline(true);

  await app.press("Télécharger, Latin");

  await expect(app.getText(/Pas de connexion/)).toBeVisible();
  await expect(app.getControl("Télécharger, Latin")).toBeVisible();
});

test("offers and installs a Latin version published through the CLI", async ({ app }, {
  outputDir,
}) => {
  await app.createProfile();
  await app.downloadDictionary("Latin");
  execFileSync(
    "npm",
    [
      "run",
      "content",
      "--",
      "build",
      "latin",
      "--pack-version",
      "9999999999",
      "--output-directory",
      outputDir,
    ],
    { stdio: "pipe" }
  );
  await runServerScript(TEST_SERVER_ENVIRONMENT, "cli", "publish", getPackFile(outputDir, "latin"));

  await app.manageDictionaries(async () => {
    await app.press("Mettre à jour, Latin");
    await expect(app.page.getByText(/^Installé/)).toBeVisible();
  });

  await app.page.goto("/settings/about");
  await expect(app.getText("version 9999999999")).toBeVisible();
});

test("calls nothing but the manifest and the requested pack", async ({ app, context }) => {
  const requestedUrls = new Set<string>();
  context.on("request", (request) => requestedUrls.add(request.url().replace(/-\d+\.db$/, "")));

  await app.createProfile();
  await app.downloadDictionary("Droit");
  await app.press("Ajouter aux favoris");
  for (const tab of ["Mes mots", "Quiz", "Progrès", "Rechercher"]) {
    await app.openTab(tab);
  }
  await app.openEntry("maison");

  const outboundUrls = [...requestedUrls].filter(
    (url) => !url.includes(`//localhost:${TEST_PREVIEW_PORT}/`)
  );
  expect(outboundUrls).toEqual([
    `http://localhost:${TEST_SERVER_PORT}/manifest`,
    `http://localhost:${TEST_SERVER_PORT}/packs/law`,
  ]);
});
