import { VOCABULARY_DOMAIN } from "../../../domain/classical/extras";
import { parseEntryId } from "../../../domain/entryId";
import { MAX_LEVEL, selectLevelText } from "../../../domain/level";
import type { Random } from "../../../domain/random";
import { foldText } from "../../../domain/search/foldText";
import { pickDistractors } from "../../quiz/createChoices";
import type { EntryDraft } from "../../types";
import { suitsQuiz } from "../crudeText";
import { listTranslations } from "../glosses";
import {
  createPeerLookup,
  getFirstSenseText,
  getHeadword,
  hasCommonItem,
  listWordStems,
} from "./quizEntry";

export type QuizWord = {
  entry: EntryDraft;
  headword: string;
  /** The folded headword, in Latin letters. */
  spelling: string;
  partOfSpeech: string;
  /** The first translations of the first sense. */
  gloss: string;
  descendants: string[];
  /** Two words that share one of these keys may be synonyms or cognates. */
  affinityKeys: string[];
};

export type QuizVocabulary = {
  words: QuizWord[];
  /** Picks words of the same part of speech and level, unrelated to `word` and to each other. */
  pickUnrelatedWords: (
    word: QuizWord,
    random: Random,
    isAllowed?: (candidate: QuizWord) => boolean
  ) => QuizWord[] | undefined;
};

/** Grammatical words overlap too much in meaning to have exactly one defensible translation. */
const QUIZ_PART_OF_SPEECH = /^(?:nom(?! propre)|verbe|adjectif|adverbe)/;
/** Rarer words occur two or three times in all of literature: no reader could know them. */
const MAX_WORD_RANK = 14_000;
const MAX_TRANSLATION_COUNT = 2;
const MAX_GLOSS_LENGTH = 45;
const ROOT_LENGTH = 4;
/** Excludes the glosses that hold a proper name, an abbreviation or a cross-reference. */
const PLAIN_GLOSS = /^[\p{Ll}’, -]+$/u;

function createQuizWord(entry: EntryDraft): QuizWord[] {
  const partOfSpeech = QUIZ_PART_OF_SPEECH.exec(entry.grammar ?? "")?.[0];
  const gloss = listTranslations(getFirstSenseText(entry, MAX_LEVEL))
    .slice(0, MAX_TRANSLATION_COUNT)
    .join(", ")
    .replace(/^./, (initial) => initial.toLowerCase());
  const headword = getHeadword(entry);
  const isUsable = gloss.length <= MAX_GLOSS_LENGTH && PLAIN_GLOSS.test(`${headword} ${gloss}`);
  if (!partOfSpeech || !isUsable || !suitsQuiz(getFirstSenseText(entry, MAX_LEVEL))) {
    return [];
  }
  const { descendants = [], related = [], etymons = [] } = entry.links ?? {};
  const meanings = entry.senses.flatMap(({ textByLevel }) =>
    listTranslations(selectLevelText(textByLevel, MAX_LEVEL).text)
  );
  const affinityKeys = [
    entry.id,
    headword,
    ...[...descendants, ...related, ...etymons].map(({ entryId }) => entryId),
    ...meanings.flatMap((meaning) => [foldText(meaning), ...listWordStems(meaning)]),
  ];
  return [
    {
      entry,
      headword,
      spelling: foldText(entry.extras?.transliteration ?? headword),
      partOfSpeech,
      gloss,
      descendants: descendants
        .map(({ entryId }) => parseEntryId(entryId).headword)
        .filter(suitsQuiz),
      affinityKeys: [...new Set(affinityKeys)],
    },
  ];
}

/** Tells whether the start of one spelling occurs in the other: « porto » and « déporter ». */
export function sharesRoot(left: string, right: string): boolean {
  const [leftKey, rightKey] = [foldText(left), foldText(right)];
  return (
    leftKey.includes(rightKey.slice(0, ROOT_LENGTH)) ||
    rightKey.includes(leftKey.slice(0, ROOT_LENGTH))
  );
}

/** Tells whether a word of `gloss` looks like `word`, so that either gives the other away. */
export function resemblesGloss(word: string, gloss: string): boolean {
  return listWordStems(gloss).some((stem) => sharesRoot(word, stem));
}

export function createQuizVocabulary(entries: EntryDraft[]): QuizVocabulary {
  const words = entries
    .filter(({ domain }) => domain === VOCABULARY_DOMAIN)
    .slice(0, MAX_WORD_RANK)
    .filter(
      ({ isRestricted, senses }) => !isRestricted && !senses.some((sense) => sense.isRestricted)
    )
    .flatMap(createQuizWord);
  const listPeers = createPeerLookup(
    words,
    (word) => `${word.partOfSpeech} ${word.entry.minLevel}`
  );
  return {
    words,
    pickUnrelatedWords: (word, random, isAllowed = () => true) =>
      pickDistractors(
        listPeers(word),
        (candidate, picked) =>
          isAllowed(candidate) &&
          [word, ...picked].every(
            (other) => !hasCommonItem(other.affinityKeys, candidate.affinityKeys)
          ),
        random
      ),
  };
}
