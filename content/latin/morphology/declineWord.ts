import { formatMorph, type Inflection } from "../../../domain/form";
import { COMPARATIVE_ROWS, FIRST_CLASS_ROWS } from "./adjectiveModels";
import { attachEndings, hideForms, parseGenders } from "./endingTable";
import { getInflectedPart } from "./findStem";
import { getModel, type Lemma } from "./morphology";

const DEGREES = [
  { degree: "comparative", endings: parseGenders(COMPARATIVE_ROWS, ["comparative"]) },
  { degree: "superlative", endings: parseGenders(FIRST_CLASS_ROWS, ["superlative"]) },
] as const;

/** The degrees of an adjective decline. Those of an adverb, which has no model, do not. */
function listDegreeGroups(lemma: Lemma): Inflection[][] {
  return DEGREES.map(({ degree, endings }) => {
    const form = lemma[degree];
    if (!form) {
      return [];
    }
    return lemma.model
      ? attachEndings(form.replace(/(?:or|us)$/, ""), endings)
      : [{ form, morph: formatMorph([degree]) }];
  });
}

/** An m becomes n before d: quendam. */
function appendSuffix(form: string, suffix = ""): string {
  return (suffix.startsWith("d") ? form.replace(/m$/, "n") : form) + suffix;
}

export function declineWord(lemma: Lemma, stem: string): Inflection[][] {
  const forms = attachEndings(stem, getModel(lemma.model).endings, getInflectedPart(lemma))
    .filter(({ morph }) => lemma.number !== "plural" || !morph.includes("singular"))
    .map(({ form, morph }) => ({ form: appendSuffix(form, lemma.suffix), morph }));
  // Authors put names and mass nouns in the plural now and then, so it stays searchable.
  const isHidden = (morph: string): boolean =>
    lemma.number === "singular" && morph.includes("plural");
  return [hideForms(forms, isHidden), ...listDegreeGroups(lemma)];
}
