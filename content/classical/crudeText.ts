import { createContentFilter, hasIntimateTerm } from "../french/imported/contentFilter";
import { readWordLists } from "../french/wordLists";
import { memoize } from "../memoize";
import { DATA_DIRECTORY } from "../paths";

const getWordLists = memoize(readWordLists);
const getContentFilter = memoize(createContentFilter);

/** Glosses and descendants are French, so the blocklist of the French dictionary judges them. */
export function isCrudeText(text: string): boolean {
  return getContentFilter(getWordLists(DATA_DIRECTORY)).isCrudeText(text);
}

/** Some words are harmless inside a text, and restricted on their own. */
export function isCrudeHeadword(headword: string): boolean {
  return isCrudeText(headword) || getWordLists(DATA_DIRECTORY)("restrictedHeadwords").has(headword);
}

/** Neutral anatomy can be looked up, but a quiz does not bring it up. */
export function suitsQuiz(text: string): boolean {
  return !isCrudeText(text) && !hasIntimateTerm(text);
}
