import { enterSampleProfile, importSampleProfiles, type Tour } from "./tour";

const BUNDLED_PACK_URL = /french\b.*\.db/;
const FAILED_REQUEST = /Failed to load resource/;

export const FIRST_LAUNCH_TOUR: Tour = {
  name: "first launch",
  expectedError: FAILED_REQUEST,
  run: async ({ app, visitScreen }) => {
    await app.page.route(
      BUNDLED_PACK_URL,
      async (route) => {
        await visitScreen("installing", /s’installe/);
        await route.abort();
      },
      { times: 1 }
    );
    await app.page.goto("/");
    await visitScreen("install-failed", /d’espace libre/);
    await app.press("Réessayer");
    await visitScreen("onboarding", "éphémère");
    await app.press("Créer le profil");
    await visitScreen("onboarding-invalid-name", /Saisissez un prénom/);
    await app.press(/^Niveau/);
    await visitScreen("level-menu", "Doctorat");
  },
};

export const SETTINGS_TOUR: Tour = {
  name: "profiles and settings",
  run: async (context) => {
    const { app, visitScreen } = context;
    await importSampleProfiles(context, ["latin"]);
    await visitScreen("profiles", /Qui lit/);
    await app.press(/^Camille/);
    await app.press("Réglages");
    await visitScreen("settings", "Taille du texte");
    await app.press(/^Léo/);
    await visitScreen("profile-editor", "Supprimer le profil");
    await app.goBack();
    await app.getControl(/^À propos/).scrollIntoViewIfNeeded();
    await visitScreen("settings-end", "À propos");
    await app.press(/^À propos/);
    await visitScreen("about", "D’où viennent les textes");
    await app.page.goto("/unknown");
    await visitScreen("not-found", /n’existe pas/);
  },
};

export const DOWNLOAD_TOUR: Tour = {
  name: "dictionary manager",
  expectedError: FAILED_REQUEST,
  run: async (context) => {
    const { app, visitScreen } = context;
    await enterSampleProfile(context, "Camille", ["ai"]);
    await app.page.route("**/packs/greek-*", () => undefined);
    await app.page.route("**/packs/law-*", (route) => route.fulfill({ body: "corrupted" }));
    await app.press("Réglages");
    await app.press(/^Dictionnaires/);
    await app.press("Télécharger, Grec ancien");
    await app.press("Télécharger, Droit");
    await visitScreen("dictionaries", /Téléchargement corrompu/);
    await app.page.route("**/manifest", (route) => route.abort());
    await app.press("Télécharger, Latin");
    await visitScreen("dictionaries-offline", /Pas de connexion/);
  },
};
