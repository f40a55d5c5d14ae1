import { createEntryId } from "../../../domain/entryId";
import { type Level, MAX_LEVEL } from "../../../domain/level";
import { FRENCH_SEARCH_RULES } from "../../../domain/search/frenchRules";
import type { EntryDraft } from "../../types";
import { type Declension, inferAdjectiveDeclension } from "../declension";
import type { Lexeme } from "../lexeme";
import { SIMPLIFIED_SOURCE } from "../sources/wiktionnaireLearner";
import type { VerbUsage } from "../verbs/verbGrammar";
import { cleanPronunciation, findStandardSpelling } from "./cleanText";
import { createImportedLinks } from "./createImportedLinks";
import { createImportedSenses, SIMPLIFIED_LEVEL } from "./createImportedSenses";
import { cleanEtymology, linkEtymons } from "./etymology";
import { hasCompleteCard } from "./hasCompleteCard";
import type { ImportContext } from "./importContext";
import { hasWordClass, type Section } from "./importedWord";

/** The lowest frequency, per million words, of each `minLevel`. */
const MIN_FREQUENCIES: [Level, number][] = [
  [2, 30],
  [3, 3],
  [4, 0.8],
  [5, 0.25],
  [6, 0.08],
];

const REGULAR_DECLENSION: Declension = { feminines: [], plurals: [] };

function findVerbUsage(sections: Section[]): VerbUsage | undefined {
  const pronominalFlags = sections
    .filter((section) => hasWordClass(section, "verb", "pronominalVerb"))
    .flatMap((section) =>
      section.senses.map(
        ({ labels }) => labels.includes("pronominal") || hasWordClass(section, "pronominalVerb")
      )
    );
  return pronominalFlags.length === 0
    ? undefined
    : {
        isPronominalOnly: pronominalFlags.every(Boolean),
        hasPronominalUse: pronominalFlags.some(Boolean),
      };
}

function findDeclension(headword: string, sections: Section[]): Declension | undefined {
  const nominalSections = sections.filter((section) => hasWordClass(section, "noun", "adjective"));
  const declensions = sections.flatMap(({ declension }) => declension ?? []);
  // The plurals of demonyms would take 3 MB, and the spelling suggestions already find them.
  if (declensions.length > 0 || nominalSections.length === 0 || /^\p{Lu}/u.test(headword)) {
    return (
      declensions.find(({ feminines }) => feminines.length > 0) ??
      declensions.find(({ plurals, isExhaustive }) => plurals.length > 0 || !isExhaustive)
    );
  }
  return nominalSections.some((section) => hasWordClass(section, "adjective"))
    ? inferAdjectiveDeclension(headword)
    : REGULAR_DECLENSION;
}

function isRareWord(
  headword: string,
  frequency: number | undefined,
  mainSection: Section
): boolean {
  // Search would rank « rien » above a rare « de rien », so the phrases of the core are not rare.
  const isCommonPhrase =
    mainSection.sourceId === "wiktionnaire-core" &&
    FRENCH_SEARCH_RULES.listReducedQueries(headword).length > 0;
  return (
    (frequency === undefined && !isCommonPhrase) ||
    mainSection.senses.every(({ text }) => findStandardSpelling(text))
  );
}

/** `sections` starts with the main one. `grammar` replaces its grammar under the headword. */
export function createImportedLexeme(
  context: ImportContext,
  headword: string,
  sections: [Section, ...Section[]],
  grammar: string = sections[0].grammar
): Lexeme {
  const [mainSection] = sections;
  const frequency = context.findFrequency(headword);
  const senses = createImportedSenses(context, headword, sections, grammar);
  const etymologyText = cleanEtymology(mainSection.rawEtymology);
  const etymology = etymologyText ? linkEtymons(etymologyText) : undefined;
  const links = {
    ...createImportedLinks(context, headword, mainSection),
    etymons: etymology?.etymons,
  };
  const sourceIds = new Set(sections.map(({ sourceId }) => sourceId));
  if (senses.some(({ textByLevel }) => textByLevel[SIMPLIFIED_LEVEL])) {
    sourceIds.add(SIMPLIFIED_SOURCE.id);
  }
  const entry: EntryDraft = {
    id: createEntryId("french", headword),
    domain: "general",
    minLevel: MIN_FREQUENCIES.find(([, minimum]) => (frequency ?? 0) >= minimum)?.[0] ?? MAX_LEVEL,
    sourceIds: [...sourceIds],
    grammar,
    pronunciation: cleanPronunciation(mainSection.rawPronunciation),
    senses,
    etymology: etymology?.text,
    isEtymologyRestricted: (etymology && context.filter.isCrudeText(etymology.text)) || undefined,
    links,
    aliases: mainSection.variants?.map((text) => ({ kind: "variant", text })),
    isRare: isRareWord(headword, frequency, mainSection),
    isRestricted:
      senses.every((sense) => sense.isRestricted) ||
      context.filter.isRestrictedWord(headword, mainSection),
    hasCompleteCard: false,
  };
  entry.hasCompleteCard = hasCompleteCard(entry);
  return {
    headword,
    entry,
    verbUsage: findVerbUsage(sections),
    declension: findDeclension(headword, sections),
  };
}
