import { expect, type Page } from "@playwright/test";

import type { Backup } from "../../domain/backup";

type Role = Parameters<Page["getByRole"]>[0];

/** Drives the preview in French. Screens that are covered by another one are ignored. */
export class PalierPage {
  constructor(readonly page: Page) {}

  getControl(name: string | RegExp, role: Role = "button") {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async press(name: string | RegExp, role?: Role) {
    await this.getControl(name, role).click();
  }

  async openTab(name: string) {
    await this.press(new RegExp(name), "tab");
  }

  async goBack() {
    await this.page.goBack();
  }

  async createProfile(level = "Lycée") {
    await this.page.goto("/");
    await this.getControl("Prénom", "textbox").fill("Camille");
    await this.selectLevel(level);
    await this.press("Créer le profil");
    await expect(this.getControl("Trop facile")).toBeVisible();
  }

  async selectLevel(level: string) {
    await this.press(/^Niveau/);
    await this.press(new RegExp(`^${level}`), "radio");
  }

  async importBackup(backup: Backup) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.press(/^Importer une sauvegarde/);
    const buffer = Buffer.from(JSON.stringify(backup));
    await (
      await fileChooser
    ).setFiles({ name: "palier.json", mimeType: "application/json", buffer });
  }

  /** Runs `task` in the dictionary manager, then returns to the current tab. */
  async manageDictionaries(task: () => Promise<void>) {
    await this.press("Réglages");
    await this.press(/^Dictionnaires/);
    await task();
    await this.goBack();
    await expect(this.getControl(/^Dictionnaires/)).toBeVisible();
    await this.goBack();
  }

  async downloadDictionary(name: string) {
    await this.manageDictionaries(async () => {
      await this.press(`Télécharger, ${name}`);
      await expect(this.getControl(`Supprimer, ${name}`)).toBeVisible();
    });
  }

  async search(query: string) {
    await this.page.getByRole("searchbox").fill(query);
  }

  async openEntry(query: string, headword = query) {
    await this.search(query);
    await this.press(new RegExp(`^${headword} `));
    await expect(this.getControl(new RegExp(`^${headword}`), "heading")).toBeVisible();
  }

  getChoices() {
    return this.getControl("Réponses possibles", "group").getByRole("button");
  }

  async answerQuestions(questionCount: number) {
    for (let index = 0; index < questionCount; index++) {
      await this.getChoices().first().click();
      await this.press("Continuer");
    }
  }
}
