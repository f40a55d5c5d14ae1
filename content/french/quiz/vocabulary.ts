import { groupBy } from "../../../domain/collections";
import type { EntryDraft } from "../../types";
import type { Definition } from "./definition";
import { createQuizWord, listLinkedHeadwords, type QuizWord } from "./quizWord";
import { INITIAL_COUNT } from "./roots";
import type { FormLookup } from "./sentences";
import { listTextStems } from "./stems";

export type VocabularyWord = QuizWord & {
  /** False for a variant or an inflected form, and for a word that out of context may offend. */
  canBeDistractor: boolean;
  synonyms: string[];
  family: string[];
  /** The headword, and the words that a link of meaning or of family joins to it, either way. */
  neighbours: Set<string>;
  headwordStems: Set<string>;
  mainSenseStems: Set<string>;
  /** The stems of the headword, of its synonyms and of all its senses. */
  meaningStems: Set<string>;
  /** The stems of the headword, of its etymons and of their meanings. */
  originStems: Set<string>;
  etymonInitials: Set<string>;
};

export type Vocabulary = {
  words: VocabularyWord[];
  /** Skips the headwords that no item may show. */
  findWords: (headwords: string[]) => VocabularyWord[];
  /** Returns the words that have the part of speech, the gender and the level of `word`. */
  listPeers: (word: VocabularyWord) => VocabularyWord[];
};

/** Higher levels comment on the word more than they define it. */
const PLAIN_TEXT_LEVELS = [2, 3, 4] as const;

const ETYMOLOGY_TERMS =
  /latin|grec|ancien|français|moyen|dérivé|composé|suffixe|préfixe|emprunté?|verbe|déverbal|participe|formé|même|issu|siècle|sens|populaire| -\p{L}+/giu;

export function hasIntersection(left: Set<string>, right: Set<string>): boolean {
  for (const value of left) {
    if (right.has(value)) {
      return true;
    }
  }
  return false;
}

/** Errs toward true: it rejects distractors, of which there are many. */
export function areRelated(left: VocabularyWord, right: VocabularyWord): boolean {
  return (
    hasIntersection(left.neighbours, right.neighbours) ||
    hasIntersection(left.mainSenseStems, right.mainSenseStems) ||
    hasIntersection(left.headwordStems, right.meaningStems) ||
    hasIntersection(right.headwordStems, left.meaningStems)
  );
}

/** Tells whether some sense of `word` may fit `definition`. */
export function mayMatchDefinition(word: VocabularyWord, definition: Definition): boolean {
  return hasIntersection(definition.stems, word.meaningStems);
}

function createVocabularyWord(word: QuizWord): VocabularyWord {
  const { entry, headword } = word;
  const senseTexts = entry.senses.map(({ textByLevel }) =>
    PLAIN_TEXT_LEVELS.map((level) => textByLevel[level]).join(" ")
  );
  const synonyms = listLinkedHeadwords(entry, "synonyms", "childSynonyms");
  const family = listLinkedHeadwords(entry, "family");
  return {
    ...word,
    canBeDistractor:
      Boolean(word.senses[0]?.definitions.length) &&
      (word.isAuthored || !entry.senses.some((sense) => sense.isRestricted)),
    synonyms,
    family,
    neighbours: new Set([
      headword,
      ...synonyms,
      ...family,
      ...listLinkedHeadwords(entry, "antonyms"),
    ]),
    headwordStems: listTextStems(headword),
    originStems: listTextStems(
      `${headword} ${entry.etymology?.replace(ETYMOLOGY_TERMS, " ") ?? ""}`
    ),
    etymonInitials: new Set(
      listLinkedHeadwords(entry, "etymons").map((etymon) => etymon.slice(0, INITIAL_COUNT))
    ),
    mainSenseStems: listTextStems(senseTexts[0] ?? ""),
    meaningStems: listTextStems([headword, ...synonyms, ...senseTexts].join(" ")),
  };
}

/** The obscure noun « glorieuse » owes its frequency, and so its level, to the adjective. */
function omitAdjectiveForms(words: QuizWord[], getForms: FormLookup): QuizWord[] {
  const adjectiveForms = new Set(
    words
      .filter(({ grammar }) => grammar === "adjectif")
      .flatMap((word) => [...getForms(word).values()].filter((form) => form !== word.headword))
  );
  return words.filter(({ headword, isAuthored }) => isAuthored || !adjectiveForms.has(headword));
}

export function createVocabulary(entries: EntryDraft[], getForms: FormLookup): Vocabulary {
  const quizWords = entries.flatMap((entry) => createQuizWord(entry) ?? []);
  const words = omitAdjectiveForms(quizWords, getForms).map(createVocabularyWord);
  const wordByHeadword = new Map(words.map((word) => [word.headword, word]));
  for (const { headword, neighbours } of words) {
    for (const neighbour of neighbours) {
      wordByHeadword.get(neighbour)?.neighbours.add(headword);
    }
  }
  const getPoolKey = ({ grammar, level }: QuizWord): string => `${grammar} ${level}`;

  const pools = groupBy(
    words.filter((word) => word.canBeDistractor),
    getPoolKey
  );
  return {
    words,
    findWords: (headwords) => headwords.flatMap((headword) => wordByHeadword.get(headword) ?? []),
    listPeers: (word) => pools.get(getPoolKey(word)) ?? [],
  };
}
