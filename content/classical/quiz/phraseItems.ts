import { createRandom } from "../../../domain/random";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { PHRASES_DOMAIN } from "../phrases";
import {
  getFirstSenseText,
  getHeadword,
  getRomanizedHeadword,
  hasCommonItem,
  listSignificantWords,
  listWordStems,
} from "./quizEntry";
import { resemblesText } from "./resemblance";

type Phrase = {
  entry: EntryDraft;
  headword: string;
  literal: string;
  usage: string;
  affinityKeys: string[];
};

const VARIANTS = [
  {
    variant: "literal",
    instruction: undefined,
    formatPrompt: ({ headword }: Phrase) => `Que veut dire, mot à mot, « ${headword} » ?`,
    formatChoice: ({ literal }: Phrase) => literal,
  },
  {
    variant: "usage",
    instruction: "Quelle expression a ce sens ?",
    formatPrompt: ({ usage }: Phrase) => usage,
    formatChoice: ({ headword }: Phrase) => headword,
  },
] as const;

function createPhrase(entry: EntryDraft): Phrase[] {
  const literal = entry.extras?.literalMeaning?.replace(/\.$/, "");
  if (entry.domain !== PHRASES_DOMAIN || !literal) {
    return [];
  }
  const usage = getFirstSenseText(entry, 1);
  const affinityKeys = [literal, ...listWordStems(`${literal} ${usage}`)];
  return [{ entry, headword: getHeadword(entry), literal, usage, affinityKeys }];
}

/** « note bien » gives away « nota bene ». */
function isTransparent(entry: EntryDraft, text: string): boolean {
  return listSignificantWords(getRomanizedHeadword(entry)).some((word) =>
    resemblesText(word, text)
  );
}

export function createPhraseItems(entries: EntryDraft[]): QuizItemDraft[] {
  const phrases = entries.flatMap(createPhrase);
  return phrases.flatMap((phrase) =>
    VARIANTS.flatMap(({ variant, instruction, formatPrompt, formatChoice }) => {
      const { entry, headword, literal, usage } = phrase;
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
      if (!distractors || isTransparent(entry, phrase[variant])) {
        return [];
      }
      return {
        type: "phrases",
        entryId: entry.id,
        variant,
        minLevel: entry.minLevel,
        instruction,
        prompt: formatPrompt(phrase),
        ...createChoices(formatChoice(phrase), distractors.map(formatChoice), random),
        explanation:
          variant === "literal" ? usage : `Mot à mot, « ${headword} » veut dire « ${literal} ».`,
      };
    })
  );
}
