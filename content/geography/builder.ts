import { readCollection } from "../authored/readCollection";
import { createDomainLists } from "../domainLists";
import { DATA_DIRECTORY } from "../paths";
import { AUTHORED_SOURCE } from "../sources/sources";
import type { BuildContext, DictionaryBuilder, PackContent } from "../types";
import { COUNTRY_COLLECTION } from "./countryCollection";
import { createCountryEntry } from "./createCountryEntry";
import { createFeatureEntry } from "./createFeatureEntry";
import { DOMAIN_TITLES } from "./domains";
import { createFeatureCollection } from "./featureCollection";
import type * as Images from "./images/renderImages";
import { PACKAGE_SOURCES } from "./packageData";
import { createBorderItems } from "./quiz/borderItems";
import { createCapitalItems, isInCapitalQuiz } from "./quiz/capitalItems";
import { createChronologyItems } from "./quiz/chronologyItems";
import { createDemonymItems } from "./quiz/demonymItems";
import { createFlagItems, isInFlagQuiz } from "./quiz/flagItems";
import { resolveCountries } from "./resolveCountries";

function loadContent({ dataDirectory }: BuildContext): PackContent {
  const countries = resolveCountries(readCollection(COUNTRY_COLLECTION, dataDirectory));
  const features = readCollection(
    createFeatureCollection(() => countries),
    dataDirectory
  );
  // No corpus ranks these names, so the level stands in for the frequency.
  const entries = [
    ...countries.map((country) => createCountryEntry(country, countries, features)),
    ...features.map(createFeatureEntry),
  ].sort((left, right) => left.minLevel - right.minLevel);
  return {
    entries,
    sources: [AUTHORED_SOURCE, ...Object.values(PACKAGE_SOURCES)],
    lists: createDomainLists(entries, DOMAIN_TITLES),
    counts: {
      flagQuizCountries: countries.filter(isInFlagQuiz).length,
      capitalQuizCountries: countries.filter(isInCapitalQuiz).length,
    },
    createQuizItems: () => [
      ...createFlagItems(countries),
      ...createCapitalItems(countries),
      ...createDemonymItems(countries),
      ...createBorderItems(countries),
      ...createChronologyItems(countries),
    ],
    renderImages: () => {
      // Only a geography build needs sharp. An asynchronous import would delay the rendering.
      const { renderImages }: typeof Images = require("./images/renderImages");
      return renderImages(countries);
    },
  };
}

export const GEOGRAPHY_BUILDER: DictionaryBuilder = {
  collections: [
    COUNTRY_COLLECTION,
    createFeatureCollection(() => readCollection(COUNTRY_COLLECTION, DATA_DIRECTORY)),
  ],
  loadContent,
};
