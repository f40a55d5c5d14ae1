// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";

import { en } from "./en";
import { fr } from "./fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export const LANGUAGES = ["fr", "en"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first of the device's languages that the app has, otherwise English. */
export function selectLanguage(deviceLanguages: string[]): Language {
  const [language = "en"] = deviceLanguages.flatMap((code) =>
    LANGUAGES.filter((candidate) => candidate === code)
  );
  return language;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { fr: { translation: fr }, en: { translation: en } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
