import { AUTHORED_SOURCE_ID } from "../../domain/entry";
import type { Alias } from "../../domain/search/types";
import type { EntryDraft } from "../types";
import { createAliases, listShortNames } from "./aliases";
import { removeParenthesis } from "./countryNames";
import { type Feature, getFeatureId } from "./featureCollection";
import { createKeyFigures, formatFigure } from "./keyFigures";
import { PACKAGE_SOURCES } from "./packageData";
import type { ResolvedCountry } from "./resolveCountries";
import { createSense } from "./texts";

function formatHighestPoint({ highestPoint }: ResolvedCountry): string {
  if (typeof highestPoint === "string") {
    return highestPoint;
  }
  if (typeof highestPoint === "number") {
    return formatFigure("elevation", highestPoint);
  }
  const [name, elevation] = highestPoint;
  return `${name}, ${formatFigure("elevation", elevation)}`;
}

function listAliases(country: ResolvedCountry): Alias[] {
  return [
    ...createAliases("variant", listShortNames(country.headword)),
    ...createAliases("otherName", country.otherNames),
    ...createAliases("formerName", country.formerNames.map(removeParenthesis)),
    ...createAliases("demonym", country.demonyms),
    ...createAliases("capital", country.capitalNames),
  ].filter(({ text }) => text !== country.headword);
}

function listCapitalIds(
  { headword, capitalNames }: ResolvedCountry,
  features: Feature[]
): string[] {
  const cities = features.filter(
    ({ domain, countries }) => domain === "cities" && countries.includes(headword)
  );
  return capitalNames.flatMap((name) =>
    cities.filter((city) => [city.headword, ...city.otherNames].includes(name)).map(getFeatureId)
  );
}

export function createCountryEntry(
  country: ResolvedCountry,
  countries: ResolvedCountry[],
  features: Feature[]
): EntryDraft {
  const neighbourIds = countries
    .filter(({ code }) => country.neighbours.includes(code))
    .map(({ id }) => id)
    .sort((left, right) => left.localeCompare(right, "fr"));
  const relatedCountries = countries.filter(
    ({ code, sovereign }) =>
      code === country.sovereign || sovereign === country.code || country.related.includes(code)
  );
  const sources = Object.values(PACKAGE_SOURCES).filter(
    (source) => source !== PACKAGE_SOURCES.flags || country.flagAsset
  );
  return {
    id: country.id,
    domain: "countries",
    minLevel: country.level,
    sourceIds: [AUTHORED_SOURCE_ID, ...sources.map(({ id }) => id)],
    grammar: country.region,
    senses: [createSense(country)],
    links: {
      capitals: listCapitalIds(country, features).map((entryId) => ({ entryId })),
      neighbours: neighbourIds.map((entryId) => ({ entryId })),
      related: relatedCountries.map(({ id }) => ({ entryId: id })),
    },
    extras: {
      country: {
        flagAsset: country.flagAsset,
        flagDescription: country.flag,
        mapAsset: country.mapAsset,
        capital: country.capitals.join(", ") || "pas de capitale",
        currency: country.currency,
        languages: country.languages,
        highestPoint: formatHighestPoint(country),
        demonyms: country.demonyms,
        neighbourIds,
        flagHistory: country.flagHistory,
        formerNames: country.formerNames,
        disputedBorders: country.dispute,
      },
      keyFigures: createKeyFigures({ area: country.area }),
    },
    aliases: listAliases(country),
    hasCompleteCard: true,
  };
}
