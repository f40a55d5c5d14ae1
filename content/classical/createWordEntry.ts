import { VOCABULARY_DOMAIN } from "../../domain/classical/extras";
import { AUTHORED_SOURCE_ID, type SenseBody } from "../../domain/entry";
import { createEntryId } from "../../domain/entryId";
import { clampLevel, type Level, MIN_IMPORTED_CONTENT_LEVEL } from "../../domain/level";
import { createLinks } from "../links";
import type { EntryDraft } from "../types";
import { createMeaningAliases, formatGloss } from "./glosses";
import { formatGrammar, type PartOfSpeech } from "./grammar";
import { type ClassicalDictId, createWordLink } from "./language";
import type { WordFields } from "./wordCollection";

/** The fields that each language computes by its own rules. */
export type WordDetails = {
  /** In the reader's words: « 1re déclinaison ». */
  inflectionClass?: string;
  pronunciation?: string;
};

/** The last frequency rank of levels 1 to 6. */
const MAX_RANK_BY_LEVEL = [300, 600, 1000, 2000, 4000, 7000];
const CHILD_PARTS_OF_SPEECH: PartOfSpeech[] = ["noun", "verb", "adjective"];

/** Returns the `minLevel` of the word at frequency `rank`, counted from 1. */
export function getRankLevel(rank: number, lowestLevel: Level = MIN_IMPORTED_CONTENT_LEVEL): Level {
  const level = 1 + MAX_RANK_BY_LEVEL.filter((maxRank) => rank > maxRank).length;
  return clampLevel(Math.max(level, lowestLevel));
}

function createSenses(word: WordFields): SenseBody[] {
  return word.senses.map(({ text, labels, quotation }, index) => ({
    labels,
    textByLevel: { 1: index === 0 ? word.child : undefined, 3: formatGloss(text) },
    quotations: quotation && [quotation],
  }));
}

export function createWordEntry(
  dictId: ClassicalDictId,
  word: WordFields,
  details: WordDetails
): EntryDraft {
  const suitsChildren = word.child && CHILD_PARTS_OF_SPEECH.includes(word.partOfSpeech);
  return {
    id: createEntryId(dictId, word.headword, word.homograph),
    domain: VOCABULARY_DOMAIN,
    minLevel: word.minLevel ?? getRankLevel(word.rank, suitsChildren ? 1 : undefined),
    sourceIds: [AUTHORED_SOURCE_ID],
    grammar: formatGrammar(word.partOfSpeech, word.gender, details.inflectionClass),
    pronunciation: details.pronunciation,
    senses: createSenses(word),
    etymology: word.etymology,
    links: {
      etymons: word.etymons.map(createWordLink),
      descendants: createLinks("french", word.descendants),
      related: word.related.map(createWordLink),
    },
    extras: { principalParts: word.principalParts },
    isRestricted: word.isRestricted,
    hasCompleteCard: word.descendants.length > 0,
    aliases: createMeaningAliases(word.senses.map(({ text }) => text)),
  };
}

export function sortByRank<Word extends { rank: number }>(words: Word[]): Word[] {
  return [...words].sort((left, right) => left.rank - right.rank);
}
