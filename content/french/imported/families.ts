import { groupBy } from "../../../domain/collections";
import { foldText } from "../../../domain/search/foldText";
import type { Derivation } from "../sources/morphynet";
import { hasRestrictedLabel } from "./contentFilter";
import { findBaseWord } from "./etymology";
import type { ImportedWords } from "./importedWord";

/** The lists may repeat a word. */
export type FamilyLookup = (headword: string) => { bases: string[]; derivatives: string[] };

const SHARED_STEM_LENGTH = 3;

/** Words that share only an affix are not a family. */
const AFFIX = /^-|-$|^..?$/;

function showsStem(derivative: string, base: string): boolean {
  const stem = base.slice(0, SHARED_STEM_LENGTH);
  return derivative.includes(stem) || foldText(derivative).includes(foldText(stem));
}

function* listWiktionnaireDerivations(words: ImportedWords): Generator<Derivation> {
  for (const [headword, [{ rawEtymology, derivatives = [] }]] of words) {
    const base = findBaseWord(rawEtymology);
    if (base) {
      yield { base, derivative: headword };
    }
    // The lists of derivatives also hold acronyms and verlan, which do not show the stem.
    for (const { word, labels } of derivatives) {
      if (showsStem(word, headword) && !hasRestrictedLabel(labels)) {
        yield { base: headword, derivative: word };
      }
    }
  }
}

export function createFamilyLookup(words: ImportedWords, derivations: Derivation[]): FamilyLookup {
  const knownDerivations = [...listWiktionnaireDerivations(words), ...derivations].filter(
    ({ base, derivative }) => !AFFIX.test(base) && words.has(base) && words.has(derivative)
  );
  const byBase = groupBy(knownDerivations, ({ base }) => base);
  const byDerivative = groupBy(knownDerivations, ({ derivative }) => derivative);

  return (headword) => ({
    bases: [...new Set(byDerivative.get(headword)?.map(({ base }) => base))],
    derivatives: byBase.get(headword)?.map(({ derivative }) => derivative) ?? [],
  });
}
