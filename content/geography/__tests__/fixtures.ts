import type { z } from "zod";

import { type CountryRecord, countrySchema } from "../countrySchema";

export function createCountryRecord(
  fields: Partial<z.input<typeof countrySchema>> = {}
): CountryRecord {
  return countrySchema.parse({
    name: "l'Islande",
    code: "IS",
    level: 2,
    child: "Île pleine de volcans.",
    text: "État insulaire de l'Atlantique Nord.",
    capitals: ["Reykjavik"],
    languages: ["islandais"],
    highestPoint: 2110,
    flagHistory: "Adopté en 1944.",
    ...fields,
  });
}
