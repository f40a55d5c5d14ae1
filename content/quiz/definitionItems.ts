import { groupBy } from "../../domain/collections";
import type { Level } from "../../domain/level";
import { createRandom } from "../../domain/random";
import type { EntryDraft, QuizItemDraft } from "../types";
import { applyFrenchTypography, capitalizeText } from "../typography";
import { createChoices, pickDistractors } from "./createChoices";
import {
  areNearEquivalents,
  areSimilarStems,
  deduplicateDefinitions,
  listQuizDefinitions,
  maskDefinition,
  type QuizDefinition,
} from "./quizDefinitions";

const MAX_CHOICE_LENGTH = 220;
const MAX_CHOICE_LENGTH_RATIO = 1.6;
const TERM_INSTRUCTION = applyFrenchTypography("Quel terme correspond à cette définition ?");

type Question = Pick<QuizItemDraft, "type" | "instruction" | "prompt"> & {
  getChoice: (definition: QuizDefinition) => string;
  isPlausible: (distractor: QuizDefinition) => boolean;
};

function haveSimilarLengths(leftLength: number, rightLength: number): boolean {
  const maxLength = MAX_CHOICE_LENGTH_RATIO * Math.min(leftLength, rightLength);
  return Math.max(leftLength, rightLength) <= Math.min(maxLength, MAX_CHOICE_LENGTH);
}

/** A cognate of the headword is left in the right choice only when every distractor has it too. */
function createMeaningQuestion(definition: QuizDefinition): Question | undefined {
  const { headword, text, textStems, revealingStems } = definition;
  if (text.length > MAX_CHOICE_LENGTH) {
    return undefined;
  }
  const cognateStems = [...textStems].filter((textStem) =>
    revealingStems.some((stem) => areSimilarStems(stem, textStem))
  );
  return {
    type: "meaning",
    prompt: applyFrenchTypography(`Que signifie « ${headword} » ?`),
    getChoice: (choice) => choice.text,
    isPlausible: (distractor) =>
      haveSimilarLengths(text.length, distractor.text.length) &&
      cognateStems.every((stem) => distractor.textStems.has(stem)),
  };
}

function createTermQuestion({ text, revealingStems }: QuizDefinition): Question | undefined {
  const prompt = maskDefinition(text, revealingStems);
  if (!prompt) {
    return undefined;
  }
  return {
    type: "term",
    instruction: TERM_INSTRUCTION,
    prompt,
    getChoice: (choice) => choice.headword,
    // The mask may hide the very word that tells two such terms apart.
    isPlausible: (distractor) =>
      !distractor.revealingStems.some((stem) => revealingStems.includes(stem)),
  };
}

function createItem(
  definition: QuizDefinition,
  { getChoice, isPlausible, ...question }: Question,
  candidates: QuizDefinition[]
): QuizItemDraft | undefined {
  const { entry, headword, level, textLevel, text } = definition;
  const variant = String(textLevel);
  const random = createRandom(entry.id + question.type + variant);
  const distractors = pickDistractors(
    candidates,
    (candidate, picked) =>
      isPlausible(candidate) &&
      ![definition, ...picked].some((other) => areNearEquivalents(candidate, other)),
    random
  );
  return (
    distractors && {
      ...question,
      ...createChoices(getChoice(definition), distractors.map(getChoice), random),
      entryId: entry.id,
      minLevel: level,
      variant,
      explanation: applyFrenchTypography(`${capitalizeText(headword)} — ${text}`),
    }
  );
}

/**
 * Creates a `meaning` and a `term` item for each text of a main sense up to `maxTextLevel`.
 * Distractors share the `grammar` of that sense, and its domain when the domain has enough.
 */
export function createDefinitionItems(entries: EntryDraft[], maxTextLevel: Level): QuizItemDraft[] {
  const getPoolKey = ({ entry, level }: QuizDefinition): string =>
    `${level} ${entry.senses[0]?.grammar}`;
  const getDomainPoolKey = (definition: QuizDefinition): string =>
    `${getPoolKey(definition)} ${definition.entry.domain}`;
  const definitions = listQuizDefinitions(entries, maxTextLevel);
  const pools = groupBy(definitions, getPoolKey);
  const domainPools = groupBy(definitions, getDomainPoolKey);

  return deduplicateDefinitions(definitions).flatMap((definition) =>
    [createMeaningQuestion(definition), createTermQuestion(definition)]
      .filter((question) => question !== undefined)
      .flatMap(
        (question) =>
          createItem(definition, question, domainPools.get(getDomainPoolKey(definition)) ?? []) ??
          createItem(definition, question, pools.get(getPoolKey(definition)) ?? []) ??
          []
      )
  );
}
