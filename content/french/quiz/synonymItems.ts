import type { QuizItemDraft } from "../../types";
import { createWordItem, formatDefinition, getHighestLevel, quoteText } from "./createWordItem";
import { selectDefinition } from "./definition";
import type { SynonymLookup } from "./synonyms";
import { areRelated, mayMatchDefinition, type Vocabulary } from "./vocabulary";

export function createSynonymItems(
  vocabulary: Vocabulary,
  listSynonyms: SynonymLookup
): QuizItemDraft[] {
  return vocabulary.words.flatMap((word) =>
    listSynonyms(word).flatMap((synonym) => {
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
          isDistractor: (candidate) =>
            !areRelated(word, candidate) && !mayMatchDefinition(candidate, definition),
        });
      return item ?? [];
    })
  );
}
