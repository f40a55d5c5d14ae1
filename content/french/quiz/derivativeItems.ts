import { createChoices, pickDistractors } from "../../quiz/createChoices";
import type { QuizItemDraft } from "../../types";
import { getWordClass } from "../grammar";
import { createItemRandom, formatDefinition, getHighestLevel } from "./createWordItem";
import type { Definition } from "./definition";
import { isInfrequentWord } from "./quizWord";
import { containsRoot, shareInitials, shareRoot } from "./roots";
import { hasIntersection, type Vocabulary, type VocabularyWord } from "./vocabulary";

const MIN_DISTINCTIVE_STEM_COUNT = 2;
const MAX_LEVEL_GAP = 2;
const COMPOUND = /[ -]/;
const EPONYM_ETYMOLOGY = /^(?:\([^)]*\) )?Du nom (?:propre|d[eu’])/;
const NEGATIVE_PREFIX = /^(?:des?|i[lmnr]|anti|mal|me)$/;
const AGENT_SUFFIX = /(?:eur|euse|rice|i?er|i?ere|iste|ante?|ien|ienne|oire?|aire|arde?)$/;
const AGENT_DEFINITION =
  /^(?:personne|celui|celle|homme|femme|dispositif|instrument|appareil|outil|machine|objet) /;

/** An eponym has the family links of a homograph only: « carter » is no relative of « carte ». */
function isEponym({ entry }: VocabularyWord): boolean {
  return EPONYM_ETYMOLOGY.test(entry.etymology ?? "");
}

function listRelatives(vocabulary: Vocabulary, word: VocabularyWord): VocabularyWord[] {
  // A compound belongs to two families, and would mix them.
  const listLinkedRelatives = ({ headword, family }: VocabularyWord): VocabularyWord[] =>
    COMPOUND.test(headword)
      ? []
      : vocabulary.findWords(family.filter((relative) => !COMPOUND.test(relative)));
  const relatives = listLinkedRelatives(word).flatMap((relative) => [
    relative,
    ...listLinkedRelatives(relative),
  ]);
  return [...new Set(relatives)].filter(
    (relative) =>
      relative !== word &&
      relative.level <= word.level + MAX_LEVEL_GAP &&
      relative.canBeDistractor &&
      hasIntersection(word.originStems, relative.originStems) &&
      getWordClass(relative.grammar) === getWordClass(word.grammar) &&
      shareRoot(word, relative) &&
      ![word, relative].some(isEponym)
  );
}

function isClipping({ key, isFamiliar }: VocabularyWord, word: VocabularyWord): boolean {
  return isFamiliar && word.key.startsWith(key);
}

function isDefinedAsAgent({ senses: [sense] }: VocabularyWord): boolean {
  return (sense?.definitions ?? []).some(({ foldedText }) => AGENT_DEFINITION.test(foldedText));
}

/** Rival suffixes make near synonyms: « lavage » and « lavement », « laveur » and « laveuse ». */
function areRivalDerivatives(left: VocabularyWord, right: VocabularyWord): boolean {
  return (
    shareInitials(left.key, right.key) &&
    (getWordClass(left.grammar) !== "noun" ||
      isClipping(left, right) ||
      isClipping(right, left) ||
      [left, right].every((word) => AGENT_SUFFIX.test(word.key) || isDefinedAsAgent(word)) ||
      AGENT_SUFFIX.test(left.key) === AGENT_SUFFIX.test(right.key))
  );
}

/** Most prefixes only narrow a sense: « télésurveillance » is a « surveillance ». */
function isNarrowedForm(word: VocabularyWord, base: VocabularyWord): boolean {
  return word.key.endsWith(base.key) && !NEGATIVE_PREFIX.test(word.key.slice(0, -base.key.length));
}

function omitRootStems(stems: Set<string>, word: VocabularyWord): Set<string> {
  return new Set([...stems].filter((stem) => !containsRoot(stem, word)));
}

function isDistinctive({ stems, foldedText }: Definition, word: VocabularyWord): boolean {
  return (
    omitRootStems(stems, word).size >= MIN_DISTINCTIVE_STEM_COUNT && !foldedText.includes(word.key)
  );
}

function createItem(vocabulary: Vocabulary, word: VocabularyWord): QuizItemDraft | undefined {
  const definition = word.senses[0]?.definitions.find((text) => isDistinctive(text, word));
  if (!definition || isInfrequentWord(word)) {
    return undefined;
  }
  const key = { type: "families", entryId: word.entry.id } as const;
  const random = createItemRandom(key);
  const distinctiveStems = omitRootStems(definition.stems, word);

  const distractors = pickDistractors(
    listRelatives(vocabulary, word),
    (candidate) =>
      !areRivalDerivatives(word, candidate) &&
      !isNarrowedForm(word, candidate) &&
      !isNarrowedForm(candidate, word) &&
      !candidate.senses[0]?.definitions.some(({ foldedText }) => foldedText.startsWith(word.key)) &&
      !word.synonyms.includes(candidate.headword) &&
      !candidate.synonyms.includes(word.headword) &&
      !definition.foldedText.includes(candidate.key) &&
      !hasIntersection(distinctiveStems, candidate.meaningStems),
    random
  );
  return (
    distractors && {
      ...key,
      minLevel: getHighestLevel(word, definition, ...distractors),
      instruction: "Quel mot de cette famille a ce sens\u00A0?",
      prompt: definition.text,
      explanation: formatDefinition(word, definition),
      ...createChoices(
        word.headword,
        distractors.map(({ headword }) => headword),
        random
      ),
    }
  );
}

/** Asks which of four words of one family fits a definition, so that only the affixes tell. */
export function createDerivativeItems(vocabulary: Vocabulary): QuizItemDraft[] {
  return vocabulary.words.flatMap((word) => createItem(vocabulary, word) ?? []);
}
