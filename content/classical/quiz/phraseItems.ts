import { createRandom } from "../../../domain/random";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { PHRASES_DOMAIN } from "../phrases";
import { getFirstSenseText, getHeadword, hasCommonItem, listWordStems } from "./quizEntry";

type Phrase = { entry: EntryDraft; headword: string; meaning: string; affinityKeys: string[] };

const DIRECTIONS = [
  {
    variant: "meaning",
    formatPrompt: ({ headword }: Phrase) => `Que veut dire, mot à mot, « ${headword} » ?`,
    formatChoice: ({ meaning }: Phrase) => meaning,
  },
  {
    variant: "phrase",
    formatPrompt: ({ meaning }: Phrase) =>
      `Quelle expression veut dire, mot à mot, « ${meaning} » ?`,
    formatChoice: ({ headword }: Phrase) => headword,
  },
];

function createPhrase(entry: EntryDraft): Phrase[] {
  const meaning = entry.extras?.literalMeaning?.replace(/\.$/, "");
  if (entry.domain !== PHRASES_DOMAIN || !meaning) {
    return [];
  }
  const affinityKeys = [meaning, ...listWordStems(meaning)];
  return [{ entry, headword: getHeadword(entry), meaning, affinityKeys }];
}

export function createPhraseItems(entries: EntryDraft[]): QuizItemDraft[] {
  const phrases = entries.flatMap(createPhrase);
  return phrases.flatMap((phrase) =>
    DIRECTIONS.flatMap(({ variant, formatPrompt, formatChoice }) => {
      const { entry } = phrase;
      const random = createRandom(`${entry.id}phrases${variant}`);
      const distractors = pickDistractors(
        phrases,
        (candidate, picked) =>
          candidate.entry.minLevel <= entry.minLevel + 1 &&
          [phrase, ...picked].every(
            (other) => !hasCommonItem(other.affinityKeys, candidate.affinityKeys)
          ),
        random
      );
      if (!distractors) {
        return [];
      }
      return {
        type: "phrases",
        entryId: entry.id,
        variant,
        minLevel: entry.minLevel,
        prompt: formatPrompt(phrase),
        ...createChoices(formatChoice(phrase), distractors.map(formatChoice), random),
        explanation: getFirstSenseText(entry, 1),
      };
    })
  );
}
