import type { EntryBody } from "./entry";
import { listLevelTexts, type TextByLevel } from "./level";

/** What a list row shows of an entry. */
export type EntrySummary = {
  grammar?: string;
  textByLevel: TextByLevel;
  /** Shown before the headword: the letter of a reading lesson. */
  symbol?: string;
};

const MAX_SUMMARY_LENGTH = 100;

function truncateText(text: string): string {
  if (text.length <= MAX_SUMMARY_LENGTH) {
    return text;
  }
  return `${text.slice(0, MAX_SUMMARY_LENGTH).replace(/[\s,;:]+\S*$/, "")}…`;
}

/** Summarizes the first unrestricted sense, so that one summary suits every reader of the entry. */
export function summarizeEntry(entry: EntryBody): EntrySummary {
  const sense = entry.senses.find((candidate) => !candidate.isRestricted) ?? entry.senses[0];
  const levelTexts = listLevelTexts(sense?.textByLevel ?? {});
  return {
    grammar: sense?.grammar ?? entry.grammar,
    textByLevel: Object.fromEntries(
      levelTexts.map(({ level, text }) => [level, truncateText(text)])
    ),
    symbol: entry.extras?.symbol,
  };
}
