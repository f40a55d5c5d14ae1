import { enterSampleProfile, type Tour } from "./tour";

export const REVIEW_TOUR: Tour = {
  name: "My words, review and progress",
  run: async (context) => {
    const { app, visitScreen } = context;
    await enterSampleProfile(context, "Camille", ["latin"]);
    await app.openTab("Progrès");
    await visitScreen("progress", "jours de suite");
    await app.getText(/% sur/).scrollIntoViewIfNeeded();
    await visitScreen("progress-end", "Réussite par type");
    await app.openTab("Mes mots");
    await visitScreen("words", "Dictionnaire non installé");
    await app.press("En cours", "tab");
    await visitScreen("words-learning", /À revoir le/);
    await app.press(/^Réviser/);
    await visitScreen("review", "Voir la réponse");
    await app.press("Voir la réponse");
    await visitScreen("review-revealed", "6 jours");
    await app.press(/Bien/);
    await visitScreen("review-summary", "Prochaines révisions");
    await app.press("Terminer");
    await app.press("Latin", "radio");
    await app.press("S’entraîner");
    await app.press("Voir la réponse");
    await visitScreen("practice", "Je savais");
    await app.press("À revoir");
    await app.press("Voir la réponse");
    await app.press("Je savais");
    await visitScreen("practice-summary", "Mots manqués");
  },
};

export const QUIZ_TOUR: Tour = {
  name: "quizzes",
  run: async (context) => {
    const { app, visitScreen } = context;
    await enterSampleProfile(context, "Camille", ["geography"]);
    await app.openTab("Quiz");
    await visitScreen("quiz-menu", "Quiz varié");
    await app.press(/^Texte à trous/);
    await visitScreen("quiz-question", "1 / 10");
    await app.answerQuestions(10);
    await visitScreen("quiz-score", "Nouveau quiz");
    await app.press("Terminer");
    await app.press("Géographie", "radio");
    await app.press(/^Drapeaux/);
    await app.getChoices().first().click();
    await visitScreen("quiz-flags", "Voir la fiche");
    await app.press("Fermer");
    await app.press(/^Chronologie/);
    await app.getChoices().first().click();
    await visitScreen("quiz-ordering", "Valider");
    for (const choice of (await app.getChoices().all()).slice(1)) {
      await choice.click();
    }
    await app.press("Valider");
    await visitScreen("quiz-ordering-answered", "Voir la fiche");
  },
};

export const NEW_READER_TOUR: Tour = {
  name: "a child's empty screens",
  run: async (context) => {
    const { app, visitScreen } = context;
    await enterSampleProfile(context, "Léo");
    await visitScreen("discover-child", "Synonymes");
    await app.press("Trop facile");
    await visitScreen("discover-undo", /ne sera plus proposé/);
    await app.getText(/ne sera plus proposé/).waitFor({ state: "hidden" });
    await app.openTab("Mes mots");
    await visitScreen("words-empty", /Touchez l’étoile/);
    await app.openTab("Progrès");
    await visitScreen("progress-empty", /Aucune révision/);
    await app.openTab("Quiz");
    await app.getText("Distinction").scrollIntoViewIfNeeded();
    await visitScreen("quiz-menu-child", "Par type");
    await app.press("Latin", "radio");
    await visitScreen("not-installed", /Téléchargez ce dictionnaire/);
  },
};
