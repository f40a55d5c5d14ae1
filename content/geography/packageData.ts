import { z } from "zod";

import type { PackSource } from "../../domain/packMetadata";
import { readJsonFile } from "../sources/readSourceFile";

export const PACKAGE_SOURCES = {
  countries: {
    id: "world-countries",
    title: "world-countries",
    license: "ODbL 1.0",
    attribution: "Mohammed Le Doze et les contributeurs de mledoze/countries",
    url: "https://github.com/mledoze/countries",
  },
  currencies: {
    id: "cldr",
    title: "Unicode CLDR",
    license: "Unicode-3.0",
    attribution: "© Unicode, Inc.",
    url: "https://github.com/unicode-org/cldr-json",
  },
  flags: {
    id: "flag-icons",
    title: "flag-icons",
    license: "MIT",
    attribution: "© Panayiotis Lipiridis",
    url: "https://github.com/lipis/flag-icons",
  },
  maps: {
    id: "world-atlas",
    title: "Natural Earth",
    license: "ISC",
    attribution: "Données Natural Earth (domaine public), world-atlas © Michael Bostock",
    url: "https://github.com/topojson/world-atlas",
  },
} satisfies Record<string, PackSource>;

const REGION_NAMES: Record<string, string> = {
  "Northern Africa": "Afrique du Nord",
  "Western Africa": "Afrique de l’Ouest",
  "Middle Africa": "Afrique centrale",
  "Eastern Africa": "Afrique de l’Est",
  "Southern Africa": "Afrique australe",
  "North America": "Amérique du Nord",
  "Central America": "Amérique centrale",
  Caribbean: "Caraïbes",
  "South America": "Amérique du Sud",
  "Western Asia": "Asie de l’Ouest",
  "Central Asia": "Asie centrale",
  "Southern Asia": "Asie du Sud",
  "Eastern Asia": "Asie de l’Est",
  "South-Eastern Asia": "Asie du Sud-Est",
  "Northern Europe": "Europe du Nord",
  "Western Europe": "Europe de l’Ouest",
  "Central Europe": "Europe centrale",
  "Eastern Europe": "Europe de l’Est",
  "Southern Europe": "Europe du Sud",
  "Southeast Europe": "Europe du Sud-Est",
  "Australia and New Zealand": "Océanie",
  Melanesia: "Océanie (Mélanésie)",
  Micronesia: "Océanie (Micronésie)",
  Polynesia: "Océanie (Polynésie)",
  Antarctic: "Régions australes",
};

const worldCountrySchema = z.object({
  cca2: z.string(),
  cca3: z.string(),
  ccn3: z.string(),
  independent: z.boolean().nullable(),
  region: z.string(),
  subregion: z.string(),
  borders: z.array(z.string()),
  area: z.number(),
});

const currencyPeriodSchema = z.object({
  _to: z.string().optional(),
  _tender: z.string().optional(),
});

const currencyDataSchema = z.object({
  supplemental: z.object({
    currencyData: z.object({
      region: z.record(z.string(), z.array(z.record(z.string(), currencyPeriodSchema))),
    }),
  }),
});

const currencyNamesSchema = z.object({
  main: z.object({
    fr: z.object({
      numbers: z.object({
        currencies: z.record(z.string(), z.object({ displayName: z.string().optional() })),
      }),
    }),
  }),
});

export type PackageCountry = {
  numericCode: string;
  isIndependent: boolean;
  continent: string;
  region?: string;
  currency?: string;
  area: number;
  neighbours: string[];
};

/** Returns the French names of the current legal tenders, by ISO 3166-1 alpha-2 code. */
function readCurrencies(): Map<string, string> {
  const { region } = readJsonFile(
    require.resolve("cldr-core/supplemental/currencyData.json"),
    currencyDataSchema
  ).supplemental.currencyData;
  const { currencies } = readJsonFile(
    require.resolve("cldr-numbers-full/main/fr/currencies.json"),
    currencyNamesSchema
  ).main.fr.numbers;
  return new Map(
    Object.entries(region).map(([code, periods]) => [
      code,
      periods
        .flatMap((period) => Object.entries(period))
        .filter(([, { _to: endDate, _tender: tender }]) => !endDate && tender !== "false")
        .flatMap(([currencyCode]) => currencies[currencyCode]?.displayName ?? [])
        .join(", "),
    ])
  );
}

/** Returns the facts of world-countries and CLDR, by ISO 3166-1 alpha-2 code. */
export function readPackageCountries(): Map<string, PackageCountry> {
  const countries = readJsonFile(
    require.resolve("world-countries/countries.json"),
    z.array(worldCountrySchema)
  );
  const currencyByCode = readCurrencies();
  return new Map(
    countries.map((country) => [
      country.cca2,
      {
        numericCode: country.ccn3,
        isIndependent: country.independent === true,
        continent: country.region,
        region: REGION_NAMES[country.subregion || country.region],
        currency: currencyByCode.get(country.cca2),
        area: country.area,
        neighbours: countries
          .filter(({ cca3 }) => country.borders.includes(cca3))
          .map(({ cca2 }) => cca2),
      },
    ])
  );
}
