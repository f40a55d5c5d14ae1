import { deduplicateBy } from "../../../domain/collections";
import type { SenseBody } from "../../../domain/entry";
import { getWordClass } from "../grammar";
import { alignSimplifiedTexts } from "./alignSimplifiedTexts";
import { cleanDefinition } from "./cleanText";
import { type ContentFilter, hasIntimateTerm } from "./contentFilter";
import type { ImportContext } from "./importContext";
import { hasWordClass, type ImportedSense, type Section } from "./importedWord";
import { formatLabels } from "./labels";
import { findRestrictedSenses, hasCrudeExample } from "./restrictedSenses";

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
    (!filter.isCrudeSense({ text, labels: sense.labels }) || filter.isCrudeSense(sense)) &&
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
  const { filter } = context;
  const simplifiedTexts = findSimplifiedTexts(context, headword, sections);
  const restrictedSenses = findRestrictedSenses(context, headword, sections);
  const senses = deduplicateBy(
    sections.flatMap((section) => section.senses.map((sense) => ({ sense, section }))),
    ({ sense, section }) => section.grammar + sense.text
  );

  return senses.map(({ sense, section: { grammar } }) => {
    const isRestricted = restrictedSenses.has(sense);
    const { example, quotation }: Partial<ImportedSense> =
      !isRestricted && hasCrudeExample(filter, sense) ? {} : sense;
    const text = simplifiedTexts.get(sense);
    return {
      grammar: grammar === entryGrammar ? undefined : grammar,
      labels: formatLabels(sense.labels, context.words),
      textByLevel:
        text && !isRestricted && isSafeRewording(filter, sense, text)
          ? { [SIMPLIFIED_LEVEL]: text, [WIKTIONNAIRE_LEVEL]: sense.text }
          : { [WIKTIONNAIRE_LEVEL]: sense.text },
      exampleByLevel: example ? { [WIKTIONNAIRE_LEVEL]: example } : undefined,
      quotations: quotation && [quotation],
      isRestricted: isRestricted || undefined,
    };
  });
}
