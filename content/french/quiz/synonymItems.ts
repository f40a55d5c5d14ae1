import type { QuizItemDraft } from "../../types";
import { getWordClass } from "../grammar";
import { createWordItem, formatDefinition, getHighestLevel, quoteText } from "./createWordItem";
import { selectDefinition } from "./definition";
import { shareRoot } from "./roots";
import { areRelated, hasIntersection, type Vocabulary, type VocabularyWord } from "./vocabulary";

/** Wiktionnaire lists loose synonyms, of any sense: a second sign must confirm each. */
function isConfirmedSynonym(
  vocabulary: Vocabulary,
  word: VocabularyWord,
  synonym: VocabularyWord
): boolean {
  return (
    vocabulary.listLinkedWords(synonym, "synonyms").includes(word) &&
    hasIntersection(word.mainSenseStems, synonym.mainSenseStems)
  );
}

export function listSynonyms(vocabulary: Vocabulary, word: VocabularyWord): VocabularyWord[] {
  return vocabulary
    .listLinkedWords(word, "childSynonyms", "synonyms")
    .filter(
      (synonym) =>
        getWordClass(synonym.grammar) === getWordClass(word.grammar) &&
        !shareRoot(word.key, synonym.key) &&
        (word.isAuthored || isConfirmedSynonym(vocabulary, word, synonym))
    );
}

export function createSynonymItems(vocabulary: Vocabulary): QuizItemDraft[] {
  return vocabulary.words.flatMap((word) =>
    listSynonyms(vocabulary, word).flatMap((synonym) => {
      const minLevel = getHighestLevel(word, synonym);
      const definition = selectDefinition(word.senses[0]?.definitions ?? [], minLevel);
      const item =
        definition &&
        createWordItem({
          type: "synonyms",
          entryId: word.entry.id,
          variant: synonym.headword,
          minLevel,
          prompt: `Quel mot a le sens le plus proche de ${quoteText(word.headword)}\u00A0?`,
          explanation: formatDefinition(word, definition),
          answerWord: synonym,
          candidates: vocabulary.listPeers(synonym),
          isDistractor: (candidate) => !areRelated(word, candidate),
        });
      return item ?? [];
    })
  );
}
