import { type Level, MIN_IMPORTED_CONTENT_LEVEL } from "../../../domain/level";
import type { QuizItemDraft } from "../../types";
import { calculateSimilarity } from "../imported/similarity";
import { createWordItem, formatDefinition, getHighestLevel, quoteText } from "./createWordItem";
import type { Definition } from "./definition";
import type { QuizSense } from "./quizWord";
import { type FormLookup, listOccurrences } from "./sentences";
import { listTextStems } from "./stems";
import {
  hasIntersection,
  mayMatchDefinition,
  type Vocabulary,
  type VocabularyWord,
} from "./vocabulary";

/** Above this, two level texts of a sense make the same question. */
const MAX_TEXT_SIMILARITY = 0.75;
const MAX_CHOICE_LENGTH = 140;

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
    instruction: "Comment le dire autrement\u00A0?",
    prompt: clue.text,
    explanation: formatDefinition(word, clue),
    answerWord: word,
    candidates: vocabulary.listPeers(word),
    isDistractor: (candidate) => !mayMatchDefinition(candidate, clue),
  });
}

function findShortClue(sense: QuizSense | undefined, minLevel: Level = 1): Definition | undefined {
  return sense?.clues.find(
    ({ level, text }) => level >= minLevel && text.length <= MAX_CHOICE_LENGTH
  );
}

/** The sentence of a secondary sense may share some stems with `clue`: they identify the sense. */
function revealsClue(sentence: string, sense: QuizSense, clue: Definition): boolean {
  const sentenceStems = listTextStems(sentence);
  return sense.index === 0
    ? hasIntersection(clue.stems, sentenceStems)
    : [...clue.stems].every((stem) => sentenceStems.has(stem));
}

function createMeaningChoiceItem(
  vocabulary: Vocabulary,
  getForms: FormLookup,
  word: VocabularyWord,
  sense: QuizSense
): QuizItemDraft | undefined {
  // A simplified text may be aligned with the wrong sense, and so contradict its sentence.
  const sentenceClue = findShortClue(sense, word.isAuthored ? 1 : MIN_IMPORTED_CONTENT_LEVEL);
  const occurrence =
    sentenceClue &&
    listOccurrences(word, sense, getForms).find(
      ({ text }) => !revealsClue(text, sense, sentenceClue)
    );
  const clue = occurrence ? sentenceClue : findShortClue(sense);
  // Without a sentence, a word has its main sense.
  if (!clue || (!occurrence && sense.index > 0)) {
    return undefined;
  }
  const minLevel = getHighestLevel(word, sense, clue, occurrence ?? word);
  const question = `Comment reformuler ${quoteText(word.headword)}\u00A0?`;
  // Distractors take the text level of `clue`, so that style does not reveal the answer.
  const findChoiceClue = (choice: VocabularyWord): Definition | undefined =>
    choice === word ? clue : findShortClue(choice.senses[0], clue.level);
  return createWordItem({
    type: "rephrasing",
    entryId: word.entry.id,
    variant: String(sense.index),
    minLevel,
    instruction: occurrence && question,
    prompt: occurrence?.text ?? question,
    explanation: formatDefinition(word, clue),
    answerWord: word,
    candidates: vocabulary.listPeers(word),
    isDistractor: (candidate) =>
      (findChoiceClue(candidate)?.level ?? Infinity) <= minLevel &&
      !mayMatchDefinition(candidate, clue),
    getChoice: (choice) => findChoiceClue(choice)?.text,
  });
}

/** Asks for the word that sums up a definition, and for the definition of a word. */
export function createRephrasingItems(
  vocabulary: Vocabulary,
  getForms: FormLookup
): QuizItemDraft[] {
  return vocabulary.words
    .flatMap((word) => [
      ...word.senses.flatMap((sense) =>
        listDistinctClues(sense).map((clue) => createWordChoiceItem(vocabulary, word, sense, clue))
      ),
      ...word.senses.map((sense) => createMeaningChoiceItem(vocabulary, getForms, word, sense)),
    ])
    .filter((item) => item !== undefined);
}
