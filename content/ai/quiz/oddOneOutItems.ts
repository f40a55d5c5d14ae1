import { groupBy } from "../../../domain/collections";
import { LEVELS } from "../../../domain/level";
import { createRandom } from "../../../domain/random";
import { foldText } from "../../../domain/search/foldText";
import { createChoices, pickDistractors } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { applyFrenchTypography } from "../../typography";
import { CATEGORIES, type Category } from "../categories";
import { type AuthoredTerm, getTermId } from "../termCollection";

type CategorizedTerm = AuthoredTerm & { category: Category };

function hasCategory(term: AuthoredTerm): term is CategorizedTerm {
  return term.category !== undefined;
}

function getFirstWord({ headword }: AuthoredTerm): string | undefined {
  return foldText(headword).split(" ")[0];
}

/** Creates the item at the lowest level that has enough `members`, or returns undefined. */
function createItem(
  outlier: CategorizedTerm,
  category: Category,
  members: CategorizedTerm[]
): QuizItemDraft | undefined {
  const entryId = getTermId(outlier);
  const random = createRandom(`${entryId}oddOneOut${category}`);
  for (const minLevel of LEVELS.filter((level) => level >= outlier.minLevel)) {
    const distractors = pickDistractors(
      members,
      // Three names that start with « loi » would give the answer away.
      (member, picked) =>
        member.minLevel <= minLevel && !picked.map(getFirstWord).includes(getFirstWord(member)),
      random
    )?.map(({ headword }) => headword);
    if (distractors) {
      return {
        type: "oddOneOut",
        entryId,
        variant: category,
        minLevel,
        prompt: applyFrenchTypography(
          `Trois de ces termes désignent ${CATEGORIES[category].plural}. Quel est l’intrus ?`
        ),
        ...createChoices(outlier.headword, distractors, random),
        explanation: applyFrenchTypography(
          `L’intrus, « ${outlier.headword} », fait partie ${CATEGORIES[outlier.category].plural}.`
        ),
      };
    }
  }
  return undefined;
}

/** Creates one item per categorized term and per other category of its group. */
export function createOddOneOutItems(terms: AuthoredTerm[]): QuizItemDraft[] {
  const categorizedTerms = terms.filter(hasCategory);
  return [...groupBy(categorizedTerms, (term) => term.category)].flatMap(([category, members]) =>
    categorizedTerms
      .filter((term) => term.category !== category)
      .filter((term) => CATEGORIES[term.category].group === CATEGORIES[category].group)
      .flatMap((outlier) => createItem(outlier, category, members) ?? [])
  );
}
