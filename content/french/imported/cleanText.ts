import { applyReplacements, type Replacement } from "../../../domain/replacements";
import { applyFrenchTypography, capitalizeText } from "../../typography";

const MARKUP_REPLACEMENTS: Replacement[] = [
  [/#\*.*/s, ""],
  [/#[\da-f]{6}\b/gi, ""],
  [/\^\((?:i?ème|e)\)/g, "ᵉ"],
  [/\^\((?:i?ère|re)\)/g, "ʳᵉ"],
  [/\^\(([-+−\d.,/a-z]{1,6})\)/g, "^$1"],
  [/\^\((?:[^()]|\([^()]*\))*\)?/g, ""],
  [/—? ?\(?https?:\S+/g, ""],
  [/\{\{.*?\}\}|<\/?[a-z]+(?: [^<>]*)?>|\[\[|\]\]|\}\}|'{2,}|\*{2,}/g, ""],
  [/(?:Modèle|Catégorie):\S+/g, ""],
  [/^\S*\\[^\\]+\\(?:masculin|féminin|pluriel)*|\\Prononciation \?\\/g, ""],
  [/\(?référence (?:nécessaire|souhaitée)\)?(?: \(résoudre le problème\))?/gi, ""],
  [/\((?:[^()]* à (?:préciser|vérifier|compléter)|Ajouter)\)/g, ""],
  [/Définition manquante ou à compléter[.…]*/gi, ""],
  [/Étymologie manquante ou incomplète\.?(?: Si vous la connaissez.*?ici\.?)?/g, ""],
  [/—? ?Voir la note sur les accords grammaticaux[^.]*\.?/g, ""],
  [/\((?:→[^()]*|\s*)\)/g, ""],
];

/** Matches wherever one of MARKUP_REPLACEMENTS could. Most texts are spared them all. */
const MARKUP_HINT =
  /[#^{}<[\]*\\→]|''|:\S|\(\s*\)|férence|manquante|à (?:pré|vér|com)|Ajouter|la note/;

const SPACING_REPLACEMENTS: Replacement[] = [
  [/\s+(?=[,)]|\.(?![a-z]))|(?<=[^.]\.)\.(?!\.)/g, ""],
  // The extraction glues these words to the previous one: « Motdérivé de ».
  [/(?:[dD]érivé|[cC]omposé)(?<=(?:[a-z]{3}|[,.])(?:[dD]érivé|[cC]omposé))(?=e? d)/g, " $&"],
];

/** A definition that quotes a work of 1900 or later, which may be in copyright. */
const INLINE_CITATION = /— \(.*(?:19|20)\d\d/;

/** What remains at the start of a text once the source has taken its labels out. */
const LEADING_RESIDUE =
  /^(?:[\s,;:.*&{}’—–-]|(?:ou|et|pluriel|réfléchi|puis) (?=[\p{Lu}(,]|ou ))+/u;

const INFLECTED_FORM = new RegExp(
  "^(?:ancienne forme de \\S+ |(?:un des|ancien|autre|variante du) )?" +
    "(?:(?:(?:masculin|féminin|singulier|pluriels?|participe passé|participe présent) )+(?:\\(.*?\\) )?" +
    "(?:\\p{L}+ ){0,2}?|\\p{L}+ personne du (?:singulier|pluriel) .*)(?:de|d’|du verbe)(?![sr] )",
  "iu"
);

const SPELLING_VARIANT =
  /^(?:\p{L}+ )?(?:variante|orthographe|graphie)\b[^.]*?(?: de | d’| pour )[«\s]*([\p{L}’ -]+)/iu;

/** Removes the wiki markup, colour codes and maintenance notices of a Wiktionnaire text. */
export function cleanSourceText(text: string): string {
  const plainText = MARKUP_HINT.test(text) ? applyReplacements(text, MARKUP_REPLACEMENTS) : text;
  return applyFrenchTypography(applyReplacements(plainText, SPACING_REPLACEMENTS)).replace(
    LEADING_RESIDUE,
    ""
  );
}

export function formatSentence(text: string): string {
  const sentence = /^\p{Script=Latin}/u.test(text) ? capitalizeText(text) : text;
  return /[.!?…][\s»)]*$/.test(sentence) ? sentence : sentence.replace(/[\s,;:—–(]*$/, ".");
}

/** Ends a text that its source cut at its last whole sentence, else at its last whole clause. */
export function closeTruncatedText(text: string): string {
  const sentences = /^.{20,}(?:\p{Ll}{2}|[)»])\.(?= \p{Lu})/su.exec(text)?.[0];
  const clauses = text.replace(/\s*\([^)]*$|[,;][^,;()]*$|\s+\S*$/, "");
  return sentences ?? `${clauses.trimEnd()}…`;
}

/** Returns undefined when `rawText` is a placeholder or only names an inflected form. */
export function cleanDefinition(rawText: string): string | undefined {
  const text = cleanSourceText(rawText)
    .replace(/^→ voir/i, "Voir")
    .replace(/→ ?voir.*/i, "")
    .replace(/^Forme pronominale d(?:e |u verbe |’)[\p{L}’-]+[\s,;:.]*/iu, "")
    .trimEnd();
  const hasContent = /[\p{L}\d]/u.test(text.replace(/^(?:\([^()]{0,30}\)\s*)+/, ""));
  return hasContent && !INFLECTED_FORM.test(text) && !INLINE_CITATION.test(text)
    ? formatSentence(text)
    : undefined;
}

/** Returns the word of which `definition` describes another spelling. */
export function findStandardSpelling(definition: string): string | undefined {
  return (SPELLING_VARIANT.exec(definition) ?? /^Voir ([\p{L}’-]+)\.$/u.exec(definition))?.[1];
}

/** Returns undefined when `rawText` is not a phonetic transcription. */
export function cleanPronunciation(rawText = ""): string | undefined {
  const text = rawText.replace(/^\^\(\(.*?\)\)/, "").replace(/^[\s\\/[]+|[\s\\/\]]+$/g, "");
  return /^[^\\^[\]?{}<A-Z\d]+$/.test(text) ? text : undefined;
}
