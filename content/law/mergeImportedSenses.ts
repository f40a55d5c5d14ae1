import { deduplicateBy, groupBy } from "../../domain/collections";
import type { SenseBody } from "../../domain/entry";
import { createEntryId, parseEntryId } from "../../domain/entryId";
import { MIN_IMPORTED_CONTENT_LEVEL } from "../../domain/level";
import { foldText } from "../../domain/search/foldText";
import type { EntryDraft } from "../types";
import { getDomainLabel } from "./domains";
import { LICENCE_LEVEL } from "./levels";
import { classifySenses } from "./sources/classification";
import type { ImportedSense } from "./sources/importedSense";

const TECHNICAL_TEXT_LEVEL = 4;
const MAX_SENSES_PER_SOURCE = 4;

/** These are not the plural of another legal term. */
const INVARIABLE_WORDS = new Set(["cours", "fonds", "frais", "gages"]);

/** Ignores case, hyphens and plurals. A final « é » is kept: « délibéré » is not « délibère ». */
function createMergeKey(headword: string): string {
  return foldText(headword.replace(/é(?=s?(?: |$))/g, "ee"))
    .split(" ")
    .map((word) => (INVARIABLE_WORDS.has(word) ? word : word.replace(/(?<=.{3})s$/, "")))
    .join(" ");
}

function isPlainLanguage(sense: ImportedSense): boolean {
  return sense.sourceId === "service-public";
}

function createSenses(senses: ImportedSense[]): SenseBody[] {
  const uniqueSenses = deduplicateBy(senses, ({ text }) => foldText(text));
  return [...groupBy(uniqueSenses, ({ sourceId }) => sourceId).values()]
    .flatMap((sourceSenses) => sourceSenses.slice(0, MAX_SENSES_PER_SOURCE))
    .map((sense) => ({
      grammar: sense.grammar,
      labels: sense.labels.length > 0 ? sense.labels : undefined,
      textByLevel: {
        [isPlainLanguage(sense) ? MIN_IMPORTED_CONTENT_LEVEL : TECHNICAL_TEXT_LEVEL]: sense.text,
      },
      isRestricted: sense.isRestricted,
    }));
}

function listSourceIds(senses: ImportedSense[]): string[] {
  return [...new Set(senses.map(({ sourceId }) => sourceId))];
}

function supplementEntry(entry: EntryDraft, senses: ImportedSense[]): EntryDraft {
  const supplementarySenses = createSenses(senses).map((sense) => ({
    ...sense,
    isSupplementary: true,
  }));
  return {
    ...entry,
    sourceIds: [...entry.sourceIds, ...listSourceIds(senses)],
    senses: [...entry.senses, ...supplementarySenses],
  };
}

function createImportedEntry(importedSenses: [ImportedSense, ...ImportedSense[]]): EntryDraft {
  const [firstSense] = importedSenses;
  const domain = classifySenses(importedSenses);
  const senses = createSenses(importedSenses);
  const aliases = importedSenses.flatMap(({ headword, aliases: senseAliases }) => [
    ...senseAliases,
    { kind: "variant" as const, text: headword },
  ]);
  return {
    id: createEntryId("law", firstSense.headword),
    domain,
    minLevel: LICENCE_LEVEL,
    sourceIds: listSourceIds(importedSenses),
    grammar: getDomainLabel(domain),
    senses,
    isRestricted: senses.every((sense) => sense.isRestricted),
    // A term that two sources define is current enough for the feed.
    hasCompleteCard: listSourceIds(importedSenses).length > 1,
    aliases: deduplicateBy(aliases, ({ text }) => foldText(text)).filter(
      ({ text }) => foldText(text) !== foldText(firstSense.headword)
    ),
  };
}

/** A headword takes precedence over the acronym or variant of another entry. */
function indexByMergeKey(entries: EntryDraft[]): Map<string, string> {
  const aliasKeys = entries.flatMap(({ id, aliases = [] }) =>
    aliases
      .filter(({ kind }) => kind !== "otherName")
      .map(({ text }) => [createMergeKey(text), id] as const)
  );
  const headwordKeys = entries.map(
    ({ id }) => [createMergeKey(parseEntryId(id).headword), id] as const
  );
  return new Map([...aliasKeys, ...headwordKeys]);
}

/** Adds each imported sense to the authored entry of its term, or to a new entry after them. */
export function mergeImportedSenses(
  authoredEntries: EntryDraft[],
  senses: ImportedSense[]
): EntryDraft[] {
  const authoredIds = indexByMergeKey(authoredEntries);
  const sensesById = groupBy(senses, ({ headword }) => authoredIds.get(createMergeKey(headword)));
  const newTerms = groupBy(sensesById.get(undefined) ?? [], ({ headword }) =>
    createMergeKey(headword)
  );
  return [
    ...authoredEntries.map((entry) => supplementEntry(entry, sensesById.get(entry.id) ?? [])),
    ...[...newTerms.values()]
      .sort((left, right) => right.length - left.length)
      .map(createImportedEntry),
  ];
}
