import fc from "fast-check";

import { createEntryDraft } from "../../../dev/node/buildTinyPack";
import type { Inflection } from "../../../domain/form";
import type { Pack } from "../pack";
import { MAX_SEARCH_RESULTS } from "../schema";
import { findExactMatch, lookUpWord, searchEntries } from "../search";
import { createTestPack, searchHeadwords, suggestHeadwords } from "./testPacks";

const LONGEST_HEADWORD = "z".repeat(100);

const FORMS: Record<string, Inflection[]> = {
  "french:porter": [
    { form: "porte", morph: "indicative present first singular" },
    { form: "porte", morph: "indicative present third singular" },
    { form: "porté", morph: "participle past masculine singular" },
  ],
};

let pack: Pack;

beforeAll(async () => {
  const headwords = ["portail", "porter", "porte", "port", "pierre", "Pierre", LONGEST_HEADWORD];
  pack = await createTestPack({
    entries: [
      createEntryDraft("french:portulan", { isRare: true }),
      createEntryDraft("french:piere", { isRare: true }),
      ...headwords.map((headword) => createEntryDraft(`french:${headword}`)),
      createEntryDraft("french:cent %"),
      createEntryDraft("french:clé", {
        aliases: [
          { kind: "variant", text: "clef" },
          { kind: "meaning", text: "solution" },
        ],
      }),
    ],
    listFormGroups: ({ id }) => [FORMS[id] ?? []],
  });
});

describe("searchEntries", () => {
  it("ranks the whole word, then common completions by frequency, then rare ones", async () => {
    const expectedHeadwords = ["port", "portail", "porter", "porte", "portulan"];
    expect(await searchHeadwords(pack, "port")).toEqual(expectedHeadwords);
  });

  it("ranks a headword before a form of a more frequent entry", async () => {
    expect(await searchHeadwords(pack, "porte")).toEqual(["porte", "porter"]);
  });

  it("ranks a verb form first after a subject", async () => {
    expect(await searchHeadwords(pack, "il porte")).toEqual(["porter", "porte"]);
  });

  it("ranks the typed case first", async () => {
    expect(await searchHeadwords(pack, "Pierre")).toEqual(["Pierre", "pierre"]);
  });

  it("labels a form with the analyses of the typed spelling only", async () => {
    const { results } = await searchEntries(pack, "porté", 7);
    expect(results[0]?.formOf).toEqual({
      form: "porté",
      morphs: ["participle past masculine singular"],
    });
  });

  it("completes an alias from its third character", async () => {
    expect(await searchHeadwords(pack, "so")).toEqual([]);
    expect(await searchHeadwords(pack, "sol")).toEqual(["clé"]);
  });

  it("suggests common words when every result is rare", async () => {
    expect(await suggestHeadwords(pack, "piere")).toEqual(["pierre", "Pierre"]);
  });

  it("suggests nothing when a common word matches", async () => {
    expect(await suggestHeadwords(pack, "porte")).toEqual([]);
  });

  it("suggests a spelling for a word pasted with its punctuation", async () => {
    expect(await suggestHeadwords(pack, "« protail »,")).toEqual(["portail"]);
  });

  it.each(["", " ", "%", "_", "p%", "p___", "'", '"', "\\", "' OR 1=1 --", "$key", "🙂", "\0"])(
    "finds nothing for %j",
    async (query) => {
      expect(await searchEntries(pack, query, 7)).toEqual({ results: [], suggestions: [] });
    }
  );

  it("matches a percent sign as text", async () => {
    expect(await searchHeadwords(pack, "cent %")).toEqual(["cent %"]);
  });

  it.each([101, 1_000_000])("cuts a query of %i characters at 100", async (length) => {
    expect(await searchHeadwords(pack, "z".repeat(length))).toEqual([LONGEST_HEADWORD]);
  });
});

describe("lookUpWord", () => {
  it("resolves a form followed by punctuation", async () => {
    expect((await lookUpWord(pack, "porté,", 7))?.headword).toBe("porter");
  });

  it("does not complete a prefix", async () => {
    expect(await lookUpWord(pack, "portai", 7)).toBeNull();
  });
});

describe("findExactMatch", () => {
  it("accepts a variant", async () => {
    expect((await findExactMatch(pack, "clef", 7))?.headword).toBe("clé");
  });

  it.each(["solution", "portai"])("rejects the translation or prefix %s", async (query) => {
    expect(await findExactMatch(pack, query, 7)).toBeNull();
  });
});

describe("precomputed prefixes", () => {
  // Two letters and one length give wide ranges, and no prefix that is a whole word.
  const wordArbitrary = fc.record({
    headword: fc.stringMatching(/^[ab]{12}$/),
    isRestricted: fc.boolean(),
  });
  const wordsArbitrary = fc.uniqueArray(wordArbitrary, {
    minLength: 450,
    maxLength: 900,
    selector: ({ headword }) => headword,
  });

  it.each([1, 7] as const)("equal a plain scan at level %i", async (level) => {
    await fc.assert(
      fc.asyncProperty(wordsArbitrary, async (words) => {
        const widePack = await createTestPack({
          entries: words.map(({ headword, isRestricted }) =>
            createEntryDraft(`french:${headword}`, { isRestricted })
          ),
        });
        expect(
          await widePack.connection.getFirstAsync("SELECT 1 FROM prefixes", [])
        ).not.toBeNull();
        for (const prefix of ["a", "b", "aa", "ab", "ba", "bb", "aba", "bbb", "abab"]) {
          const expectedHeadwords = words
            .filter((word) => word.headword.startsWith(prefix) && (level > 3 || !word.isRestricted))
            .slice(0, MAX_SEARCH_RESULTS)
            .map(({ headword }) => headword);
          expect(await searchHeadwords(widePack, prefix, level)).toEqual(expectedHeadwords);
        }
      }),
      { seed: 1, numRuns: 4, endOnFailure: true }
    );
  });
});
