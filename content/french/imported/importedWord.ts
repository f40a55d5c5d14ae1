import type { Quote } from "../../../domain/entry";
import { MAX_QUERY_LENGTH } from "../../../domain/search/cleanQuery";
import type { Declension } from "../declension";
import { getWordClass, PRONOMINAL_VERB_GRAMMAR, type WordClass } from "../grammar";
import type { CoreRelatedWord } from "../sources/wiktionnaireCore";
import { cleanDefinition } from "./cleanText";
import { calculateSimilarity, listStems } from "./similarity";

export type ImportedSense = {
  text: string;
  labels: readonly string[];
  example?: string;
  quotation?: Quote;
};

/** The senses of one homograph for one part of speech, from one source. */
export type Section = {
  sourceId: string;
  grammar: string;
  senses: ImportedSense[];
  rawPronunciation?: string;
  /** Paragraphs, cleaned only if the entry shows them. */
  rawEtymology?: string[];
  declension?: Declension;
  variants?: string[];
  synonyms?: CoreRelatedWord[];
  antonyms?: CoreRelatedWord[];
  derivatives?: CoreRelatedWord[];
};

/** The sections of each headword. */
export type ImportedWords = Map<string, [Section, ...Section[]]>;

const MATCHED_PREFIX_LENGTH = 40;
const MIN_REWORDING_SIMILARITY = 0.25;
const SEARCHABLE_HEADWORD = /^[^#]*?[\p{L}\d][^#]*$/u;
const PRONOMINAL_INFINITIVE = /^(?:se |s’)([\p{L}-]+)$/u;

export function hasWordClass(section: Section, ...wordClasses: WordClass[]): boolean {
  return wordClasses.includes(getWordClass(section.grammar));
}

function hasSense(sections: Section[], predicate: (text: string) => boolean): boolean {
  return sections.some(({ senses }) => senses.some(({ text }) => predicate(text)));
}

/** Cleans the senses of `rawSection`, and leaves out those that `knownSections` repeat or reword. */
function listNewSenses(rawSection: Section, knownSections: Section[]): ImportedSense[] {
  const wordClass = getWordClass(rawSection.grammar);
  // An official definition is worth reading beside the one that it resembles.
  const similarSections =
    rawSection.sourceId === "franceterme"
      ? []
      : knownSections.filter((section) => hasWordClass(section, wordClass));
  return rawSection.senses.flatMap((sense) => {
    const prefix = sense.text.slice(0, MATCHED_PREFIX_LENGTH).replaceAll("'", "’");
    const isRepeated = hasSense(knownSections, (knownText) => knownText.startsWith(prefix));
    const text = isRepeated ? undefined : cleanDefinition(sense.text);
    return text && !isRewording(text, similarSections) ? [{ ...sense, text }] : [];
  });
}

function isRewording(text: string, sections: Section[]): boolean {
  let stems: Set<string> | undefined;
  return hasSense(sections, (knownText) => {
    stems ??= listStems(text);
    return (
      text === knownText ||
      calculateSimilarity(stems, listStems(knownText)) >= MIN_REWORDING_SIMILARITY
    );
  });
}

/**
 * Adds the senses of `rawSection` that no earlier source has: the sources are extractions of the
 * same pages at different dates. « se baigner » becomes a section of « baigner ».
 */
export function addSection(words: ImportedWords, spelling: string, rawSection: Section): void {
  const phrase = spelling.replaceAll("'", "’");
  if (phrase.length > MAX_QUERY_LENGTH || !SEARCHABLE_HEADWORD.test(phrase)) {
    return;
  }
  const infinitive = hasWordClass(rawSection, "verb") && PRONOMINAL_INFINITIVE.exec(phrase)?.[1];
  const headword = infinitive || phrase;
  const sections = words.get(headword);
  const grammar = infinitive ? PRONOMINAL_VERB_GRAMMAR : rawSection.grammar;
  const section = { ...rawSection, grammar };
  section.senses = listNewSenses(
    section,
    sections?.filter(({ sourceId }) => sourceId !== section.sourceId) ?? []
  );
  if (section.senses.length > 0) {
    words.set(headword, sections ? [...sections, section] : [section]);
  }
}
