import { deduplicateBy } from "../../domain/collections";
import { parseEntryId } from "../../domain/entryId";
import {
  clampLevel,
  type Level,
  LEVELS,
  type LevelText,
  selectLevelText,
} from "../../domain/level";
import { foldText } from "../../domain/search/foldText";
import { memoize } from "../memoize";
import type { EntryDraft } from "../types";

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
  /** The stems of `text` and of every name. */
  allStems: Set<string>;
  linkedIds: string[];
};

const MASK = "[…]";
const MAX_MASK_COUNT = 2;
const MIN_UNMASKED_STEM_COUNT = 4;
const MAX_PROMPT_LENGTH = 320;
const MAX_SHARED_STEM_RATIO = 0.3;
const MAX_STEM_LENGTH = 6;
const MIN_PREFIX_LENGTH = 4;

const WORD_PATTERN = /[\p{L}\d]+/gu;
/** The period of an initial, as in « John F. Nash », ends no sentence. */
const SENTENCE_BOUNDARY = /(?<=[.!?])(?<!\s\p{Lu}\.)\s+(?=\p{Lu})/u;
const SUFFIX_PATTERN =
  /(?<=.{3})(?:(?:at)?(?:ion|eur|rice|aire|oire|if|ive)|e?ment|able|ique|is[mt]e|ite|itude|[ae]nce|ante?|age|elle|el|ale?|aux|[ei]r|ee?)?s?$/;
const STOP_WORDS = new Set(
  `au aux avec ce ces cette contre dans de des dont du elle en entre est et etre il la le les leur
  leurs lui ne ni on ou par pas plus pour qu que qui sa sans se ses son sont sous sur un une
  laquelle lequel and for in of the to`.split(/\s+/)
);

/** Reduces cognates to one key: « donation », « donateur » and « donner » all give "don". */
const getStem = memoize((word: string): string =>
  word.replace(SUFFIX_PATTERN, "").replace(/(.)\1/g, "$1").slice(0, MAX_STEM_LENGTH)
);

/** The names and texts of an entry recur at each level. */
const listStems = memoize((text: string): string[] =>
  (foldText(text).match(WORD_PATTERN) ?? [])
    .filter((word) => word.length > 1 && !STOP_WORDS.has(word))
    .map(getStem)
);

/** True when one stem is a prefix of the other (Adam, AdamW), allowing one changed letter. */
export function areSimilarStems(left: string, right: string): boolean {
  const commonLength = Math.min(left.length, right.length);
  if (commonLength < MIN_PREFIX_LENGTH || left[0] !== right[0]) {
    return left === right;
  }
  const letters = left.slice(0, commonLength).split("");
  const mismatchCount = letters.filter((letter, index) => letter !== right[index]).length;
  return mismatchCount <= (commonLength > MIN_PREFIX_LENGTH ? 1 : 0);
}

function createDefinition(entry: EntryDraft, levelText: LevelText): Omit<QuizDefinition, "level"> {
  const { headword } = parseEntryId(entry.id);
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
  return {
    entry,
    headword,
    textLevel: levelText.level,
    text,
    textStems,
    nameStems,
    revealingStems,
    allStems: new Set(listStems(text).concat(...nameStems)),
    linkedIds: Object.values(entry.links ?? {}).flatMap((links) =>
      links.map((link) => link.entryId)
    ),
  };
}

/** Returns one definition per entry and reader level, from the `minLevel` of the entry up. */
export function listQuizDefinitions(entries: EntryDraft[], maxTextLevel: Level): QuizDefinition[] {
  return entries.flatMap((entry) => {
    let definition: Omit<QuizDefinition, "level"> | undefined;
    return LEVELS.filter((level) => level >= entry.minLevel && !entry.isRestricted).map((level) => {
      const textByLevel = entry.senses[0]?.textByLevel ?? {};
      const levelText = selectLevelText(textByLevel, clampLevel(Math.min(level, maxTextLevel)));
      if (definition?.textLevel !== levelText.level) {
        definition = createDefinition(entry, levelText);
      }
      return { level, ...definition };
    });
  });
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
  return (
    source.linkedIds.includes(target.entry.id) ||
    target.nameStems.some((stems) => stems.every((stem) => source.allStems.has(stem)))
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
