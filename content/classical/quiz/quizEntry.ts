import { groupBy } from "../../../domain/collections";
import { parseEntryId } from "../../../domain/entryId";
import { type Level, selectLevelText } from "../../../domain/level";
import { foldText } from "../../../domain/search/foldText";
import type { EntryDraft } from "../../types";

const STEM_LENGTH = 5;
const FUNCTION_WORDS = new Set(
  `les des une qui que quoi est son ses aux par pour sur dans avec sans sous etre faire avoir mettre
  rendre quelqu quelque chose celui celle pas plus tout tres dit`.split(/\s+/)
);

export function getHeadword(entry: EntryDraft): string {
  return parseEntryId(entry.id).headword;
}

export function getRomanizedHeadword(entry: EntryDraft): string {
  return foldText(entry.extras?.transliteration ?? getHeadword(entry));
}

export function getFirstSenseText(entry: EntryDraft, level: Level): string {
  return selectLevelText(entry.senses[0]?.textByLevel ?? {}, level).text;
}

export function listSignificantWords(text: string): string[] {
  return (foldText(text).match(/\p{L}{3,}/gu) ?? []).filter((word) => !FUNCTION_WORDS.has(word));
}

/** Returns the start of each significant word, so that « combat » matches « combattre ». */
export function listWordStems(text: string): string[] {
  return listSignificantWords(text).map((word) =>
    word.replace(/(?<=...)[sx]$/, "").slice(0, STEM_LENGTH)
  );
}

export function hasCommonItem(left: readonly string[], right: readonly string[]): boolean {
  return left.some((item) => right.includes(item));
}

/** Returns a lookup of the items that have the same key as a given one, itself included. */
export function createPeerLookup<Item>(
  items: Item[],
  getKey: (item: Item) => string | undefined
): (item: Item) => Item[] {
  const groups = groupBy(items, getKey);
  return (item) => groups.get(getKey(item)) ?? [];
}
