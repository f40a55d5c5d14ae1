import { foldText } from "../../../domain/search/foldText";
import { HEADWORD_ENDING } from "./endingTable";
import { getModel, isDeponent, isImpersonal, type Lemma } from "./morphology";

/** Returns the tags of the first cell that dictionaries cite. */
function getCitationTags(lemma: Lemma): string {
  if (isDeponent(lemma)) {
    return "passive";
  }
  return isImpersonal(lemma) ? "third" : (lemma.number ?? "");
}

/** Returns the headword without its invariable suffix. */
export function getInflectedPart({ headword, suffix = "" }: Lemma): string {
  return headword.slice(0, headword.length - suffix.length);
}

/** Returns undefined when the headword does not end as its model does. */
export function findStem(lemma: Lemma): string | undefined {
  const word = getInflectedPart(lemma);
  const tags = getCitationTags(lemma);
  const citation = getModel(lemma.model).endings.find(({ morph }) => morph.includes(tags));
  if (!citation || citation.form === HEADWORD_ENDING) {
    return lemma.stem ?? word;
  }
  const ending = foldText(citation.form);
  return word.endsWith(ending) ? word.slice(0, -ending.length) : undefined;
}
