import type { QuizItemDraft } from "../../types";
import { calculateSimilarity } from "../imported/similarity";
import { createWordItem, formatDefinition, getHighestLevel, quoteText } from "./createWordItem";
import type { Definition } from "./definition";
import type { QuizSense } from "./quizWord";
import { type FormLookup, listOccurrences } from "./sentences";
import { mayMatchDefinition, type Vocabulary, type VocabularyWord } from "./vocabulary";

/** Above this, two level texts of a sense make the same question. */
const MAX_TEXT_SIMILARITY = 0.75;
const MAX_CHOICE_LENGTH = 60;

function listDistinctClues({ clues }: QuizSense): Definition[] {
  return clues.filter((clue, index) =>
    clues
      .slice(0, index)
      .every((previous) => calculateSimilarity(previous.stems, clue.stems) <= MAX_TEXT_SIMILARITY)
  );
}

function createWordChoiceItem(
  vocabulary: Vocabulary,
  word: VocabularyWord,
  sense: QuizSense,
  clue: Definition
): QuizItemDraft | undefined {
  return createWordItem({
    type: "rephrasing",
    entryId: word.entry.id,
    variant: `${sense.index}d${clue.level}`,
    minLevel: getHighestLevel(word, sense, clue),
    instruction: "Dites-le en un mot.",
    prompt: clue.text,
    explanation: formatDefinition(word, clue),
    answerWord: word,
    candidates: vocabulary.listPeers(word),
    isDistractor: (candidate) => !mayMatchDefinition(candidate, clue),
  });
}

function findShortClue({ senses }: VocabularyWord): Definition | undefined {
  return senses[0]?.clues.find(({ text }) => text.length <= MAX_CHOICE_LENGTH);
}

function createMeaningChoiceItem(
  vocabulary: Vocabulary,
  getForms: FormLookup,
  word: VocabularyWord
): QuizItemDraft | undefined {
  const [sense] = word.senses;
  const clue = findShortClue(word);
  const occurrence = sense && clue && listOccurrences(word, sense, getForms)[0];
  if (!occurrence) {
    return undefined;
  }
  const minLevel = getHighestLevel(word, clue, occurrence);
  return createWordItem({
    type: "rephrasing",
    entryId: word.entry.id,
    minLevel,
    instruction: `Comment reformuler ${quoteText(word.headword)}\u00A0?`,
    prompt: occurrence.text,
    explanation: formatDefinition(word, clue),
    answerWord: word,
    candidates: vocabulary.listPeers(word),
    isDistractor: (candidate) =>
      (findShortClue(candidate)?.level ?? Infinity) <= minLevel &&
      !mayMatchDefinition(candidate, clue),
    getChoice: (choice) => findShortClue(choice)?.text,
  });
}

/** Asks for the word that sums up a definition, and for the definition of a word in a sentence. */
export function createRephrasingItems(
  vocabulary: Vocabulary,
  getForms: FormLookup
): QuizItemDraft[] {
  return vocabulary.words
    .flatMap((word) => [
      ...word.senses.flatMap((sense) =>
        listDistinctClues(sense).map((clue) => createWordChoiceItem(vocabulary, word, sense, clue))
      ),
      createMeaningChoiceItem(vocabulary, getForms, word),
    ])
    .filter((item) => item !== undefined);
}
