import { selectDefinition } from "./definition";
import type { VocabularyWord } from "./vocabulary";

/** One word may belong to several categories of a `group`: « café » is a fruit, a tree and a drink. */
export type Category = { name: string; group: string; genusPattern: RegExp };

/** With more senses, the first is no longer the one that a reader thinks of: « navette ». */
const MAX_SENSE_COUNT = 5;
/** Other levels may open with a metaphor: « Jeu de poète » for « hypallage ». */
const LITERAL_TEXT_LEVEL = 3;

const QUALIFIERS =
  "(?:(?:(?:sorte|espèce|genre|variété) d(?:e |’))|(?:une?|petite?s?|grande?s?|gros(?:se)?|ancien(?:ne)?) )*";

function createCategory(name: string, group: string, genus: string): Category {
  return { name, group, genusPattern: new RegExp(`^${QUALIFIERS}(?:${genus})[sx]?[ ,.]`, "i") };
}

const CATEGORIES = [
  createCategory("oiseaux", "animal", "oiseau|passereau|rapace"),
  createCategory("poissons", "animal", "poisson"),
  createCategory("insectes", "animal", "insecte|papillon|coléoptère"),
  createCategory("mammifères", "animal", "mammifère|rongeur|singe|antilope"),
  createCategory("mollusques", "animal", "mollusque"),
  createCategory("arbres ou des arbustes", "food", "arbre(?! de| qui)|arbuste|arbrisseau"),
  createCategory("plantes", "food", "plante"),
  createCategory("fruits", "food", "fruit"),
  createCategory("champignons", "food", "champignon"),
  createCategory("fromages", "food", "fromage"),
  createCategory("pâtisseries", "food", "gâteau|pâtisserie"),
  createCategory("boissons", "food", "boisson|vin(?! aigri| rendu)|eau-de-vie"),
  createCategory("vêtements", "clothing", "vêtement|manteau|veste|pantalon"),
  createCategory("tissus", "clothing", "étoffe|tissu de (?:laine|coton|soie|lin)"),
  createCategory("chaussures", "clothing", "chaussure|soulier"),
  createCategory("couvre-chefs", "clothing", "chapeau|bonnet"),
  createCategory("outils", "object", "outil"),
  createCategory("armes", "object", "arme|épée|fusil|poignard"),
  createCategory("récipients", "object", "récipient|vase"),
  createCategory("meubles", "object", "meuble"),
  createCategory("appareils", "object", "appareil|machine"),
  createCategory("véhicules", "object", "véhicule|voiture"),
  createCategory("bateaux", "object", "bateau|navire|embarcation|voilier"),
  createCategory(
    "instruments de musique",
    "object",
    "instrument (?:de musique|à vent|à cordes|à percussion)"
  ),
  createCategory("danses", "leisure", "danse"),
  createCategory("jeux", "leisure", "jeu(?! de mots| d’orgue)"),
  createCategory("sports", "leisure", "sport"),
  createCategory("poèmes", "leisure", "poème"),
  createCategory("maladies", "health", "maladie|inflammation"),
  createCategory("médicaments", "health", "médicament"),
  createCategory("os", "health", "os"),
  createCategory("domaines du savoir", "knowledge", "science"),
  createCategory("doctrines", "knowledge", "doctrine"),
  createCategory("monnaies", "measure", "monnaie|unité monétaire"),
  createCategory("unités de mesure", "measure", "unité de mesure"),
  createCategory("roches ou des minéraux", "matter", "roche|minéral|pierre précieuse"),
  createCategory("éléments chimiques", "matter", "élément chimique"),
  createCategory("métiers", "person", "ouvrier|artisan|marchand|médecin|spécialiste"),
  createCategory("militaires", "person", "soldat|militaire"),
  createCategory("bruits", "leisure", "bruit"),
];

/** Reads the category of a noun from the first words of its main definition. */
export function findCategory({
  entry,
  grammar,
  isAuthored,
  senses,
}: VocabularyWord): Category | undefined {
  const hasClearMeaning = isAuthored || entry.senses.length <= MAX_SENSE_COUNT;
  const definition = selectDefinition(senses[0]?.definitions ?? [], LITERAL_TEXT_LEVEL);
  return definition && hasClearMeaning && grammar.startsWith("nom")
    ? CATEGORIES.find(({ genusPattern }) => genusPattern.test(definition.text))
    : undefined;
}
