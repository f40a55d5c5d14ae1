import { createRandom } from "../../../domain/random";
import { createChoices } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { applyFrenchTypography } from "../../typography";
import { formatGenitive } from "../countryNames";
import type { ResolvedCountry } from "../resolveCountries";

/**
 * The distractors are authored forms on the country's own stem: another country's demonym would
 * give the answer away, and a generated suffix could produce an attested variant.
 */
export function createDemonymItems(countries: ResolvedCountry[]): QuizItemDraft[] {
  return countries.flatMap(
    ({ id, name, level, demonyms: [demonym], wrongDemonyms }): QuizItemDraft[] => {
      if (!demonym || !wrongDemonyms) {
        return [];
      }
      const genitive = formatGenitive(name);
      return [
        {
          type: "demonyms",
          entryId: id,
          minLevel: level,
          prompt: applyFrenchTypography(`Comment appelle-t-on un habitant ${genitive} ?`),
          ...createChoices(demonym, wrongDemonyms, createRandom(`${id}demonyms`)),
          explanation: `Un habitant ${genitive} est un ${demonym}.`,
        },
      ];
    }
  );
}
