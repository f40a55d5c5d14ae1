import { deduplicateBy, groupBy } from "../../../domain/collections";
import { createRandom } from "../../../domain/random";
import { createChoices } from "../../quiz/createChoices";
import {
  listQuizDefinitions,
  maskDefinition,
  type QuizDefinition,
} from "../../quiz/quizDefinitions";
import type { EntryDraft, QuizItemDraft } from "../../types";
import { applyFrenchTypography } from "../../typography";
import { LICENCE_LEVEL } from "../levels";
import type { AuthoredTerm } from "../termCollection";

function createItem(answer: QuizDefinition, contrast: QuizDefinition): QuizItemDraft | undefined {
  // A word that both terms have, such as « nullité », does not reveal the answer.
  const [contrastStems = []] = contrast.nameStems;
  const revealingStems = answer.revealingStems.filter((stem) => !contrastStems.includes(stem));
  const prompt = maskDefinition(answer.text, revealingStems);
  if (!prompt) {
    return undefined;
  }
  const entryId = answer.entry.id;
  const variant = `${answer.textLevel} ${contrast.headword}`;
  const random = createRandom(`${entryId}distinction${variant}`);
  return {
    type: "distinction",
    entryId,
    variant,
    minLevel: answer.level,
    instruction: applyFrenchTypography("De laquelle de ces deux notions s’agit-il ?"),
    prompt,
    ...createChoices(answer.headword, [contrast.headword], random),
    explanation: applyFrenchTypography(
      `À ne pas confondre avec « ${contrast.headword} » — ${contrast.text}`
    ),
  };
}

/** Asks each pair of `contrasts` in both directions, at the levels where both terms are known. */
export function createDistinctionItems(
  terms: AuthoredTerm[],
  entries: EntryDraft[]
): QuizItemDraft[] {
  const definitions = groupBy(
    listQuizDefinitions(entries, LICENCE_LEVEL),
    ({ headword }) => headword
  );

  function createPairItems(headword: string, contrastHeadword: string): QuizItemDraft[] {
    return (definitions.get(headword) ?? []).flatMap((answer) => {
      const contrast = definitions
        .get(contrastHeadword)
        ?.find(({ level }) => level === answer.level);
      return (contrast && createItem(answer, contrast)) ?? [];
    });
  }

  const items = terms.flatMap(({ headword, contrasts }) =>
    contrasts.flatMap((contrast) => [
      ...createPairItems(headword, contrast),
      ...createPairItems(contrast, headword),
    ])
  );
  return deduplicateBy(items, ({ entryId, variant }) => `${entryId} ${variant}`);
}
