import { deduplicateBy } from "../../../domain/collections";
import { createRandom } from "../../../domain/random";
import { createOrdering, pickDistractors } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { LICENCE_LEVEL } from "../levels";
import { type AuthoredRuling, getRulingId, sortByDate } from "../rulingCollection";

/** Students learn the year of a ruling, not its day. */
const MIN_YEAR_GAP = 3;

function getYear(ruling: AuthoredRuling): number {
  return Number(ruling.date.slice(0, 4));
}

function createItem(ruling: AuthoredRuling, rulings: AuthoredRuling[]): QuizItemDraft | undefined {
  const entryId = getRulingId(ruling);
  const random = createRandom(`${entryId}chronology`);
  const otherRulings = pickDistractors(
    rulings.filter(({ domain }) => domain === ruling.domain),
    (candidate, picked) =>
      [ruling, ...picked].every(
        (other) => Math.abs(getYear(other) - getYear(candidate)) >= MIN_YEAR_GAP
      ),
    random
  );
  if (!otherRulings) {
    return undefined;
  }
  const orderedRulings = sortByDate([ruling, ...otherRulings]);
  const names = orderedRulings.map(({ headword }) => headword);
  const datedNames = orderedRulings.map((other) => `${other.headword} (${getYear(other)})`);
  return {
    type: "chronology",
    entryId,
    minLevel: LICENCE_LEVEL,
    prompt: "Classez ces décisions de la plus ancienne à la plus récente.",
    ...createOrdering(names, random),
    explanation: `${datedNames.join(", puis ")}.`,
  };
}

export function createChronologyItems(rulings: AuthoredRuling[]): QuizItemDraft[] {
  const rulingsWithoutYearInName = rulings.filter(({ headword }) => !/\d{4}/.test(headword));
  const items = rulingsWithoutYearInName.flatMap(
    (ruling) => createItem(ruling, rulingsWithoutYearInName) ?? []
  );
  return deduplicateBy(items, ({ explanation }) => explanation);
}
