import { createEntryId, isEntryId, parseEntryId } from "../entryId";

it("composes the accents of a headword", () => {
  expect(createEntryId("french", "e\u0301te\u0301")).toBe("french:été");
});

it.each([
  ["aujourd’hui", undefined],
  ["rapport 1:2", undefined],
  ["C#", undefined],
  ["liber", "2"],
])("parses back headword=%s with homograph=%s", (headword, homograph) => {
  expect(parseEntryId(createEntryId("ai", headword, homograph))).toEqual({
    dictId: "ai",
    headword,
  });
});

it.each(["", "rosa", "latin:", "klingon:rosa", "latin:a\nb", 3, undefined])(
  "does not take %j for an id",
  (value) => {
    expect(isEntryId(value)).toBe(false);
  }
);

it("names an id that it cannot parse", () => {
  expect(() => parseEntryId("rosa")).toThrow("Invalid entryId=rosa");
});
