import { mapVerbTable, STORED_TENSES, type VerbTable } from "./verbTable";

const MIN_SUFFIX_LENGTH = 2;

/** Their irregular stems belong to them and their compounds, not to the verbs that rhyme with them. */
const UNIQUE_MODELS = /^r?aller$|envoyer$/;

function isUsableModel(infinitive: string, table: VerbTable, prefix: string): boolean {
  return (
    !UNIQUE_MODELS.test(infinitive) &&
    STORED_TENSES.every((tense) => {
      const forms = table[tense]?.flat() ?? [];
      return forms.length > 0 && forms.every((form) => form.startsWith(prefix));
    })
  );
}

/** Conjugates `infinitive` like the complete verb of `models` that shares its longest suffix. */
export function conjugateByAnalogy(
  infinitive: string,
  models: ReadonlyMap<string, VerbTable>
): VerbTable | undefined {
  for (let start = 0; start <= infinitive.length - MIN_SUFFIX_LENGTH; start++) {
    const suffix = infinitive.slice(start);
    for (const [model, table] of models) {
      const prefixLength = model.length - suffix.length;
      if (model.endsWith(suffix) && isUsableModel(model, table, model.slice(0, prefixLength))) {
        return mapVerbTable(table, (variants) =>
          variants.map((form) => infinitive.slice(0, start) + form.slice(prefixLength))
        );
      }
    }
  }
  return undefined;
}
