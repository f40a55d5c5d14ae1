import { clampLevel } from "../../../domain/level";
import { createRandom } from "../../../domain/random";
import type { QuizItemDraft } from "../../types";
import { applyFrenchTypography, capitalizeText } from "../../typography";
import { hasCommonStem } from "../countryNames";
import type { ResolvedCountry } from "../resolveCountries";
import { pickChoices } from "./pickChoices";

const MIN_BORDER_LEVEL = 2;

/**
 * Pairs that meet only through an outlying territory, a disputed area, a bridge or a tunnel, or
 * almost meet. One is neither an answer nor a distractor for the other.
 */
const AMBIGUOUS_PAIRS = new Set(
  (
    "AF-IN AL-RS BH-SA BR-FR CA-DK CY-GB DK-SE ES-GB ES-MA FR-GB " +
    "FR-NL FR-SR IN-LK MA-MR MY-SG NA-ZW"
  ).split(" ")
);

function isAmbiguousPair(left: ResolvedCountry, right: ResolvedCountry): boolean {
  return AMBIGUOUS_PAIRS.has([left.code, right.code].sort().join("-"));
}

function createCountryItems(country: ResolvedCountry, states: ResolvedCountry[]): QuizItemDraft[] {
  const candidates = states.filter(
    (state) => state !== country && !isAmbiguousPair(country, state)
  );
  const isNeighbour = ({ code }: ResolvedCountry): boolean => country.neighbours.includes(code);
  return candidates
    .filter((state) => isNeighbour(state) && !hasCommonStem(state.headword, country.headword))
    .flatMap((answer): QuizItemDraft[] => {
      const level = clampLevel(Math.max(MIN_BORDER_LEVEL, country.level, answer.level));
      const choices = pickChoices(
        { answer, subject: country, level, candidates },
        (candidate) => !isNeighbour(candidate),
        createRandom(`${country.id}borders${answer.code}`)
      );
      if (!choices) {
        return [];
      }
      return [
        {
          type: "borders",
          variant: answer.code,
          entryId: country.id,
          minLevel: level,
          prompt: applyFrenchTypography(
            `Lequel de ces pays a une frontière terrestre avec ${country.name} ?`
          ),
          choices: choices.map(({ headword }) => headword),
          answer: choices.indexOf(answer),
          explanation: `${capitalizeText(country.name)} et ${answer.name} ont une frontière commune.`,
        },
      ];
    });
}

export function createBorderItems(countries: ResolvedCountry[]): QuizItemDraft[] {
  const states = countries.filter(({ isIndependent }) => isIndependent);
  return states.flatMap((country) => createCountryItems(country, states));
}
