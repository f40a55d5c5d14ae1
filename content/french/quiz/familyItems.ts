import { groupBy } from "../../../domain/collections";
import type { QuizItemDraft } from "../../types";
import { capitalizeText } from "../../typography";
import { getWordClass } from "../grammar";
import { createWordItem, getHighestLevel, quoteText } from "./createWordItem";
import { getFirstSentence } from "./definition";
import { listTokens, shareRoot } from "./roots";
import { areRelated, hasIntersection, type Vocabulary, type VocabularyWord } from "./vocabulary";

const SHARED_PREFIX_LENGTH = 3;
const MAX_EXPLANATION_LENGTH = 110;
const MAX_ITEMS_PER_WORD = 2;

function getLookalikeKey({ grammar, key }: VocabularyWord): string {
  return `${getWordClass(grammar)} ${key.slice(0, SHARED_PREFIX_LENGTH)}`;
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

function mayBeRelatives(word: VocabularyWord, candidate: VocabularyWord): boolean {
  return (
    hasIntersection(word.originStems, candidate.originStems) ||
    areRelated(word, candidate) ||
    shareRoot(word.key, candidate.key)
  );
}

/** The distractors start with the same letters as the answer, so that its start does not tell it. */
export function createFamilyItems(vocabulary: Vocabulary): QuizItemDraft[] {
  const lookalikes = groupBy(
    vocabulary.words.filter(({ entry }) => entry.etymology),
    getLookalikeKey
  );

  function createItem(word: VocabularyWord, relative: VocabularyWord): QuizItemDraft | undefined {
    const explanation = explainKinship(word, relative);
    if (!explanation) {
      return undefined;
    }
    const minLevel = getHighestLevel(word, relative);
    return createWordItem({
      type: "families",
      entryId: word.entry.id,
      variant: relative.headword,
      minLevel,
      prompt: `Quel mot est de la même famille que ${quoteText(word.headword)}\u00A0?`,
      explanation,
      answerWord: relative,
      candidates: lookalikes.get(getLookalikeKey(relative)) ?? [],
      isDistractor: (candidate) =>
        candidate.level <= minLevel &&
        !hasIntersection(relative.originStems, candidate.originStems) &&
        !mayBeRelatives(word, candidate),
    });
  }

  return vocabulary.words.flatMap((word) =>
    vocabulary
      .listLinkedWords(word, "family")
      // The prompt must not spell out the answer: « lent » in « lentement ».
      .filter((relative) => !word.key.includes(relative.key) && !relative.headword.includes("-"))
      .flatMap((relative) => createItem(word, relative) ?? [])
      .slice(0, MAX_ITEMS_PER_WORD)
  );
}
