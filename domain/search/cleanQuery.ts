export const MAX_QUERY_LENGTH = 100;

const OUTER_PUNCTUATION = /^[\s«"“‘’([]+|[\s»"”’)\].,;:!?…]+$/g;

/** Cuts `input` at MAX_QUERY_LENGTH characters and gives it the typography of headwords. */
export function cleanQuery(input: string): string {
  // A character takes at most two code units, so the first slice bounds the work on a huge input.
  const characters = Array.from(input.trimStart().slice(0, MAX_QUERY_LENGTH * 2));
  return characters
    .slice(0, MAX_QUERY_LENGTH)
    .join("")
    .normalize("NFC")
    .replace(/['‘ʼ`´]/g, "’")
    .replace(/\s+/g, " ")
    .trim();
}

/** Removes the quotes and sentence punctuation that come with a pasted word. */
export function trimPunctuation(query: string): string {
  return query.replace(OUTER_PUNCTUATION, "");
}
