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

function conjugateFromSuffix(
  infinitive: string,
  suffixLength: number,
  candidates: [string, VerbTable][]
): VerbTable | undefined {
  const suffix = infinitive.slice(-suffixLength);
  const models = candidates.filter(([model]) => model.endsWith(suffix));
  if (suffixLength > infinitive.length || models.length === 0) {
    return undefined;
  }
  const closerTable = conjugateFromSuffix(infinitive, suffixLength + 1, models);
  const model = models.find(([verb, table]) =>
    isUsableModel(verb, table, verb.slice(0, -suffixLength))
  );
  if (closerTable || !model) {
    return closerTable;
  }
  const [modelInfinitive, modelTable] = model;
  const prefix = infinitive.slice(0, -suffixLength);
  return mapVerbTable(modelTable, (variants) =>
    variants.map((form) => prefix + form.slice(modelInfinitive.length - suffixLength))
  );
}

/** Conjugates `infinitive` like the complete verb of `models` that shares its longest suffix. */
export function conjugateByAnalogy(
  infinitive: string,
  models: ReadonlyMap<string, VerbTable>
): VerbTable | undefined {
  return conjugateFromSuffix(infinitive, MIN_SUFFIX_LENGTH, [...models]);
}
