import { z } from "zod";

import { createEntryId } from "../../domain/entryId";
import type { Collection, RecordIssue } from "../authored/collection";
import {
  createKeySchema,
  headwordSchema,
  homographSchema,
  levelSchema,
  proseSchema,
} from "../authored/fields";
import { getCountryId } from "./countryNames";
import type { CountryRecord } from "./countrySchema";
import { FEATURE_DOMAIN_TITLES } from "./domains";
import { listDefinitions } from "./texts";

const featureSchema = z.strictObject({
  headword: headwordSchema,
  homograph: homographSchema.optional(),
  domain: createKeySchema(FEATURE_DOMAIN_TITLES),
  kind: proseSchema,
  level: levelSchema,
  child: proseSchema,
  text: proseSchema,
  length: z.number().positive().max(70_000).optional(),
  area: z.number().positive().max(200_000_000).optional(),
  elevation: z.number().min(-450).max(8849).optional(),
  depth: z.number().positive().max(11_100).optional(),
  population: z.int().positive().max(80_000_000).optional(),
  countries: z.array(headwordSchema).default([]),
  related: z.array(proseSchema).default([]),
  otherNames: z.array(headwordSchema).default([]),
  formerNames: z.array(headwordSchema).default([]),
  demonyms: z.array(headwordSchema).default([]),
});

export type Feature = z.infer<typeof featureSchema>;

export function getFeatureId({ headword, homograph }: Feature): string {
  return createEntryId("geography", headword, homograph);
}

function checkFeatures(features: Feature[], countries: CountryRecord[]): RecordIssue<Feature>[] {
  const countryIds = new Set(countries.map(getCountryId));
  return features.flatMap((record) => {
    const id = getFeatureId(record);
    if (countryIds.has(id)) {
      return [{ record, path: ["headword"], message: `${id} is a country: expected a homograph` }];
    }
    return record.countries
      .filter((headword) => !countryIds.has(createEntryId("geography", headword)))
      .map((headword) => ({
        record,
        path: ["countries"],
        message: `no country has headword="${headword}"`,
      }));
  });
}

export function createFeatureCollection(readCountries: () => CountryRecord[]): Collection<Feature> {
  return {
    dictId: "geography",
    name: "features",
    schema: featureSchema,
    getId: getFeatureId,
    getDefinedWord: ({ headword }) => headword,
    listDefinitions,
    checkRecords: (features) => checkFeatures(features, readCountries()),
  };
}
