import { z } from "zod";

import { formatSentence } from "../../french/imported/cleanText";
import { parseSourceRecord } from "../../sources/readSourceFile";
import { visitXmlElements, type XmlElement } from "../../sources/readXmlFile";
import { getSourcePath } from "../../sources/sources";
import { applyFrenchTypography } from "../../typography";
import type { ImportedSense } from "./importedSense";

const LAW_DOMAIN = "Droit";
const FEMININE_ENDING_PATTERN = /, -\p{L}+/gu;

const termSchema = z.object({ statut: z.string(), Terme: z.string().min(1) });

function listChildren(element: XmlElement, name: string): XmlElement[] {
  return element.children.filter((child) => child.name === name);
}

function createSenses(file: string, article: XmlElement): ImportedSense[] {
  const domains = listChildren(article, "Domaine").flatMap(({ children }) =>
    children.map(({ text }) => text.trim())
  );
  const definition = listChildren(article, "Definition")[0]?.text.trim();
  if (!domains.includes(LAW_DOMAIN) || !definition) {
    return [];
  }
  const terms = listChildren(article, "Terme").map(({ line, attributes }) =>
    parseSourceRecord({ file, line }, termSchema, attributes)
  );
  const listNames = (status: string): string[] =>
    terms
      .filter((term) => term.statut === status)
      .map((term) => applyFrenchTypography(term.Terme.replace(FEMININE_ENDING_PATTERN, "")));
  return listNames("privilegie").map((headword) => ({
    sourceId: "franceterme",
    headword,
    text: formatSentence(applyFrenchTypography(definition)),
    labels: [],
    topic: domains.join(" "),
    aliases: listNames("synonyme").map((text) => ({ kind: "otherName", text })),
  }));
}

export function readFranceTermeSenses(sourcesDirectory: string): ImportedSense[] {
  const file = getSourcePath(sourcesDirectory, "franceterme", "FranceTerme.xml");
  const senses: ImportedSense[] = [];
  visitXmlElements(file, "Article", (article) => senses.push(...createSenses(file, article)));
  return senses;
}
