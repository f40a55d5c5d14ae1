import { createRandom } from "../../../domain/random";
import type { QuizItemDraft } from "../../types";
import { applyFrenchTypography } from "../../typography";
import { formatGenitive } from "../countryNames";
import type { ResolvedCountry } from "../resolveCountries";
import { pickChoices } from "./pickChoices";

type CapitalCountry = ResolvedCountry & { capital: string };

type Question = { variant: string; prompt: string; choiceField: "capital" | "headword" };

/** Asked about in addition to the states that world-countries lists as independent. */
const ADDITIONAL_CODES = ["PS", "XK", "TW", "CK", "NU"];

export function isInCapitalQuiz({ isIndependent, code }: ResolvedCountry): boolean {
  return isIndependent || ADDITIONAL_CODES.includes(code);
}

/** An authored question marks a capital that is disputed or evident, so it has no reverse. */
function listQuestions({ name, capital, capitalQuestion }: CapitalCountry): Question[] {
  if (capitalQuestion) {
    return [{ variant: "city", prompt: capitalQuestion, choiceField: "capital" }];
  }
  return [
    {
      variant: "city",
      prompt: `Quelle est la capitale ${formatGenitive(name)} ?`,
      choiceField: "capital",
    },
    {
      variant: "country",
      prompt: `Quel pays a pour capitale ${capital} ?`,
      choiceField: "headword",
    },
  ];
}

function createExplanation({ name, headword, capital, capitals }: CapitalCountry): string {
  const capitalList = capitals.join(", ");
  return capitalList === capital
    ? `La capitale ${formatGenitive(name)} est ${capital}.`
    : `${headword} : ${capitalList}.`;
}

/** Each country supplies only its first capital, so its other seats are never distractors. */
export function createCapitalItems(countries: ResolvedCountry[]): QuizItemDraft[] {
  const candidates = countries.filter(isInCapitalQuiz).flatMap((country): CapitalCountry[] => {
    const [capital] = country.capitalNames;
    return capital ? [{ ...country, capital }] : [];
  });
  return candidates.flatMap((country) =>
    listQuestions(country).flatMap(({ variant, prompt, choiceField }): QuizItemDraft[] => {
      const choices = pickChoices(
        { answer: country, level: country.level, candidates },
        // A prefix test, because « Jérusalem » is a defensible answer beside « Jérusalem-Est ».
        ({ capital }) => !country.capitalNames.some((name) => name.startsWith(capital)),
        createRandom(`${country.id}capitals${variant}`)
      );
      if (!choices) {
        return [];
      }
      return [
        {
          type: "capitals",
          variant,
          entryId: country.id,
          minLevel: country.level,
          prompt: applyFrenchTypography(prompt),
          choices: choices.map((choice) => choice[choiceField]),
          answer: choices.indexOf(country),
          explanation: applyFrenchTypography(createExplanation(country)),
        },
      ];
    })
  );
}
