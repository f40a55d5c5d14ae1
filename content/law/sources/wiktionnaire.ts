import { cleanDefinition, findStandardSpelling } from "../../french/imported/cleanText";
import {
  type CoreSense,
  type CoreWord,
  readCoreWords,
} from "../../french/sources/wiktionnaireCore";
import { applyFrenchTypography } from "../../typography";
import { hasLegalVocabulary } from "./classification";
import type { ImportedSense } from "./importedSense";

const LAW_LABEL_PATTERN = /\bdroit\b|^juri|^justice|^fiscal|législation|^procédure|^notariat/i;
/** These labels also cover office life and protocol, so the text must be about law too. */
const ADJACENT_LABEL_PATTERN = /^administrati|^diplomatie|douane/i;
const EXCLUDED_LABEL_PATTERN = /^(?:argot|familier|populaire|vulgaire|injurieux|péjoratif|figuré)/i;
const IMPLIED_LABEL_PATTERN =
  /^(?:droit|justice|jurisprudence|administration|administratif|législation|france|en particulier|par extension)$/i;
const REGION_LABEL_PATTERN =
  /^(?:Belgique|Canada|États-Unis|Luxembourg|Québec|Royaume-Uni|Suisse)$/;
/** A cross-reference, the feminine of another term, or the lead-in of a list of subsenses. */
const NON_DEFINITION_PATTERN = /^(?:Synonyme|Voir|→|Celle) |:$/;

function isLawSense({ labels, text }: CoreSense): boolean {
  const hasLabel = (pattern: RegExp): boolean => labels.some((label) => pattern.test(label));
  return (
    (hasLabel(LAW_LABEL_PATTERN) ||
      (hasLabel(ADJACENT_LABEL_PATTERN) && hasLegalVocabulary(text))) &&
    !hasLabel(EXCLUDED_LABEL_PATTERN) &&
    !NON_DEFINITION_PATTERN.test(text) &&
    !findStandardSpelling(text)
  );
}

function formatLabel(label: string): string {
  return REGION_LABEL_PATTERN.test(label) ? label : label.charAt(0).toLowerCase() + label.slice(1);
}

function listLawSenses({ headword, sections }: CoreWord): ImportedSense[] {
  return sections.flatMap(({ partOfSpeech, grammar, senses }) =>
    senses.filter(isLawSense).map(({ text, labels }) => ({
      sourceId: "wiktionnaire-core",
      headword: applyFrenchTypography(headword),
      text: cleanDefinition(text) ?? "",
      grammar: partOfSpeech === "noun" ? undefined : grammar,
      labels: labels.filter((label) => !IMPLIED_LABEL_PATTERN.test(label)).map(formatLabel),
      topic: labels.join(" "),
      aliases: [],
    }))
  );
}

export function readWiktionnaireSenses(sourcesDirectory: string): ImportedSense[] {
  return Array.from(readCoreWords(sourcesDirectory), listLawSenses)
    .flat()
    .filter(({ text }) => text);
}
