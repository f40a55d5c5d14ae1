import fc from "fast-check";

import { cleanQuery } from "../cleanQuery";
import { listEdits } from "../listEdits";
import { SEARCH_RULES } from "../searchRules";

const textArbitrary = fc.oneof(
  fc.string({ unit: "grapheme" }),
  fc.string({ unit: fc.constantFrom(..."rhkyVJÉœǢİΣςᾳῥ’᾽·,;- \u00A0\u0301\u200B") })
);

describe.each(["french", "latin", "greek"] as const)("the %s normalizer", (dictId) => {
  const { normalize } = SEARCH_RULES[dictId];

  it.each<[string, (text: string) => string]>([
    ["its own output", normalize],
    ["decomposed accents", (text) => text.normalize("NFD")],
    ["outer whitespace", (text) => ` ${text}\n`],
  ])("gives the same key for %s", (_, transformText) => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(normalize(transformText(text))).toBe(normalize(text));
      }),
      { seed: 1, numRuns: 1000 }
    );
  });
});

describe("cleanQuery", () => {
  it("gives a query the typography of headwords", () => {
    expect(cleanQuery("  l'e\u0301te\u0301 \u00A0indien\t")).toBe("l’été indien");
  });

  it("counts an emoji as one of its 100 characters", () => {
    expect(cleanQuery(`a${"🙂".repeat(200)}`)).toBe(`a${"🙂".repeat(99)}`);
  });
});

it("lists each deletion, transposition, substitution and insertion", () => {
  expect(new Set(listEdits("ab", "x"))).toEqual(new Set("a b ba xb ax xab axb abx".split(" ")));
});
