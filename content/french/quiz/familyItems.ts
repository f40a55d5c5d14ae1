import { groupBy } from "../../../domain/collections";
import type { QuizItemDraft } from "../../types";
import { capitalizeText } from "../../typography";
import { getWordClass } from "../grammar";
import { createWordItem, getHighestLevel, quoteText } from "./createWordItem";
import { getFirstSentence } from "./definition";
import { isInfrequentWord } from "./quizWord";
import { containsRoot, listTokens, shareRoot } from "./roots";
import { areRelated, hasIntersection, type Vocabulary, type VocabularyWord } from "./vocabulary";

const PREFIX_LENGTHS = [3, 2, 1];
const MAX_EXPLANATION_LENGTH = 110;

function getLookalikeKey({ grammar, key }: VocabularyWord, prefixLength: number): string {
  return `${getWordClass(grammar)} ${key.slice(0, prefixLength)}`;
}

/** Returns the etymology of `derivative` when it names `base` and their meanings agree. */
function findDerivation(derivative: VocabularyWord, base: VocabularyWord): string | undefined {
  const { etymology = "", isEtymologyRestricted } = derivative.entry;
  const sentence = getFirstSentence(etymology);
  const isConfirmed =
    !isEtymologyRestricted &&
    sentence.length <= MAX_EXPLANATION_LENGTH &&
    listTokens(sentence.replace(/«.*?»/g, "")).includes(base.headword) &&
    hasIntersection(derivative.mainSenseStems, base.meaningStems);
  return isConfirmed ? `${capitalizeText(derivative.headword)} — ${sentence}` : undefined;
}

/** Returns undefined for an imported link that no etymology confirms. */
function explainKinship(word: VocabularyWord, relative: VocabularyWord): string | undefined {
  const statement = `Les mots ${quoteText(word.headword)} et ${quoteText(relative.headword)} ont la même racine.`;
  return (
    findDerivation(relative, word) ??
    findDerivation(word, relative) ??
    (word.isAuthored ? statement : undefined)
  );
}

/** Catches distant cousins that no link joins: « meunier » and « meule ». */
function mayBeRelatives(word: VocabularyWord, candidate: VocabularyWord): boolean {
  return (
    hasIntersection(word.originStems, candidate.originStems) ||
    hasIntersection(word.originStems, candidate.meaningStems) ||
    hasIntersection(candidate.originStems, word.meaningStems) ||
    hasIntersection(word.etymonInitials, candidate.etymonInitials) ||
    areRelated(word, candidate) ||
    shareRoot(word, candidate) ||
    [...word.originStems].some((stem) => containsRoot(stem, candidate))
  );
}

/**
 * Asks for a relative whose spelling does not show the root: « fureur » and « furie ». The
 * distractors share as many initial letters with the word as the answer does.
 */
export function createFamilyItems(vocabulary: Vocabulary): QuizItemDraft[] {
  // A word defined by its own root (« Qui ricane. ») tells too little to rule out a kinship.
  const documentedWords = vocabulary.words.filter(
    (word) =>
      word.canBeDistractor &&
      word.entry.etymology &&
      word.senses[0]?.clues.length &&
      !word.key.includes(" ")
  );
  const lookalikes = new Map(
    PREFIX_LENGTHS.flatMap((length) => [
      ...groupBy(documentedWords, (word) => getLookalikeKey(word, length)),
    ])
  );

  function createItem(word: VocabularyWord, relative: VocabularyWord): QuizItemDraft | undefined {
    const explanation = !shareRoot(word, relative) && explainKinship(word, relative);
    if (!explanation || [word, relative].some(isInfrequentWord)) {
      return undefined;
    }
    const minLevel = getHighestLevel(word, relative);
    const prefixLength =
      PREFIX_LENGTHS.find((length) => relative.key.startsWith(word.key.slice(0, length))) ?? 1;
    return createWordItem({
      type: "families",
      entryId: word.entry.id,
      variant: relative.headword,
      minLevel,
      prompt: `Quel mot est de la même famille que ${quoteText(word.headword)}\u00A0?`,
      explanation,
      answerWord: relative,
      candidates: lookalikes.get(getLookalikeKey(relative, prefixLength)) ?? [],
      isDistractor: (candidate) =>
        candidate.level <= minLevel &&
        !mayBeRelatives(word, candidate) &&
        !mayBeRelatives(relative, candidate),
    });
  }

  return vocabulary.words.flatMap((word) =>
    vocabulary.findWords(word.family).flatMap((relative) => createItem(word, relative) ?? [])
  );
}
