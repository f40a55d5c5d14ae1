import { createRandom } from "../../domain/random";
import { createChoices, createOrdering, pickDistractors } from "../quiz/createChoices";
import type { QuizItemDraft } from "../types";
import { applyFrenchTypography } from "../typography";
import { createLessonId, type Lesson } from "./alphabet";

type Letter = { lesson: Lesson; name: string; capital: string; small: string };

const ORDERED_LETTER_COUNT = 4;

const QUESTIONS = [
  {
    variant: "small",
    formatPrompt: ({ small }: Letter) => `Comment s’appelle la lettre « ${small} » ?`,
    formatChoice: ({ name }: Letter) => name,
  },
  {
    variant: "name",
    formatPrompt: ({ name }: Letter) => `Quelle lettre s’appelle « ${name} » ?`,
    formatChoice: ({ small }: Letter) => small,
  },
  {
    variant: "capital",
    formatPrompt: ({ capital }: Letter) => `Comment s’appelle la majuscule « ${capital} » ?`,
    formatChoice: ({ name }: Letter) => name,
  },
];

function createItemBase(lesson: Lesson): Pick<QuizItemDraft, "type" | "entryId" | "minLevel"> {
  return { type: "letters", entryId: createLessonId(lesson), minLevel: lesson.minLevel };
}

function createRecognitionItems(letter: Letter, letters: Letter[]): QuizItemDraft[] {
  const { lesson, name, capital, small } = letter;
  return QUESTIONS.flatMap(({ variant, formatPrompt, formatChoice }) => {
    const random = createRandom(`${createLessonId(lesson)}letters${variant}`);
    const distractors = pickDistractors(
      letters,
      (other) => other !== letter && other.lesson.kind === lesson.kind,
      random
    );
    if (!distractors) {
      return [];
    }
    return {
      ...createItemBase(lesson),
      variant,
      prompt: applyFrenchTypography(formatPrompt(letter)),
      ...createChoices(formatChoice(letter), distractors.map(formatChoice), random),
      explanation: `La lettre ${name} s’écrit ${capital} en majuscule et ${small} en minuscule.`,
    };
  });
}

function createOrderItem({ lesson }: Letter, sequence: Letter[]): QuizItemDraft {
  const random = createRandom(`${createLessonId(lesson)}lettersorder`);
  return {
    ...createItemBase(lesson),
    variant: "order",
    prompt: "Rangez ces lettres dans l’ordre de l’alphabet grec.",
    ...createOrdering(
      sequence.map(({ small }) => small),
      random
    ),
    explanation: `L’ordre est ${sequence.map(({ name, small }) => `${name} (${small})`).join(", ")}.`,
  };
}

/** `lessons` are in alphabet order. */
export function createLetterItems(lessons: Lesson[]): QuizItemDraft[] {
  const letters = lessons
    .filter(({ kind }) => kind !== "sign")
    .map((lesson) => {
      const [capital = "", small = ""] = lesson.symbol.split(" ");
      return { lesson, name: lesson.headword, capital, small };
    });
  return letters.flatMap((letter, index) => {
    const sequence = letters.slice(index, index + ORDERED_LETTER_COUNT);
    const orderItems =
      sequence.length === ORDERED_LETTER_COUNT ? [createOrderItem(letter, sequence)] : [];
    return [...createRecognitionItems(letter, letters), ...orderItems];
  });
}
