import { deduplicateBy, groupBy } from "../../../domain/collections";
import { createChoices, DISTRACTOR_COUNT, pickDistractors } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { capitalizeText } from "../../typography";
import { type Category, findCategory } from "./categories";
import { createItemRandom, getHighestLevel } from "./createWordItem";
import { isInfrequentWord } from "./quizWord";
import { shareRoot } from "./roots";
import type { SynonymLookup } from "./synonyms";
import { areRelated, type Vocabulary, type VocabularyWord } from "./vocabulary";

type WordGroup = {
  word: VocabularyWord;
  companions: VocabularyWord[];
  variant: string;
  /** What the explanation says of the three words. */
  predicate: string;
  intruders: VocabularyWord[];
};

type CategoryMember = { word: VocabularyWord; category: Category };

const COMPANION_COUNT = DISTRACTOR_COUNT - 1;
const MIN_IMPORTED_HEADWORD_LENGTH = 5;
const SIMPLIFIED_TEXT_LEVEL = 2;
const LIST_FORMAT = new Intl.ListFormat("fr");

function createItem({
  word,
  companions,
  variant,
  predicate,
  intruders,
}: WordGroup): QuizItemDraft[] {
  const members = [word, ...companions];
  const key = { type: "oddOneOut", entryId: word.entry.id, variant } as const;
  const random = createItemRandom(key);
  const [intruder] =
    pickDistractors(
      intruders,
      (candidate) => !members.some((member) => areRelated(member, candidate)),
      random
    ) ?? [];
  if (!intruder) {
    return [];
  }
  const headwords = members.map(({ headword }) => headword);
  return [
    {
      ...key,
      minLevel: getHighestLevel(intruder, ...members),
      prompt: "Par son sens, quel mot est l’intrus\u00A0?",
      explanation: `${capitalizeText(LIST_FORMAT.format(headwords))} ${predicate}.`,
      ...createChoices(intruder.headword, headwords, random),
    },
  ];
}

function listSynonymGroups(vocabulary: Vocabulary, listSynonyms: SynonymLookup): WordGroup[] {
  return vocabulary.words.flatMap((word) => {
    const synonyms = listSynonyms(word);
    // Two synonyms of a word may go with two of its senses, so they must be linked to each other.
    const companions = synonyms
      .flatMap((first, index) =>
        synonyms.slice(index + 1).map((second) => [first, second] as const)
      )
      .find(
        ([first, second]) => first.neighbours.has(second.headword) && !shareRoot(first, second)
      );
    return companions
      ? {
          word,
          companions: [...companions],
          variant: "synonyms",
          predicate: "ont des sens voisins",
          intruders: vocabulary.listPeers(word),
        }
      : [];
  });
}

/** `members` have one gender and one level. */
function groupByCategory(members: CategoryMember[]): WordGroup[] {
  return [...groupBy(members, ({ category }) => category)].flatMap(
    ([category, categoryMembers]) => {
      const words = categoryMembers.map(({ word }) => word);
      const intruders = members
        .filter((member) => member.category.group !== category.group)
        .map(({ word }) => word);
      const predicate = `désignent des ${category.name}`;
      return words.flatMap((word) => {
        const companions = pickDistractors(
          words,
          (candidate, picked) => ![word, ...picked].some((other) => shareRoot(other, candidate)),
          createItemRandom({ type: "oddOneOut", entryId: word.entry.id })
        )?.slice(0, COMPANION_COUNT);
        return companions ? { word, companions, variant: "category", predicate, intruders } : [];
      });
    }
  );
}

/**
 * An obscure noun may owe its level to a frequent homograph: « hoc », « coule ». Most such nouns
 * are short, or have no simplified text.
 */
function isWellKnown(word: VocabularyWord): boolean {
  return (
    word.isAuthored ||
    (!isInfrequentWord(word) &&
      word.headword.length >= MIN_IMPORTED_HEADWORD_LENGTH &&
      word.senses[0]?.body.textByLevel[SIMPLIFIED_TEXT_LEVEL] !== undefined)
  );
}

function listCategoryGroups(vocabulary: Vocabulary): WordGroup[] {
  const members = vocabulary.words.flatMap((word) => {
    const category = findCategory(word);
    return category && isWellKnown(word) ? { word, category } : [];
  });
  return [...groupBy(members, ({ word }) => `${word.grammar} ${word.level}`).values()].flatMap(
    groupByCategory
  );
}

/** Sets three synonyms, or three nouns of one category, against a word unrelated to them all. */
export function createOddOneOutItems(
  vocabulary: Vocabulary,
  listSynonyms: SynonymLookup
): QuizItemDraft[] {
  return deduplicateBy(
    [...listSynonymGroups(vocabulary, listSynonyms), ...listCategoryGroups(vocabulary)],
    ({ word, companions }) =>
      [word, ...companions]
        .map(({ headword }) => headword)
        .sort()
        .join()
  ).flatMap(createItem);
}
