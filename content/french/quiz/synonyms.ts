import { groupBy } from "../../../domain/collections";
import { getWordClass } from "../grammar";
import { calculateSimilarity } from "../imported/similarity";
import { shareInitials, shareRoot } from "./roots";
import { hasIntersection, type Vocabulary, type VocabularyWord } from "./vocabulary";

export type SynonymLookup = (word: VocabularyWord) => VocabularyWord[];

const MIN_SENSE_SIMILARITY = 0.3;

/** Returns the first term of each main definition: « quittance » in « Quittance, décharge. » */
function listGlosses({ senses: [sense] }: VocabularyWord): string[] {
  return (sense?.definitions ?? []).flatMap(
    ({ text }) => /^[\p{L}-]+(?=\.$|\s;|(?:, [\p{L}-]+)+\.$)/u.exec(text.toLowerCase()) ?? []
  );
}

function haveSimilarSenses(left: VocabularyWord, right: VocabularyWord): boolean {
  return calculateSimilarity(left.mainSenseStems, right.mainSenseStems) >= MIN_SENSE_SIMILARITY;
}

/** The first sense of such a word is often not its current one: « dégoter », to surpass. */
function isImportedColloquialism({ isAuthored, isFamiliar }: VocabularyWord): boolean {
  return !isAuthored && isFamiliar;
}

/** Only the onset differs, so the spelling reveals the answer: « vouivre » and « guivre ». */
function areSpellingVariants(left: VocabularyWord, right: VocabularyWord): boolean {
  return left.key.endsWith(right.key.slice(1)) || right.key.endsWith(left.key.slice(1));
}

/** Wiktionnaire lists loose synonyms, of any sense: their main senses must confirm the link. */
function isConfirmedSynonym(word: VocabularyWord, synonym: VocabularyWord): boolean {
  return (
    haveSimilarSenses(word, synonym) ||
    (word.synonyms.includes(synonym.headword) &&
      (word.isAuthored ||
        listGlosses(word).includes(synonym.headword) ||
        listGlosses(synonym).includes(word.headword) ||
        (synonym.synonyms.includes(word.headword) &&
          hasIntersection(word.mainSenseStems, synonym.mainSenseStems))))
  );
}

/** Returns the confirmed synonyms of a word, listed by either entry, that do not resemble it. */
export function createSynonymLookup(vocabulary: Vocabulary): SynonymLookup {
  const links = vocabulary.words.flatMap((word) =>
    vocabulary
      .findWords([...word.synonyms, ...listGlosses(word)])
      .filter(
        (synonym) =>
          getWordClass(synonym.grammar) === getWordClass(word.grammar) &&
          (word.isAuthored || ![word, synonym].some(isImportedColloquialism)) &&
          !shareRoot(word, synonym) &&
          !shareInitials(word.key, synonym.key) &&
          !areSpellingVariants(word, synonym) &&
          isConfirmedSynonym(word, synonym)
      )
      .map((synonym) => ({ word, synonym }))
  );
  // A link may lead to a broader word, or to one of its minor senses, and then has no converse.
  const converseLinks = links
    .filter(({ word, synonym }) => !synonym.isAuthored && haveSimilarSenses(word, synonym))
    .map(({ word, synonym }) => ({ word: synonym, synonym: word }));
  const linksByWord = groupBy([...links, ...converseLinks], ({ word }) => word);
  return (word) => [...new Set(linksByWord.get(word)?.map(({ synonym }) => synonym))];
}
