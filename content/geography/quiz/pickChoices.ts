import { type Random, shuffleItems } from "../../../domain/random";
import { pickDistractors } from "../../quiz/createChoices";
import type { ResolvedCountry } from "../resolveCountries";

/**
 * Returns `answer` and its distractors in random order, or undefined when there are too few. The
 * distractors are at most one level above `level`, and from as near `answer` as possible.
 */
export function pickChoices<Candidate extends ResolvedCountry>(
  { answer, level, candidates }: { answer: Candidate; level: number; candidates: Candidate[] },
  isAllowed: (candidate: Candidate, picked: Candidate[]) => boolean,
  random: Random
): Candidate[] | undefined {
  const levelCandidates = candidates.filter(
    (candidate) => candidate !== answer && candidate.level <= level + 1
  );
  const continentCandidates = levelCandidates.filter(
    ({ continent }) => continent === answer.continent
  );
  const regionCandidates = levelCandidates.filter(({ region }) => region === answer.region);
  const distractors =
    pickDistractors(regionCandidates, isAllowed, random) ??
    pickDistractors(continentCandidates, isAllowed, random) ??
    pickDistractors(levelCandidates, isAllowed, random);
  return distractors && shuffleItems([answer, ...distractors], random);
}
