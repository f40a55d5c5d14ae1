import { createChoices } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { BLANK_MARKER, type WordPair } from "./collections";
import { createItemRandom } from "./createWordItem";
import type { EntryLookup } from "./entryLookup";
import { BLANK } from "./fillInTheBlankItems";

export function createDistinctionItems(pairs: WordPair[], findEntry: EntryLookup): QuizItemDraft[] {
  return pairs.flatMap(({ minLevel, sentences, explanation }) =>
    Object.entries(sentences).flatMap(([headword, sentence]) => {
      const distractors = Object.keys(sentences).filter((other) => other !== headword);
      const headwords = [headword, ...distractors];
      const entry = findEntry(headwords, minLevel);
      if (!entry) {
        return [];
      }
      const key = { type: "distinction", entryId: entry.id, variant: headwords.join(" ") } as const;
      return {
        ...key,
        minLevel,
        instruction: "Lequel de ces deux mots convient\u00A0?",
        prompt: sentence.replace(BLANK_MARKER, BLANK),
        explanation,
        ...createChoices(headword, distractors, createItemRandom(key)),
      };
    })
  );
}
