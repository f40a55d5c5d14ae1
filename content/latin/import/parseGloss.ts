import { applyReplacements, type Replacement } from "../../../domain/replacements";
import { applyFrenchTypography } from "../../typography";

const GLOSS_REPLACEMENTS: Replacement[] = [
  [/\[/g, "("],
  [/\]/g, ")"],
  [/\bqqn\b\.?/g, "quelqu’un"],
  [/\bqqc?h?\b\.?/g, "quelque chose"],
  [/oe(?=u|il)/g, "œ"],
  [/(?:^| -? ?)\d\. /g, " ; "],
  [/^= ?/, "autre forme de "],
  [/ ?([;:]) ?/g, " $1 "],
];

/** A semicolon inside brackets belongs to a remark. */
const SENSE_SEPARATOR = /;(?![^(]*\))/;

/** Splits a Collatinus gloss into senses, in French typography. */
export function parseGloss(gloss: string): string[] {
  return applyReplacements(gloss, GLOSS_REPLACEMENTS)
    .split(SENSE_SEPARATOR)
    .map((sense) => applyFrenchTypography(sense.replace(/^[\s,:-]+|[\s,:]+$/g, "")))
    .filter((sense) => /\p{L}/u.test(sense));
}
