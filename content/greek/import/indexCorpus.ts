import type { Quote } from "../../../domain/entry";
import { ACUTE } from "../morphology/accents";
import type { CorpusWork } from "./corpusWorks";
import {
  type CorpusSentence,
  formatSentence,
  isWordToken,
  readCorpusSentences,
} from "./readCorpus";

export type Attestation = { form: string; postag: string; proseCount: number };

export type LemmaUsage = {
  count: number;
  attestations: Map<string, Attestation>;
  quotation?: Quote;
};

/** Four to fourteen words, without the quotation marks, dashes and daggers of a longer context. */
const SHORT_SENTENCE = /^(?:\p{Script=Greek}+’?[,·]? ){3,13}\p{Script=Greek}+[.;]$/u;

/** Undoes what the sentence did to a word: the grave accent, an enclitic's accent, the capital. */
export function isolateForm(form: string, lemma: string): string {
  return (lemma === lemma.toLowerCase() ? form.toLowerCase() : form)
    .normalize("NFD")
    .replace("\u0300", ACUTE)
    .replace(/([\u0301\u0342].*)\u0301/, "$1")
    .normalize("NFC");
}

function createQuotation(work: CorpusWork, sentence: CorpusSentence): Quote | undefined {
  const text = formatSentence(sentence);
  return sentence.passage && SHORT_SENTENCE.test(text)
    ? { author: work.author, text, passage: `${work.title}, ${sentence.passage}` }
    : undefined;
}

/** Returns the usage of each lemma in `works`, the most frequent lemma first. */
export function indexCorpus(
  sourcesDirectory: string,
  works: CorpusWork[]
): Map<string, LemmaUsage> {
  const usages = new Map<string, LemmaUsage>();

  function getUsage(lemma: string): LemmaUsage {
    const usage = usages.get(lemma) ?? { count: 0, attestations: new Map() };
    if (usage.count === 0) {
      // A substring used as a key would keep its whole XML file in memory.
      usages.set(structuredClone(lemma), usage);
    }
    return usage;
  }

  for (const work of works) {
    for (const sentence of readCorpusSentences(sourcesDirectory, work.id)) {
      const quotation = createQuotation(work, sentence);
      for (const { lemma, postag, form: token } of sentence.tokens.filter(isWordToken)) {
        const usage = getUsage(lemma);
        const form = isolateForm(token, lemma);
        const attestation = usage.attestations.get(form + postag) ?? {
          form,
          postag,
          proseCount: 0,
        };
        attestation.proseCount += Number(work.isProse);
        usage.attestations.set(form + postag, attestation);
        usage.count += 1;
        usage.quotation ??= quotation;
      }
    }
  }
  return new Map([...usages].sort(([, left], [, right]) => right.count - left.count));
}
