import { deduplicateBy, groupBy } from "../../domain/collections";
import { parseEntryId } from "../../domain/entryId";
import { clampLevel, type Level, LEVELS, selectLevelText } from "../../domain/level";
import { createRandom } from "../../domain/random";
import { foldText } from "../../domain/search/foldText";
import type { EntryDraft, QuizItemDraft } from "../types";
import { applyFrenchTypography, capitalizeText } from "../typography";
import { createChoices, pickDistractors } from "./createChoices";

/** The first sentence of the main sense of an entry, as a reader of `level` sees it. */
export type QuizDefinition = {
  entry: EntryDraft;
  headword: string;
  level: Level;
  textLevel: Level;
  text: string;
  textStems: Set<string>;
  /** The stems of the headword, then those of each alias and synonym. */
  nameStems: string[][];
  /** The stems of the headword, and of each alias or synonym that `text` contains whole. */
  revealingStems: string[];
};

const MASK = "[…]";
const MAX_MASK_COUNT = 2;
const MIN_UNMASKED_STEM_COUNT = 4;
const MAX_PROMPT_LENGTH = 320;
const MAX_CHOICE_LENGTH = 220;
const MAX_CHOICE_LENGTH_RATIO = 1.6;
const MAX_SHARED_STEM_RATIO = 0.3;
const MAX_STEM_LENGTH = 6;

const WORD_PATTERN = /[\p{L}\d]+/gu;
const SENTENCE_BOUNDARY = /(?<=[\p{L}\d)»]{2}[.!?])\s+(?=\p{Lu})/u;
const SUFFIX_PATTERN =
  /(?<=.{3})(?:(?:at)?(?:ion|eur|rice|aire|oire|if|ive)|e?ment|able|ique|is[mt]e|ite|itude|[ae]nce|ante?|age|elle|el|ale?|aux|[ei]r|ee?)?s?$/;
const STOP_WORDS = new Set(
  `au aux avec ce ces cette contre dans de des dont du elle en entre est et etre il la le les leur
  leurs lui ne ni on ou par pas plus pour qu que qui sa sans se ses son sont sous sur un une
  laquelle lequel and for in of the to`.split(/\s+/)
);

/** Reduces cognates to one key: « donation », « donateur » and « donner » all give "don". */
function listStems(text: string): string[] {
  return (foldText(text).match(WORD_PATTERN) ?? [])
    .filter((word) => word.length > 1 && !STOP_WORDS.has(word))
    .map((word) =>
      word.replace(SUFFIX_PATTERN, "").replace(/(.)\1/g, "$1").slice(0, MAX_STEM_LENGTH)
    );
}

function createDefinition(entry: EntryDraft, level: Level, maxTextLevel: Level): QuizDefinition {
  const { headword } = parseEntryId(entry.id);
  const levelText = selectLevelText(
    entry.senses[0]?.textByLevel ?? {},
    clampLevel(Math.min(level, maxTextLevel))
  );
  const [text = ""] = levelText.text.split(SENTENCE_BOUNDARY);
  const names = [
    headword,
    ...(entry.aliases ?? []).map((alias) => alias.text),
    ...(entry.links?.synonyms ?? []).map((link) => parseEntryId(link.entryId).headword),
  ];
  const textStems = new Set(listStems(text));
  const nameStems = names.map(listStems).filter((stems) => stems.length > 0);
  const revealingStems = [
    ...listStems(headword),
    ...nameStems.filter((stems) => stems.every((stem) => textStems.has(stem))).flat(),
  ];
  const textLevel = levelText.level;
  return { entry, headword, level, textLevel, text, textStems, nameStems, revealingStems };
}

/** Returns one definition per entry and reader level, from the `minLevel` of the entry up. */
export function listQuizDefinitions(entries: EntryDraft[], maxTextLevel: Level): QuizDefinition[] {
  return entries.flatMap((entry) =>
    LEVELS.filter((level) => level >= entry.minLevel && !entry.isRestricted).map((level) =>
      createDefinition(entry, level, maxTextLevel)
    )
  );
}

/** Keeps each text once, at the lowest reader level that shows it. */
export function deduplicateDefinitions(definitions: QuizDefinition[]): QuizDefinition[] {
  return deduplicateBy(definitions, ({ entry, textLevel }) => `${entry.id} ${textLevel}`);
}

/** Hides the words that have one of `stems`. Returns undefined when the rest is no usable prompt. */
export function maskDefinition(text: string, stems: string[]): string | undefined {
  const maskedText = text
    .replace(WORD_PATTERN, (word) =>
      listStems(word).some((stem) => stems.includes(stem)) ? MASK : word
    )
    .replaceAll(`${MASK} ${MASK}`, MASK);
  const isUsable =
    maskedText.length <= MAX_PROMPT_LENGTH &&
    maskedText.split(MASK).length - 1 <= MAX_MASK_COUNT &&
    listStems(maskedText).length >= MIN_UNMASKED_STEM_COUNT;
  return isUsable ? maskedText : undefined;
}

/** True when `source` links to `target`, or contains one of its names in a name or in its text. */
function refersTo(source: QuizDefinition, target: QuizDefinition): boolean {
  const links = Object.values(source.entry.links ?? {}).flat();
  const sourceStems = source.nameStems.flat();
  return (
    links.some(({ entryId }) => entryId === target.entry.id) ||
    target.nameStems.some((stems) =>
      stems.every((stem) => source.textStems.has(stem) || sourceStems.includes(stem))
    )
  );
}

export function areNearEquivalents(left: QuizDefinition, right: QuizDefinition): boolean {
  const sharedStemCount = [...left.textStems].filter((stem) => right.textStems.has(stem)).length;
  return (
    left.headword === right.headword ||
    sharedStemCount > MAX_SHARED_STEM_RATIO * Math.min(left.textStems.size, right.textStems.size) ||
    refersTo(left, right) ||
    refersTo(right, left)
  );
}

type Question = Pick<QuizItemDraft, "type" | "instruction" | "prompt"> & {
  getChoice: (definition: QuizDefinition) => string;
  isPlausible: (distractor: QuizDefinition) => boolean;
};

function haveSimilarLengths(leftLength: number, rightLength: number): boolean {
  const maxLength = MAX_CHOICE_LENGTH_RATIO * Math.min(leftLength, rightLength);
  return Math.max(leftLength, rightLength) <= Math.min(maxLength, MAX_CHOICE_LENGTH);
}

/** A cognate of the headword is left in the right choice only when every distractor has it too. */
function createMeaningQuestion(definition: QuizDefinition): Question {
  const { headword, text, textStems, revealingStems } = definition;
  const cognateStems = revealingStems.filter((stem) => textStems.has(stem));
  return {
    type: "meaning",
    prompt: applyFrenchTypography(`Que signifie « ${headword} » ?`),
    getChoice: (choice) => choice.text,
    isPlausible: (distractor) =>
      cognateStems.every((stem) => distractor.textStems.has(stem)) &&
      haveSimilarLengths(text.length, distractor.text.length),
  };
}

function createTermQuestion({ text, revealingStems }: QuizDefinition): Question | undefined {
  const prompt = maskDefinition(text, revealingStems);
  if (!prompt) {
    return undefined;
  }
  return {
    type: "term",
    instruction: applyFrenchTypography("Quel terme correspond à cette définition ?"),
    prompt,
    getChoice: (choice) => choice.headword,
    // The mask may hide the very word that tells two such terms apart.
    isPlausible: (distractor) =>
      !distractor.revealingStems.some((stem) => revealingStems.includes(stem)),
  };
}

function createItem(
  definition: QuizDefinition,
  { getChoice, isPlausible, ...question }: Question,
  candidates: QuizDefinition[]
): QuizItemDraft | undefined {
  const { entry, headword, level, textLevel, text } = definition;
  const variant = String(textLevel);
  const random = createRandom(entry.id + question.type + variant);
  const distractors = pickDistractors(
    candidates.filter(isPlausible),
    (candidate, picked) =>
      ![definition, ...picked].some((other) => areNearEquivalents(candidate, other)),
    random
  );
  return (
    distractors && {
      ...question,
      ...createChoices(getChoice(definition), distractors.map(getChoice), random),
      entryId: entry.id,
      minLevel: level,
      variant,
      explanation: applyFrenchTypography(`${capitalizeText(headword)} — ${text}`),
    }
  );
}

/**
 * Creates a `meaning` and a `term` item for each text of a main sense up to `maxTextLevel`.
 * Distractors share the `grammar` of that sense, and its domain when the domain has enough.
 */
export function createDefinitionItems(entries: EntryDraft[], maxTextLevel: Level): QuizItemDraft[] {
  const getPoolKey = ({ entry, level }: QuizDefinition): string =>
    `${level} ${entry.senses[0]?.grammar}`;
  const getDomainPoolKey = (definition: QuizDefinition): string =>
    `${getPoolKey(definition)} ${definition.entry.domain}`;
  const definitions = listQuizDefinitions(entries, maxTextLevel);
  const pools = groupBy(definitions, getPoolKey);
  const domainPools = groupBy(definitions, getDomainPoolKey);

  return deduplicateDefinitions(definitions).flatMap((definition) =>
    [createMeaningQuestion(definition), createTermQuestion(definition)]
      .filter((question) => question !== undefined)
      .flatMap(
        (question) =>
          createItem(definition, question, domainPools.get(getDomainPoolKey(definition)) ?? []) ??
          createItem(definition, question, pools.get(getPoolKey(definition)) ?? []) ??
          []
      )
  );
}
