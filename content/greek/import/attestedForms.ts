import { deduplicateBy, groupBy, sumBy } from "../../../domain/collections";
import type { Inflection } from "../../../domain/form";
import type { Lemma } from "../morphology/inflectWord";
import { IRREGULAR_DECLENSIONS } from "../morphology/irregularDeclensions";
import type { Attestation } from "./indexCorpus";
import { parsePostag } from "./parsePostag";

/** An analysis that is much rarer than another one of the same spelling is probably a tagging error. */
const MIN_ANALYSIS_SHARE = 0.25;

/** An apostrophe marks an elision, and a breathing after a consonant marks a crasis. */
function isWholeWord(form: string): boolean {
  return !/’|[βγδζθκλμνξπστφχψ].*[\u0313\u0314]/.test(form.normalize("NFD"));
}

/** Returns the most frequent spelling of each cell in prose. Verse mixes in other dialects. */
export function listAttestedCells(lemma: Lemma, attestations: Attestation[]): Inflection[] {
  const attestationsByForm = groupBy(attestations, ({ form }) => form);
  const cells = attestations
    .filter(({ form, proseCount }) => {
      const formCount = sumBy(attestationsByForm.get(form) ?? [], (other) => other.proseCount);
      return proseCount > formCount * MIN_ANALYSIS_SHARE && isWholeWord(form);
    })
    .sort((left, right) => right.proseCount - left.proseCount)
    .map(({ form, postag }) => ({ form, morph: parsePostag(postag, lemma.partOfSpeech) }))
    .filter(({ morph }) => morph !== "");
  return deduplicateBy(cells, ({ morph }) => morph);
}

/**
 * Returns what the corpus adds to `generatedForms`: the missing cells of a lemma whose stems are
 * unknown, then every other spelling, with an empty `morph`.
 */
export function listAttestedForms(
  lemma: Lemma,
  generatedForms: Inflection[],
  attestations: Attestation[]
): Inflection[] {
  const generatedMorphs = new Set(generatedForms.map(({ morph }) => morph));
  const hasKnownStems = lemma.morphology?.parts || lemma.headword in IRREGULAR_DECLENSIONS;
  const cells = (hasKnownStems ? [] : listAttestedCells(lemma, attestations)).filter(
    ({ morph }) => !generatedMorphs.has(morph)
  );
  const knownForms = new Set([
    lemma.headword,
    ...[...generatedForms, ...cells].map(({ form }) => form),
  ]);
  const otherForms = new Set(
    attestations.map(({ form }) => form).filter((form) => !knownForms.has(form))
  );
  return [...cells, ...Array.from(otherForms, (form) => ({ form, morph: "" }))];
}
