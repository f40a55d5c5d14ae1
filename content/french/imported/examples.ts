import type { Quote } from "../../../domain/entry";
import type { CoreExample } from "../sources/wiktionnaireCore";
import { cleanSourceText } from "./cleanText";

const YEAR_FROM_1900 = /\b(?:19|20)\d\d\b/;
const MAX_EXAMPLE_LENGTH = 200;

/** An inline citation, a cross-reference, or a cut in the quoted text. */
const UNUSABLE_EXAMPLE = /— ?\(|→|\[|\(…\)|https?:|www\./;

/** A year that fills a field of the reference, unlike the one in « La France de 1848, Seuil ». */
const PUBLICATION_YEAR = /(?:, |\()1[5-8]\d\d(?![\d-]| \p{L})/u;

function isUsable({ text }: CoreExample): boolean {
  return text.length <= MAX_EXAMPLE_LENGTH && !UNUSABLE_EXAMPLE.test(text);
}

/** Returns an example that Wiktionnaire's contributors wrote themselves. */
export function findExample(examples: CoreExample[]): string | undefined {
  const example = examples.find((candidate) => !candidate.reference && isUsable(candidate));
  return (example && cleanSourceText(example.text)) || undefined;
}

function parseQuotation({ text, reference = "" }: CoreExample): Quote[] {
  const yearIndex = reference.search(PUBLICATION_YEAR);
  // A cut reference may hide the date of its translation.
  const hasUndatedTranslation = /\btrad/i.test(reference) && reference.endsWith("…");
  if (yearIndex < 0 || hasUndatedTranslation || YEAR_FROM_1900.test(reference)) {
    return [];
  }
  const [author = "", title] = cleanSourceText(reference.slice(0, yearIndex)).split(
    /\s*[,;] (?![^«]*»|[^(]*\))/
  );
  const year = /\d{4}/.exec(reference.slice(yearIndex))?.[0];
  return [{ author, text: cleanSourceText(text), passage: title ? `${title}, ${year}` : year }];
}

/** Returns a quotation published before 1900. Later ones may be in copyright. */
export function findQuotation(examples: CoreExample[]): Quote | undefined {
  return examples.filter(isUsable).flatMap(parseQuotation)[0];
}
