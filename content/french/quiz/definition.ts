import type { Level, LevelText } from "../../../domain/level";
import { foldText } from "../../../domain/search/foldText";
import { listTextStems } from "./stems";

/** The first sentence of a level text. */
export type Definition = LevelText & { foldedText: string; stems: Set<string> };

const MAX_DEFINITION_LENGTH = 230;
const SENTENCE_BOUNDARY = /(?<=[\p{L}\d)»]{2}[.!?])\s+(?!J\.-C)(?=[\p{Lu}«])/u;

/** A cross-reference, a remark on the word itself, or a cut text. */
const UNUSABLE_DEFINITION =
  /\b(?:variante|orthographe|synonyme|abréviation|apocope|pluriel d|féminin d|participe p|définition manquante)|^voir\b|[→[…:]\.?$|[→[]/i;

/** The text leans on the sense before it: « Résultat de cette action. » */
const DEPENDENT_DEFINITION =
  /(?:^|[ ’])(?:cet|cette|ces|un tel|une telle|de tel(?:le)?s|celle-ci|celui-ci|ce(?! qu| dont| à | sur | par | en | soit| pour | avec )|(?:dit|dire|désigne|emploie) (?:aussi|encore|également)|sens (?:analogue|précédent|propre|figuré)|même (?:sens|forme|nom|usage|genre))[ ,.]/i;

/** The text tells who or what uses the word, not what it means: « Autre nom de la chélidoine. » */
const NAMING_REMARK =
  /^(?:(?:autre|ancien|(?:l’)?un des) noms?|nom (?:vernaculaire|vulgaire|usuel|commun|courant|donné)|terme (?:utilisé|employé)) /i;

export function getFirstSentence(text: string): string {
  return text.split(SENTENCE_BOUNDARY, 1).join("");
}

export function createDefinition({ level, text: fullText }: LevelText): Definition | undefined {
  const text = getFirstSentence(fullText);
  if (
    text.length > MAX_DEFINITION_LENGTH ||
    UNUSABLE_DEFINITION.test(text) ||
    NAMING_REMARK.test(text) ||
    DEPENDENT_DEFINITION.test(text)
  ) {
    return undefined;
  }

  return { level, text, foldedText: foldText(text), stems: listTextStems(text) };
}

/** Returns the definition that a reader of `level` sees. */
export function selectDefinition(definitions: Definition[], level: Level): Definition | undefined {
  return definitions.findLast((definition) => definition.level <= level) ?? definitions[0];
}
