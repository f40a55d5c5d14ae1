import type { Quote } from "../../../domain/entry";
import { headwordSchema } from "../../authored/fields";
import type { SourceName } from "../../sources/sources";
import type { Declension } from "../declension";
import { getWordClass, PRONOMINAL_VERB_GRAMMAR, type WordClass } from "../grammar";
import type { CoreRelatedWord } from "../sources/wiktionnaireCore";

export type ImportedSense = {
  text: string;
  labels: readonly string[];
  example?: string;
  quotation?: Quote;
};

/** The senses of one homograph for one part of speech, from one source. */
export type Section = {
  sourceId: SourceName;
  grammar: string;
  senses: ImportedSense[];
  pronunciation?: string;
  etymology?: string;
  declension?: Declension;
  variants?: string[];
  synonyms?: CoreRelatedWord[];
  antonyms?: CoreRelatedWord[];
  derivatives?: CoreRelatedWord[];
};

/** The sections of each headword. */
export type ImportedWords = Map<string, [Section, ...Section[]]>;

const PRONOMINAL_INFINITIVE = /^(?:se |s’)([\p{L}-]+)$/u;

export function hasWordClass(section: Section, ...wordClasses: WordClass[]): boolean {
  return wordClasses.includes(getWordClass(section.grammar));
}

/**
 * Adds `section` unless an earlier source covers its word class: the sources are extractions of
 * the same pages at different dates. « se baigner » becomes a section of « baigner ».
 */
export function addSection(words: ImportedWords, spelling: string, section: Section): void {
  const phrase = headwordSchema.safeParse(spelling).data;
  if (!phrase || section.senses.length === 0) {
    return;
  }
  const infinitive = hasWordClass(section, "verb") && PRONOMINAL_INFINITIVE.exec(phrase)?.[1];
  const headword = infinitive || phrase;
  const newSection = infinitive ? { ...section, grammar: PRONOMINAL_VERB_GRAMMAR } : section;
  const sections = words.get(headword);
  const isCovered = sections?.some(
    (other) =>
      other.sourceId !== section.sourceId && hasWordClass(other, getWordClass(newSection.grammar))
  );
  if (!isCovered) {
    words.set(headword, sections ? [...sections, newSection] : [newSection]);
  }
}
