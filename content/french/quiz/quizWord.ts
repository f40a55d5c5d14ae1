import { isAuthored, type LinkRelation, type SenseBody } from "../../../domain/entry";
import { parseEntryId } from "../../../domain/entryId";
import {
  clampLevel,
  type Level,
  listLevelTexts,
  MIN_IMPORTED_CONTENT_LEVEL,
} from "../../../domain/level";
import { foldText } from "../../../domain/search/foldText";
import type { EntryDraft } from "../../types";
import { hasRestrictedLabel } from "../imported/contentFilter";
import { createDefinition, type Definition } from "./definition";

export type QuizSense = {
  /** The index in `entry.senses`. */
  index: number;
  body: SenseBody;
  /** From the lowest level up. */
  definitions: Definition[];
};

export type QuizWord = {
  entry: EntryDraft;
  headword: string;
  /** The folded headword. */
  key: string;
  grammar: string;
  /** The lowest level at which an item may show the word. */
  level: Level;
  isAuthored: boolean;
  /** The senses that an item may ask about. */
  senses: QuizSense[];
};

const QUIZ_GRAMMAR = /^(?:nom (?:masculin ou féminin|masculin|féminin)|verbe|adjectif|adverbe)/;
const SIMPLE_HEADWORD = /^\p{Ll}{3,}(?:-\p{Ll}+)*$/u;
const OBSCURE_LABEL =
  /vieilli|désuet|archaï|rare|vieux|région|québec|canada|belgique|suisse|afrique|acadie|louisiane|jargon|néolog|anglicisme/i;

/** Wiktionnaire lists the marginal senses of a word last. */
const MAX_IMPORTED_SENSE_COUNT = 4;

function isQuizSense(sense: SenseBody): boolean {
  const { labels = [] } = sense;
  return (
    !sense.isRestricted &&
    !sense.isSupplementary &&
    sense.grammar === undefined &&
    !hasRestrictedLabel(labels) &&
    !labels.some((label) => OBSCURE_LABEL.test(label))
  );
}

function createSenses(entry: EntryDraft): QuizSense[] {
  return entry.senses
    .slice(0, isAuthored(entry) ? undefined : MAX_IMPORTED_SENSE_COUNT)
    .map((body, index) => ({ index, body }))
    .filter(({ body }) => isQuizSense(body))
    .map(({ index, body }) => ({
      index,
      body,
      definitions: listLevelTexts(body.textByLevel).flatMap((text) => createDefinition(text) ?? []),
    }));
}

/** Returns undefined for a rare, obscure or restricted word, a proper name or a function word. */
export function createQuizWord(entry: EntryDraft): QuizWord | undefined {
  const [mainSense] = entry.senses;
  if (entry.isRare || entry.isRestricted || !mainSense || !isQuizSense(mainSense)) {
    return undefined;
  }
  const { headword } = parseEntryId(entry.id);
  const { grammar = "" } = entry;
  if (!QUIZ_GRAMMAR.test(grammar) || !SIMPLE_HEADWORD.test(headword)) {
    return undefined;
  }
  return {
    entry,
    headword,
    key: foldText(headword),
    grammar,
    level: clampLevel(Math.max(entry.minLevel, isAuthored(entry) ? 1 : MIN_IMPORTED_CONTENT_LEVEL)),
    isAuthored: isAuthored(entry),
    senses: createSenses(entry),
  };
}

export function listLinkedHeadwords(entry: EntryDraft, ...relations: LinkRelation[]): string[] {
  const links = relations.flatMap((relation) => entry.links?.[relation] ?? []);
  const headwords = links
    .filter((link) => !link.isRestricted)
    .map((link) => parseEntryId(link.entryId).headword);
  return [...new Set(headwords)];
}
