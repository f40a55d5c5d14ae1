import { expect } from "@playwright/test";

import { createSampleProfilesBackup } from "../../dev/sampleProfiles";
import type { DictId } from "../../domain/dictionary";
import type { PalierPage } from "../support/PalierPage";

export type TourContext = {
  app: PalierPage;
  textScale: number;
  /** Called on each screen or state, once `expectedText` is visible. */
  visitScreen: (name: string, expectedText?: string | RegExp) => Promise<void>;
};

/** A walk through some screens. The accessibility test and the screenshot script share them. */
export type Tour = {
  name: string;
  expectedError?: RegExp;
  run: (context: TourContext) => Promise<void>;
};

export async function importSampleProfiles({ app, textScale }: TourContext, usedDictIds: DictId[]) {
  await app.page.goto("/");
  await app.importBackup({ ...createSampleProfilesBackup(new Date(), textScale), usedDictIds });
  await app.press("Fermer le message");
}

export async function enterSampleProfile(
  context: TourContext,
  name: string,
  dictIds: DictId[] = []
) {
  const { app } = context;
  await importSampleProfiles(context, dictIds);
  await app.press(new RegExp(`^${name}`));
  await app.press("Réglages");
  await expect(app.getText(new RegExp(`^${dictIds.length + 1} installés? sur`))).toBeVisible();
  await app.goBack();
}
