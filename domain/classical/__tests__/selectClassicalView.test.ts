import { openBasePack } from "../../../database/pack/__tests__/testPacks";
import { findEntry } from "../../../database/pack/entries";
import { listForms } from "../../../database/pack/forms";
import { lookUpWord } from "../../../database/pack/search";
import type { EntryView } from "../../entryView";
import { LEVELS } from "../../level";
import { findNextAddition } from "../../selectEntryView";
import { createInflectionTable } from "../inflectionTable";
import { selectClassicalView } from "../selectClassicalView";

async function readRosa() {
  const entry = await findEntry(await openBasePack("latin"), "latin:rosa", 7);
  if (!entry) {
    throw new Error("The base pack has no entry with id=latin:rosa");
  }
  return entry;
}

it("shows rosa at Collège with two senses and its pronunciation, without etymology", async () => {
  expect(selectClassicalView(3, await readRosa())).toMatchObject({
    senses: [{ quotations: [] }, { quotations: [] }],
    pronunciation: expect.any(String),
    etymology: undefined,
  });
});

it.each<[string, number, (view: EntryView) => unknown]>([
  ["the second sense", 3, ({ senses }) => senses[1]],
  ["the third sense", 4, ({ senses }) => senses[2]],
  ["the etymology", 4, ({ etymology }) => etymology],
  ["quotations", 5, ({ senses }) => senses[0]?.quotations.length],
  ["related terms", 6, ({ links }) => links.related],
])("shows %s from level %i", async (_, firstLevel, isShown) => {
  const entry = await readRosa();
  expect(LEVELS.filter((level) => isShown(selectClassicalView(level, entry)))).toEqual(
    LEVELS.slice(firstLevel - 1)
  );
});

it("announces the quotations to a reader at Lycée", async () => {
  expect(findNextAddition(4, await readRosa())).toEqual({
    level: 5,
    senseCount: 0,
    sections: ["quotations"],
  });
});

it("leads from the form rosam of the table to rosa", async () => {
  const pack = await openBasePack("latin");
  const { rows } = createInflectionTable(await listForms(pack, "latin:rosa"), {});
  const [form = ""] = rows.find(({ tag }) => tag === "accusative")?.cells[0]?.forms ?? [];
  expect(await lookUpWord(pack, form, 3)).toMatchObject({
    entryId: "latin:rosa",
    formOf: { form: "rosam", morphs: ["accusative singular"] },
  });
});
