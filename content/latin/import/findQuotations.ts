import type { Quote } from "../../../domain/entry";
import { LATIN_SEARCH_RULES } from "../../../domain/search/latinRules";
import { capitalizeText } from "../../typography";
import type { FormIndex } from "./formIndex";
import type { CorpusWork } from "./indexedWorks";
import type { CorpusToken } from "./readCorpus";

export type CorpusText = CorpusWork & { tokens: CorpusToken[] };

/** Five to fourteen words, without the quotation marks, brackets and figures of a longer context. */
const SHORT_SENTENCE = /^(?:[a-z]+[,;:]? ){4,13}[a-z]{3,}[.?!]$/i;

function splitSentences(tokens: CorpusToken[]): CorpusToken[][] {
  const sentences: CorpusToken[][] = [];
  let startIndex = 0;
  tokens.forEach(({ text }, index) => {
    if (/^[.?!]$/.test(text)) {
      sentences.push(tokens.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  });
  return sentences;
}

/**
 * Returns, by entry id, the first short sentence in which the word certainly occurs: no other word
 * has that form, and the automatic lemma agrees.
 */
export function findQuotations(texts: CorpusText[], listWords: FormIndex): Map<string, Quote> {
  const quotations = new Map<string, Quote>();
  for (const { author, authorByBook, title, tokens } of texts) {
    for (const sentence of splitSentences(tokens)) {
      const text = sentence
        .map((token) => token.text)
        .join(" ")
        .replace(/ (?=[,;:.?!])/g, "");
      if (!SHORT_SENTENCE.test(text)) {
        continue;
      }
      const [book = ""] = sentence[0]?.passage.split(".") ?? [];
      const quotation = {
        author: authorByBook?.[book] ?? author,
        text: capitalizeText(text),
        passage: `${title}, ${sentence[0]?.passage}`,
      };
      for (const token of sentence) {
        const [word, ...otherWords] = listWords(token.text);
        const isCertain =
          word &&
          otherWords.length === 0 &&
          LATIN_SEARCH_RULES.normalize(word.lemma.headword) === token.lemmaKey;
        if (isCertain && !quotations.has(word.entry.id)) {
          quotations.set(word.entry.id, quotation);
        }
      }
    }
  }
  return quotations;
}
