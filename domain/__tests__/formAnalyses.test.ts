import {
  groupAnalyses,
  isVerbMorph,
  listMorphs,
  removeLengthMarks,
  selectInflections,
} from "../formAnalyses";
import { SEARCH_RULES } from "../search/searchRules";

const INFLECTIONS = [
  { form: "via", morph: "nominative singular" },
  { form: "viā", morph: "ablative singular" },
  { form: "viae", morph: "genitive singular" },
  { form: "viae", morph: "" },
];

it("removes length marks and keeps accents", () => {
  expect(removeLengthMarks("rŏsārum aër ψῡχή")).toBe("rosarum aër ψυχή");
});

it.each([
  ["via", ["nominative singular", "ablative singular"]],
  ["viā", ["ablative singular"]],
  ["UIÆ", ["genitive singular"]],
  ["viam", []],
])("analyses %s as %j", (text, expectedMorphs) => {
  expect(listMorphs(selectInflections(text, INFLECTIONS, SEARCH_RULES.latin))).toEqual(
    expectedMorphs
  );
});

it("groups the analyses that agree alike, without naming the indicative", () => {
  expect(
    groupAnalyses([
      "indicative imperfect first plural",
      "subjunctive present first plural",
      "plural",
    ])
  ).toEqual([
    {
      agreementTags: ["first", "plural"],
      alternatives: [["imperfect"], ["subjunctive", "present"]],
    },
    { agreementTags: ["plural"], alternatives: [] },
  ]);
});

it("takes a morph with a mood for a verb form", () => {
  expect(["participle past", "feminine plural", ""].map(isVerbMorph)).toEqual([true, false, false]);
});
