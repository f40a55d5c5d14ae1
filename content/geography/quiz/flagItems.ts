import type { QuizImage, QuizItemBody } from "../../../domain/quizItem";
import { createRandom } from "../../../domain/random";
import type { QuizItemDraft } from "../../types";
import { applyFrenchTypography } from "../../typography";
import { formatGenitive } from "../countryNames";
import type { ResolvedCountry } from "../resolveCountries";
import { pickChoices } from "./pickChoices";

type FlagCountry = ResolvedCountry & { image: QuizImage };

const VARIANTS = ["name", "image"] as const;

/** Asked about in addition to the states that world-countries lists as independent. */
const ADDITIONAL_CODES = ["PS", "XK"];

/** Flags that differ only by a shade, their proportions or a small emblem. */
const SIMILAR_FLAG_GROUPS = [
  ["TD", "RO", "AD", "MD"],
  ["ID", "MC", "SG", "PL"],
  ["NL", "LU", "PY"],
  ["AU", "NZ"],
  ["FJ", "TV"],
  ["CO", "EC", "VE"],
  ["NI", "SV", "HN"],
  ["ML", "SN", "GN"],
  ["QA", "BH"],
  ["SI", "SK", "RU"],
  ["EG", "IQ", "YE"],
  ["JO", "PS", "SD"],
  ["IN", "NE"],
  ["BO", "GH"],
];

export function isInFlagQuiz({ isIndependent, code }: ResolvedCountry): boolean {
  return isIndependent || ADDITIONAL_CODES.includes(code);
}

function hasSimilarFlag(left: FlagCountry, right: FlagCountry): boolean {
  return SIMILAR_FLAG_GROUPS.some(
    (codes) => codes.includes(left.code) && codes.includes(right.code)
  );
}

function createPrompt(
  variant: (typeof VARIANTS)[number],
  country: FlagCountry,
  choices: FlagCountry[]
): Pick<QuizItemBody, "prompt" | "promptImage" | "choiceImages"> {
  if (variant === "name") {
    return { prompt: applyFrenchTypography("Quel est ce pays ?"), promptImage: country.image };
  }
  return {
    prompt: applyFrenchTypography(`Quel est le drapeau ${formatGenitive(country.name)} ?`),
    choiceImages: choices.map(({ image }) => image),
  };
}

function createExplanation({ name, image: { description } }: FlagCountry): string {
  const clause = description.charAt(0).toLowerCase() + description.slice(1);
  return applyFrenchTypography(`Drapeau ${formatGenitive(name)} : ${clause}`);
}

export function createFlagItems(countries: ResolvedCountry[]): QuizItemDraft[] {
  const candidates = countries
    .filter(isInFlagQuiz)
    .flatMap((country): FlagCountry[] =>
      country.flagAsset && country.flag
        ? [{ ...country, image: { name: country.flagAsset, description: country.flag } }]
        : []
    );
  return candidates.flatMap((country) =>
    VARIANTS.flatMap((variant): QuizItemDraft[] => {
      const choices = pickChoices(
        { answer: country, level: country.level, candidates },
        (candidate, picked) =>
          ![country, ...picked].some((other) => hasSimilarFlag(candidate, other)),
        createRandom(`${country.id}flags${variant}`)
      );
      if (!choices) {
        return [];
      }
      return [
        {
          type: "flags",
          variant,
          entryId: country.id,
          minLevel: country.level,
          ...createPrompt(variant, country, choices),
          choices: choices.map(({ headword }) => headword),
          answer: choices.indexOf(country),
          explanation: createExplanation(country),
        },
      ];
    })
  );
}
