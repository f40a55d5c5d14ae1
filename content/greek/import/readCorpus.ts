import { createIssueError } from "../../contentError";
import { visitXmlElements, type XmlElement } from "../../sources/readXmlFile";
import { getSourcePath } from "../../sources/sources";

export type CorpusToken = { form: string; lemma: string; postag: string };

export type CorpusSentence = { passage?: string; tokens: CorpusToken[] };

/** The most precise first. */
const PASSAGE_ATTRIBUTES = [
  "line",
  "div_stephanus_section",
  "div_bekker_page",
  "div_section",
  "div_fabula",
];

/** Words that the editor deleted have an empty form and no analysis. */
function parseToken(file: string, { line, attributes }: XmlElement): CorpusToken {
  const { form, lemma = "", postag = "" } = attributes;
  if (form === undefined) {
    throw createIssueError([{ file, line, field: "form", message: "expected an attribute" }]);
  }
  return { form, lemma, postag };
}

/** The corpus writes οὐδέ as « οὐ -δέ », and repeats the first word of a crasis: « κα- κἀγώ ». */
function rejoinTokens(tokens: CorpusToken[]): CorpusToken[] {
  const words: CorpusToken[] = [];
  for (const token of tokens.filter(({ form }) => !form.endsWith("-"))) {
    const previousWord = words.at(-1);
    if (previousWord && token.form.startsWith("-")) {
      previousWord.lemma = previousWord.form.toLowerCase() + token.lemma;
      previousWord.form += token.form.slice(1);
    } else {
      words.push(token);
    }
  }
  return words;
}

export function readCorpusSentences(sourcesDirectory: string, workId: string): CorpusSentence[] {
  const file = getSourcePath(sourcesDirectory, "glaux", `xml/${workId}.xml`);
  const sentences: CorpusSentence[] = [];
  visitXmlElements(file, "sentence", ({ children }) => {
    const words = children.filter(({ attributes }) => !attributes.artificial);
    sentences.push({
      passage: PASSAGE_ATTRIBUTES.map((name) => words[0]?.attributes[name]).find(Boolean),
      tokens: rejoinTokens(words.map((word) => parseToken(file, word))),
    });
  });
  return sentences;
}

export function isWordToken({ form, lemma }: CorpusToken): boolean {
  return /^\p{Script=Greek}+’?$/u.test(form) && /^\p{Script=Greek}+$/u.test(lemma);
}

export function formatSentence({ tokens }: CorpusSentence): string {
  return tokens
    .map(({ form }) => form)
    .join(" ")
    .replace(/ (?=[,.·;])/g, "");
}
