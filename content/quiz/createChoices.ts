import { iterateShuffledIndexes, type Random, shuffleItems } from "../../domain/random";

export const DISTRACTOR_COUNT = 3;

/** Returns the `choices` and `answer` of a multiple-choice item. */
export function createChoices(
  rightChoice: string,
  distractors: string[],
  random: Random
): { choices: string[]; answer: number } {
  const choices = shuffleItems([rightChoice, ...distractors], random);
  return { choices, answer: choices.indexOf(rightChoice) };
}

/** Returns the `choices` and `answer` of an ordering item. */
export function createOrdering(
  orderedChoices: string[],
  random: Random
): { choices: string[]; answer: number[] } {
  const choices = shuffleItems(orderedChoices, random);
  return { choices, answer: orderedChoices.map((choice) => choices.indexOf(choice)) };
}

/**
 * Picks DISTRACTOR_COUNT random candidates that `isAllowed` accepts beside those already picked.
 * Returns undefined when there are too few: the item must then not be emitted.
 */
export function pickDistractors<Candidate>(
  candidates: readonly Candidate[],
  isAllowed: (candidate: Candidate, picked: Candidate[]) => boolean,
  random: Random
): Candidate[] | undefined {
  const picked: Candidate[] = [];
  for (const index of iterateShuffledIndexes(candidates.length, random)) {
    const candidate = candidates[index];
    if (candidate !== undefined && isAllowed(candidate, picked)) {
      picked.push(candidate);
    }
    if (picked.length === DISTRACTOR_COUNT) {
      return picked;
    }
  }
  return undefined;
}
