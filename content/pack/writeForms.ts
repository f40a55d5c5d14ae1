import type { Database } from "better-sqlite3";

import { deduplicateBy, groupBy } from "../../domain/collections";
import type { Inflection } from "../../domain/form";
import type { SearchRules } from "../../domain/search/types";
import type { EntryDraft } from "../types";

/** A whole form, or what remains of it after its stem. `position` is its index in its group. */
type Ending = { key: string; text: string; morph: string; position: number };

type FormGroup = { stemKey: string; stem: string; endings: Ending[] };

/** A search visits every stem that starts its query, so short stems must be few. */
const MIN_STEM_KEY_LENGTH = 3;

function findCommonPrefix([firstText = "", ...otherTexts]: string[]): string {
  let prefix = firstText;
  for (const text of otherTexts) {
    while (!text.startsWith(prefix)) {
      prefix = prefix.slice(0, -1);
    }
  }
  return prefix;
}

/** Keys and spellings are split separately, because folding can change the length of a text. */
function extractStem(forms: Ending[]): FormGroup {
  const stemKey = findCommonPrefix(forms.map(({ key }) => key));
  const stem = findCommonPrefix(forms.map(({ text }) => text));
  const endings = forms.map(({ key, text, morph, position }) => ({
    key: key.slice(stemKey.length),
    text: text.slice(stem.length),
    morph,
    position,
  }));
  return { stemKey, stem, endings };
}

function splitForms(inflections: Inflection[], rules: SearchRules): FormGroup[] {
  const forms = deduplicateBy(inflections, ({ form, morph }) => `${form} ${morph}`).map(
    ({ form, morph }, position) => ({ key: rules.normalize(form), text: form, morph, position })
  );
  return Array.from(
    groupBy(forms, ({ key }) => key.slice(0, MIN_STEM_KEY_LENGTH)).values(),
    extractStem
  );
}

/** Stores each group of forms as a stem and a shared paradigm, and returns the number of forms. */
export function writeForms(
  database: Database,
  entries: EntryDraft[],
  listFormGroups: (entry: EntryDraft) => Inflection[][],
  rules: SearchRules
): number {
  const insertStem = database.prepare("INSERT INTO stems VALUES (?, ?, ?, ?, ?)");
  const insertEnding = database.prepare("INSERT INTO endings VALUES (?, ?, ?, ?, ?)");
  const insertMorph = database.prepare("INSERT INTO morphs (morph) VALUES (?)");
  const morphIds = new Map<string, number | bigint>();
  const paradigmIds = new Map<string, number>();

  function storeMorph(morph: string): number | bigint {
    const morphId = morphIds.get(morph) ?? insertMorph.run(morph).lastInsertRowid;
    morphIds.set(morph, morphId);
    return morphId;
  }

  function storeParadigm(endings: Ending[]): number {
    const signature = endings
      .map(({ key, text, morph, position }) => `${key}|${text}|${storeMorph(morph)}|${position}`)
      .join();
    const existingId = paradigmIds.get(signature);
    if (existingId !== undefined) {
      return existingId;
    }
    const paradigmId = paradigmIds.size + 1;
    paradigmIds.set(signature, paradigmId);
    endings.forEach(({ key, text, morph, position }) => {
      insertEnding.run(paradigmId, key, position, text, storeMorph(morph));
    });
    return paradigmId;
  }

  let formCount = 0;
  entries.forEach((entry, index) => {
    listFormGroups(entry).forEach((forms, position) => {
      for (const { stemKey, stem, endings } of splitForms(forms, rules)) {
        insertStem.run(index + 1, position, stemKey, stem, storeParadigm(endings));
        formCount += endings.length;
      }
    });
  });
  return formCount;
}
