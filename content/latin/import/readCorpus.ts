import { z } from "zod";

import { LATIN_SEARCH_RULES } from "../../../domain/search/latinRules";
import { parseSourceRecord } from "../../sources/readSourceFile";
import { visitXmlElements } from "../../sources/readXmlFile";
import { getSourcePath } from "../../sources/sources";

export type CorpusToken = {
  text: string;
  /** The search key of the automatic lemma. Empty for punctuation and figures. */
  lemmaKey: string;
  /** The automatic analysis: `Case=Nom|Numb=Sing`. */
  features: string;
  passage: string;
  hasEnclitic: boolean;
};

const attributesSchema = z.object({ n: z.string(), lemma: z.string(), msd: z.string() });

/** `edition` is the end of a CTS URN: `phi0448.phi001.perseus-lat2`. */
export function readCorpusTokens(sourcesDirectory: string, edition: string): CorpusToken[] {
  const relativePath = `lemmatized/xml/urn:cts:latinLit:${edition}.xml`;
  const file = getSourcePath(sourcesDirectory, "latin-corpus", relativePath);
  const tokens: CorpusToken[] = [];
  visitXmlElements(file, "w", ({ attributes, text, line }) => {
    const { n, lemma, msd } = parseSourceRecord({ file, line }, attributesSchema, attributes);
    // An enclitic is a second token that repeats the whole word in braces.
    const hostToken = text.startsWith("{") && tokens.at(-1);
    if (hostToken) {
      hostToken.hasEnclitic = true;
      return;
    }
    const isWord = /^\p{L}+$/u.test(text);
    const lemmaKey = isWord ? LATIN_SEARCH_RULES.normalize(lemma.replace(/\d+$/, "")) : "";
    tokens.push({ text, lemmaKey, features: msd, passage: n, hasEnclitic: false });
  });
  return tokens;
}
