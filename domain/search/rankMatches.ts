import { deduplicateBy } from "../collections";
import { isVerbMorph } from "../formAnalyses";
import type { SearchMatch } from "./types";

/** Grades how literally the query spells the match: 0 is the headword as typed. */
function getSpellingDistance(match: SearchMatch): number {
  if (match.isPrefixMatch) {
    return match.alias ? 1 : 0;
  }
  if (match.headword === match.query) {
    return 0;
  }
  const query = match.query.toLowerCase();
  if (match.headword.toLowerCase() === query) {
    return 1;
  }
  if (match.alias?.kind === "meaning") {
    return 4;
  }
  const matchedText = match.formOf?.form ?? match.alias?.text;
  return matchedText?.toLowerCase() === query ? 2 : 3;
}

function compareMatches(left: SearchMatch, right: SearchMatch): number {
  return (
    Number(left.isPrefixMatch) - Number(right.isPrefixMatch) ||
    Number(left.isRare) - Number(right.isRare) ||
    right.query.length - left.query.length ||
    getSpellingDistance(left) - getSpellingDistance(right) ||
    left.rank - right.rank
  );
}

/** Sorts the best match first and keeps one match per entry. */
export function rankMatches(matches: SearchMatch[]): SearchMatch[] {
  return deduplicateBy([...matches].sort(compareMatches), (match) => match.entryId);
}

/** After a subject or an auxiliary, « pris » is a form of prendre before it is an adjective. */
export function rankVerbFormsFirst(matches: SearchMatch[]): SearchMatch[] {
  const verbForms = matches.filter(({ formOf }) => formOf?.morphs.some(isVerbMorph));
  return deduplicateBy([verbForms, matches].flatMap(rankMatches), (match) => match.entryId);
}
