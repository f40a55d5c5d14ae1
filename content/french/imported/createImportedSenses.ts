import { deduplicateBy } from "../../../domain/collections";
import type { SenseBody } from "../../../domain/entry";
import { getWordClass } from "../grammar";
import { alignSimplifiedTexts } from "./alignSimplifiedTexts";
import { cleanDefinition } from "./cleanText";
import { type ContentFilter, hasIntimateTerm } from "./contentFilter";
import type { ImportContext } from "./importContext";
import { hasWordClass, type ImportedSense, type Section } from "./importedWord";
import { formatLabels } from "./labels";

export const SIMPLIFIED_LEVEL = 2;
export const WIKTIONNAIRE_LEVEL = 4;

function findSimplifiedTexts(
  { simplifiedRecords }: ImportContext,
  headword: string,
  sections: Section[]
): Map<ImportedSense, string> {
  const textBySense = new Map<ImportedSense, string>();
  for (const record of simplifiedRecords.get(headword) ?? []) {
    const senses = sections
      .filter((section) => hasWordClass(section, getWordClass(record.grammar)))
      .flatMap((section) => section.senses);
    const textByIndex = alignSimplifiedTexts(
      senses.map(({ text }) => text),
      record.senses.flatMap(({ text }) => cleanDefinition(text) ?? [])
    );
    senses.forEach((sense, index) => {
      const text = textByIndex.get(index);
      if (text) {
        textBySense.set(sense, text);
      }
    });
  }
  return textBySense;
}

/** A wrong alignment must not attach the rewording of a crude sense to a harmless one. */
function isSafeRewording(filter: ContentFilter, sense: ImportedSense, text: string): boolean {
  return (
    !filter.isCrudeSense({ text, labels: sense.labels }) &&
    (hasIntimateTerm(sense.text) || !hasIntimateTerm(text))
  );
}

/**
 * Returns one sense per Wiktionnaire definition, with the simplified text that rewords it as its
 * lower level. `entryGrammar` is the grammar that the entry shows under its headword.
 */
export function createImportedSenses(
  context: ImportContext,
  headword: string,
  sections: Section[],
  entryGrammar: string
): SenseBody[] {
  const { words, filter } = context;
  const simplifiedTexts = findSimplifiedTexts(context, headword, sections);
  const isProperName = (word: string): boolean =>
    words.get(word)?.some(({ grammar }) => grammar === "nom propre") ?? false;
  const senses = deduplicateBy(
    sections.flatMap((section) => section.senses.map((sense) => ({ sense, section }))),
    ({ sense, section }) => getWordClass(section.grammar) + sense.text
  );

  return senses.map(({ sense, section: { grammar } }, index) => {
    // A crude example betrays a secondary sense. It does not hide the main sense of a word.
    const hasCrudeExample = [sense.example, sense.quotation?.text].some(
      (text) => text && filter.isCrudeText(text)
    );
    const isAllowed = index === 0 && filter.isAllowedWord(headword);
    const isRestricted =
      !isAllowed && (filter.isRestrictedSense(sense) || (hasCrudeExample && index > 0));
    const { example, quotation }: Partial<ImportedSense> =
      hasCrudeExample && !isRestricted ? {} : sense;
    const text = simplifiedTexts.get(sense);
    const isSimplified =
      text && !isRestricted && (isAllowed || isSafeRewording(filter, sense, text));
    return {
      grammar: grammar === entryGrammar ? undefined : grammar,
      labels: formatLabels(sense.labels, isProperName),
      textByLevel: {
        [SIMPLIFIED_LEVEL]: isSimplified ? text : undefined,
        [WIKTIONNAIRE_LEVEL]: sense.text,
      },
      exampleByLevel: example ? { [WIKTIONNAIRE_LEVEL]: example } : undefined,
      quotations: quotation && [quotation],
      isRestricted: isRestricted || undefined,
    };
  });
}
