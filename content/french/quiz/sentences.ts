import { groupBy } from "../../../domain/collections";
import type { Inflection } from "../../../domain/form";
import { type LevelText, listLevelTexts } from "../../../domain/level";
import type { EntryDraft } from "../../types";
import type { QuizSense, QuizWord } from "./quizWord";

/** Returns the forms of a word by their analyses.  */
export type FormLookup = (word: QuizWord) => Map<string, string>;

/** A sentence that holds one form of a word, once. */
export type Occurrence = LevelText & {
  /** Tells apart the sentences of one sense. */
  sentenceKey: string;
  before: string;

  after: string;
  morphKey: string;
};

export const HEADWORD_MORPH_KEY = "headword";

const QUOTATION_LEVEL = 5;
const MIN_SENTENCE_WORD_COUNT = 3;
const MAX_SENTENCE_LENGTH = 200;
const WORD_PATTERN = /\p{L}+(?:-\p{L}+)*/gu;
/** A usage note, or an idiom and its gloss: « Lettres baveuses : Lettres trop chargées d’encre. » */
const USAGE_NOTE = /\s:(?:\s\p{Lu}|$)|\b(?:[Ii]l se dit|[Oo]n dit (?:aussi|de même))\b/u;

export function createFormLookup(
  listFormGroups: (entry: EntryDraft) => Inflection[][]
): FormLookup {
  const cache = new Map<QuizWord, Map<string, string>>();
  return (word) => {
    let forms = cache.get(word);
    if (!forms) {
      forms = new Map([[HEADWORD_MORPH_KEY, word.headword]]);
      for (const [form, inflections] of groupBy(
        listFormGroups(word.entry).flat(),
        (inflection) => inflection.form
      )) {
        forms.set(inflections.map(({ morph }) => morph).join(), form);
      }
      cache.set(word, forms);
    }
    return forms;
  };
}

function listSentences(
  word: QuizWord,
  { body }: QuizSense
): (LevelText & { sentenceKey: string })[] {
  const examples = listLevelTexts(body.exampleByLevel ?? {})
    // The adult example of an authored word may illustrate any of its senses.
    .filter(({ level }) => !word.isAuthored || level === 1 || word.senses.length === 1)
    .filter(({ text }) => !USAGE_NOTE.test(text))
    .map((example) => ({ ...example, sentenceKey: `e${example.level}` }));
  const quotations = (body.quotations ?? []).map(
    ({ text }, index) => ({ level: QUOTATION_LEVEL, text, sentenceKey: `q${index}` }) as const
  );
  return [...examples, ...quotations].filter(({ text }) => text.length <= MAX_SENTENCE_LENGTH);
}

export function listOccurrences(
  word: QuizWord,
  sense: QuizSense,
  getForms: FormLookup
): Occurrence[] {
  return listSentences(word, sense).flatMap((sentence) => {
    const forms = [...getForms(word)];
    const tokens = [...sentence.text.matchAll(WORD_PATTERN)];
    const occurrences = tokens.flatMap(({ 0: token, index }) => {
      const morphKey = forms.find(
        ([, form]) => form === (index === 0 ? token.toLowerCase() : token)
      )?.[0];
      return morphKey === undefined
        ? []
        : {
            ...sentence,
            morphKey,
            before: sentence.text.slice(0, index),

            after: sentence.text.slice(index + token.length),
          };
    });
    return occurrences.length === 1 && tokens.length >= MIN_SENTENCE_WORD_COUNT ? occurrences : [];
  });
}
