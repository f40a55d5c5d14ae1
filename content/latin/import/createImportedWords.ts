import { VOCABULARY_DOMAIN } from "../../../domain/classical/extras";
import { groupBy } from "../../../domain/collections";
import { createEntryId } from "../../../domain/entryId";
import { LATIN_SEARCH_RULES } from "../../../domain/search/latinRules";
import { getRankLevel } from "../../classical/createWordEntry";
import { isCrudeText } from "../../classical/crudeText";
import { createMeaningAliases, formatGloss, listTranslations } from "../../classical/glosses";
import { formatGrammar } from "../../classical/grammar";
import type { LatinWord } from "../authoredWords";
import { formatInflectionClass, formatPrincipalParts } from "../morphology/describeLemma";
import { formatPronunciation } from "../pronunciation";
import { convertLemma, findGender, findPartOfSpeech } from "./convertLemma";
import { applyCorpusEvidence } from "./corpusEvidence";
import { parseGloss } from "./parseGloss";
import type { CollatinusLemma } from "./readCollatinus";
import type { CorpusToken } from "./readCorpus";

/** The obscene words whose gloss is a euphemism. */
const RESTRICTED_HEADWORD =
  /futu[ot]|^irrum[ao]|cinaed|^(?:cunnus|mentula|fello|ceveo|caco|verpa|pathicus|glubo)$/;

const MAX_RARE_FREQUENCY = 2;

/** The initials of first names: C, Cn, Sp. */
const ABBREVIATION = /^[A-Z][^aeiouy]?$/;

/**
 * Returns the homograph whose id has no suffix, so that a link by headword leads to it: the one that
 * `authoredWord` translates and will replace, otherwise the most frequent.
 */
function findMainHomograph(
  homographs: CollatinusLemma[],
  authoredWord?: LatinWord
): CollatinusLemma | undefined {
  const authoredGloss = authoredWord?.entry.senses[0]?.textByLevel[3] ?? "";
  const meanings = listTranslations(authoredGloss.toLowerCase());
  const translatedHomograph =
    authoredWord &&
    homographs.find(({ gloss }) =>
      meanings.includes(parseGloss(gloss).flatMap(listTranslations)[0] ?? "")
    );
  return translatedHomograph ?? homographs[0];
}

/** `sourceLemmas` are in frequency order. */
export function createImportedWords(
  sourceLemmas: CollatinusLemma[],
  tokens: CorpusToken[],
  authoredWords: LatinWord[]
): LatinWord[] {
  const authoredById = new Map(authoredWords.map((word) => [word.entry.id, word]));
  const homographs = groupBy(sourceLemmas, ({ headword }) => headword);
  const tokensByLemma = groupBy(tokens, ({ lemmaKey }) => lemmaKey);

  return sourceLemmas.flatMap((source, index): LatinWord[] => {
    const { headword } = source;
    const convertedLemma = convertLemma(source);
    const partOfSpeech = findPartOfSpeech(source, convertedLemma);
    const glosses = parseGloss(source.gloss);
    if (glosses.length === 0 || ABBREVIATION.test(headword)) {
      return [];
    }
    const lemmaTokens = tokensByLemma.get(LATIN_SEARCH_RULES.normalize(headword)) ?? [];
    const lemma = applyCorpusEvidence(convertedLemma, partOfSpeech, lemmaTokens);
    const mainHomograph = findMainHomograph(
      homographs.get(headword) ?? [],
      authoredById.get(createEntryId("latin", headword))
    );
    const isNoun = partOfSpeech === "noun" || partOfSpeech === "properNoun";
    const senses = glosses.map((gloss) => ({
      textByLevel: { 3: formatGloss(gloss) },
      isRestricted: RESTRICTED_HEADWORD.test(headword) || isCrudeText(gloss) || undefined,
    }));
    const rank = index + 1;
    const entry = {
      id: createEntryId(
        "latin",
        headword,
        source === mainHomograph ? undefined : String(source.homographNumber)
      ),
      domain: VOCABULARY_DOMAIN,
      minLevel: getRankLevel(rank),
      sourceIds: ["collatinus"],
      grammar:
        partOfSpeech &&
        formatGrammar(
          partOfSpeech,
          isNoun ? findGender(source) : undefined,
          formatInflectionClass(lemma)
        ),
      pronunciation: formatPronunciation(headword),
      senses,
      extras: { principalParts: formatPrincipalParts(lemma) },
      isRare: source.frequency <= MAX_RARE_FREQUENCY && lemmaTokens.length === 0,
      isRestricted: senses[0]?.isRestricted,
      aliases: createMeaningAliases(glosses.filter((gloss) => !isCrudeText(gloss))),
    };
    return [{ entry, lemma, rank }];
  });
}
