import { deduplicateBy } from "../../../domain/collections";
import { applyReplacements, type Replacement } from "../../../domain/replacements";
import { applyFrenchTypography } from "../../typography";

const GLOSS_REPLACEMENTS: Replacement[] = [
  [/définition manquante ou à compléter\.?(?: \(Ajouter\))?/gi, ""],
  [/Exemple d’utilisation manquant\.?(?: \(Ajouter\))?/gi, ""],
  // A few glosses are a whole wiki page: only its first definition is kept.
  [/^[^#]*#+\s*([^#]*)#.*/s, "$1"],
  [/\s*(?:\*|==|→|\\).*/s, ""],
  [/\s*\([^)]*$/, ""],
];

/** A comma inside brackets, or before a qualifier, does not start another translation. */
const TRANSLATION_SEPARATOR = /, (?![^(]*\)|[^«]*»|en parlant |en particulier |par opposition )/;

/** Splits a gloss into its distinct translations, in French typography. */
export function parseGloss(gloss: string): string[] {
  const translations = applyReplacements(gloss, GLOSS_REPLACEMENTS)
    .split(TRANSLATION_SEPARATOR)
    .map((text) => applyFrenchTypography(text.replace(/^[\s,.:;]+|[\s,.:;]+$/g, "")))
    .map((text) => text.replace(/^(?:[ÀAY] |[DLNS]’)/, (initial) => initial.toLowerCase()))
    .filter((text) => /\p{Script=Latin}/u.test(text.replace(/\([^)]*\)/g, "")));
  return deduplicateBy(translations, (text) => text.toLowerCase());
}
