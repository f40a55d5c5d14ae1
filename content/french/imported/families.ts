import { groupBy } from "../../../domain/collections";
import { foldText } from "../../../domain/search/foldText";
import type { Derivation } from "../sources/morphynet";
import { hasRestrictedLabel } from "./contentFilter";
import { findBaseWord } from "./etymology";
import type { ImportedWords } from "./importedWord";

/** `siblings` are the derivatives of `bases`. The lists may repeat a word. */
export type FamilyLookup = (headword: string) => {
  bases: string[];
  derivatives: string[];
  siblings: string[];
};

const SHARED_STEM_LENGTH = 3;

function* listWiktionnaireDerivations(words: ImportedWords): Generator<Derivation> {
  for (const [headword, [{ etymology, derivatives = [] }]] of words) {
    const base = findBaseWord(etymology);
    if (base) {
      yield { base, derivative: headword };
    }
    // The lists of derivatives also hold acronyms and verlan, which do not show the stem.
    for (const { word, labels } of derivatives) {
      const stem = foldText(headword).slice(0, SHARED_STEM_LENGTH);
      if (foldText(word).includes(stem) && !hasRestrictedLabel(labels)) {
        yield { base: headword, derivative: word };
      }
    }
  }
}

export function createFamilyLookup(words: ImportedWords, derivations: Derivation[]): FamilyLookup {
  const knownDerivations = [...listWiktionnaireDerivations(words), ...derivations].filter(
    ({ base, derivative }) =>
      base.length >= SHARED_STEM_LENGTH && words.has(base) && words.has(derivative)
  );
  const byBase = groupBy(knownDerivations, ({ base }) => base);
  const byDerivative = groupBy(knownDerivations, ({ derivative }) => derivative);
  const listDerivatives = (base: string): string[] =>
    byBase.get(base)?.map(({ derivative }) => derivative) ?? [];

  return (headword) => {
    const bases = [...new Set(byDerivative.get(headword)?.map(({ base }) => base))];
    return {
      bases,
      derivatives: listDerivatives(headword),
      siblings: bases.flatMap(listDerivatives),
    };
  };
}
