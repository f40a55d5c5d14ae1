import { groupBy } from "../../../domain/collections";
import { formatSentence } from "../../french/imported/cleanText";
import { listSourceFiles } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";
import { applyFrenchTypography } from "../../typography";
import { hasLegalVocabulary } from "./classification";
import type { ImportedSense } from "./importedSense";
import { type FactSheetNode, readFactSheetSections } from "./readFactSheet";

type GlossaryRecord = { title: string; text: string; theme: string };

const AUDIENCES = ["particuliers", "professionnels"];
const JUSTICE_THEME = "Justice";
const MAX_HEADWORD_WORD_COUNT = 8;
const PARENTHESIS_PATTERN = /\s*\(([^)]*)\)/g;
const ACRONYM_PATTERN = /^\p{Lu}[\p{Lu}\d]+$/u;
/** These titles head a list or a note instead of naming a term. */
const HEADING_PATTERN = /[,:/«?)]|\d{2}|^(?:liste des|pays|notion de|définition) /i;

function getNodeText(node: FactSheetNode | undefined): string {
  return node?.text ?? node?.children?.map(getNodeText).join("") ?? "";
}

function getChildText(node: FactSheetNode, name: string): string {
  return applyFrenchTypography(getNodeText(node.children?.find((child) => child.name === name)));
}

function readGlossaryRecords(file: string): GlossaryRecord[] {
  const sections = readFactSheetSections(file, ["Theme", "Definition"]);
  const theme = getChildText({ children: sections }, "Theme");
  return sections
    .filter(({ name }) => name === "Definition")
    .map((node) => ({
      title: getChildText(node, "Titre"),
      text: getChildText(node, "Texte"),
      theme,
    }));
}

function findMainTheme(records: GlossaryRecord[]): string {
  const themeGroups = [...groupBy(records, ({ theme }) => theme).values()];
  return themeGroups.sort((left, right) => right.length - left.length)[0]?.[0].theme ?? "";
}

/** Every title has a capital. It is kept when `corpus` mostly writes one inside sentences too. */
function restoreCase(title: string, corpus: string): string {
  const lowerCaseTitle = title.charAt(0).toLowerCase() + title.slice(1);
  const countUses = (text: string): number =>
    corpus
      .split(text)
      .slice(0, -1)
      .filter((precedingText) => /\p{Ll}[ ’]/u.test(precedingText.slice(-2))).length;
  const isProperName =
    /^\p{L}+[\p{Lu}\d]/u.test(title) || countUses(title) > countUses(lowerCaseTitle);
  return isProperName ? title : lowerCaseTitle;
}

function createSense({ title, text, theme }: GlossaryRecord, corpus: string): ImportedSense {
  const [name = "", ...suffixes] = title.replace(PARENTHESIS_PATTERN, "").split(/ [-–] /);
  const qualifiers = [
    ...Array.from(title.matchAll(PARENTHESIS_PATTERN), ([, qualifier = ""]) => qualifier),
    ...suffixes,
  ];
  return {
    sourceId: "service-public",
    headword: restoreCase(name.trim(), corpus),
    text: formatSentence(text),
    labels: qualifiers.filter((qualifier) => !ACRONYM_PATTERN.test(qualifier)),
    topic: theme,
    aliases: qualifiers
      .filter((qualifier) => ACRONYM_PATTERN.test(qualifier))
      .map((acronym) => ({ kind: "acronym", text: acronym })),
  };
}

function isLawTerm({ headword, text, labels, topic }: ImportedSense): boolean {
  return (
    !HEADING_PATTERN.test(headword) &&
    headword.split(" ").length <= MAX_HEADWORD_WORD_COUNT &&
    (topic === JUSTICE_THEME || hasLegalVocabulary([headword, text, ...labels].join(" ")))
  );
}

/** Reads the glossary, each definition of which is repeated in every fact sheet that uses it. */
export function readServicePublicSenses(sourcesDirectory: string): ImportedSense[] {
  const records = AUDIENCES.flatMap((audience) => {
    const directory = getSourcePath(sourcesDirectory, "service-public", `data/${audience}`);
    return listSourceFiles(directory, /^F\d+\.json$/).flatMap(readGlossaryRecords);
  });
  const uniqueRecords = Array.from(
    groupBy(records, ({ title, text }) => `${title}\n${text}`).values(),
    (copies) => ({ ...copies[0], theme: findMainTheme(copies) })
  ).filter(({ title, text }) => title && text);
  const corpus = uniqueRecords.map(({ text }) => text).join("\n");
  const senses = uniqueRecords.map((record) => createSense(record, corpus)).filter(isLawTerm);
  // The general definition of a term, which has no qualifier, becomes its first sense.
  return senses.sort((left, right) => left.labels.length - right.labels.length);
}
