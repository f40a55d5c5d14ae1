import { pickIndex, type Random, shuffleItems } from "../../domain/random";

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

/** A Fisher-Yates shuffle that does its swaps on demand, so its cost follows the items taken. */
function* iterateShuffled<Item>(items: readonly Item[], random: Random): Generator<Item> {
  const swappedIndexes = new Map<number, number>();
  for (let lastIndex = items.length - 1; lastIndex >= 0; lastIndex--) {
    const index = pickIndex(lastIndex + 1, random);
    const item = items[swappedIndexes.get(index) ?? index];
    swappedIndexes.set(index, swappedIndexes.get(lastIndex) ?? lastIndex);
    if (item !== undefined) {
      yield item;
    }
  }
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
  for (const candidate of iterateShuffled(candidates, random)) {
    if (isAllowed(candidate, picked)) {
      picked.push(candidate);
    }
    if (picked.length === DISTRACTOR_COUNT) {
      return picked;
    }
  }
  return undefined;
}
