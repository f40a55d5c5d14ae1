export type TextSegment = { offset: number; value: string; isWord: boolean };

/** A word keeps its inner hyphens and apostrophes: « arc-en-ciel », « l’arbre ». */
const WORD_PATTERN = /([\p{L}\p{M}\d]+(?:[-’][\p{L}\p{M}\d]+)*)/gu;

export function listWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/** Splits `text` into words and the runs between them. */
export function splitWords(text: string): TextSegment[] {
  let offset = 0;
  return text.split(WORD_PATTERN).map((value, index) => {
    const segment = { offset, value, isWord: index % 2 === 1 };
    offset += value.length;
    return segment;
  });
}
