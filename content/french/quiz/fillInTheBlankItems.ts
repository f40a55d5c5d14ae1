import { foldText } from "../../../domain/search/foldText";
import type { QuizItemDraft } from "../../types";
import { createWordItem, getHighestLevel } from "./createWordItem";
import { type Definition, selectDefinition } from "./definition";
import type { QuizSense } from "./quizWord";
import { containsRoot } from "./roots";
import { type FormLookup, HEADWORD_MORPH_KEY, listOccurrences, type Occurrence } from "./sentences";
import { mayMatchDefinition, type Vocabulary, type VocabularyWord } from "./vocabulary";

export const BLANK = "_____";

/** Higher level texts describe a figurative or technical use, which the sentence does not show. */
const MAX_HINT_LEVEL = 4;
/** The only stem of an imported definition is often the base of the word: « Qui détruit. » */
const MIN_MAIN_HINT_STEM_COUNT = 2;
/** A shorter imported secondary sense is often a fragment or a genus: « Discipline sportive. » */
const MIN_SECONDARY_HINT_STEM_COUNT = 3;

const VOWEL_INITIAL = /^[aeiou]/;
/** Leaves out h and y, before which elision depends on the word. */
const CONSONANT_INITIAL = /^[^aeiouhy]/;
const PREVOCALIC_CONTEXT = /(?:’|\b(?:cet|[mts]on|bel|vieil|nouvel) )$/i;
const INVARIABLE_ENDING = /[sxz]$/;
const EPICENE_ENDING = /e$/;

/** Tells whether elision, gender and number let `candidate` stand where `word` does. */
function fitsBlank(
  word: VocabularyWord,
  { before, morphKey }: Occurrence,
  candidate: VocabularyWord
): boolean {
  const needsVowel =
    VOWEL_INITIAL.test(word.key) ||
    (!CONSONANT_INITIAL.test(word.key) && PREVOCALIC_CONTEXT.test(before));
  // The headword may be a plural (« des prix ») or a feminine (« une eau calme »).
  const ambiguousEndings = word.grammar.startsWith("adjectif")
    ? [INVARIABLE_ENDING, EPICENE_ENDING]
    : [INVARIABLE_ENDING];
  return (
    (needsVowel ? VOWEL_INITIAL : CONSONANT_INITIAL).test(candidate.key) &&
    (morphKey !== HEADWORD_MORPH_KEY ||
      ambiguousEndings.every(
        (ending) => !ending.test(word.headword) || ending.test(candidate.headword)
      ))
  );
}

function listHints({ isAuthored }: VocabularyWord, { index, clues }: QuizSense): Definition[] {
  const minStemCount = index === 0 ? MIN_MAIN_HINT_STEM_COUNT : MIN_SECONDARY_HINT_STEM_COUNT;
  return clues.filter(
    ({ level, stems }) => level <= MAX_HINT_LEVEL && (isAuthored || stems.size >= minStemCount)
  );
}

function createSenseItems(
  vocabulary: Vocabulary,
  getForms: FormLookup,
  word: VocabularyWord,
  sense: QuizSense
): QuizItemDraft[] {
  const hints = listHints(word, sense);
  return listOccurrences(word, sense, getForms).flatMap((occurrence) => {
    const { before, after, morphKey } = occurrence;
    // Many words fit a bare blank. The definition leaves one.
    const hint = selectDefinition(hints, getHighestLevel(word, occurrence));
    if (!hint || containsRoot(foldText(before + after), word)) {
      return [];
    }
    const item = createWordItem({
      type: "fillInTheBlank",
      entryId: word.entry.id,
      variant: `${sense.index}${occurrence.sentenceKey}`,
      minLevel: getHighestLevel(word, sense, occurrence, hint),
      instruction: `Complétez la phrase. Indice\u00A0: ${hint.text}`,
      prompt: before + BLANK + after,
      explanation: occurrence.text,
      answerWord: word,
      candidates: vocabulary.listPeers(word),
      isDistractor: (candidate) =>
        fitsBlank(word, occurrence, candidate) && !mayMatchDefinition(candidate, hint),
      getChoice: (choice) =>
        morphKey === HEADWORD_MORPH_KEY ? choice.headword : getForms(choice).get(morphKey),
    });
    return item ?? [];
  });
}

export function createFillInTheBlankItems(
  vocabulary: Vocabulary,
  getForms: FormLookup
): QuizItemDraft[] {
  return vocabulary.words.flatMap((word) =>
    word.senses.flatMap((sense) => createSenseItems(vocabulary, getForms, word, sense))
  );
}
