import { DATA_DIRECTORY } from "../../paths";
import { createContentFilter } from "../imported/contentFilter";
import { readWordLists } from "../wordLists";

const filter = createContentFilter(readWordLists(DATA_DIRECTORY));

describe("isAllowedSense", () => {
  it("accepts the informal main sense of an allowlisted word", () => {
    expect(filter.isAllowedSense("godasse", { text: "Soulier.", labels: ["populaire"] })).toBe(
      true
    );
  });

  it("rejects a sense that contains a blocklisted word", () => {
    expect(filter.isAllowedSense("tutu", { text: "Cul.", labels: [] })).toBe(false);
  });

  it("rejects a sense with a vulgar label", () => {
    expect(filter.isAllowedSense("c", { text: "Une injure.", labels: ["Vulgaire"] })).toBe(false);
  });
});

describe("isCrudeSense", () => {
  it("flags an unlabelled slur that is defined by its target", () => {
    expect(filter.isCrudeSense({ text: "Homme homosexuel.", labels: [] })).toBe(true);
  });

  it("does not flag a neutral mention of the same group", () => {
    expect(filter.isCrudeSense({ text: "Hostile aux homosexuels.", labels: [] })).toBe(false);
  });
});

describe("isRestrictedWord", () => {
  const section = { sourceId: "test", grammar: "nom", senses: [{ text: "Un mot.", labels: [] }] };

  it.each(["enjuiver", "désenjuiver", "ratonner", "arbi", "squaw", "négrophile"])(
    "restricts %s without a label",
    (headword) => {
      expect(filter.isRestrictedWord(headword, section)).toBe(true);
    }
  );

  it("does not restrict an allowlisted compound of a blocklisted word", () => {
    expect(filter.isRestrictedWord("pique-niquer", section)).toBe(false);
  });
});
