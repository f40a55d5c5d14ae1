import { formatMorph, type Inflection, parseMorph } from "../../../domain/form";
import { conjugateVerb } from "./conjugateVerb";
import { declineWord } from "./declineWord";
import { parseCell } from "./endingTable";
import { findStem } from "./findStem";
import { isVerb, type Lemma } from "./morphology";

/** Returns every form of `lemma`, in one group per stem. */
export function inflectLemma(lemma: Lemma): Inflection[][] {
  const stem = findStem(lemma);
  if (stem === undefined) {
    throw new Error(`headword=${lemma.headword} does not end like model=${lemma.model}`);
  }
  const regularGroups = isVerb(lemma) ? conjugateVerb(lemma, stem) : declineWord(lemma, stem);
  const irregularCells = new Map(
    Object.entries(lemma.forms ?? {}).map(([tags, cell]) => [formatMorph(parseMorph(tags)), cell])
  );
  return [
    ...regularGroups.map((forms) => forms.filter(({ morph }) => !irregularCells.has(morph))),
    [...irregularCells].flatMap(([morph, cell]) => parseCell(cell, morph)),
    (lemma.variants ?? []).map((form) => ({ form, morph: "" })),
  ].filter((forms) => forms.length > 0);
}
