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
import { REGISTER_LABELS } from "../grammar";
import { hasRestrictedLabel } from "../imported/contentFilter";
import { createDefinition, type Definition } from "./definition";
import {
  containsBaseNoun,
  containsRoot,
  containsShortRoot,
  listRoots,
  type Spelling,
} from "./roots";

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

export type QuizWord = Spelling & {
  entry: EntryDraft;
  headword: string;

  grammar: string;
  /** The lowest level at which an item may show the word. */
  level: Level;
  isAuthored: boolean;
  isFamiliar: boolean;
  /** The senses that an item may ask about. */
  senses: QuizSense[];
};

/** The grammars that quizzes use, each with the shape of its regular headwords. */
const HEADWORD_PATTERNS: [RegExp, RegExp][] = [
  [/^(?:nom (?:masculin|féminin)|adjectif(?! numéral)|adverbe)/, /^\p{Ll}{3,}(?:-\p{Ll}+)*$/u],
  [/^verbe/, /^[\p{Ll}-]+re?$/u],
  [/^locution (?:verbale|adverbiale|adjectivale)/, /^[\p{Ll} ’-]{5,35}$/u],
];
const OBSCURE_LABEL =
  /vieilli|désuet|archaï|rare|vieux|région|jargon|néolog|héraldique|ellipse|pronominal|^(?!France|Antiquité|Industrie|Internet)\p{Lu}/u;
const COLLOQUIAL_LABEL = /familier|plaisanterie|euphémisme|ironique/;
const GENERAL_LABEL =
  /^(?:figuré|par .*|en particulier|(?:in)?transitif|littéraire|soutenu|(?:plus )?courant)$/;

/** Wiktionnaire lists the marginal senses of a word last. */
const MAX_IMPORTED_SENSE_COUNT = 6;

const SECONDARY_SENSE_LEVEL = 4;
const TECHNICAL_SENSE_LEVEL = 6;
const INFREQUENT_WORD_LEVEL = 7;
/** The expert texts of an everyday word comment on it more than they define it. */
const MAX_TEXT_LEVEL_GAP = 4;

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

/** Such a sense is often dated or an innuendo, and seldom labelled so. */
function isSecondaryColloquialism(
  entry: EntryDraft,
  { labels = [] }: SenseBody,
  index: number
): boolean {
  return index > 0 && !isAuthored(entry) && labels.some((label) => COLLOQUIAL_LABEL.test(label));
}

function getSenseLevel(entry: EntryDraft, { labels = [] }: SenseBody, index: number): Level {
  if (index === 0 || isAuthored(entry)) {
    return entry.minLevel;
  }
  return labels.every((label) => GENERAL_LABEL.test(label))
    ? SECONDARY_SENSE_LEVEL
    : TECHNICAL_SENSE_LEVEL;
}

/** A single word is often a mere genus: « Couleur. » */
function isSpecific({ text, stems }: Definition): boolean {
  return stems.size > 0 && text.includes(" ");
}

export function revealsWord(
  { text, foldedText, stems }: Omit<Definition, "level">,
  spelling: Spelling
): boolean {
  return (
    containsRoot(foldedText, spelling) ||
    containsShortRoot(foldedText, spelling) ||
    containsBaseNoun(text, spelling) ||
    [...stems].some((stem) => spelling.key.includes(stem))
  );
}

function createSense(
  entry: EntryDraft,
  spelling: Spelling,
  body: SenseBody,
  index: number
): QuizSense {
  const definitions = listLevelTexts(body.textByLevel)
    .filter(({ level }) => level <= entry.minLevel + MAX_TEXT_LEVEL_GAP)
    .flatMap((text) => createDefinition(text) ?? []);

  const clues = definitions.filter(
    (definition) => isSpecific(definition) && !revealsWord(definition, spelling)
  );
  return { index, level: getSenseLevel(entry, body, index), body, definitions, clues };
}

function createSenses(entry: EntryDraft, spelling: Spelling): QuizSense[] {
  return entry.senses
    .slice(0, isAuthored(entry) ? undefined : MAX_IMPORTED_SENSE_COUNT)
    .flatMap((body, index) =>
      isQuizSense(body) && !isSecondaryColloquialism(entry, body, index)
        ? createSense(entry, spelling, body, index)
        : []
    );
}

/** Returns undefined for a rare, obscure or restricted word, a proper name or a function word. */
export function createQuizWord(entry: EntryDraft): QuizWord | undefined {
  const [mainSense] = entry.senses;
  if (entry.isRare || entry.isRestricted || !mainSense || !isQuizSense(mainSense)) {
    return undefined;
  }
  const { headword } = parseEntryId(entry.id);
  const { grammar = "" } = entry;
  if (
    !HEADWORD_PATTERNS.some(
      ([grammarPattern, headwordPattern]) =>
        grammarPattern.test(grammar) && headwordPattern.test(headword)
    )
  ) {
    return undefined;
  }
  const key = foldText(headword);
  const spelling = { key, roots: listRoots(key) };
  return {
    ...spelling,
    entry,
    headword,
    grammar,
    level: clampLevel(Math.max(entry.minLevel, isAuthored(entry) ? 1 : MIN_IMPORTED_CONTENT_LEVEL)),
    isAuthored: isAuthored(entry),
    isFamiliar: (mainSense.labels ?? []).includes(REGISTER_LABELS.familiar),
    senses: createSenses(entry, spelling),
  };
}

/** Such a word is too little known for a question on its family or its category. */
export function isInfrequentWord(word: QuizWord): boolean {
  return !word.isAuthored && word.level === INFREQUENT_WORD_LEVEL;
}

export function listLinkedHeadwords(entry: EntryDraft, ...relations: LinkRelation[]): string[] {
  const links = relations.flatMap((relation) => entry.links?.[relation] ?? []);
  const headwords = links
    .filter((link) => !link.isRestricted)
    .map((link) => parseEntryId(link.entryId).headword);
  return [...new Set(headwords)];
}
