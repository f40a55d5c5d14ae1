import { type Random, shuffleItems } from "../../../domain/random";
import { pickDistractors } from "../../quiz/createChoices";
import type { ResolvedCountry } from "../resolveCountries";

type ChoiceRequest<Candidate> = {
  answer: Candidate;
  /** The country that the prompt names, when it is not the answer. */
  subject?: Candidate;
  level: number;
  candidates: Candidate[];
};

/**
 * Returns `answer` and its distractors in random order, or undefined when there are too few. The
 * distractors are at most one level above `level`, and from as near `subject` as possible.
 */
export function pickChoices<Candidate extends ResolvedCountry>(
  { answer, subject = answer, level, candidates }: ChoiceRequest<Candidate>,
  isAllowed: (candidate: Candidate, picked: Candidate[]) => boolean,
  random: Random
): Candidate[] | undefined {
  const levelCandidates = candidates.filter(
    (candidate) => candidate !== answer && candidate.level <= level + 1
  );
  const continentCandidates = levelCandidates.filter(
    ({ continent }) => continent === subject.continent
  );
  const regionCandidates = levelCandidates.filter(({ region }) => region === subject.region);
  const distractors =
    pickDistractors(regionCandidates, isAllowed, random) ??
    pickDistractors(continentCandidates, isAllowed, random) ??
    pickDistractors(levelCandidates, isAllowed, random);
  return distractors && shuffleItems([answer, ...distractors], random);
}
