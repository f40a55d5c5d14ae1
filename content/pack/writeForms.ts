import type { Database } from "better-sqlite3";

import { deduplicateBy } from "../../domain/collections";
import type { Inflection } from "../../domain/form";
import type { SearchRules } from "../../domain/search/types";
import type { EntryDraft } from "../types";

type Ending = { key: string; text: string; morph: string };

type FormGroup = { stemKey: string; stem: string; endings: Ending[] };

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
function splitForms(inflections: Inflection[], rules: SearchRules): FormGroup {
  const forms = deduplicateBy(inflections, ({ form, morph }) => `${form} ${morph}`).map(
    ({ form, morph }) => ({ key: rules.normalize(form), form, morph })
  );
  const stemKey = findCommonPrefix(forms.map(({ key }) => key));
  const stem = findCommonPrefix(forms.map(({ form }) => form));
  const endings = forms.map(({ key, form, morph }) => ({
    key: key.slice(stemKey.length),
    text: form.slice(stem.length),
    morph,
  }));
  return { stemKey, stem, endings };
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
      .map(({ key, text, morph }) => `${key}|${text}|${storeMorph(morph)}`)
      .join();
    const existingId = paradigmIds.get(signature);
    if (existingId !== undefined) {
      return existingId;
    }
    const paradigmId = paradigmIds.size + 1;
    paradigmIds.set(signature, paradigmId);
    endings.forEach(({ key, text, morph }, position) => {
      insertEnding.run(paradigmId, key, position, text, storeMorph(morph));
    });
    return paradigmId;
  }

  let formCount = 0;
  entries.forEach((entry, index) => {
    const groups = listFormGroups(entry).filter((forms) => forms.length > 0);
    groups.forEach((forms, position) => {
      const { stemKey, stem, endings } = splitForms(forms, rules);
      insertStem.run(index + 1, position, stemKey, stem, storeParadigm(endings));
      formCount += endings.length;
    });
  });
  return formCount;
}
