import { z } from "zod";

import { groupBy } from "../../../domain/collections";
import { listSourceFiles, readJsonFile } from "../../sources/readSourceFile";
import { getSourcePath } from "../../sources/sources";
import { applyFrenchTypography } from "../../typography";
import { hasLegalVocabulary } from "./classification";
import { formatSentence, type ImportedSense } from "./importedSense";

type GlossaryRecord = { title: string; text: string; theme: string };

const AUDIENCES = ["particuliers", "professionnels"];
const JUSTICE_THEME = "Justice";
const MAX_HEADWORD_WORD_COUNT = 8;
const PARENTHESIS_PATTERN = /\s*\(([^)]*)\)/g;
const ACRONYM_PATTERN = /^\p{Lu}[\p{Lu}\d]+$/u;
/** These titles head a list or a note instead of naming a term. */
const HEADING_PATTERN = /[,:/«?]|\d{2}|^(?:Liste des|Pays|Notion de|Définition) /;

const nodeSchema = z.object({
  name: z.string().optional(),
  text: z.string().optional(),
  get children() {
    return z.array(nodeSchema).optional();
  },
});

type JsonNode = z.infer<typeof nodeSchema>;

const READ_SECTION_NAMES = ["Definition", "Theme"];

// The other sections are most of the source: they are dropped without validating their subtree.
const sectionSchema: z.ZodType<JsonNode> = z.union([
  z.object({ name: z.string().refine((name) => !READ_SECTION_NAMES.includes(name)) }),
  nodeSchema,
]);

const fileSchema = z.object({
  children: z.tuple([z.object({ children: z.array(sectionSchema) })]),
});

function getNodeText(node: JsonNode | undefined): string {
  return node?.text ?? node?.children?.map(getNodeText).join("") ?? "";
}

function getChildText(node: JsonNode, name: string): string {
  return applyFrenchTypography(getNodeText(node.children?.find((child) => child.name === name)));
}

function readGlossaryRecords(file: string): GlossaryRecord[] {
  const [publication] = readJsonFile(file, fileSchema).children;
  const theme = getChildText(publication, "Theme");
  return publication.children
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
    !HEADING_PATTERN.test(formatSentence(headword)) &&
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
