import type { Inflection } from "../../../domain/form";
import type { VerbGrammar } from "../../../domain/french/extras";
import { readCollection } from "../../authored/readCollection";
import { readLefffTables } from "../sources/lefff";
import { readWordLists, type WordListGetter } from "../wordLists";
import { addVariants } from "./addVariants";
import { conjugateByAnalogy } from "./analogy";
import { applyCorrections, VERB_CORRECTION_COLLECTION } from "./corrections";
import type { ImportedVerb } from "./importedVerbs";
import { createVerbGrammar, type VerbUsage } from "./verbGrammar";
import { isParticiple, listVerbInflections, mapVerbTable, type VerbTable } from "./verbTable";

export type VerbLexicon = {
  /** Returns undefined for a verb that cannot be conjugated, such as a phrase or « bédave ». */
  findGrammar: (infinitive: string, usage: VerbUsage) => VerbGrammar | undefined;
  listForms: (infinitive: string) => Inflection[];
};

const CONJUGABLE_INFINITIVE = /^[\p{L}’-]+(?:er|[iï]r|[cdioptuv]re)$/u;
const THIRD_SINGULAR_INDEX = 2;
const THIRD_PLURAL_INDEX = 5;

function removeUnusedPersons(
  infinitive: string,
  table: VerbTable,
  getWordList: WordListGetter
): VerbTable {
  const hasPlural = getWordList("thirdPersonOnly").has(infinitive);
  if (!hasPlural && !getWordList("impersonal").has(infinitive)) {
    return table;
  }
  const usedIndexes = hasPlural
    ? [THIRD_SINGULAR_INDEX, THIRD_PLURAL_INDEX]
    : [THIRD_SINGULAR_INDEX];
  return mapVerbTable(table, (variants, tense, personIndex) =>
    isParticiple(tense) || usedIndexes.includes(personIndex) ? variants : []
  );
}

/** Takes the forms of a verb from corrected Lefff, else from `importedVerbs`, else by analogy. */
export function createVerbLexicon(
  dataDirectory: string,
  importedVerbs: ReadonlyMap<string, ImportedVerb>
): VerbLexicon {
  const getWordList = readWordLists(dataDirectory);
  const tables = applyCorrections(
    readLefffTables(),
    readCollection(VERB_CORRECTION_COLLECTION, dataDirectory)
  );

  for (const infinitive of getWordList("wrongInLefff")) {
    tables.delete(infinitive);
  }

  function findGrammar(infinitive: string, entryUsage: VerbUsage): VerbGrammar | undefined {
    if (!CONJUGABLE_INFINITIVE.test(infinitive) || infinitive.startsWith("s’")) {
      return undefined;
    }
    const importedUsage = importedVerbs.get(infinitive)?.usage;
    // The word lists cover the verbs of Lefff, for which the import has regional and dated uses.
    const usage = {
      ...(tables.has(infinitive) ? {} : importedUsage),
      isPronominalOnly: entryUsage.isPronominalOnly,
      hasPronominalUse: entryUsage.hasPronominalUse || importedUsage?.hasPronominalUse,
    };
    return createVerbGrammar(infinitive, usage, getWordList);
  }

  function listForms(infinitive: string): Inflection[] {
    const table =
      tables.get(infinitive) ??
      importedVerbs.get(infinitive)?.parseTable?.() ??
      conjugateByAnalogy(infinitive, tables) ??
      {};
    return listVerbInflections(
      removeUnusedPersons(infinitive, addVariants(infinitive, table), getWordList),
      getWordList("invariableParticiple").has(infinitive) ||
        getWordList("impersonal").has(infinitive)
    );
  }

  return { findGrammar, listForms };
}
