import fc from "fast-check";

import { createTestPack } from "../../../database/pack/__tests__/testPacks";
import { findEntry } from "../../../database/pack/entries";
import { listForms } from "../../../database/pack/forms";
import { findImageUri } from "../../../database/pack/images";
import { decodeQuizItem, listStoredQuizItems } from "../../../database/pack/quizItems";
import { createEntryDraft, createQuizItemDraft } from "../../../dev/node/buildTinyPack";
import type { QuizItemDraft } from "../../types";

const ENTRY = createEntryDraft("french:mot");

// Lengths on both sides of the size of a compressed block.
const textsArbitrary = fc.array(
  fc
    .tuple(fc.string({ unit: "binary" }), fc.constantFrom(1, 1, 1, 40, 800))
    .map(([text, count]) => `${text}\n`.repeat(count)),
  { minLength: 1, maxLength: 40, size: "max" }
);

it("reads back the body of every entry", async () => {
  await fc.assert(
    fc.asyncProperty(textsArbitrary, async (texts) => {
      const entries = texts.map((etymology, index) =>
        createEntryDraft(`french:mot#${index}`, { etymology })
      );
      const pack = await createTestPack({ entries });
      const storedEntries = await Promise.all(entries.map(({ id }) => findEntry(pack, id, 7)));
      expect(storedEntries.map((entry) => entry?.etymology)).toEqual(texts);
    }),
    { seed: 1, numRuns: 10 }
  );
});

it("reads back the body of every quiz item, whatever its pool", async () => {
  await fc.assert(
    fc.asyncProperty(textsArbitrary, async (texts) => {
      const drafts = texts.map((prompt, index) =>
        createQuizItemDraft(ENTRY.id, { prompt, variant: `${index}`, minLevel: index % 3 ? 1 : 2 })
      );
      const pack = await createTestPack({ entries: [ENTRY], createQuizItems: () => drafts });
      const items = await listStoredQuizItems(pack, [...texts.keys()]);
      expect(new Map(items.map((item) => [item.id, decodeQuizItem(pack, item).prompt]))).toEqual(
        new Map(texts.map((text, index) => [`french:mot/synonyms/${index}`, text]))
      );
    }),
    { seed: 1, numRuns: 10 }
  );
});

it("reads back forms whose key and spelling differ in length", async () => {
  const forms = [
    { form: "œil", morph: "singular" },
    { form: "œils", morph: "plural" },
    { form: "oeils", morph: "" },
  ];
  const pack = await createTestPack({ entries: [ENTRY], listFormGroups: () => [forms] });
  expect(await listForms(pack, ENTRY.id)).toMatchObject(forms);
});

it("stores an image as a data URI", async () => {
  const renderImages = async () => [{ name: "flag", webpBytes: Buffer.from("abc") }];
  const pack = await createTestPack({ renderImages });
  expect(await findImageUri(pack, "flag")).toBe("data:image/webp;base64,YWJj");
});

it("marks the links that lead to no entry", async () => {
  const entryIds = ["french:mot", "french:absent", "latin:verbum", "latin:absens"];
  const pack = await createTestPack(
    { entries: [{ ...ENTRY, links: { related: entryIds.map((entryId) => ({ entryId })) } }] },
    { hasExternalEntry: (entryId) => entryId === "latin:verbum" }
  );
  const links = (await findEntry(pack, ENTRY.id, 7))?.links.related;
  expect(links?.map(({ isMissing = false }) => isMissing)).toEqual([false, true, false, true]);
});

it("raises a quiz on an imported entry to level 3", async () => {
  const { metadata } = await createTestPack({
    entries: [{ ...ENTRY, sourceIds: ["wiktionnaire-core"] }],
    createQuizItems: () => [createQuizItemDraft(ENTRY.id, { minLevel: 1 })],
  });
  expect(metadata.quizPools).toMatchObject([{ minLevel: 3, count: 1 }]);
});

it("rejects two entries with one id", async () => {
  await expect(createTestPack({ entries: [ENTRY, ENTRY] })).rejects.toThrow(
    "Duplicate entry id=french:mot"
  );
});

it("rejects an unrestricted entry whose senses are all restricted", async () => {
  const senses = [{ textByLevel: { 4: "Sens cru." }, isRestricted: true }];
  await expect(createTestPack({ entries: [{ ...ENTRY, senses }] })).rejects.toThrow("has no sense");
});

it.each<[Partial<QuizItemDraft>[], string]>([
  [[{}, {}], "duplicate id"],
  [[{ choices: ["a", "a"] }], "expected at least 2 distinct choices"],
  [[{ answer: 4 }], "answer=4 does not index 4 choices"],
  [[{ answer: [0, 1, 2, 2] }], "answer=0,1,2,2 does not index 4 choices"],
  [[{ choiceImages: [] }], "expected 4 choiceImages, received 0"],
  [[{ entryId: "french:absent" }], "Unknown entry id=french:absent"],
])("rejects the quiz items %j", async (items, expectedMessage) => {
  const createQuizItems = () => items.map((item) => createQuizItemDraft(ENTRY.id, item));
  await expect(createTestPack({ entries: [ENTRY], createQuizItems })).rejects.toThrow(
    expectedMessage
  );
});
