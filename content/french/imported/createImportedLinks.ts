import { deduplicateBy, groupBy } from "../../../domain/collections";
import type { EntryLink, EntryLinks } from "../../../domain/entry";
import { createEntryId } from "../../../domain/entryId";
import { createLinks } from "../../links";
import type { CoreRelatedWord } from "../sources/wiktionnaireCore";
import { hasIntimateTerm, hasRestrictedLabel } from "./contentFilter";
import type { ImportContext } from "./importContext";
import type { Section } from "./importedWord";

const MAX_LINKS_PER_RELATION = 8;

/** Rare words only fill a family up to this size. */
const MIN_FAMILY_SIZE = 3;

/** The source lists insults, unlabelled, among the synonyms of these names. */
const GROUP_NAMES = new Set(["asiatique", "lesbienne"]);

/** The nicknames of an intimate organ are ordinary words, which no other signal hides. */
function hasSlangSynonyms(headword: string): boolean {
  return GROUP_NAMES.has(headword) || hasIntimateTerm(`${headword} ${headword}s`);
}

function compareFrequencies({ findFrequency }: ImportContext, left: string, right: string): number {
  return (findFrequency(right) ?? -1) - (findFrequency(left) ?? -1);
}

function hasCrudeSense({ words, filter }: ImportContext, headword: string): boolean {
  return (words.get(headword) ?? []).some(({ senses }) => senses.some(filter.isCrudeSense));
}

/** The source groups `relatedWords` by sense under a note, the main sense first. */
function createSenseLinks(
  context: ImportContext,
  headword: string,
  relatedWords: CoreRelatedWord[]
): EntryLink[] {
  const knownWords = relatedWords
    .map(({ word, note, labels }) => ({ word: word.replaceAll("'", "’"), note, labels }))
    .filter(({ word }) => word !== headword && context.words.has(word));
  const sortedWords = [...groupBy(knownWords, ({ note }) => note).values()].flatMap((group) =>
    group.toSorted((left, right) => compareFrequencies(context, left.word, right.word))
  );
  const isAmbiguous = sortedWords.length > 0 && hasCrudeSense(context, headword);
  return deduplicateBy(sortedWords, ({ word }) => word)
    .slice(0, MAX_LINKS_PER_RELATION)
    .map(({ word, note, labels }) => {
      // Two harmless words can be synonyms through their crude senses: « queue » and « verge ».
      const isRestricted =
        hasSlangSynonyms(headword) ||
        hasRestrictedLabel([note, ...labels]) ||
        context.filter.isCrudeText(note) ||
        (isAmbiguous && (hasIntimateTerm(`${word} ${note}`) || hasCrudeSense(context, word)));
      return { entryId: createEntryId("french", word), isRestricted: isRestricted || undefined };
    });
}

function createFamilyLinks(context: ImportContext, headword: string): EntryLink[] {
  const isCommon = (word: string): boolean => context.findFrequency(word) !== undefined;
  const { bases, derivatives } = context.findFamily(headword);
  const siblings = isCommon(headword)
    ? bases.flatMap((base) => context.findFamily(base).derivatives)
    : [];
  const relatives = [...derivatives, ...siblings].sort((left, right) =>
    compareFrequencies(context, left, right)
  );
  const family = [...new Set([...bases, ...relatives])]
    .filter((word) => word !== headword)
    .slice(0, MAX_LINKS_PER_RELATION)
    .filter((word, index) => index < MIN_FAMILY_SIZE || isCommon(word));
  return createLinks("french", family);
}

/** Links only words that have an entry, the most useful first. */
export function createImportedLinks(
  context: ImportContext,
  headword: string,
  { synonyms, antonyms }: Section
): EntryLinks {
  return {
    synonyms: synonyms && createSenseLinks(context, headword, synonyms),
    antonyms: antonyms && createSenseLinks(context, headword, antonyms),
    family: createFamilyLinks(context, headword),
  };
}
