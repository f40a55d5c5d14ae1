import { createRandom } from "../../../domain/random";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import {
  areNearEquivalents,
  deduplicateDefinitions,
  listQuizDefinitions,
  maskDefinition,
  type QuizDefinition,
} from "../../quiz/definitionItems";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { applyFrenchTypography } from "../../typography";
import { LICENCE_LEVEL } from "../levels";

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
  const distractors = pickDistractors(
    candidates,
    (candidate) =>
      candidate.level === level &&
      candidate.entry.extras?.ruling?.court === entry.extras?.ruling?.court &&
      !haveCommonTerm(entry, candidate.entry) &&
      !areNearEquivalents(principle, candidate),
    random
  );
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

export function createRulingItems(rulingEntries: EntryDraft[]): QuizItemDraft[] {
  const principles = listQuizDefinitions(rulingEntries, LICENCE_LEVEL);
  return deduplicateDefinitions(principles).flatMap(
    (principle) => createItem(principle, principles) ?? []
  );
}
