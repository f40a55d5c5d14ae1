import { clampLevel } from "../../../domain/level";
import { createRandom } from "../../../domain/random";
import { createOrdering, pickDistractors } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import type { ResolvedCountry } from "../resolveCountries";

const MIN_CHRONOLOGY_LEVEL = 3;

/** The history of a country is learnt later than its name. */
const LEVEL_OFFSET = 1;

/** Wide enough that dating a state from its proclamation or its recognition gives the same order. */
const MIN_YEAR_GAP = 12;

export function createChronologyItems(countries: ResolvedCountry[]): QuizItemDraft[] {
  const states = countries.flatMap(({ id, headword, level, independence }) =>
    independence ? [{ id, headword, level: level + LEVEL_OFFSET, year: independence }] : []
  );
  return states.flatMap((state): QuizItemDraft[] => {
    const random = createRandom(`${state.id}chronology`);
    const minLevel = clampLevel(Math.max(MIN_CHRONOLOGY_LEVEL, state.level));
    const otherStates = pickDistractors(
      states.filter(({ level }) => level <= minLevel),
      (candidate, picked) =>
        [state, ...picked].every(({ year }) => Math.abs(year - candidate.year) >= MIN_YEAR_GAP),
      random
    );
    if (!otherStates) {
      return [];
    }
    const orderedStates = [state, ...otherStates].sort((left, right) => left.year - right.year);
    return [
      {
        type: "chronology",
        entryId: state.id,
        minLevel,
        prompt: "Classez ces pays par date d’indépendance, de la plus ancienne à la plus récente.",
        ...createOrdering(
          orderedStates.map(({ headword }) => headword),
          random
        ),
        explanation: `${orderedStates.map(({ headword, year }) => `${headword} (${year})`).join(", ")}.`,
      },
    ];
  });
}
