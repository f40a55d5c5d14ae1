import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { listForms } from "../../../database/pack/forms";
import type { Pack } from "../../../database/pack/pack";
import { searchEntries } from "../../../database/pack/search";
import { parseCollection, readCollection } from "../../authored/readCollection";
import { openPackFile } from "../../pack/openPackFile";
import { writePack } from "../../pack/writePack";
import { DATA_DIRECTORY, getPackFile } from "../../paths";
import { AUTHORED_SOURCE } from "../../sources/sources";
import type { PackContent } from "../../types";
import { LESSON_COLLECTION } from "../alphabet";
import { listWordFormGroups } from "../formGroups";
import { createLetterItems } from "../letterItems";
import { formatPronunciation } from "../pronunciation";
import { createGreekWord, WORD_COLLECTION } from "../words";

const BUILD_TIMEOUT_MS = 60_000;

describe("a pack of the most frequent words", () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "greek-pack-"));
  let pack: Pack;

  beforeAll(async () => {
    const files = ["frequent-0001-0075.yaml", "frequent-0076-0150.yaml"].map((name) =>
      path.join(DATA_DIRECTORY, "greek", "words", name)
    );
    const words = parseCollection(WORD_COLLECTION, files).records.map(createGreekWord);
    const content: PackContent = {
      entries: words.map(({ entry }) => entry),
      sources: [AUTHORED_SOURCE],
      listFormGroups: ({ id }) =>
        words.filter(({ entry }) => entry.id === id).flatMap(listWordFormGroups),
      createQuizItems: () => [],
    };
    const packFile = getPackFile(outputDirectory, "greek");
    await writePack(packFile, {
      dictId: "greek",
      version: 1,
      dataset: "base",
      content,
      hasExternalEntry: () => false,
    });
    pack = await openPackFile(packFile, "greek");
  }, BUILD_TIMEOUT_MS);

  afterAll(async () => {
    await pack.connection.closeAsync();
    rmSync(outputDirectory, { recursive: true });
  });

  it.each([
    ["θεοσ", "θεός"],
    ["anthropos", "ἄνθρωπος"],
    ["psukhê", "ψυχή"],
    ["λόγου", "λόγος"],
    ["τοῦ λόγου·", "λόγος"],
    ["ἔλυσα", "λύω"],
    ["εἶδον", "ὁράω"],
    ["καθ᾽", "κατά"],
    ["rose", "ῥόδον"],
  ])("resolves %s to %s", async (query, expectedHeadword) => {
    const { results } = await searchEntries(pack, query, 7);
    expect(results[0]?.headword).toBe(expectedHeadword);
  });

  it("stores the standard form of a cell before its variant", async () => {
    const forms = await listForms(pack, "greek:ἐγώ");
    expect(
      forms.filter(({ morph }) => morph === "dative singular").map(({ form }) => form)
    ).toEqual(["ἐμοί", "μοι"]);
  });
});

describe("the reading lessons", () => {
  const lessons = readCollection(LESSON_COLLECTION, DATA_DIRECTORY);
  const alphaItems = createLetterItems(lessons).filter(({ entryId }) => entryId === "greek:alpha");

  it("teach the 24 letters in order, then six signs", () => {
    expect(lessons.map(({ symbol }) => symbol[0]).join("")).toBe("ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩἀἁάὰᾶᾳ");
  });

  it("pronounce their examples as the entries do", () => {
    const readings = lessons.flatMap(({ example }) => [
      ...example.matchAll(/^(\p{L}+).* se lit «\s(\S+)\s»/gu),
    ]);
    expect(readings.length).toBeGreaterThan(24);
    expect(readings.map(([, , reading]) => reading)).toEqual(
      readings.map(([, word = ""]) => formatPronunciation(word))
    );
  });

  it("yield a question that names each letter", () => {
    const item = alphaItems.find(({ variant }) => variant === "name");
    expect(item?.answer).toBe(item?.choices.indexOf("α"));
    expect(new Set(item?.choices).size).toBe(4);
  });

  it("yield a question on alphabet order", () => {
    const item = alphaItems.find(({ variant }) => variant === "order");
    expect(item?.answer).toEqual(
      ["α", "β", "γ", "δ"].map((letter) => item?.choices.indexOf(letter))
    );
  });
});
