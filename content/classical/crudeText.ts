import {
  type ContentFilter,
  createContentFilter,
  hasIntimateTerm,
} from "../french/imported/contentFilter";
import { readWordLists } from "../french/wordLists";
import { DATA_DIRECTORY } from "../paths";

let contentFilter: ContentFilter | undefined;

/** Glosses and descendants are French, so the blocklist of the French dictionary judges them. */
export function isCrudeText(text: string): boolean {
  contentFilter ??= createContentFilter(readWordLists(DATA_DIRECTORY));
  return contentFilter.isCrudeText(text);
}

/** Neutral anatomy can be looked up, but a quiz does not bring it up. */
export function suitsQuiz(text: string): boolean {
  return !isCrudeText(text) && !hasIntimateTerm(text);
}
