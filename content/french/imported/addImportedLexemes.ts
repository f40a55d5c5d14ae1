import type { PackSource } from "../../../domain/packMetadata";
import { getPackSource, type SourceName } from "../../sources/sources";
import type { BuildContext } from "../../types";
import { getWordClass, type WordClass } from "../grammar";
import type { Lexeme } from "../lexeme";
import { SIMPLIFIED_SOURCE } from "../sources/wiktionnaireLearner";
import { createImportedLexeme } from "./createImportedLexeme";
import { WIKTIONNAIRE_LEVEL } from "./createImportedSenses";
import { createImportContext } from "./importContext";
import { hasWordClass, type Section } from "./importedWord";

const SOURCE_NAMES: SourceName[] = [
  "wiktionnaire-core",
  "wiktionnaire-extended",
  "wiktionnaire-learner",
  "franceterme",
  "lexique",
  "morphynet",
];

export const IMPORTED_SOURCES: PackSource[] = [
  ...SOURCE_NAMES.map(getPackSource),
  SIMPLIFIED_SOURCE,
];

/** Wiktionnaire puts the adjective « chatte » before the noun. */
function moveMainSectionFirst(
  sections: [Section, ...Section[]],
  usualClass: WordClass | undefined
): [Section, ...Section[]] {
  const mainSection = usualClass && sections.find((section) => hasWordClass(section, usualClass));
  return mainSection
    ? [mainSection, ...sections.filter((section) => section !== mainSection)]
    : sections;
}

/** Authored text wins. The import adds its senses, the pronunciation and the antonyms. */
function supplementLexeme(authored: Lexeme, { entry, verbUsage }: Lexeme): Lexeme {
  const senses = entry.senses.map((sense) => ({
    ...sense,
    textByLevel: { [WIKTIONNAIRE_LEVEL]: sense.textByLevel[WIKTIONNAIRE_LEVEL] },
    isSupplementary: true,
  }));
  const sourceIds = entry.sourceIds.filter((sourceId) => sourceId !== SIMPLIFIED_SOURCE.id);
  return {
    ...authored,
    entry: {
      ...authored.entry,
      sourceIds: [...authored.entry.sourceIds, ...sourceIds],
      pronunciation: entry.pronunciation,
      senses: [...authored.entry.senses, ...senses],
      links: { ...authored.entry.links, antonyms: entry.links?.antonyms },
      aliases: [...(authored.entry.aliases ?? []), ...(entry.aliases ?? [])],
    },
    verbUsage: authored.verbUsage ?? verbUsage,
  };
}

/** Returns the lexemes of the full dataset, the most frequent first. */
export function addImportedLexemes(
  authoredLexemes: Lexeme[],
  buildContext: BuildContext
): Lexeme[] {
  const context = createImportContext(buildContext);
  buildContext.reportProgress(`french: creating entries for ${context.words.size} imported words`);
  const lexemes = new Map(authoredLexemes.map((lexeme) => [lexeme.headword, lexeme]));
  for (const [headword, sections] of context.words) {
    const authored = lexemes.get(headword);
    const grammar = authored?.entry.grammar;
    const usualClass = grammar ? getWordClass(grammar) : context.findUsualWordClass(headword);
    const sortedSections = moveMainSectionFirst(sections, usualClass);
    const imported = createImportedLexeme(context, headword, sortedSections, grammar);
    lexemes.set(headword, authored ? supplementLexeme(authored, imported) : imported);
  }
  // Among words without a frequency, the shortest is the likeliest completion of a prefix.
  return Array.from(lexemes.values(), (lexeme) => ({
    lexeme,
    score: context.findFrequency(lexeme.headword) ?? -lexeme.headword.length,
  }))
    .sort((left, right) => right.score - left.score)
    .map(({ lexeme }) => lexeme);
}
