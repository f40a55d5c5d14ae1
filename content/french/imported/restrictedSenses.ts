import {
  type ContentFilter,
  extendsPreviousSense,
  hasIntimateTerm,
  hasRestrictedLabel,
} from "./contentFilter";
import type { ImportContext } from "./importContext";
import type { ImportedSense, Section } from "./importedWord";

export function hasCrudeExample(filter: ContentFilter, sense: ImportedSense): boolean {
  return [sense.example, sense.quotation?.text].some((text) => text && filter.isCrudeText(text));
}

/**
 * Returns the senses that children must not see. The main sense of a common word needs a direct
 * signal. For any other sense a hint is enough, since hiding it wrongly costs a child little.
 */
export function findRestrictedSenses(
  { filter, findFrequency }: ImportContext,
  headword: string,
  sections: Section[]
): Set<ImportedSense> {
  const mainSense = sections[0]?.senses[0];
  const restrictedSenses = sections.flatMap(({ senses }) => {
    const crudeFlags = senses.map(filter.isCrudeSense);
    return senses.filter((sense, index) => {
      const hasSignal = crudeFlags[index] || hasRestrictedLabel(sense.labels);
      if (sense === mainSense) {
        const isObscure = findFrequency(headword) === undefined && hasIntimateTerm(sense.text);
        return (hasSignal || isObscure) && !filter.isAllowedSense(headword, sense);
      }
      return (
        hasSignal ||
        hasIntimateTerm(sense.text) ||
        hasCrudeExample(filter, sense) ||
        (crudeFlags[index - 1] && extendsPreviousSense(sense))
      );
    });
  });
  return new Set(restrictedSenses);
}
