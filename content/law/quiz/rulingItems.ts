import { createRandom } from "../../../domain/random";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import {
  areNearEquivalents,
  deduplicateDefinitions,
  listQuizDefinitions,
  maskDefinition,
  type QuizDefinition,
} from "../../quiz/quizDefinitions";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { applyFrenchTypography } from "../../typography";
import { createRulingEntry } from "../createRulingEntry";
import { LICENCE_LEVEL } from "../levels";
import { type AuthoredRuling, getRulingId } from "../rulingCollection";

/** Two rulings on one term often state successive versions of one principle. */
function haveCommonTerm(left: EntryDraft, right: EntryDraft): boolean {
  const termIds = new Set(left.links?.terms?.map(({ entryId }) => entryId));
  return (right.links?.terms ?? []).some(({ entryId }) => termIds.has(entryId));
}

function createItem(
  principle: QuizDefinition,
  candidates: QuizDefinition[]
): QuizItemDraft | undefined {
  const { entry, headword, level, textLevel, text, nameStems } = principle;
  const variant = String(textLevel);
  const random = createRandom(`${entry.id}ruling${variant}`);
  const prompt = maskDefinition(text, nameStems[0] ?? []);
  const sameCourt = candidates.filter(
    (candidate) =>
      candidate.level === level &&
      candidate.entry.extras?.ruling?.court === entry.extras?.ruling?.court
  );
  const sameDomain = sameCourt.filter((candidate) => candidate.entry.domain === entry.domain);
  const isAllowed = (candidate: QuizDefinition): boolean =>
    !haveCommonTerm(entry, candidate.entry) && !areNearEquivalents(principle, candidate);
  const distractors =
    pickDistractors(sameDomain, isAllowed, random) ?? pickDistractors(sameCourt, isAllowed, random);
  if (!prompt || !distractors) {
    return undefined;
  }
  const distractorNames = distractors.map((distractor) => distractor.headword);
  return {
    type: "ruling",
    entryId: entry.id,
    variant,
    minLevel: level,
    instruction: applyFrenchTypography("Quelle décision a posé ce principe ?"),
    prompt,
    ...createChoices(headword, distractorNames, random),
    explanation: [`${entry.grammar}, ${headword}.`, entry.extras?.ruling?.statusNote]
      .filter(Boolean)
      .join(" "),
  };
}

export function createRulingItems(rulings: AuthoredRuling[]): QuizItemDraft[] {
  const principles = listQuizDefinitions(rulings.map(createRulingEntry), LICENCE_LEVEL);
  const skippedIds = new Set(rulings.filter((ruling) => ruling.hasRevealingName).map(getRulingId));
  return deduplicateDefinitions(principles)
    .filter(({ entry }) => !skippedIds.has(entry.id))
    .flatMap((principle) => createItem(principle, principles) ?? []);
}
