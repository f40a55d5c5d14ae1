import { foldText } from "../../../domain/search/foldText";
import type { Declension } from "../declension";
import type { CoreSection, CoreSense, CoreWord } from "../sources/wiktionnaireCore";
import { TRUNCATION_MARK } from "./etymology";
import { findExample, findQuotation } from "./examples";
import type { ImportedSense, Section } from "./importedWord";

const MATCHED_PREFIX_LENGTH = 40;

function listForms({ forms }: CoreSection, ...descriptions: string[]): string[] {
  return forms
    .filter(
      ({ form, description }) => descriptions.includes(description) && /^[\p{L}'’ -]+$/u.test(form)
    )
    .map(({ form }) => form.replaceAll("'", "’"));
}

function createDeclension(section: CoreSection): Declension {
  return {
    feminines: listForms(section, "féminin"),
    plurals: listForms(section, "pluriel", "masculin pluriel"),
    femininePlurals: listForms(section, "féminin pluriel"),
    isExhaustive:
      !["noun", "adj"].includes(section.partOfSpeech) ||
      section.grammar.endsWith("invariable") ||
      section.forms.length === 0,
  };
}

function createSense({ text, labels, examples }: CoreSense): ImportedSense {
  return { text, labels, example: findExample(examples), quotation: findQuotation(examples) };
}

/** The source writes « locution nominale féminin ». */
function formatCoreGrammar(grammar: string): string {
  const text = grammar.replace(" et ", " ou ");
  return text.startsWith("locution") ? text.replace(/masculin|féminin/g, "$&e") : text;
}

/** `wholeParagraphs` are the word's etymologies in a source that does not cut them. */
export function createCoreSections(word: CoreWord, wholeParagraphs: string[]): Section[] {
  function restoreParagraph(paragraph: string): string {
    const prefix = paragraph.slice(0, MATCHED_PREFIX_LENGTH);
    const wholeParagraph =
      TRUNCATION_MARK.test(paragraph) && wholeParagraphs.find((text) => text.startsWith(prefix));
    return wholeParagraph || paragraph;
  }

  const etymologies = word.etymologies.map((paragraphs) => paragraphs.map(restoreParagraph));
  return word.sections.map((section) => ({
    sourceId: "wiktionnaire-core",
    grammar: formatCoreGrammar(section.grammar),
    senses: section.senses.map(createSense),
    rawPronunciation: section.pronunciation,
    rawEtymology: etymologies[section.etymologyIndex ?? -1],
    declension: createDeclension(section),
    variants: listForms(section, "orthographe rectifiée de 1990").filter(
      (variant) => foldText(variant) !== foldText(word.headword)
    ),
    synonyms: section.synonyms,
    antonyms: section.antonyms,
    derivatives: word.derivatives,
  }));
}
