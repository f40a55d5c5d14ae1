import { createLinks } from "../../../content/links";
import { createEntryDraft, createQuizItemDraft } from "../../../dev/node/buildTinyPack";
import { findEntry } from "../entries";
import { listFeedEntryIds } from "../feed";
import { readList } from "../lists";
import type { Pack } from "../pack";
import { listStoredQuizItems } from "../quizItems";
import { findExactMatch, lookUpWord, searchEntries } from "../search";
import { createTestPack, searchHeadwords, suggestHeadwords } from "./testPacks";

const ENTRIES = [
  createEntryDraft("french:juron", {
    isRestricted: true,
    aliases: [{ kind: "variant", text: "blasphème" }],
  }),
  createEntryDraft("french:mot", {
    senses: [
      { textByLevel: { 1: "Sens cru." }, isRestricted: true },
      { textByLevel: { 1: "Sens neutre." } },
    ],
    etymology: "Origine crue.",
    isEtymologyRestricted: true,
    links: {
      synonyms: createLinks("french", ["juron"]),
      family: createLinks("french", ["juron"]),
      etymons: createLinks("latin", ["probrum"]),
    },
  }),
];

let pack: Pack;

beforeAll(async () => {
  const items = ENTRIES.map(({ id }) => ({ entryId: id }));
  pack = await createTestPack(
    {
      entries: ENTRIES,
      lists: [{ id: "all", title: { fr: "Tout", en: "All" }, items }],
      listFormGroups: (entry) =>
        entry.isRestricted ? [[{ form: "jurons", morph: "plural" }]] : [],
      createQuizItems: () => ENTRIES.map(({ id }) => createQuizItemDraft(id)),
    },
    { isExternalEntryRestricted: (entryId) => entryId === "latin:probrum" }
  );
});

describe.each([
  { level: 1, expectedCount: 0 },
  { level: 3, expectedCount: 0 },
  { level: 4, expectedCount: 1 },
] as const)("a profile of level $level gets $expectedCount", ({ level, expectedCount }) => {
  it.each([
    ["findEntry", findEntry, "french:juron"],
    ["lookUpWord", lookUpWord, "juron"],
    ["findExactMatch", findExactMatch, "juron"],
  ])("restricted entry from %s", async (_, findResult, input) => {
    expect([await findResult(pack, input, level)].filter(Boolean)).toHaveLength(expectedCount);
  });

  it.each(["juron", "jur", "jurons", "le juron", "blasphème", "blas"])(
    "restricted result for %s",
    async (query) => {
      expect(await searchHeadwords(pack, query, level)).toHaveLength(expectedCount);
    }
  );

  it.each(["jruon", "jurrond"])("restricted suggestion for %s", async (query) => {
    expect(await suggestHeadwords(pack, query, level)).toHaveLength(expectedCount);
  });

  it("restricted list row", async () => {
    expect(await readList(pack, "all", level)).toHaveLength(1 + expectedCount);
  });

  it("restricted sense", async () => {
    expect((await findEntry(pack, "french:mot", level))?.senses).toHaveLength(1 + expectedCount);
  });

  it("restricted etymology", async () => {
    const entry = await findEntry(pack, "french:mot", level);
    expect([entry?.etymology].filter(Boolean)).toHaveLength(expectedCount);
  });

  it.each(["synonyms", "family", "etymons"] as const)("restricted link in %s", async (relation) => {
    const entry = await findEntry(pack, "french:mot", level);
    expect(entry?.links[relation] ?? []).toHaveLength(expectedCount);
  });
});

it("summarizes an entry by its first unrestricted sense", async () => {
  const { results } = await searchEntries(pack, "mot", 1);
  expect(results[0]?.summary?.textByLevel).toEqual({ 1: "Sens neutre." });
});

it("keeps a restricted entry out of the feed", async () => {
  expect(await listFeedEntryIds(pack, [0, 1])).toEqual(["french:mot"]);
});

it("keeps a restricted entry out of the quizzes", async () => {
  const items = await listStoredQuizItems(pack, [0, 1]);
  expect(items.map(({ entryId }) => entryId)).toEqual(["french:mot"]);
});
