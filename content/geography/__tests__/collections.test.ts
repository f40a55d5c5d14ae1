import { COUNTRY_COLLECTION } from "../countryCollection";
import { createFeatureCollection } from "../featureCollection";
import { createCountryRecord } from "./fixtures";

function listCountryMessages(...records: Parameters<typeof createCountryRecord>[0][]) {
  return COUNTRY_COLLECTION.checkRecords?.(
    records.map((fields) => createCountryRecord(fields))
  ).map(({ message }) => message);
}

function listFeatureMessages(fields: object) {
  const collection = createFeatureCollection(() => [createCountryRecord()]);
  const feature = collection.schema.parse({
    headword: "Hekla",
    domain: "mountains",
    kind: "volcan",
    level: 4,
    child: "Montagne de feu.",
    text: "Volcan actif.",
    ...fields,
  });
  return collection.checkRecords?.([feature]).map(({ message }) => message);
}

describe("country validation", () => {
  const haiti = { name: "Haïti", code: "HT" };
  const dominicanRepublic = { name: "la République dominicaine", code: "DO" };

  it("accepts symmetric neighbours", () => {
    expect(listCountryMessages(haiti, dominicanRepublic)).toEqual([]);
  });

  it("reports an asymmetric border on both countries", () => {
    expect(listCountryMessages(haiti, { ...dominicanRepublic, neighbours: [] })).toEqual([
      "asymmetric border: HT lists DO, which omits it",
      "asymmetric border: DO omits HT, which lists it",
    ]);
  });

  it("rejects a duplicate code", () => {
    expect(listCountryMessages({}, { name: "Thulé" })).toContain("duplicate code=IS");
  });

  it.each([
    [{ neighbours: ["NO"] }, "no other country has code=NO"],
    [{ sovereign: "DK" }, "no country has code=DK"],
    [{ related: ["GL"] }, "no country has code=GL"],
    [{ code: "ZZ" }, "code=ZZ does not start with"],
    [{ code: "AQ" }, "expected a currency"],
    [{ demonyms: ["Islandais"], flag: "La croix islandaise." }, 'must not contain "Islandais"'],
    [{ capitals: ["Islandeville"] }, "expected a capitalQuestion"],
    [{ capitalQuestion: "Où est Reykjavik ?" }, "expected a capitalQuestion"],
  ])("rejects %j", (fields, expectedMessage) => {
    expect(listCountryMessages(fields)).toEqual([expect.stringContaining(expectedMessage)]);
  });
});

describe("feature validation", () => {
  it("rejects an unknown country", () => {
    expect(listFeatureMessages({ countries: ["Islande", "Thulé"] })).toEqual([
      'no country has headword="Thulé"',
    ]);
  });

  it("rejects the id of a country", () => {
    expect(listFeatureMessages({ headword: "Islande" })).toEqual([
      "geography:Islande is a country: expected a homograph",
    ]);
  });

  it("accepts the headword of a country with a homograph suffix", () => {
    expect(listFeatureMessages({ headword: "Islande", homograph: "ile" })).toEqual([]);
  });
});
