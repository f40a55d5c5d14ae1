import type { Entry } from "../entry";
import { createVisibleSense, type EntryView } from "../entryView";
import type { Level } from "../level";

const SENSE_LIMITS: Partial<Record<Level, number>> = { 1: 1, 2: 1, 3: 2 };
const MIN_ETYMOLOGY_LEVEL = 4;
const MIN_QUOTATION_LEVEL = 5;
const MIN_RELATED_TERM_LEVEL = 6;

/** Returns what a reader of `level` sees of a Latin or Greek entry. */
export function selectClassicalView(level: Level, entry: Entry): EntryView {
  const { related, ...otherLinks } = entry.links;
  return {
    senses: entry.senses.slice(0, SENSE_LIMITS[level]).map((sense) => ({
      ...createVisibleSense(sense, level),
      quotations: level >= MIN_QUOTATION_LEVEL ? sense.quotations : [],
    })),
    pronunciation: entry.pronunciation,
    etymology: level >= MIN_ETYMOLOGY_LEVEL ? entry.etymology : undefined,
    links: level >= MIN_RELATED_TERM_LEVEL ? { ...otherLinks, related } : otherLinks,
  };
}
