import { parseEntryId } from "../../../domain/entryId";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { createContentFilter, hasIntimateTerm } from "../imported/contentFilter";
import { readWordLists } from "../wordLists";
import { listTokens } from "./roots";

/** Returns a predicate that rejects an item with a restricted word in any of its texts. */
export function createSafetyCheck(
  entries: EntryDraft[],
  dataDirectory: string
): (item: QuizItemDraft) => boolean {
  const { isCrudeText } = createContentFilter(readWordLists(dataDirectory));
  const restrictedHeadwords = new Set(
    entries.filter((entry) => entry.isRestricted).map(({ id }) => parseEntryId(id).headword)
  );
  return ({ instruction, prompt, choices, explanation }) => {
    const text = [instruction, prompt, ...choices, explanation].join("\n");
    return (
      !isCrudeText(text) &&
      !hasIntimateTerm(text) &&
      !listTokens(text).some((token) => restrictedHeadwords.has(token))
    );
  };
}
