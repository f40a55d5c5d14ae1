import { VOCABULARY_DOMAIN } from "../../../domain/classical/extras";
import { groupBy } from "../../../domain/collections";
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
  getRomanizedHeadword,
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
  /** The folded translations of all senses. */
  meanings: string[];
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
/** Rarer words occur a few times in all of literature: no reader could know them. */
const MAX_WORD_RANK = 10_000;
const MAX_TRANSLATION_COUNT = 2;
const MAX_GLOSS_LENGTH = 45;
/** Excludes the glosses that hold a proper name, an abbreviation or a cross-reference. */
const PLAIN_GLOSS = /^[\p{Ll}’, -]+$/u;
/** Matches a relative clause, a prepositional phrase or a past participle: « lavé ». */
const MODIFIER_GLOSS = /^(?:(?:qui|par|à|de|en|avec|sans) |d’|\p{L}{3,}(?<!ti?)é(?:,|$))/u;
/** Matches a lexicographer's abbreviation or remark, or a scatological term. */
const UNSUITABLE_GLOSS =
  /\b(?:qq|etc\b|en particulier|par extension|au figuré|urin|excrément|fiente)/;
/** No other choice would share the part of speech of these descendants. */
const PRONOUNS_AND_DETERMINERS = new Set(
  `mon ma mien son sa sien ton ta tien notre nôtre votre vôtre leur quel tel celle celui on rien
  aucun autrui`.split(/\s+/)
);

function createQuizWord(entry: EntryDraft): QuizWord[] {
  const partOfSpeech = QUIZ_PART_OF_SPEECH.exec(entry.grammar ?? "")?.[0];
  const gloss = listTranslations(getFirstSenseText(entry, MAX_LEVEL))
    .slice(0, MAX_TRANSLATION_COUNT)
    .join(", ")
    .replace(/^./, (initial) => initial.toLowerCase());
  const headword = getHeadword(entry);
  const isMisclassified = partOfSpeech === "nom" && MODIFIER_GLOSS.test(gloss);
  const isUsable =
    !isMisclassified &&
    gloss.length <= MAX_GLOSS_LENGTH &&
    PLAIN_GLOSS.test(`${headword} ${gloss}`);
  const isSuitable =
    !UNSUITABLE_GLOSS.test(gloss) && suitsQuiz(getFirstSenseText(entry, MAX_LEVEL));
  if (!partOfSpeech || !isUsable || !isSuitable) {
    return [];
  }
  const { descendants = [], related = [], etymons = [] } = entry.links ?? {};
  const meanings = entry.senses.flatMap(({ textByLevel }) =>
    listTranslations(selectLevelText(textByLevel, MAX_LEVEL).text).map(foldText)
  );
  const affinityKeys = [
    entry.id,
    headword,
    ...[...descendants, ...related, ...etymons].map(({ entryId }) => entryId),
    ...meanings.flatMap((meaning) => [meaning, ...listWordStems(meaning)]),
  ];
  return [
    {
      entry,
      headword,
      spelling: getRomanizedHeadword(entry),
      partOfSpeech,
      gloss,
      meanings,
      descendants: descendants
        .map(({ entryId }) => parseEntryId(entryId).headword)
        .filter((descendant) => suitsQuiz(descendant) && !PRONOUNS_AND_DETERMINERS.has(descendant)),
      affinityKeys: [...new Set(affinityKeys)],
    },
  ];
}

/** Returns a lookup of the translations of all the words that share a translation with a word. */
function createSynonymLookup(words: QuizWord[]): (word: QuizWord) => string[][] {
  const occurrences = groupBy(
    words.flatMap(({ meanings }) => meanings.map((meaning) => ({ meaning, meanings }))),
    ({ meaning }) => meaning
  );
  return (word) =>
    word.meanings
      .flatMap((meaning) => occurrences.get(meaning) ?? [])
      .map(({ meanings }) => meanings);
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
  const listSynonymGroups = createSynonymLookup(words);
  return {
    words,
    pickUnrelatedWords: (word, random, isAllowed = () => true) => {
      const synonymGroups = listSynonymGroups(word);
      return pickDistractors(
        listPeers(word),
        (candidate, picked) =>
          isAllowed(candidate) &&
          !synonymGroups.some((synonyms) => hasCommonItem(synonyms, candidate.meanings)) &&
          [word, ...picked].every(
            (other) => !hasCommonItem(other.affinityKeys, candidate.affinityKeys)
          ),
        random
      );
    },
  };
}
