import { openBasePack } from "../../../database/pack/__tests__/testPacks";
import { listForms } from "../../../database/pack/forms";
import type { Pack } from "../../../database/pack/pack";
import { searchEntries } from "../../../database/pack/search";
import { readCollection } from "../../authored/readCollection";
import { DATA_DIRECTORY } from "../../paths";
import { LESSON_COLLECTION } from "../alphabet";
import { createLetterItems } from "../letterItems";
import { formatPronunciation } from "../pronunciation";

describe("the base pack", () => {
  let pack: Pack;

  beforeAll(async () => {
    pack = await openBasePack("greek");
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
