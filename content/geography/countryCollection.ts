import { foldText } from "../../domain/search/foldText";
import type { Collection, RecordIssue } from "../authored/collection";
import { getCountryId, hasCommonStem, removeArticle } from "./countryNames";
import { type CountryRecord, countrySchema } from "./countrySchema";
import { isInCapitalQuiz } from "./quiz/capitalItems";
import { type ResolvedCountry, resolveCountries } from "./resolveCountries";
import { listDefinitions } from "./texts";

type Fault = [field: keyof CountryRecord, message: string];

function* iterateReferenceFaults(
  country: ResolvedCountry,
  countries: ResolvedCountry[]
): Generator<Fault> {
  const { code, continent, currency, neighbours } = country;
  if (countries.some((other) => other !== country && other.code === code)) {
    yield ["code", `duplicate code=${code}`];
  }
  if (!continent) {
    yield ["code", `code=${code} does not start with a code of world-countries`];
  } else if (!currency) {
    yield ["currency", `expected a currency: CLDR names none for code=${code}`];
  }
  for (const field of ["sovereign", "related"] as const) {
    for (const linkedCode of [country[field] ?? []].flat()) {
      if (!countries.some((other) => other.code === linkedCode)) {
        yield [field, `no country has code=${linkedCode}`];
      }
    }
  }
  for (const neighbourCode of neighbours) {
    const neighbour = countries.find((other) => other !== country && other.code === neighbourCode);
    if (!neighbour) {
      yield ["neighbours", `no other country has code=${neighbourCode}`];
    } else if (!neighbour.neighbours.includes(code)) {
      yield ["neighbours", `asymmetric border: ${code} lists ${neighbourCode}, which omits it`];
    }
  }
  // Reported on both records, because `content validate <file>` shows the issues of one file.
  for (const other of countries) {
    if (other.neighbours.includes(code) && !neighbours.includes(other.code)) {
      yield ["neighbours", `asymmetric border: ${code} omits ${other.code}, which lists it`];
    }
  }
}

function includesName(text: string, name: string): boolean {
  return foldText(text).includes(foldText(name));
}

function* iterateQuizFaults(country: ResolvedCountry): Generator<Fault> {
  const { headword, demonyms, flag, capitalQuestion } = country;
  const revealedName = flag && [headword, ...demonyms].find((name) => includesName(flag, name));
  if (revealedName) {
    yield ["flag", `the flag description is a quiz label and must not contain "${revealedName}"`];
  }
  const [capital] = country.capitalNames;
  if (!capital || !isInCapitalQuiz(country)) {
    return;
  }
  if (capitalQuestion ? includesName(capitalQuestion, capital) : hasCommonStem(headword, capital)) {
    yield ["capitalQuestion", `expected a capitalQuestion that does not reveal "${capital}"`];
  }
}

function checkCountries(records: CountryRecord[]): RecordIssue<CountryRecord>[] {
  const countries = resolveCountries(records);
  const faultsByIndex = countries.map((country) => [
    ...iterateReferenceFaults(country, countries),
    ...iterateQuizFaults(country),
  ]);
  return records.flatMap((record, index) =>
    (faultsByIndex[index] ?? []).map(([field, message]) => ({ record, path: [field], message }))
  );
}

export const COUNTRY_COLLECTION: Collection<CountryRecord> = {
  dictId: "geography",
  name: "countries",
  schema: countrySchema,
  getId: getCountryId,
  getDefinedWord: ({ name }) => removeArticle(name),
  listDefinitions,
  checkRecords: checkCountries,
};
