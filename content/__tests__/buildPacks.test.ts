import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { findEntry } from "../../database/pack/entries";
import { createEntryDraft, createQuizItemDraft } from "../../dev/node/buildTinyPack";
import type { DictId } from "../../domain/dictionary";
import { type BuildOptions, buildPacks } from "../buildPacks";
import { buildPack } from "../pack/buildPack";
import { openPackFile } from "../pack/openPackFile";
import { DATA_DIRECTORY, getDescriptorFile, getPackFile } from "../paths";
import { writeTestFiles } from "./testFiles";

const TERMS_DIRECTORY = path.join(DATA_DIRECTORY, "ai", "terms");
const [TERMS_FILE_NAME = ""] = readdirSync(TERMS_DIRECTORY);
const TERMS_YAML = readFileSync(path.join(TERMS_DIRECTORY, TERMS_FILE_NAME), "utf8");
const AI_FILES = { "ai/terms/a.yaml": TERMS_YAML };

async function buildFiles(
  dictIds: DictId[],
  files: Record<string, string>,
  options: Partial<BuildOptions> = {}
) {
  const { outputDirectory = writeTestFiles() } = options;
  await buildPacks(dictIds, {
    dataset: "base",
    version: 1,
    dataDirectory: writeTestFiles(files),
    sourcesDirectory: writeTestFiles(),
    outputDirectory,
    reportProgress: () => undefined,
    ...options,
  });
  return outputDirectory;
}

function hashFiles(directory: string) {
  return Object.fromEntries(
    readdirSync(directory).map((name) => [
      name,
      createHash("sha256")
        .update(readFileSync(path.join(directory, name)))
        .digest("hex"),
    ])
  );
}

it("describes the pack in a file beside it", async () => {
  const directory = await buildFiles(["ai"], AI_FILES, { version: 42 });
  expect(JSON.parse(readFileSync(getDescriptorFile(directory, "ai"), "utf8"))).toEqual({
    dictId: "ai",
    version: 42,
    sizeBytes: readFileSync(getPackFile(directory, "ai")).length,
    sha256: hashFiles(directory)["ai.db"],
  });
});

it.each([
  ["the same input", TERMS_YAML],
  ["CRLF", TERMS_YAML.replaceAll("\n", "\r\n")],
  ["a BOM", `\uFEFF${TERMS_YAML}`],
  ["decomposed accents", TERMS_YAML.normalize("NFD")],
])("gives the same bytes for %s", async (_, text) => {
  const expectedHashes = hashFiles(await buildFiles(["ai"], AI_FILES));
  expect(hashFiles(await buildFiles(["ai"], { "ai/terms/a.yaml": text }))).toEqual(expectedHashes);
});

it("resolves links against a dictionary that it does not build", async () => {
  const fields = "partOfSpeech: adverb, rank: 1, senses: [ainsi]";
  const directory = await buildFiles(["latin"], {
    "latin/words/a.yaml": `- { headword: sic, ${fields}, etymons: [οὕτως, ὧδε, πῶς] }`,
    "greek/words/a.yaml": `- { headword: οὕτως, ${fields} }
- { headword: ὧδε, ${fields}, isRestricted: true }`,
  });
  const pack = await openPackFile(getPackFile(directory, "latin"), "latin");
  expect((await findEntry(pack, "latin:sic", 7))?.links.etymons).toEqual([
    { entryId: "greek:οὕτως" },
    { entryId: "greek:ὧδε", isRestricted: true },
    { entryId: "greek:πῶς", isMissing: true },
  ]);
});

describe("a failed build leaves the previous packs", () => {
  const outputDirectory = writeTestFiles();
  let expectedHashes: Record<string, string>;

  beforeAll(async () => {
    expectedHashes = hashFiles(await buildFiles(["ai", "law"], AI_FILES, { outputDirectory }));
  });

  it.each<[string, Record<string, string>, Partial<BuildOptions>, RegExp]>([
    ["a malformed file", { "law/terms/a.yaml": "\n- headword: 3" }, {}, /a\.yaml:2: headword/],
    ["a missing source", {}, { dataset: "full" }, /service-public is missing.*content fetch/],
    [
      "a malformed source",
      {},
      {
        dataset: "full",
        sourcesDirectory: writeTestFiles({ "service-public/data/particuliers/F1.json": "{\n" }),
      },
      /F1\.json:2: expected a complete JSON document/,
    ],
  ])("after %s", async (_, files, options, expectedMessage) => {
    await expect(
      buildFiles(["ai", "law"], files, { ...options, outputDirectory, version: 2 })
    ).rejects.toThrow(expectedMessage);
    expect(hashFiles(outputDirectory)).toEqual(expectedHashes);
  });

  it("after an invalid quiz item", async () => {
    const content = {
      entries: [createEntryDraft("ai:jeton")],
      sources: [],
      createQuizItems: () => [createQuizItemDraft("ai:jeton", { answer: 9 })],
    };
    await expect(
      buildPack(
        { dictId: "ai", version: 2, dataset: "base", content, hasExternalEntry: () => true },
        outputDirectory
      )
    ).rejects.toThrow("Invalid quiz item");
    expect(hashFiles(outputDirectory)).toEqual(expectedHashes);
  });
});
