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
import { containsRoot } from "./roots";

export type QuizSense = {
  /** The index in `entry.senses`. */
  index: number;
  level: Level;
  body: SenseBody;
  /** From the lowest level up. */
  definitions: Definition[];
  /** The definitions that show no root of the word, and may therefore ask for it. */
  clues: Definition[];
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
  /vieilli|désuet|archaï|rare|vieux|région|jargon|néolog|héraldique|ellipse|pronominal|^(?!France|Antiquité|Industrie|Internet)\p{Lu}/u;
const GENERAL_LABEL =
  /^(?:figuré|par .*|en particulier|familier|(?:in)?transitif|littéraire|soutenu|(?:plus )?courant)$/;

/** Wiktionnaire lists the marginal senses of a word last. */
const MAX_IMPORTED_SENSE_COUNT = 4;
const SECONDARY_SENSE_LEVEL = 4;
const TECHNICAL_SENSE_LEVEL = 6;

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

function getSenseLevel(entry: EntryDraft, { labels = [] }: SenseBody, index: number): Level {
  if (index === 0 || isAuthored(entry)) {
    return entry.minLevel;
  }
  return labels.every((label) => GENERAL_LABEL.test(label))
    ? SECONDARY_SENSE_LEVEL
    : TECHNICAL_SENSE_LEVEL;
}

function createSense(entry: EntryDraft, key: string, body: SenseBody, index: number): QuizSense {
  const definitions = listLevelTexts(body.textByLevel).flatMap(
    (text) => createDefinition(text) ?? []
  );
  const clues = definitions.filter(
    ({ foldedText, stems }) => stems.size > 0 && !containsRoot(foldedText, key)
  );
  return { index, level: getSenseLevel(entry, body, index), body, definitions, clues };
}

function createSenses(entry: EntryDraft, key: string): QuizSense[] {
  return entry.senses
    .slice(0, isAuthored(entry) ? undefined : MAX_IMPORTED_SENSE_COUNT)
    .flatMap((body, index) => (isQuizSense(body) ? createSense(entry, key, body, index) : []));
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
  const key = foldText(headword);
  return {
    entry,
    headword,
    key,
    grammar,
    level: clampLevel(Math.max(entry.minLevel, isAuthored(entry) ? 1 : MIN_IMPORTED_CONTENT_LEVEL)),
    isAuthored: isAuthored(entry),
    senses: createSenses(entry, key),
  };
}

export function listLinkedHeadwords(entry: EntryDraft, ...relations: LinkRelation[]): string[] {
  const links = relations.flatMap((relation) => entry.links?.[relation] ?? []);
  const headwords = links
    .filter((link) => !link.isRestricted)
    .map((link) => parseEntryId(link.entryId).headword);
  return [...new Set(headwords)];
}
