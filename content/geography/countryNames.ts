import { createEntryId } from "../../domain/entryId";
import { applyReplacements, type Replacement } from "../../domain/replacements";
import { foldText } from "../../domain/search/foldText";

const STEM_LENGTH = 4;

const CONTRACTIONS: Replacement[] = [
  [/^de le /g, "du "],
  [/^de les /g, "des "],
  [/^de (?=[AEÉIOU]|Haïti)/g, "d’"],
];

/** « le Portugal » gives « Portugal ». */
export function removeArticle(name: string): string {
  return name.replace(/^(?:les? |la |l’)/, "");
}

/** « La Haye (siège du gouvernement) » gives « La Haye ». */
export function removeParenthesis(text: string): string {
  return text.replace(/ \(.*\)$/, "");
}

/** « le Portugal » gives « du Portugal ». */
export function formatGenitive(name: string): string {
  return applyReplacements(`de ${name}`, CONTRACTIONS);
}

export function getCountryId({ name }: { name: string }): string {
  return createEntryId("geography", removeArticle(name));
}

function listStems(text: string): string[] {
  return text
    .split(/\P{L}+/u)
    .filter((word) => word.length >= STEM_LENGTH)
    .map((word) => foldText(word).slice(0, STEM_LENGTH));
}

/** True when one text gives the other away: « Tunis » and « Tunisie ». */
export function hasCommonStem(left: string, right: string): boolean {
  const rightStems = listStems(right);
  return listStems(left).some((stem) => rightStems.includes(stem));
}
