import { enterSampleProfile, type Tour, type TourContext } from "./tour";

async function visitEntry(
  { app, visitScreen }: TourContext,
  name: string,
  query: string,
  headword = query
) {
  await app.openEntry(query, headword);
  await visitScreen(`entry-${name}`, /modèle de langage/);
  await app.getText(/modèle de langage/).scrollIntoViewIfNeeded();
  await visitScreen(`entry-${name}-end`, /modèle de langage/);
  await app.goBack();
}

export const FRENCH_TOUR: Tour = {
  name: "French",
  run: async (context) => {
    const { app, visitScreen } = context;
    await enterSampleProfile(context, "Camille");
    await visitScreen("discover", "Synonymes");
    await app.press("Tous les dictionnaires");
    await visitScreen("dictionary-menu", "Non installé");
    await app.press(/^Français Installé/, "radio");
    await app.openTab("Rechercher");
    await visitScreen("search-empty", /Tapez un mot/);
    await app.search("ortografe");
    await visitScreen("search-suggestions", "Orthographes proches");
    await app.search("con");
    await visitScreen("search-results", "connaître");
    await visitEntry(context, "french", "éphémère");
    await app.search("allions");
    await visitScreen("search-form", /Forme du verbe aller/);
    await app.openEntry("allions", "aller");
    await visitScreen("entry-verb", "Conjugaison");
    await app.press("Conjugaison");
    await visitScreen("conjugation", "nous allions");
    await app.goBack();
    await app.goBack();
    await app.search("");
    await visitScreen("search-recent", "Recherches récentes");
  },
};

export const CLASSICS_TOUR: Tour = {
  name: "Latin and Greek",
  run: async (context) => {
    const { app, visitScreen } = context;
    await enterSampleProfile(context, "Camille", ["latin", "greek"]);
    await app.press("Latin", "radio");
    await app.getText(/^Synonymes$/).waitFor({ state: "hidden" });
    await visitScreen("discover-latin", "Trop facile");
    await app.openTab("Rechercher");
    await visitEntry(context, "latin", "rosam", "rosa");
    await app.press("Grec", "radio");
    await visitEntry(context, "greek", "ἔλυσα", "λύω");
    await app.search("");
    await visitScreen("search-browse", "Parcourir");
    await app.press(/^Alphabet/);
    await visitScreen("alphabet", "Β β");
  },
};

export const SPECIALIST_TOUR: Tour = {
  name: "law, geography and AI",
  run: async (context) => {
    const { app, visitScreen } = context;
    await enterSampleProfile(context, "Camille", ["law", "geography", "ai"]);
    await app.openTab("Rechercher");
    await app.search("contrat");
    await visitScreen("search-other-dictionary", "Aussi dans");
    await app.press("Droit", "radio");
    await visitEntry(context, "law", "usufruit");
    await visitEntry(context, "ruling", "arrêt Blanco", "Blanco");
    await app.search("");
    await app.press(/^Grands arrêts/);
    await visitScreen("rulings", "Toutes les juridictions");
    await app.goBack();
    await app.press("IA", "radio");
    await app.openEntry("backpropagation", "rétropropagation");
    await app.press("Expert", "tab");
    await visitScreen("entry-ai", "Formalisme");
    await app.goBack();
    await app.press("Géographie", "radio");
    await visitEntry(context, "country", "Portugal");
    await visitEntry(context, "long-name", "Saint-Vincent-et-les-Grenadines");
    await app.openTab("Découvrir");
    await visitScreen("discover-geography", "Trop facile");
  },
};
