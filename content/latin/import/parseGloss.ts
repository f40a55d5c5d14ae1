import { groupBy } from "../../../domain/collections";
import { applyReplacements, type Replacement } from "../../../domain/replacements";
import { isCrudeText } from "../../classical/crudeText";
import { applyFrenchTypography } from "../../typography";

const GLOSS_REPLACEMENTS: Replacement[] = [
  [/\[/g, "("],
  [/\]/g, ")"],
  [/\bqqn\b\.?/g, "quelqu’un"],
  [/\bqq(?:ch?|h)\b\.?/g, "quelque chose"],
  [/oe(?=u|il)/g, "œ"],
  [/(?:^| -? ?)\d\. /g, " ; "],
  [/^= ?/, "autre forme de "],
  [/ ?([;:]) ?/g, " $1 "],
];

/** A separator inside brackets belongs to a remark. */
const SENSE_SEPARATOR = /;(?![^(]*\))/;
const TRANSLATION_SEPARATOR = /,(?![^(]*\))/;

/** Crude translations become a sense of their own, so that children still see the others. */
function separateCrudeTranslations(sense: string): string[] {
  const groups = groupBy(sense.split(TRANSLATION_SEPARATOR), isCrudeText);
  return Array.from(groups.values(), (translations) => translations.join(","));
}

/** Splits a Collatinus gloss into senses, in French typography. */
export function parseGloss(gloss: string): string[] {
  return applyReplacements(gloss, GLOSS_REPLACEMENTS)
    .split(SENSE_SEPARATOR)
    .flatMap(separateCrudeTranslations)
    .map((sense) => applyFrenchTypography(sense.replace(/^[\s,:-]+|[\s,:]+$/g, "")))
    .filter((sense) => /\p{L}/u.test(sense));
}
