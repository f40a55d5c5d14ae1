import { getCountryId, removeArticle, removeParenthesis } from "./countryNames";
import type { CountryRecord } from "./countrySchema";
import { readPackageCountries } from "./packageData";

/** An authored record completed with the facts of the npm packages. */
export type ResolvedCountry = CountryRecord & {
  id: string;
  headword: string;
  capitalNames: string[];
  isIndependent: boolean;
  /** Empty when the packages do not know `code`. Validation rejects it, as it does `currency`. */
  continent: string;
  currency: string;
  neighbours: string[];
  flagAsset?: string;
  mapAsset: string;
};

export function resolveCountries(records: CountryRecord[]): ResolvedCountry[] {
  const packageCountries = readPackageCountries();
  return records.map((record) => {
    const alpha2Code = record.code.slice(0, 2);
    const ownFacts = packageCountries.get(record.code);
    const inheritedFacts = packageCountries.get(alpha2Code);
    const assetSuffix = record.code.toLowerCase();
    return {
      ...record,
      id: getCountryId(record),
      headword: removeArticle(record.name),
      capitalNames: record.capitals.map(removeParenthesis),
      isIndependent: ownFacts?.isIndependent ?? false,
      sovereign: record.sovereign ?? (ownFacts ? undefined : alpha2Code),
      continent: inheritedFacts?.continent ?? "",
      region: record.region ?? inheritedFacts?.region,
      currency: record.currency ?? inheritedFacts?.currency ?? "",
      area: record.area ?? ownFacts?.area,
      neighbours: record.neighbours ?? ownFacts?.neighbours ?? [],
      flagAsset: record.flag && `flag-${assetSuffix}`,
      mapAsset: `map-${assetSuffix}`,
    };
  });
}
